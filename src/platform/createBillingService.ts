import {
  deepLinkToSubscriptions,
  ErrorCode,
  finishTransaction,
  initConnection,
  purchaseUpdatedListener,
  restorePurchases,
} from 'expo-iap';
import { Platform } from 'react-native';
import type { ActivePurchase, PurchaseOutcome } from '@/domain/billing';
import type { BillingService } from '@/services/BillingService';
import { fetchStorePlans } from './fetchStorePlans';
import { queryActivePurchases, queryUnacknowledgedPurchases } from './queryStorePurchases';
import { getErrorCode, requestStorePurchase } from './requestStorePurchase';

export function createBillingService(productIds: string[]): BillingService {
  let connection: Promise<void> | null = null;

  async function runConnected<Result>(operation: () => Promise<Result>): Promise<Result> {
    connection ??= connectToStore().catch((error: unknown) => {
      connection = null;
      throw error;
    });
    await connection;

    try {
      return await operation();
    } catch (error) {
      // Google Play drops the connection without an event, so any failure causes a reconnect.
      if (Platform.OS === 'android') connection = null;
      throw error;
    }
  }

  return {
    async fetchProducts() {
      const plans = await runConnected(() => fetchStorePlans(productIds));
      return plans.map(({ product }) => product);
    },
    getActivePurchases: () => runConnected(() => getVerifiedPurchases(productIds)),
    requestSubscription: (productId) =>
      runConnected(() => requestSubscription(productId, productIds)),
    restorePurchases: () => runConnected(synchronizeStoreAccount),
    acknowledgePurchases: () => runConnected(acknowledgePurchases),
    addPurchaseListener(listener) {
      const subscription = purchaseUpdatedListener(({ purchaseState }) => {
        if (purchaseState === 'purchased') listener();
      });
      return () => subscription.remove();
    },
    // The link needs no connection, so it also works while billing is unavailable.
    openSubscriptionManagement: () => deepLinkToSubscriptions({}),
  };
}

async function connectToStore(): Promise<void> {
  const isConnected = await initConnection();
  if (!isConnected) throw new Error('initConnection resolved with false');
}

async function getVerifiedPurchases(productIds: string[]): Promise<ActivePurchase[]> {
  const purchases = await queryActivePurchases(productIds);
  // An offline store also returns an empty list. A product query rejects in that case.
  if (purchases.length === 0) await fetchStorePlans(productIds);
  return purchases;
}

async function requestSubscription(
  productId: string,
  productIds: string[],
): Promise<PurchaseOutcome> {
  // Google Play has no subscription groups and would bill both products side by side.
  if (Platform.OS === 'android' && (await queryActivePurchases(productIds)).length > 0) {
    return { status: 'already_owned' };
  }

  // An offer token expires, so the plans are fetched again.
  const plans = await fetchStorePlans(productIds);
  const plan = plans.find(({ product }) => product.productId === productId);
  return plan ? requestStorePurchase(plan) : { status: 'refused' };
}

async function synchronizeStoreAccount(): Promise<void> {
  try {
    await restorePurchases();
  } catch (error) {
    if (getErrorCode(error) !== ErrorCode.UserCancelled) throw error;
  }
}

async function acknowledgePurchases(): Promise<void> {
  const purchases = await queryUnacknowledgedPurchases();
  await Promise.all(
    purchases.map((purchase) => finishTransaction({ purchase, isConsumable: false })),
  );
}
