import { useEffect } from 'react';
import { hasEverHadAccess } from '@/domain/entitlement';
import { useAppContext, useStore, type AppContext } from '../AppContext';
import { refreshEntitlement } from './purchases';

/** Keeps the cached entitlement current. Mount it once. */
export function useEntitlementRefresh(): void {
  const context = useAppContext();
  const { foregroundCount, entitlement } = useStore();
  // Delete all data empties the cache, after which a subscriber's purchase must be read again.
  const isCacheEmpty = !hasEverHadAccess(entitlement);

  useEffect(
    () => context.services.billing.addPurchaseListener(() => refreshInBackground(context)),
    [context],
  );
  useEffect(() => refreshInBackground(context), [context, foregroundCount, isCacheEmpty]);
}

/** After a failure the cached entitlement applies until the next refresh. */
export function refreshInBackground(context: AppContext): void {
  refreshEntitlement(context).catch(() => undefined);
}
