import type { BackgroundTask } from '../listeners';
import type { AppThunk } from '../store';

export function startHistoryUpdates(): BackgroundTask {
  return () => () => undefined;
}

export function restoreDeletedLicenses(
  _licenseIds: readonly string[],
): AppThunk<Promise<void>> {
  return async () => undefined;
}
