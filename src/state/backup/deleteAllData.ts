import { wipeDatabase } from '@/database/backupRepository';
import { TABLE_NAMES } from '@/database/table';
import type { AppContext } from '../AppContext';
import { refreshQueries } from '../queries';
import { syncReminders } from '../reminders/syncReminders';
import { createInitialUserState } from '../store';

/**
 * Rejects only when records remain. Each launch deletes the cached files and synchronizes the
 * reminders again, so a failure of either does not prevent the deletion.
 */
export async function deleteAllData(context: AppContext): Promise<void> {
  const { services, database, store } = context;
  // Files go first, because on a full disk the transaction needs their space for its journal.
  await services.files.deleteCachedFiles().catch(() => undefined);
  await services.databaseFile.deleteArchivedFiles();
  await wipeDatabase(database);

  // An empty entitlement with the old profile would show the trial offer instead of Welcome.
  await refreshQueries(context, TABLE_NAMES);
  Object.assign(store, createInitialUserState());
  await syncReminders(context).catch(() => undefined);
}
