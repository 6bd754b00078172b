export type SqlValue = string | number | null;

export interface Transaction {
  /** Runs one SQL statement and returns its result rows. */
  execute<Row = never>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

export interface Database {
  /**
   * Commits when `work` resolves and rolls back when it rejects. Transactions
   * run one at a time, in call order. The first call opens the database file.
   */
  runTransaction<Result>(
    work: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result>;
}
