import type { Database } from '../services/Database';

const PAGE_CACHE_KIBIBYTES = 32_768;

/** These settings last as long as the connection, and write nothing. */
export function configureConnection(database: Database): Promise<void> {
  return database.runTransaction(async transaction => {
    // Otherwise a permanently deleted key stays readable in a free page.
    await transaction.execute('PRAGMA secure_delete = ON');
    // With the default of 2 MB, a large import writes index pages many times.
    await transaction.execute(`PRAGMA cache_size = -${PAGE_CACHE_KIBIBYTES}`);
  });
}
