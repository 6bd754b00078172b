export type SyncStatus =
  /** The account check has not finished. */
  | 'starting'
  | 'syncing'
  | 'synced'
  /** The device has no network. */
  | 'offline'
  /** There is no account, or the store is unreachable or refuses. */
  | 'off'
  | 'full'
  /** A request was slow, throttled or failed, and will be repeated. */
  | 'retrying'
  | 'accountChanged'
  | 'zoneDeleted';

export interface SyncSummary {
  status: SyncStatus;
  waitingChangeCount: number;
  /** Epoch milliseconds of the last complete cycle since launch. */
  lastSyncedAt: number | null;
}

/** Whether sync waits for the user to approve an upload. */
export function isPaused(status: SyncStatus): boolean {
  return status === 'accountChanged' || status === 'zoneDeleted';
}

/** Whether no file can move until the user acts. */
export function isStopped(status: SyncStatus): boolean {
  return status === 'off' || isPaused(status);
}
