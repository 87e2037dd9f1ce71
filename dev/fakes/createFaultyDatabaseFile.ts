import type { DatabaseFile, SqlConnection } from '@/services/Database';

export interface FaultyDatabaseFile extends DatabaseFile {
  /** A statement for which this returns true rejects without running. */
  shouldFail(sql: string): boolean;
  /** Makes every INSERT, UPDATE and DELETE fail, or work again. */
  setWritesFailing(isFailing: boolean): void;
  /** Makes every later query stay pending. */
  holdReads(): void;
  /** The number of statements that SQLite is executing. A held query is not one of them. */
  runningStatementCount: number;
  /** The number of rows that all queries have returned. */
  readRowCount: number;
}

/** Wraps a real database file, to inject failures and delays and to count the rows read. */
export function createFaultyDatabaseFile(realFile: DatabaseFile): FaultyDatabaseFile {
  let areReadsHeld = false;

  async function runUnlessFailing<Result>(
    sql: string,
    execute: () => Promise<Result>,
  ): Promise<Result> {
    if (file.shouldFail(sql)) throw new Error('disk I/O error');
    file.runningStatementCount += 1;
    try {
      return await execute();
    } finally {
      file.runningStatementCount -= 1;
    }
  }

  function wrapConnection(connection: SqlConnection): SqlConnection {
    return {
      close: connection.close,
      runScript: (sql) => runUnlessFailing(sql, () => connection.runScript(sql)),
      runStatement: (sql, parameters) =>
        runUnlessFailing(sql, () => connection.runStatement(sql, parameters)),
      async selectRows<Row>(...query: Parameters<SqlConnection['selectRows']>) {
        if (areReadsHeld) await new Promise(() => undefined);
        const rows = await runUnlessFailing(query[0], () => connection.selectRows<Row>(...query));
        file.readRowCount += rows.length;
        return rows;
      },
    };
  }

  const file: FaultyDatabaseFile = {
    archiveFile: realFile.archiveFile,
    deleteArchivedFiles: realFile.deleteArchivedFiles,
    openConnection: async () => wrapConnection(await realFile.openConnection()),
    readRowCount: 0,
    runningStatementCount: 0,
    shouldFail: () => false,
    holdReads() {
      areReadsHeld = true;
    },
    setWritesFailing(isFailing) {
      file.shouldFail = (sql) => isFailing && /^\s*(INSERT|UPDATE|DELETE)/.test(sql);
    },
  };
  return file;
}
