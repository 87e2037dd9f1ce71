import type { BillingPeriod, StoreResult, SubscriptionProduct } from '@/domain/billing';
import { formatCount } from './formatCount';

const MONTHS_PER_YEAR = 12;

export const PLAN_NAMES: Record<BillingPeriod, string> = { year: 'Yearly', month: 'Monthly' };

export const PAYWALL_BENEFITS = [
  'See the strain building, early',
  'Work through guilt, step by step',
  'Check-ins and records stay free',
];

export const STORE_UNAVAILABLE_MESSAGE = 'Store unavailable, try later';

/** Null where the screen itself shows the result, and after the user cancels. */
export const STORE_RESULT_MESSAGES: Record<StoreResult, string | null> = {
  subscribed: null,
  cancelled: null,
  restored: 'Your subscription is restored.',
  pending: 'Your purchase is waiting for approval. Everything opens when it clears.',
  refused: "The store couldn't complete the purchase. Check your store account and try again.",
  nothing_to_restore: 'No active subscription was found for this store account.',
  unavailable: STORE_UNAVAILABLE_MESSAGE,
};

/** "$39.99 a year" */
export function formatRecurringPrice({ displayPrice, period }: SubscriptionProduct): string {
  return `${displayPrice} a ${period}`;
}

/** The line under a plan's name. */
export function formatPlanDetail(product: SubscriptionProduct, languageTag: string): string {
  if (product.freeTrial) return `${formatTrialLength(product.freeTrial)} free`;
  if (product.period === 'month') return 'Month by month';
  const monthlyPrice = (product.price / MONTHS_PER_YEAR).toLocaleString(languageTag, {
    style: 'currency',
    currency: product.currencyCode,
  });
  return `${monthlyPrice} a month`;
}

export function formatRenewalTerms(product: SubscriptionProduct): string {
  const terms = `${formatRecurringPrice(product)} until you cancel.`;
  return product.freeTrial
    ? `${formatTrialLength(product.freeTrial)} free, then ${terms}`
    : `Renews at ${terms}`;
}

/** `products` is empty until the store replies. */
export function formatPricesAfterTrial(products: SubscriptionProduct[]): string {
  if (products.length === 0) {
    return 'Tools and Trends need a monthly or yearly plan, only if you choose.';
  }
  const prices = [...products].sort((a, b) => a.price - b.price).map(formatRecurringPrice);
  return `Tools and Trends are ${prices.join(' or ')}, only if you choose.`;
}

function formatTrialLength(freeTrial: NonNullable<SubscriptionProduct['freeTrial']>): string {
  return formatCount(freeTrial.unitCount, freeTrial.unit);
}
