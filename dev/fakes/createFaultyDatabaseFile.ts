import type { DatabaseFile, SqlConnection } from '@/services/Database';

export interface FaultyDatabaseFile extends DatabaseFile {
  /** A statement for which this returns true rejects without running. */
  shouldFail(sql: string): boolean;
  /** Makes every INSERT, UPDATE and DELETE fail, or work again. */
  setWritesFailing(isFailing: boolean): void;
  /** The number of rows that all queries have returned. */
  readRowCount: number;
}

/** Wraps a real database file, to inject failures and count the rows read. */
export function createFaultyDatabaseFile(realFile: DatabaseFile): FaultyDatabaseFile {
  function throwIfFailing(sql: string): void {
    if (file.shouldFail(sql)) throw new Error('disk I/O error');
  }

  function wrapConnection(connection: SqlConnection): SqlConnection {
    return {
      close: connection.close,
      async runScript(sql) {
        throwIfFailing(sql);
        await connection.runScript(sql);
      },
      async runStatement(sql, parameters) {
        throwIfFailing(sql);
        await connection.runStatement(sql, parameters);
      },
      async selectRows<Row>(...query: Parameters<SqlConnection['selectRows']>) {
        throwIfFailing(query[0]);
        const rows = await connection.selectRows<Row>(...query);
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
    shouldFail: () => false,
    setWritesFailing(isFailing) {
      file.shouldFail = (sql) => isFailing && /^\s*(INSERT|UPDATE|DELETE)/.test(sql);
    },
  };
  return file;
}
