export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Executes statements that have no parameters. */
  executeScript(sql: string): Promise<void>;
  runStatement(sql: string, parameters: SqlValue[]): Promise<void>;
  queryRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

export interface Transaction extends SqlConnection {
  /** Calls `callback` once this transaction has committed, before the next one begins. */
  afterCommit(callback: () => void): void;
}

export interface Database {
  /**
   * Commits when `work` resolves and rolls back when it rejects. Transactions run one at a time,
   * so `work` must not wait for another transaction. After a timeout it rejects, and `work` is
   * rolled back unless its commit has begun.
   */
  runTransaction<Result>(work: (transaction: Transaction) => Promise<Result>): Promise<Result>;
}
