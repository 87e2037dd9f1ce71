import initSqlJs, { type Database as SqlJsDatabase } from 'sql.js';
import type { DatabaseFile, SqlConnection, SqlValue } from '@/services/Database';

export const sqlJsPromise = initSqlJs();

export interface TestDatabaseFile extends DatabaseFile {
  /** The files that `archiveFile` renamed. */
  archivedFiles: Uint8Array[];
  /** The file's current pages, free pages included. */
  readBytes(): Uint8Array;
  /** Reads through the open connection, outside the app's queue. */
  selectRows(sql: string): Record<string, SqlValue>[];
  /** Closes the open connection, after which its statements reject. */
  closeFile(): void;
}

/** A database file in memory, on real SQLite compiled to WebAssembly. It outlives its connections. */
export function createTestDatabaseFile(
  initialBytes: Uint8Array = new Uint8Array(),
): TestDatabaseFile {
  let closedBytes = initialBytes;
  let openSqlite: SqlJsDatabase | null = null;

  function readBytes(): Uint8Array {
    try {
      return openSqlite?.export() ?? closedBytes;
    } catch {
      // export() copies pages through SQLite, which can neither read nor change a corrupt file.
      return closedBytes;
    }
  }

  function closeFile(): void {
    if (!openSqlite) return;
    closedBytes = readBytes();
    openSqlite.close();
    openSqlite = null;
  }

  const file: TestDatabaseFile = {
    archivedFiles: [],
    readBytes,
    selectRows: (sql) => readRows(openSqlite, sql),
    closeFile,
    async openConnection() {
      const { Database } = await sqlJsPromise;
      closeFile();
      const sqlite = new Database(closedBytes);
      openSqlite = sqlite;
      return createConnection(sqlite, () => {
        if (openSqlite === sqlite) closeFile();
      });
    },
    async archiveFile() {
      file.archivedFiles.push(closedBytes);
      closedBytes = new Uint8Array();
    },
    async deleteArchivedFiles() {
      file.archivedFiles = [];
    },
  };
  return file;
}

function createConnection(sqlite: SqlJsDatabase, onClose: () => void): SqlConnection {
  return {
    async runScript(sql) {
      sqlite.run(sql);
    },
    async runStatement(sql, parameters = []) {
      sqlite.run(sql, parameters);
    },
    selectRows: async (sql, parameters) => readRows(sqlite, sql, parameters),
    close: async () => onClose(),
  };
}

function readRows<Row>(
  sqlite: SqlJsDatabase | null,
  sql: string,
  parameters: SqlValue[] = [],
): Row[] {
  if (!sqlite) throw new Error('The database file has no open connection');
  const [{ columns = [], values = [] } = {}] = sqlite.exec(sql, parameters);
  return values.map(
    (row) => Object.fromEntries(columns.map((name, index) => [name, row[index]])) as Row,
  );
}
