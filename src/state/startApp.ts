import { selectCheckInDraft } from '@/database/checkInDraftRepository';
import { selectEntitlement } from '@/database/entitlementRepository';
import { openDatabase } from '@/database/openDatabase';
import type { Services } from '@/services/Services';
import type { AppContext } from './AppContext';
import { expireCheckInDraft } from './checkIns/checkInDraftActions';
import { DEVICE_SETTINGS_QUERY } from './deviceSettings';
import { PROFILE_QUERY } from './profile';
import { createQueryClient, fetchDatabaseQuery } from './queries';
import { createStore } from './store';

/** Opens the database and loads what decides the first screen. It makes no store call. */
export async function startApp(services: Services): Promise<AppContext> {
  // A failure leaves the files for the next launch; it must not block this one.
  services.files.deleteCachedFiles().catch(() => undefined);

  const database = await openDatabase(services.databaseFile);
  const store = createStore(services.clock.getNow());
  const context = { services, database, store, queryClient: createQueryClient() };
  try {
    await fetchDatabaseQuery(context, PROFILE_QUERY);
    store.isLocked = (await fetchDatabaseQuery(context, DEVICE_SETTINGS_QUERY)).isAppLockEnabled;
    store.entitlement = { ...(await selectEntitlement(database)) };
    store.checkInDraft = await selectCheckInDraft(database);
    await expireCheckInDraft(context);
    return context;
  } catch (error) {
    await database.close();
    throw error;
  }
}
