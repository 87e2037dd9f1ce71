import { useEffect } from 'react';
import { useAppContext, useStore, type AppContext } from '../AppContext';
import { useOnboardingStage } from '../onboarding';
import { refreshEntitlement } from './purchases';

/** Keeps the cached entitlement current. Mount it once. */
export function useEntitlementRefresh(): void {
  const context = useAppContext();
  const { foregroundCount } = useStore();
  // Delete all data clears the entitlement and restarts onboarding, which changes the stage.
  const onboardingStage = useOnboardingStage();

  useEffect(
    () => context.services.billing.addPurchaseListener(() => refreshInBackground(context)),
    [context],
  );
  useEffect(() => refreshInBackground(context), [context, foregroundCount, onboardingStage]);
}

/** After a failure the cached entitlement applies until the next refresh. */
export function refreshInBackground(context: AppContext): void {
  refreshEntitlement(context).catch(() => undefined);
}
