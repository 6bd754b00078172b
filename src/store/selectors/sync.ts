import type { AssetTransfer } from '../../sync/assetTransfers';
import { isStopped } from '../../sync/syncStatus';
import type { RootState } from '../store';

export type { AssetTransfer };

export const selectSyncSummary = (state: RootState) => state.sync.summary;

/** Returns null when the asset has no transfer to report. */
export function selectAssetTransfer(
  state: RootState,
  assetId: string,
): AssetTransfer | null {
  const transfer = state.sync.transfers[assetId] ?? null;
  if (transfer === null || !isStopped(state.sync.summary.status)) {
    return transfer;
  }
  // While sync is off or paused, a file is either here or out of reach.
  const hasFile = transfer === 'uploading' || transfer === 'uploadFailed';
  return hasFile ? null : 'unavailable';
}
