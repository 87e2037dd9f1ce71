import {
  selectRestPermission,
  updatePendingRestResponse,
} from '@/database/restPermissionRepository';
import type { LocalDate } from '@/domain/localDate';
import type { RestPermission } from '@/domain/restPermission';
import { useStore, type AppContext } from './AppContext';
import { refreshQueries, useDatabaseQuery, type DatabaseQuery } from './queries';

function createRestPermissionQuery(localDate: LocalDate): DatabaseQuery<RestPermission | null> {
  return {
    key: ['restPermissions', localDate],
    read: (executor) => selectRestPermission(executor, localDate),
  };
}

export function useCurrentRestPermission(): RestPermission | null | undefined {
  return useDatabaseQuery(createRestPermissionQuery(useStore().currentLocalDate));
}

export async function answerRestPermission(
  context: AppContext,
  { localDate, response }: { localDate: LocalDate; response: 'accepted' | 'dismissed' },
): Promise<void> {
  await updatePendingRestResponse(context.database, localDate, response);
  await refreshQueries(context, ['restPermissions']);
}
