import { selectEntitlement, upsertEntitlement } from '@/database/entitlementRepository';
import { hasAccess, type Entitlement } from '@/domain/entitlement';
import { toTimestamp } from '@/domain/timestamp';
import { useStore, type AppContext } from '../AppContext';

export function useHasAccess(): boolean {
  const { entitlement, currentTimestamp } = useStore();
  return hasAccess(entitlement, currentTimestamp);
}

async function updateEntitlement(
  { database, store }: AppContext,
  update: (entitlement: Entitlement) => Entitlement,
): Promise<void> {
  store.entitlement = await database.runTransaction(async (transaction) => {
    const entitlement = update(await selectEntitlement(transaction));
    await upsertEntitlement(transaction, entitlement);
    return entitlement;
  });
}

/** Grants the in-app trial, without a store call. */
export function startTrial(context: AppContext): Promise<void> {
  const currentTimestamp = toTimestamp(context.services.clock.getNow());
  return updateEntitlement(context, (entitlement) => ({
    ...entitlement,
    trialStartedAt: entitlement.trialStartedAt ?? currentTimestamp,
  }));
}
