import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import type { DatabaseFile, SqlConnection } from '@/services/Database';

/** SQLite finds the journals of a database by appending these suffixes to its file name. */
const FILE_SUFFIXES = ['', '-journal', '-wal', '-shm'];

export function createDatabaseFile(fileName: string): DatabaseFile {
  const archivePrefix = `${fileName}.archived-`;

  return {
    openConnection: () => openConnection(fileName),
    async archiveFile() {
      const archiveName = `${archivePrefix}${Date.now()}`;
      for (const suffix of FILE_SUFFIXES) {
        const file = new File(getDatabaseDirectory(), `${fileName}${suffix}`);
        if (file.exists) file.rename(`${archiveName}${suffix}`);
      }
    },
    async deleteArchivedFiles() {
      const directory = getDatabaseDirectory();
      if (!directory.exists) return;
      for (const entry of directory.list()) {
        if (entry.name.startsWith(archivePrefix)) entry.delete();
      }
    },
  };
}

async function openConnection(fileName: string): Promise<SqlConnection> {
  const sqlite = await openDatabaseAsync(fileName);
  return {
    runScript: (sql) => sqlite.execAsync(sql),
    async runStatement(sql, parameters = []) {
      await sqlite.runAsync(sql, parameters);
    },
    selectRows: (sql, parameters = []) => sqlite.getAllAsync(sql, parameters),
    close: () => sqlite.closeAsync(),
  };
}

/** expo-sqlite's `defaultDatabaseDirectory` is this directory as a path; `Directory` needs a URI. */
function getDatabaseDirectory(): Directory {
  return new Directory(Paths.document, 'SQLite');
}
