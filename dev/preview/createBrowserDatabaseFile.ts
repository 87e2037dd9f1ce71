import { deleteDatabaseAsync } from 'expo-sqlite';
import { createDatabaseFile } from '@/platform/createDatabaseFile';
import type { DatabaseFile } from '@/services/Database';

/** A browser cannot rename the file, so the preview deletes it instead of archiving it. */
export function createBrowserDatabaseFile(fileName: string): DatabaseFile {
  return {
    openConnection: createDatabaseFile(fileName).openConnection,
    archiveFile: () => deleteDatabaseAsync(fileName),
    deleteArchivedFiles: () => Promise.resolve(),
  };
}
