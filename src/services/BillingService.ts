import type { ActivePurchase, PurchaseOutcome, SubscriptionProduct } from '@/domain/billing';
import type { Unsubscribe } from './Unsubscribe';

/** A query rejects when the store is unreachable and may never settle; callers add the timeout. */
export interface BillingService {
  /** Resolves with at least one product. */
  fetchProducts(): Promise<SubscriptionProduct[]>;
  /** An empty list means that the store was reached and has no subscription for this user. */
  getActivePurchases(): Promise<ActivePurchase[]>;
  /** Shows the payment sheet. Rejects only when the store is unreachable. */
  requestSubscription(productId: string): Promise<PurchaseOutcome>;
  /** Synchronizes with the store account, which can prompt for sign-in. */
  restorePurchases(): Promise<void>;
  /** Call after the entitlement is persisted. Google Play refunds an unacknowledged purchase. */
  acknowledgePurchases(): Promise<void>;
  /** Calls `listener` when a purchase completes, including one that was pending approval. */
  addPurchaseListener(listener: () => void): Unsubscribe;
  openSubscriptionManagement(): Promise<void>;
}
