import { readSyncState, resetSyncState } from '../database/syncStateRepository';
import { pullRecords } from './pullRecords';
import { pushRecords } from './pushRecords';
import type { SyncContext } from './syncContext';
import { hasErrorCode } from './syncFailures';
import {
  pushAssetTombstones,
  transferAssets,
  type TransferSummary,
} from './transferAssets';

export interface CycleOptions {
  /** The signed-in account. */
  accountId: string;
  /** The user has agreed to upload the library to this account. */
  isUploadApproved: boolean;
  includesFailedAssets: boolean;
}

export type CycleResult =
  | { outcome: 'accountChanged' | 'zoneDeleted' }
  | {
      outcome: 'completed';
      /** The error codes of the records that stay in the outbox. */
      recordErrorCodes: string[];
      transfers: TransferSummary;
    };

async function exchangeChanges(
  context: SyncContext,
  { includesFailedAssets }: CycleOptions,
): Promise<CycleResult> {
  await pullRecords(context);
  const recordErrorCodes = await pushRecords(context);
  // Before the uploads, since it frees storage for them.
  await pushAssetTombstones(context.services);
  const transfers = await transferAssets(context, includesFailedAssets);
  return { outcome: 'completed', recordErrorCodes, transfers };
}

/** Pulls, pushes and transfers assets. Rejects when a request fails. */
export async function runSyncCycle(
  context: SyncContext,
  options: CycleOptions,
): Promise<CycleResult> {
  const { clock, database, syncStore } = context.services;
  const { accountId, isUploadApproved } = options;
  const resetState = () =>
    database.runTransaction(transaction =>
      resetSyncState(transaction, accountId, clock.getTimeMs()),
    );

  const storedAccountId = await database.runTransaction(transaction =>
    readSyncState(transaction, 'accountId'),
  );
  if (storedAccountId !== accountId) {
    if (storedAccountId !== null && !isUploadApproved) {
      return { outcome: 'accountChanged' };
    }
    await resetState();
  }

  try {
    return await exchangeChanges(context, options);
  } catch (error) {
    if (hasErrorCode(error, 'zoneDeleted') && !isUploadApproved) {
      return { outcome: 'zoneDeleted' };
    }
    if (!hasErrorCode(error, 'tokenExpired', 'zoneMissing', 'zoneDeleted')) {
      throw error;
    }
    await resetState();
    if (!hasErrorCode(error, 'tokenExpired')) {
      await syncStore.createZone();
    }
    return exchangeChanges(context, options);
  }
}
