import { open } from '@op-engineering/op-sqlite';
import { createSqlJsDatabase } from '../../../dev/fakes/sqlJsDatabase';
import type { Database, SqlValue } from '../Database';
import { createDatabase } from './database';

jest.mock('@op-engineering/op-sqlite', () => ({ open: jest.fn() }));

/** Like op-sqlite, transaction() resolves to nothing and wraps the rows. */
function createConnection() {
  const sqlite = createSqlJsDatabase();
  return {
    delete: jest.fn(),
    transaction: (callback: (transaction: object) => Promise<void>) =>
      sqlite.runTransaction(async transaction => {
        await callback({
          execute: async (sql: string, parameters?: SqlValue[]) => ({
            rows: await transaction.execute(sql, parameters),
          }),
        });
      }),
  };
}

let connection: ReturnType<typeof createConnection>;
let database: Database;

function executeSql(sql: string, parameters?: SqlValue[]) {
  return database.runTransaction(transaction =>
    transaction.execute(sql, parameters),
  );
}

beforeEach(() => {
  connection = createConnection();
  jest
    .mocked(open)
    .mockReset()
    .mockReturnValue(connection as never);
  database = createDatabase('/library');
});

test('opens nothing before the first transaction', () => {
  expect(open).not.toHaveBeenCalled();
});

test('shares one connection between concurrent transactions', async () => {
  await Promise.all([executeSql('SELECT 1'), executeSql('SELECT 2')]);

  expect(jest.mocked(open).mock.calls).toEqual([
    [{ name: 'library.sqlite', location: '/library' }],
  ]);
});

test('resolves to the rows that the work returns', async () => {
  const rows = await executeSql('SELECT ? AS text, ? AS time, ? AS empty', [
    '007',
    1_800_000_000_000,
    null,
  ]);

  expect(rows).toEqual([{ text: '007', time: 1_800_000_000_000, empty: null }]);
});

test('rolls back when the work rejects', async () => {
  await executeSql('CREATE TABLE items (id)');

  const failure = database.runTransaction(async transaction => {
    await transaction.execute('INSERT INTO items VALUES (1)');
    throw new Error('aborted');
  });

  await expect(failure).rejects.toThrow('aborted');
  expect(await executeSql('SELECT id FROM items')).toEqual([]);
});

test('rejects when the file does not open, and opens it on a retry', async () => {
  jest.mocked(open).mockImplementationOnce(() => {
    throw new Error('could not open database');
  });

  await expect(executeSql('SELECT 1')).rejects.toThrow('could not open');
  expect(await executeSql('SELECT 1 AS value')).toEqual([{ value: 1 }]);
});

test('does not delete a file that is not a database', async () => {
  connection.transaction = () =>
    Promise.reject(new Error('file is not a database'));

  await expect(executeSql('SELECT 1')).rejects.toThrow('not a database');
  expect(connection.delete).not.toHaveBeenCalled();
});
