import type { Transaction } from '../services/Database';
import { insertRows } from './batchStatements';
import type { StoredRecord } from './recordRepository';

/**
 * A record has at most one entry, and queuing it again gives the entry a new
 * id. Acknowledging a push by entry id therefore keeps a later edit queued.
 */
export function queueRecords(
  transaction: Transaction,
  records: readonly StoredRecord[],
  queuedAt: number,
): Promise<void> {
  return insertRows(
    transaction,
    'INSERT OR REPLACE INTO outbox (recordType, recordId, op, queuedAt)',
    records.map(({ type, id, payload }) => [
      type,
      id,
      payload === null ? 'delete' : 'upsert',
      queuedAt,
    ]),
  );
}
