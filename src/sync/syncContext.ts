import type { RecordChange } from '../domain/records';
import type { Services } from '../services/Services';
import type { AssetTransfers } from './transferStatus';

export type SyncServices = Pick<
  Services,
  'clock' | 'createUuid' | 'database' | 'fileStore' | 'logger' | 'syncStore'
>;

/** Each callback follows its commit at once, so calls are in commit order. */
export interface SyncListener {
  /** `changes` is empty when only revisions changed. */
  onRecordsChanged(changes: RecordChange[]): void;
  /** All transfers. It precedes the records that refer to a missing file. */
  onTransfersLoaded(transfers: AssetTransfers): void;
  /** Some transfers. A null value ends one. */
  onTransfersChanged(transfers: AssetTransfers): void;
}

export interface SyncContext {
  services: SyncServices;
  listener: SyncListener;
  /** Called when a cycle finds something to send or to receive. */
  onWorkFound(): void;
}
