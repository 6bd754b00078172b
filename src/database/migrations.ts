import { CodedError } from '../domain/errors';
import type { Database } from '../services/Database';

/**
 * Migration N takes `user_version` from N - 1 to N. A released migration never
 * changes: append a new one. Times are epoch milliseconds.
 */
const MIGRATIONS: readonly (readonly string[])[] = [
  [
    `CREATE TABLE records (
      type TEXT NOT NULL,
      id TEXT NOT NULL,
      updatedAt INTEGER NOT NULL,
      deleted INTEGER NOT NULL,
      purged INTEGER NOT NULL,
      versionId TEXT NOT NULL,
      ancestorVersionIds TEXT NOT NULL,
      payload TEXT,
      changeTag TEXT,
      PRIMARY KEY (type, id),
      CHECK (deleted = (payload IS NULL))
    )`,
    `CREATE TABLE outbox (
      id INTEGER PRIMARY KEY AUTOINCREMENT,
      recordType TEXT NOT NULL,
      recordId TEXT NOT NULL,
      op TEXT NOT NULL,
      queuedAt INTEGER NOT NULL,
      UNIQUE (recordType, recordId)
    )`,
    `CREATE TABLE license_revisions (
      id INTEGER PRIMARY KEY AUTOINCREMENT,
      licenseId TEXT NOT NULL,
      versionId TEXT NOT NULL,
      updatedAt INTEGER NOT NULL,
      payload TEXT NOT NULL,
      reason TEXT NOT NULL,
      storedAt INTEGER NOT NULL,
      reviewedAt INTEGER
    )`,
    'CREATE INDEX license_revisions_by_license ON license_revisions (licenseId)',
    `CREATE TABLE assets (
      id TEXT PRIMARY KEY,
      localPath TEXT,
      remoteRef TEXT,
      syncState TEXT NOT NULL
    )`,
    `CREATE TABLE scheduled_reminders (
      licenseId TEXT NOT NULL,
      kind TEXT NOT NULL,
      date TEXT NOT NULL,
      fireAt INTEGER NOT NULL,
      notificationId TEXT NOT NULL,
      PRIMARY KEY (licenseId, kind, date)
    )`,
    'CREATE TABLE sync_state (key TEXT PRIMARY KEY, value TEXT NOT NULL)',
    `CREATE TABLE skipped_records (
      id INTEGER PRIMARY KEY,
      name TEXT NOT NULL,
      body TEXT NOT NULL,
      UNIQUE (name, body)
    )`,
  ],
];

/** Rejects with `databaseTooNew`, and changes nothing, on a later schema. */
export function migrateDatabase(database: Database): Promise<void> {
  return database.runTransaction(async transaction => {
    const [row] = await transaction.execute<{ user_version: number }>(
      'PRAGMA user_version',
    );
    const version = row?.user_version ?? 0;
    if (version > MIGRATIONS.length) {
      throw new CodedError(
        'databaseTooNew',
        `user_version ${version} exceeds the supported ${MIGRATIONS.length}`,
      );
    }
    if (version < MIGRATIONS.length) {
      for (const statement of MIGRATIONS.slice(version).flat()) {
        await transaction.execute(statement);
      }
      await transaction.execute(`PRAGMA user_version = ${MIGRATIONS.length}`);
    }
  });
}
