import type { BackgroundTask } from '../listeners';
import type { AppThunk } from '../store';

export function startAutoLock(): BackgroundTask {
  return () => () => undefined;
}

export function initializeLock(): AppThunk<Promise<void>> {
  return async () => undefined;
}
