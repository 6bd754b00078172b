import type { Transaction } from '../services/Database';

type SyncStateKey = 'accountId' | 'changeToken';

export async function readSyncState(
  transaction: Transaction,
  key: SyncStateKey,
): Promise<string | null> {
  const [row] = await transaction.execute<{ value: string }>(
    'SELECT value FROM sync_state WHERE key = ?',
    [key],
  );
  return row?.value ?? null;
}

export async function writeSyncState(
  transaction: Transaction,
  key: SyncStateKey,
  value: string,
): Promise<void> {
  await transaction.execute(
    'INSERT OR REPLACE INTO sync_state (key, value) VALUES (?, ?)',
    [key, value],
  );
}

/** Clears all knowledge of the cloud, and queues every record and file. */
export async function resetSyncState(
  transaction: Transaction,
  accountId: string,
  queuedAt: number,
): Promise<void> {
  await transaction.execute('DELETE FROM sync_state');
  await writeSyncState(transaction, 'accountId', accountId);
  await transaction.execute(
    'UPDATE records SET changeTag = NULL WHERE changeTag IS NOT NULL',
  );
  await transaction.execute(
    `INSERT OR IGNORE INTO outbox (recordType, recordId, op, queuedAt)
     SELECT type, id, IIF(deleted, 'delete', 'upsert'), ? FROM records`,
    [queuedAt],
  );
  await transaction.execute(
    `UPDATE assets SET remoteRef = NULL, syncState = 'pending'
     WHERE syncState NOT IN ('staged', 'deleted')`,
  );
}
