import { open, type DB } from '@op-engineering/op-sqlite';
import type { Database, SqlValue, Transaction } from '../Database';

/** op-sqlite creates `directory`, queues transactions and rolls them back. */
export function createDatabase(directory: string): Database {
  let connection: DB | undefined;

  return {
    async runTransaction<Result>(
      work: (transaction: Transaction) => Promise<Result>,
    ) {
      connection ??= open({ name: 'library.sqlite', location: directory });

      // op-sqlite's transaction() discards the value of its callback.
      let result!: Result;
      await connection.transaction(async transaction => {
        result = await work({
          async execute<Row>(sql: string, parameters?: SqlValue[]) {
            const { rows } = await transaction.execute(sql, parameters);
            return rows as Row[];
          },
        });
      });
      return result;
    },
  };
}
