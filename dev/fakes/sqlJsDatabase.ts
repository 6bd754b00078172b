import { zipObject } from 'es-toolkit/array';
import initSqlJs, { type Database as SqlJsConnection } from 'sql.js';
import type {
  Database,
  SqlValue,
  Transaction,
} from '../../src/services/Database';

export interface SqlJsDatabaseOptions {
  /** The content of an existing database file. */
  bytes?: Uint8Array;
  locateFile?: (fileName: string) => string;
  /** Awaited after each commit that changed the database. */
  onCommit?: (bytes: Uint8Array) => void | Promise<void>;
}

export interface SqlJsDatabase extends Database {
  exportBytes(): Promise<Uint8Array>;
}

function executeStatement<Row>(
  connection: SqlJsConnection,
  sql: string,
  parameters?: SqlValue[],
): Row[] {
  const statement = connection.prepare(sql, parameters);
  try {
    // getAsObject() would read the column names again for each row.
    const columnNames = statement.getColumnNames();
    const rows: Row[] = [];
    while (statement.step()) {
      rows.push(zipObject(columnNames, statement.get()) as Row);
    }
    return rows;
  } finally {
    statement.free();
  }
}

/** Real SQLite in memory. */
export function createSqlJsDatabase({
  bytes,
  locateFile,
  onCommit,
}: SqlJsDatabaseOptions = {}): SqlJsDatabase {
  let queue: Promise<unknown> = Promise.resolve();
  let openConnection: SqlJsConnection | undefined;

  function enqueueTask<Result>(
    task: (connection: SqlJsConnection) => Promise<Result>,
  ): Promise<Result> {
    const result = queue.then(async () => {
      const sqlJs = await initSqlJs(locateFile && { locateFile });
      openConnection ??= new sqlJs.Database(bytes?.slice());
      return task(openConnection);
    });
    queue = result.catch(() => undefined);
    return result;
  }

  return {
    exportBytes: () => enqueueTask(async connection => connection.export()),
    runTransaction: work =>
      enqueueTask(async connection => {
        let hasWritten = false;
        const transaction: Transaction = {
          async execute(sql, parameters) {
            hasWritten ||= !/^\s*(SELECT|PRAGMA (?!user_version =))/.test(sql);
            return executeStatement(connection, sql, parameters);
          },
        };
        connection.run('BEGIN');
        const result = await work(transaction).catch(error => {
          connection.run('ROLLBACK');
          throw error;
        });
        connection.run('COMMIT');
        if (hasWritten && onCommit) {
          await onCommit(connection.export());
        }
        return result;
      }),
  };
}
