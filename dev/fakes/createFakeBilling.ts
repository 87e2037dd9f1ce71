import type { ActivePurchase, PurchaseOutcome, SubscriptionProduct } from '@/domain/billing';
import type { BillingService } from '@/services/BillingService';
import { createListenerSet } from './createListenerSet';

export interface FakeBilling extends BillingService {
  /** The store account's subscription. */
  status: 'none' | 'trial' | 'active' | 'expired';
  /** `offline` rejects every call, and `unresponsive` never settles one. */
  connection: 'online' | 'offline' | 'unresponsive';
  /** How the payment sheet ends. */
  purchaseStatus: PurchaseOutcome['status'];
  products: SubscriptionProduct[];
  /** The App Store reports an expiry, and Google Play does not. */
  expiresAt: ActivePurchase['expiresAt'];
  isAcknowledged: boolean;
  managementOpenCount: number;
  /** Completes a purchase outside the payment sheet, as a later approval does. */
  approvePurchase(): void;
}

export function createFakeBilling(): FakeBilling {
  const purchaseListeners = createListenerSet();
  let productId = 'yearly';

  async function connectToStore(): Promise<void> {
    if (billing.connection === 'offline') throw new Error('The store is unreachable');
    if (billing.connection === 'unresponsive') await new Promise(() => undefined);
  }

  function getPurchase(): ActivePurchase {
    return { productId, isFreeTrial: billing.status === 'trial', expiresAt: billing.expiresAt };
  }

  const billing: FakeBilling = {
    status: 'none',
    connection: 'online',
    purchaseStatus: 'purchased',
    products: [
      {
        productId: 'monthly',
        period: 'month',
        displayPrice: '$5.99',
        price: 5.99,
        currencyCode: 'USD',
        freeTrial: null,
      },
      {
        productId: 'yearly',
        period: 'year',
        displayPrice: '$39.99',
        price: 39.99,
        currencyCode: 'USD',
        freeTrial: null,
      },
    ],
    expiresAt: null,
    isAcknowledged: false,
    managementOpenCount: 0,
    addPurchaseListener: purchaseListeners.addListener,
    restorePurchases: connectToStore,
    async fetchProducts() {
      await connectToStore();
      return billing.products;
    },
    async getActivePurchases() {
      await connectToStore();
      return billing.status === 'trial' || billing.status === 'active' ? [getPurchase()] : [];
    },
    async requestSubscription(requestedProductId) {
      await connectToStore();
      productId = requestedProductId;
      if (billing.purchaseStatus !== 'purchased') return { status: billing.purchaseStatus };
      const product = billing.products.find((candidate) => candidate.productId === productId);
      billing.status = product?.freeTrial ? 'trial' : 'active';
      return { status: 'purchased', purchase: getPurchase() };
    },
    async acknowledgePurchases() {
      await connectToStore();
      billing.isAcknowledged = billing.status === 'trial' || billing.status === 'active';
    },
    async openSubscriptionManagement() {
      billing.managementOpenCount += 1;
    },
    approvePurchase() {
      billing.status = 'active';
      purchaseListeners.emitEvent();
    },
  };
  return billing;
}
