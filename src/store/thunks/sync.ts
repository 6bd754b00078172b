import { queueAssetTransfers } from '../../database/assetRepository';
import { startSyncEngine } from '../../sync/startSyncEngine';
import { readAssetTransfers } from '../../sync/transferStatus';
import { subscribeToActions, type BackgroundTask } from '../listeners';
import { recordsChanged } from '../slices/librarySlice';
import {
  syncRequested,
  syncSummaryChanged,
  transfersChanged,
  transfersLoaded,
  uploadApproved,
} from '../slices/syncSlice';
import type { AppThunk } from '../store';

export function startSync(): BackgroundTask {
  return (dispatch, _getState, services) => {
    const engine = startSyncEngine(services, {
      onRecordsChanged: changes =>
        dispatch(recordsChanged({ changes, origin: 'remote' })),
      onSummaryChanged: summary => dispatch(syncSummaryChanged(summary)),
      onTransfersChanged: transfers => dispatch(transfersChanged(transfers)),
      onTransfersLoaded: transfers => dispatch(transfersLoaded(transfers)),
    });
    const stopFunctions = [
      engine.stopEngine,
      dispatch(
        subscribeToActions(
          action =>
            recordsChanged.match(action) && action.payload.origin === 'local',
          engine.handleLocalChange,
        ),
      ),
      dispatch(subscribeToActions(syncRequested.match, engine.syncNow)),
      dispatch(subscribeToActions(uploadApproved.match, engine.approveUpload)),
    ];
    return () => stopFunctions.forEach(stopTask => stopTask());
  };
}

/** Lets the first render know which files have not arrived yet. */
export function loadMissingAssets(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { database }) => {
    const transfers = await database.runTransaction(transaction =>
      readAssetTransfers(transaction, { isMissingOnly: true }),
    );
    dispatch(transfersLoaded(transfers));
  };
}

export function retryAssetTransfer(assetId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { database }) => {
    const transfers = await database.runTransaction(async transaction => {
      await queueAssetTransfers(transaction, [assetId]);
      return readAssetTransfers(transaction);
    });
    dispatch(transfersLoaded(transfers));
    dispatch(syncRequested());
  };
}
