import type { Timestamp } from './timestamp';

export type BillingPeriod = 'month' | 'year';

export interface SubscriptionProduct {
  productId: string;
  period: BillingPeriod;
  /** The recurring price as the store formats it. */
  displayPrice: string;
  /** The recurring price in units of `currencyCode`. */
  price: number;
  currencyCode: string;
  /** The store's introductory free trial, when this user is eligible for one. */
  freeTrial: { unitCount: number; unit: 'day' | 'week' | 'month' | 'year' } | null;
}

export interface ActivePurchase {
  productId: string;
  /** Null when the store does not report it, which is the case for a Google Play query. */
  isFreeTrial: boolean | null;
  /** Null on Google Play, which reports no expiry to the device. */
  expiresAt: Timestamp | null;
}

export type PurchaseOutcome =
  | { status: 'purchased'; purchase: ActivePurchase }
  | { status: 'pending' | 'cancelled' | 'already_owned' | 'refused' };

/** How a purchase or a restore ended. `unavailable` means that the store failed or timed out. */
export type StoreResult =
  | 'subscribed'
  | 'restored'
  | 'pending'
  | 'cancelled'
  | 'refused'
  | 'nothing_to_restore'
  | 'unavailable';
