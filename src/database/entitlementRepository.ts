import { EMPTY_ENTITLEMENT, type Entitlement } from '@/domain/entitlement';
import type { SqlExecutor } from '@/services/Database';
import { selectSingleRow, SINGLE_ROW_ID, upsertRows, type Table } from './table';

const TABLE: Table<keyof Entitlement | 'id'> = {
  name: 'entitlement',
  keyColumn: 'id',
  columns: ['id', 'status', 'productId', 'expiresAt', 'lastVerifiedAt', 'trialStartedAt'],
};

export async function selectEntitlement(executor: SqlExecutor): Promise<Entitlement> {
  return (await selectSingleRow<Entitlement>(executor, TABLE)) ?? EMPTY_ENTITLEMENT;
}

export function upsertEntitlement(executor: SqlExecutor, entitlement: Entitlement): Promise<void> {
  return upsertRows(executor, TABLE, [{ ...entitlement, id: SINGLE_ROW_ID }]);
}
