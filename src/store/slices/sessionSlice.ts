import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CalendarDate } from '../../domain/calendarDate';

export type LaunchStatus = 'loading' | 'ready' | 'failed' | 'databaseTooNew';

interface Environment {
  today: CalendarDate;
  /** BCP 47 tags joined by commas, so that equal lists compare equal. */
  preferredLocales: string;
}

const initialState: Environment & { launchStatus: LaunchStatus } = {
  launchStatus: 'loading',
  today: '1970-01-01',
  preferredLocales: '',
};

const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    launchStatusChanged(state, { payload }: PayloadAction<LaunchStatus>) {
      state.launchStatus = payload;
    },
    environmentRead(state, { payload }: PayloadAction<Environment>) {
      Object.assign(state, payload);
    },
  },
});

export const { environmentRead, launchStatusChanged } = sessionSlice.actions;
export const sessionReducer = sessionSlice.reducer;
