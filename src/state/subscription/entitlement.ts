import { selectEntitlement, upsertEntitlement } from '@/database/entitlementRepository';
import {
  getAccessState,
  hasAccess,
  type AccessState,
  type Entitlement,
} from '@/domain/entitlement';
import { toTimestamp, type Timestamp } from '@/domain/timestamp';
import { useStore, type AppContext } from '../AppContext';

export function useHasAccess(): boolean {
  const { entitlement, currentTimestamp } = useStore();
  return hasAccess(entitlement, currentTimestamp);
}

export function useAccessState(): AccessState {
  const { entitlement, currentTimestamp } = useStore();
  return getAccessState(entitlement, currentTimestamp);
}

/** Writes nothing when `update` returns its argument. */
export async function updateEntitlement(
  { services, database, store }: AppContext,
  update: (entitlement: Entitlement, currentTimestamp: Timestamp) => Entitlement,
): Promise<void> {
  const updatedEntitlement = await database.runTransaction(async (transaction) => {
    const storedEntitlement = await selectEntitlement(transaction);
    const entitlement = update(storedEntitlement, toTimestamp(services.clock.getNow()));
    if (entitlement === storedEntitlement) return null;
    await upsertEntitlement(transaction, entitlement);
    return entitlement;
  });
  if (updatedEntitlement) store.entitlement = updatedEntitlement;
}

/** Grants the in-app trial, without a store call. */
export function startTrial(context: AppContext): Promise<void> {
  return updateEntitlement(context, (entitlement, currentTimestamp) => ({
    ...entitlement,
    trialStartedAt: entitlement.trialStartedAt ?? currentTimestamp,
  }));
}
