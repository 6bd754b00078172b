import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PermissionStatus } from '../../services/Reminders';

interface RemindersState {
  /** Null until the system has been asked. */
  permissionStatus: PermissionStatus | null;
  /** Whether the latest attempt to schedule the reminders failed. */
  hasFailed: boolean;
}

const initialState: RemindersState = {
  permissionStatus: null,
  hasFailed: false,
};

const remindersSlice = createSlice({
  name: 'reminders',
  initialState,
  reducers: {
    permissionStatusRead(state, { payload }: PayloadAction<PermissionStatus>) {
      state.permissionStatus = payload;
    },
    schedulingSucceeded(state) {
      state.hasFailed = false;
    },
    schedulingFailed(state) {
      state.hasFailed = true;
    },
  },
});

export const { permissionStatusRead, schedulingFailed, schedulingSucceeded } =
  remindersSlice.actions;
export const remindersReducer = remindersSlice.reducer;
