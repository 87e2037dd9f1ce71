import type { LocalDate } from '@/domain/localDate';
import type { RestPermission, RestResponse } from '@/domain/restPermission';
import type { SqlExecutor } from '@/services/Database';
import { upsertRows, type Table } from './table';

const TABLE: Table<keyof RestPermission> = {
  name: 'restPermissions',
  keyColumn: 'localDate',
  columns: ['localDate', 'id', 'triggerReason', 'response', 'createdAt'],
};

export async function selectRestPermission(
  executor: SqlExecutor,
  localDate: LocalDate,
): Promise<RestPermission | null> {
  const [permission] = await executor.selectRows<RestPermission>(
    'SELECT * FROM restPermissions WHERE localDate = ?',
    [localDate],
  );
  return permission ?? null;
}

export function upsertRestPermissions(
  executor: SqlExecutor,
  permissions: RestPermission[],
): Promise<void> {
  return upsertRows(executor, TABLE, permissions);
}

/** Leaves an answered permission unchanged. */
export function updatePendingRestResponse(
  executor: SqlExecutor,
  localDate: LocalDate,
  response: RestResponse,
): Promise<void> {
  return executor.runStatement(
    "UPDATE restPermissions SET response = ? WHERE localDate = ? AND response = 'pending'",
    [response, localDate],
  );
}

export function deleteRestPermissionRow(
  executor: SqlExecutor,
  localDate: LocalDate,
): Promise<void> {
  return executor.runStatement('DELETE FROM restPermissions WHERE localDate = ?', [localDate]);
}
