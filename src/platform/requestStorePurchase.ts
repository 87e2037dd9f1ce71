import { ErrorCode, requestPurchase, type Purchase } from 'expo-iap';
import type { PurchaseOutcome, SubscriptionProduct } from '@/domain/billing';
import type { StorePlan } from './fetchStorePlans';
import { getExpiry } from './queryStorePurchases';

/** Shows the payment sheet. Rejects only when the store is unreachable. */
export async function requestStorePurchase({
  product,
  offerToken,
}: StorePlan): Promise<PurchaseOutcome> {
  const sku = product.productId;
  try {
    const result = await requestPurchase({
      type: 'subs',
      request: {
        apple: { sku },
        google: { skus: [sku], subscriptionOffers: offerToken ? [{ sku, offerToken }] : null },
      },
    });
    return toPurchaseOutcome(Array.isArray(result) ? result[0] : result, product);
  } catch (error) {
    return toErrorOutcome(error);
  }
}

export function getErrorCode(error: unknown): unknown {
  return error instanceof Error && 'code' in error ? error.code : undefined;
}

function toPurchaseOutcome(
  purchase: Purchase | null | undefined,
  product: SubscriptionProduct,
): PurchaseOutcome {
  if (purchase?.purchaseState === 'pending') return { status: 'pending' };
  if (purchase?.purchaseState !== 'purchased') return { status: 'refused' };
  return {
    status: 'purchased',
    purchase: {
      productId: purchase.productId,
      // A Google Play purchase does not name its offer, so this is the only record of it.
      isFreeTrial: product.freeTrial !== null,
      expiresAt: 'expirationDateIOS' in purchase ? getExpiry(purchase) : null,
    },
  };
}

function toErrorOutcome(error: unknown): PurchaseOutcome {
  switch (getErrorCode(error)) {
    case ErrorCode.UserCancelled:
      return { status: 'cancelled' };
    case ErrorCode.DeferredPayment:
    case ErrorCode.Pending:
      return { status: 'pending' };
    case ErrorCode.AlreadyOwned:
    case ErrorCode.DuplicatePurchase:
      return { status: 'already_owned' };
    case ErrorCode.ConnectionClosed:
    case ErrorCode.InitConnection:
    case ErrorCode.NetworkError:
    case ErrorCode.NotPrepared:
    case ErrorCode.QueryProduct:
    case ErrorCode.RemoteError:
    case ErrorCode.ServiceDisconnected:
    case ErrorCode.ServiceError:
    case ErrorCode.ServiceTimeout:
      throw error;
    default:
      return { status: 'refused' };
  }
}
