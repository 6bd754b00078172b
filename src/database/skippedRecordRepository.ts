import type { Transaction } from '../services/Database';
import { executeForValues, IN_JSON_ARRAY, insertRows } from './batchStatements';

/** A cloud record that this release cannot read, kept for one that can. */
export interface SkippedRecord {
  id: number;
  name: string;
  body: string;
}

export function insertSkippedRecords(
  transaction: Transaction,
  records: readonly Omit<SkippedRecord, 'id'>[],
): Promise<void> {
  return insertRows(
    transaction,
    'INSERT OR IGNORE INTO skipped_records (name, body)',
    records.map(({ name, body }) => [name, body]),
  );
}

/** Returns the newest first. */
export function listSkippedRecords(
  transaction: Transaction,
): Promise<SkippedRecord[]> {
  return transaction.execute<SkippedRecord>(
    'SELECT id, name, body FROM skipped_records ORDER BY id DESC',
  );
}

export function deleteSkippedRecords(
  transaction: Transaction,
  ids: readonly number[],
): Promise<void> {
  return executeForValues(
    transaction,
    `DELETE FROM skipped_records WHERE id ${IN_JSON_ARRAY}`,
    ids,
  );
}
