import { chunk } from 'es-toolkit/array';
import type { SqlValue, Transaction } from '../services/Database';

const ROWS_PER_STATEMENT = 500;

/** Matches a column against one parameter that holds a JSON array. */
export const IN_JSON_ARRAY = 'IN (SELECT value FROM json_each(?))';

/**
 * Runs a statement for each batch of `rows`. `buildSql` receives the batch's
 * VALUES clause, and `leadingParameters` are bound before that clause's own.
 */
export async function executeForRows(
  transaction: Transaction,
  buildSql: (valuesClause: string) => string,
  rows: readonly SqlValue[][],
  leadingParameters: SqlValue[] = [],
): Promise<void> {
  const placeholders = `(${rows[0]?.map(() => '?').join()})`;
  for (const batch of chunk(rows, ROWS_PER_STATEMENT)) {
    await transaction.execute(
      buildSql(`VALUES ${batch.map(() => placeholders).join()}`),
      leadingParameters.concat(...batch),
    );
  }
}

/** `insertClause` is an INSERT statement up to, and without, VALUES. */
export function insertRows(
  transaction: Transaction,
  insertClause: string,
  rows: readonly SqlValue[][],
): Promise<void> {
  const buildSql = (valuesClause: string) => `${insertClause} ${valuesClause}`;
  return executeForRows(transaction, buildSql, rows);
}

/** Runs `sql`, whose only parameter is `values` as JSON, unless it is empty. */
export async function executeForValues(
  transaction: Transaction,
  sql: string,
  values: readonly unknown[],
): Promise<void> {
  if (values.length > 0) {
    await transaction.execute(sql, [JSON.stringify(values)]);
  }
}
