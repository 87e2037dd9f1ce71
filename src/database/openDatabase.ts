import type { Database, DatabaseFile } from '@/services/Database';
import { createDatabase } from './createDatabase';
import { throwDatabaseError, UnsupportedVersionError } from './DatabaseError';
import { MIGRATIONS } from './migrations';

/** Opens and migrates the database. After a failure the connection is closed and no data is lost. */
export async function openDatabase(databaseFile: DatabaseFile): Promise<Database> {
  const database = createDatabase(await databaseFile.openConnection().catch(throwDatabaseError));
  try {
    // secure_delete overwrites deleted text, which would otherwise remain in free pages.
    await database.runScript('PRAGMA secure_delete = ON; PRAGMA foreign_keys = ON;');
    await applyMigrations(database);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}

async function applyMigrations(database: Database): Promise<void> {
  const [row] = await database.selectRows<{ user_version: number }>('PRAGMA user_version');
  const userVersion = row?.user_version ?? 0;
  if (userVersion > MIGRATIONS.length) {
    throw new UnsupportedVersionError(userVersion, MIGRATIONS.length);
  }

  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < userVersion) continue;
    await database.runTransaction(async (transaction) => {
      await transaction.runScript(migration);
      await transaction.runScript(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
