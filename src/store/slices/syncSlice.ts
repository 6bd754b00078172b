import {
  createAction,
  createSlice,
  original,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { SyncSummary } from '../../sync/syncStatus';
import type { AssetTransfers } from '../../sync/transferStatus';

interface SyncState {
  summary: SyncSummary;
  transfers: AssetTransfers;
}

const initialState: SyncState = {
  summary: { status: 'starting', waitingChangeCount: 0, lastSyncedAt: null },
  transfers: {},
};

// The transfers are frozen first, so that Immer does not traverse them.
const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncSummaryChanged(state, action: PayloadAction<Partial<SyncSummary>>) {
      Object.assign(state.summary, action.payload);
    },
    transfersLoaded(state, action: PayloadAction<AssetTransfers>) {
      state.transfers = Object.freeze(action.payload);
    },
    transfersChanged(state, action: PayloadAction<AssetTransfers>) {
      const { transfers } = original(state) as SyncState;
      state.transfers = Object.freeze({ ...transfers, ...action.payload });
    },
  },
});

/** Commands for the engine that `startSync` runs. They change no state. */
export const syncRequested = createAction('sync/syncRequested');
export const uploadApproved = createAction('sync/uploadApproved');

export const { syncSummaryChanged, transfersChanged, transfersLoaded } =
  syncSlice.actions;
export const syncReducer = syncSlice.reducer;
