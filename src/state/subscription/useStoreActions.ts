import { useState } from 'react';
import type { StoreResult, SubscriptionProduct } from '@/domain/billing';
import { useAction } from '../useAction';
import { useAccessState } from './entitlement';
import { purchaseSubscription, restorePurchases } from './purchases';

export interface StoreActions {
  /** The result of the most recent purchase or restore. */
  result: StoreResult | null;
  hasWriteError: boolean;
  isPurchasing: boolean;
  isRestoring: boolean;
  startPurchase(product: SubscriptionProduct): void;
  startRestore(): void;
}

/** A purchase and a restore, of which one runs at a time. */
export function useStoreActions(): StoreActions {
  const purchase = useAction(purchaseSubscription);
  const restore = useAction(restorePurchases);
  const isSubscribed = useAccessState().kind === 'subscribed';
  const [wasSubscribedAtStart, setWasSubscribedAtStart] = useState(false);
  const result = restore.data ?? purchase.data ?? null;
  // A request that was pending, failed or timed out can complete later, outside this hook.
  const isOutdated = isSubscribed && !wasSubscribedAtStart && result !== 'restored';

  function startRequest(runRequest: () => void): void {
    if (purchase.isPending || restore.isPending) return;
    purchase.reset();
    restore.reset();
    setWasSubscribedAtStart(isSubscribed);
    runRequest();
  }

  return {
    result: isOutdated ? null : result,
    hasWriteError: !isOutdated && (purchase.isError || restore.isError),
    isPurchasing: purchase.isPending,
    isRestoring: restore.isPending,
    startPurchase: (product) => startRequest(() => purchase.mutate(product)),
    startRestore: () => startRequest(restore.mutate),
  };
}
