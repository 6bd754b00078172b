import type { RootState } from '../store';

export type AssetTransfer =
  | 'uploading'
  | 'uploadFailed'
  | 'downloading'
  | 'downloadFailed'
  | 'unavailable';

/** Returns null when the asset has no transfer to report. */
export const selectAssetTransfer = (
  _state: RootState,
  _assetId: string,
): AssetTransfer | null => null;
