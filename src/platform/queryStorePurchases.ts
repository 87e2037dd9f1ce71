import {
  getActiveSubscriptions,
  getAvailablePurchases,
  getPendingTransactionsIOS,
  type ActiveSubscription,
  type Purchase,
} from 'expo-iap';
import { Platform } from 'react-native';
import type { ActivePurchase } from '@/domain/billing';
import type { Timestamp } from '@/domain/timestamp';

type ExpiryFields = Pick<ActiveSubscription, 'expirationDateIOS' | 'renewalInfoIOS'>;

/** Reads the store's cache on the device, so an empty list does not prove that it is reachable. */
export async function queryActivePurchases(productIds: string[]): Promise<ActivePurchase[]> {
  const subscriptions = await getActiveSubscriptions(productIds);

  if (Platform.OS === 'android') {
    // Google Play also lists a purchase that awaits payment, with isActive false.
    return subscriptions
      .filter(({ isActive }) => isActive)
      .map(({ productId }) => ({ productId, isFreeTrial: null, expiresAt: null }));
  }

  // StoreKit lists entitlements only. Its isActive is false in a grace period, so it is ignored.
  const purchases = await getAvailablePurchases();
  return subscriptions.map((subscription) => ({
    productId: subscription.productId,
    isFreeTrial: purchases.some(
      (purchase) =>
        purchase.productId === subscription.productId &&
        'offerIOS' in purchase &&
        purchase.offerIOS?.paymentMode === 'free-trial',
    ),
    expiresAt: getExpiry(subscription),
  }));
}

/** The paid purchases that `finishTransaction` has not been called for. */
export async function queryUnacknowledgedPurchases(): Promise<Purchase[]> {
  if (Platform.OS === 'ios') return getPendingTransactionsIOS();

  const purchases = await getAvailablePurchases();
  return purchases.filter(
    (purchase) =>
      purchase.purchaseState === 'purchased' &&
      !('isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid),
  );
}

/** The later of the end of the paid period and the end of the grace period. */
export function getExpiry({ expirationDateIOS, renewalInfoIOS }: ExpiryFields): Timestamp | null {
  if (!expirationDateIOS) return null;
  const gracePeriodEndMs = renewalInfoIOS?.gracePeriodExpirationDate ?? 0;
  return new Date(Math.max(expirationDateIOS, gracePeriodEndMs)).toISOString();
}
