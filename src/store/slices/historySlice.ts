import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Conflict } from '../../database/historyRepository';

interface HistoryState {
  unreviewedConflicts: Conflict[];
  /** Revisions stay in the database. An open screen rereads when this grows. */
  refreshCount: number;
}

const initialState: HistoryState = { unreviewedConflicts: [], refreshCount: 0 };

const historySlice = createSlice({
  name: 'history',
  initialState,
  reducers: {
    historyRefreshed(state, { payload }: PayloadAction<Conflict[]>) {
      state.unreviewedConflicts = payload;
      state.refreshCount += 1;
    },
  },
});

export const { historyRefreshed } = historySlice.actions;
export const historyReducer = historySlice.reducer;
