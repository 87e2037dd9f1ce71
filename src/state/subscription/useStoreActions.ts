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
  const isBusy = purchase.isPending || restore.isPending;
  // A purchase that was pending or had failed can complete later, outside this hook.
  const purchaseResult = isSubscribed ? undefined : purchase.data;

  return {
    result: restore.data ?? purchaseResult ?? null,
    hasWriteError: restore.isError || (purchase.isError && !isSubscribed),
    isPurchasing: purchase.isPending,
    isRestoring: restore.isPending,
    startPurchase(product) {
      if (isBusy) return;
      restore.reset();
      purchase.mutate(product);
    },
    startRestore() {
      if (isBusy) return;
      purchase.reset();
      restore.mutate();
    },
  };
}
