import { DatabaseError } from '@/database/DatabaseError';
import type { ActivePurchase, StoreResult, SubscriptionProduct } from '@/domain/billing';
import { applyPurchase, expirePurchase } from '@/domain/entitlement';
import { toTimestamp } from '@/domain/timestamp';
import type { AppContext } from '../AppContext';
import { updateEntitlement } from './entitlement';
import { withStoreTimeout } from './storeTimeout';

/** Queries the store and caches its reply. Resolves with whether it reported a purchase. */
export async function refreshEntitlement(context: AppContext): Promise<boolean> {
  const { lastVerifiedAt } = context.store.entitlement;
  const [purchase] = await context.services.billing.getActivePurchases();
  if (purchase) {
    await grantPurchase(context, purchase);
    return true;
  }

  // An empty reply is stale if a purchase was cached while the query was in flight.
  await updateEntitlement(context, (entitlement, currentTimestamp) =>
    entitlement.lastVerifiedAt === lastVerifiedAt
      ? expirePurchase(entitlement, currentTimestamp)
      : entitlement,
  );
  return false;
}

/** Rejects only when the entitlement cannot be written. */
export async function purchaseSubscription(
  context: AppContext,
  product: SubscriptionProduct,
): Promise<StoreResult> {
  try {
    // The payment sheet has no timeout, so a query first proves that the store replies.
    if (await withStoreTimeout(refreshEntitlement(context))) return 'restored';

    const outcome = await context.services.billing.requestSubscription(product.productId);
    if (outcome.status === 'already_owned') {
      return (await withStoreTimeout(refreshEntitlement(context))) ? 'restored' : 'refused';
    }
    if (outcome.status !== 'purchased') return outcome.status;

    await grantPurchase(context, addTrialExpiry(context, outcome.purchase, product));
    return 'subscribed';
  } catch (error) {
    return toFailureResult(error);
  }
}

/** Rejects only when the entitlement cannot be written. */
export function restorePurchases(context: AppContext): Promise<StoreResult> {
  const request = context.services.billing
    .restorePurchases()
    .then(() => refreshEntitlement(context));
  return withStoreTimeout(request).then(
    (hasPurchase) => (hasPurchase ? 'restored' : 'nothing_to_restore'),
    toFailureResult,
  );
}

async function grantPurchase(context: AppContext, purchase: ActivePurchase): Promise<void> {
  await updateEntitlement(context, (entitlement, currentTimestamp) =>
    applyPurchase(entitlement, purchase, currentTimestamp),
  );
  // Access does not wait for the acknowledgement, and every refresh repeats a failed one.
  context.services.billing.acknowledgePurchases().catch(() => undefined);
}

/** Google Play reports no expiry, so the end of its trial is calculated from the offer. */
function addTrialExpiry(
  { services }: AppContext,
  purchase: ActivePurchase,
  { freeTrial }: SubscriptionProduct,
): ActivePurchase {
  if (!purchase.isFreeTrial || purchase.expiresAt !== null || !freeTrial) return purchase;
  const trialEnd = services.clock.getNow().plus({ [freeTrial.unit]: freeTrial.unitCount });
  return { ...purchase, expiresAt: toTimestamp(trialEnd) };
}

function toFailureResult(error: unknown): StoreResult {
  if (error instanceof DatabaseError) throw error;
  return 'unavailable';
}
