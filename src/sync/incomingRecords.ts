import { dequeueRecords, queueRecords } from '../database/outboxRepository';
import { findRecords, updateChangeTags } from '../database/recordRepository';
import {
  deleteSkippedRecords,
  insertSkippedRecords,
  listSkippedRecords,
} from '../database/skippedRecordRepository';
import type { RecordChange } from '../domain/records';
import type { Transaction } from '../services/Database';
import type { CloudRecord } from '../services/SyncStore';
import {
  decodeRecord,
  parseRecordName,
  readUpdatedAt,
  type RemoteVersion,
} from './cloudRecord';
import { mergeVersions } from './mergeVersions';
import type { SyncContext, SyncServices } from './syncContext';
import { readAssetTransfers } from './transferStatus';

export interface IncomingRecord {
  raw: CloudRecord;
  /** Null when this release cannot read the record. */
  version: RemoteVersion | null;
}

export function readIncomingRecord(
  raw: CloudRecord,
  { logger }: SyncServices,
): IncomingRecord {
  const version = decodeRecord(raw);
  if (!version) {
    logger.logError({
      operation: 'readIncomingRecord',
      errorCode: 'unreadableRecord',
      recordId: raw.name,
    });
  }
  return { raw, version };
}

/**
 * Only a later local version replaces an unreadable one in the cloud. It never
 * lists that one as an ancestor, so a device that can read both reports the
 * conflict. An earlier local version stays here until this device can.
 */
async function skipRecords(
  transaction: Transaction,
  records: readonly CloudRecord[],
): Promise<void> {
  const remotes = records.flatMap(({ name, body, changeTag }) => {
    const key = parseRecordName(name);
    return key ? { ...key, changeTag, updatedAt: readUpdatedAt(body) } : [];
  });
  const findRecord = await findRecords(transaction, remotes);
  const winningRemotes = remotes.filter(remote => {
    const local = findRecord(remote);
    return (
      local && remote.updatedAt !== null && remote.updatedAt >= local.updatedAt
    );
  });
  await insertSkippedRecords(transaction, records);
  await updateChangeTags(transaction, remotes);
  await dequeueRecords(transaction, winningRemotes);
}

export async function applyIncomingRecords(
  transaction: Transaction,
  records: readonly IncomingRecord[],
  services: SyncServices,
): Promise<RecordChange[] | null> {
  const changes = await mergeVersions(
    transaction,
    records.flatMap(({ version }) => version ?? []),
    services,
  );
  await skipRecords(
    transaction,
    records.filter(({ version }) => !version).map(({ raw }) => raw),
  );
  return changes;
}

/** Commits `merge`, and tells the listener unless it resolved to null. */
export async function commitMerge(
  { services, listener }: SyncContext,
  merge: (transaction: Transaction) => Promise<RecordChange[] | null>,
): Promise<void> {
  const result = await services.database.runTransaction(async transaction => {
    const changes = await merge(transaction);
    return (
      changes && { changes, transfers: await readAssetTransfers(transaction) }
    );
  });
  if (result) {
    listener.onTransfersLoaded(result.transfers);
    listener.onRecordsChanged(result.changes);
  }
}

/** Merges the records that an earlier release skipped and this one can read. */
export function mergeSkippedRecords(context: SyncContext): Promise<void> {
  const { services } = context;
  return commitMerge(context, async transaction => {
    const rows = await listSkippedRecords(transaction);
    const readableRows = rows.flatMap(row => {
      const version = decodeRecord({ ...row, changeTag: null });
      return version ? { id: row.id, version } : [];
    });
    const versions = readableRows.map(row => row.version);
    const changes = await mergeVersions(transaction, versions, services);
    // The cloud may hold another version by now. A push finds that out.
    await queueRecords(
      transaction,
      versions.map(version => version.record),
      services.clock.getTimeMs(),
    );
    await deleteSkippedRecords(
      transaction,
      readableRows.map(row => row.id),
    );
    return changes;
  });
}
