import { groupBy } from 'es-toolkit/array';
import type { Transaction } from '../services/Database';
import { executeForValues, IN_JSON_ARRAY } from './batchStatements';
import type { RecordKey, StoredRecord } from './recordRepository';

export interface OutboxEntry extends RecordKey {
  entryId: number;
}

interface OutboxBatch {
  type: string;
  operation: string;
  ids: readonly string[];
}

/**
 * A record has at most one entry, and queuing it again gives the entry a new
 * id. Acknowledging a push by entry id therefore keeps a later edit queued.
 */
export async function queueBatch(
  transaction: Transaction,
  { type, operation, ids }: OutboxBatch,
  queuedAt: number,
): Promise<void> {
  await transaction.execute(
    `INSERT OR REPLACE INTO outbox (recordType, recordId, op, queuedAt)
     SELECT ?, value, ?, ? FROM json_each(?)`,
    [type, operation, queuedAt, JSON.stringify(ids)],
  );
}

export async function queueRecords(
  transaction: Transaction,
  records: readonly StoredRecord[],
  queuedAt: number,
): Promise<void> {
  const getOperation = (record: StoredRecord) =>
    record.payload === null ? 'delete' : 'upsert';
  for (const [type, group] of Object.entries(
    groupBy(records, record => record.type),
  )) {
    for (const [operation, entries] of Object.entries(
      groupBy(group, getOperation),
    )) {
      const ids = entries.map(entry => entry.id);
      await queueBatch(transaction, { type, operation, ids }, queuedAt);
    }
  }
}

/** Returns the oldest first. */
export function listOutboxEntries(
  transaction: Transaction,
): Promise<OutboxEntry[]> {
  return transaction.execute<OutboxEntry>(
    `SELECT id AS entryId, recordType AS type, recordId AS id FROM outbox
     ORDER BY entryId`,
  );
}

/** Leaves out recent views, which the user does not think of as changes. */
export async function countWaitingChanges(
  transaction: Transaction,
): Promise<number> {
  const [row] = await transaction.execute<{ entryCount: number }>(
    `SELECT COUNT(*) AS entryCount FROM outbox
     WHERE recordType != 'licenseAccess'`,
  );
  return row?.entryCount ?? 0;
}

export function acknowledgeEntries(
  transaction: Transaction,
  entries: readonly OutboxEntry[],
): Promise<void> {
  return executeForValues(
    transaction,
    `DELETE FROM outbox WHERE id ${IN_JSON_ARRAY}`,
    entries.map(entry => entry.entryId),
  );
}

export function dequeueRecords(
  transaction: Transaction,
  keys: readonly RecordKey[],
): Promise<void> {
  return executeForValues(
    transaction,
    `DELETE FROM outbox WHERE (recordType, recordId)
     IN (SELECT value ->> 0, value ->> 1 FROM json_each(?))`,
    keys.map(({ type, id }) => [type, id]),
  );
}
