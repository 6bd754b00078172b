import type { BackgroundTask } from '../listeners';
import type { AppThunk } from '../store';

export function startSync(): BackgroundTask {
  return () => () => undefined;
}

export function retryAssetTransfer(_assetId: string): AppThunk<Promise<void>> {
  return async () => undefined;
}
