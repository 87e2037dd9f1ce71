import { wipeDatabase } from '@/database/backupRepository';
import { TABLE_NAMES } from '@/database/table';
import type { AppContext } from '../AppContext';
import { refreshQueries } from '../queries';
import { createInitialUserState } from '../store';

/**
 * The tables are emptied last, because that returns the app to Welcome: until then, a failure
 * can still be shown and the action retried.
 */
export async function deleteAllData(context: AppContext): Promise<void> {
  const { services, database, store } = context;
  await services.files.deleteCachedFiles();
  await services.databaseFile.deleteArchivedFiles();
  await services.notifications.cancelScheduledNotifications();
  await services.notifications.dismissDeliveredNotifications();
  await wipeDatabase(database);

  // An empty entitlement with the old profile would show the trial offer instead of Welcome.
  await refreshQueries(context, TABLE_NAMES);
  Object.assign(store, createInitialUserState());
}
