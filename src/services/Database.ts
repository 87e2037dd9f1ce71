export type SqlValue = string | number | null;

/** Runs SQL. A repository function takes one, so it works inside and outside a transaction. */
export interface SqlExecutor {
  /** Runs one or more statements that take no parameters. */
  runScript(sql: string): Promise<void>;
  runStatement(sql: string, parameters?: SqlValue[]): Promise<void>;
  selectRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

/** One unsynchronized SQLite connection. */
export interface SqlConnection extends SqlExecutor {
  close(): Promise<void>;
}

/** A connection behind a queue: no other statement can run inside a transaction. */
export interface Database extends SqlConnection {
  /** `task` must use `transaction`; a call on the `Database` itself would wait for `task` forever. */
  runTransaction<Result>(task: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
}

export interface DatabaseFile {
  /** Creates the file if it does not exist. */
  openConnection(): Promise<SqlConnection>;
  /** Renames the closed file, so that the next connection starts with an empty database. */
  archiveFile(): Promise<void>;
  deleteArchivedFiles(): Promise<void>;
}
