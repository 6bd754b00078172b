import { isStopped } from '../../sync/syncStatus';
import type { AssetTransfer } from '../../sync/transferStatus';
import type { RootState } from '../store';

export type { AssetTransfer };

/** While sync is off or paused, nothing is in transit. */
const TRANSFERS_WHILE_STOPPED: Record<AssetTransfer, AssetTransfer | null> = {
  uploading: null,
  uploadFailed: null,
  downloading: 'unavailable',
  downloadFailed: 'downloadFailed',
  unavailable: 'unavailable',
};

export const selectSyncSummary = (state: RootState) => state.sync.summary;

/** Returns null when the asset has no transfer to report. */
export function selectAssetTransfer(
  state: RootState,
  assetId: string,
): AssetTransfer | null {
  const transfer = state.sync.transfers[assetId] ?? null;
  return transfer && isStopped(state.sync.summary.status)
    ? TRANSFERS_WHILE_STOPPED[transfer]
    : transfer;
}
