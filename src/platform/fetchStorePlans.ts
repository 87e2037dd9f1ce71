import {
  fetchProducts,
  isEligibleForIntroOfferIOS,
  type ProductSubscriptionAndroid,
  type ProductSubscriptionIOS,
  type SubscriptionOffer,
} from 'expo-iap';
import type { BillingPeriod, SubscriptionProduct } from '@/domain/billing';

const MICROS_PER_UNIT = 1_000_000;
const PLAY_BILLING_PERIODS: Record<string, BillingPeriod> = { P1M: 'month', P1Y: 'year' };

export interface StorePlan {
  product: SubscriptionProduct;
  /** Selects the Google Play offer that `product` describes. Null on the App Store. */
  offerToken: string | null;
}

/** Resolves with the monthly and yearly plans on sale, and rejects when there is none. */
export async function fetchStorePlans(productIds: string[]): Promise<StorePlan[]> {
  const storeProducts = await fetchProducts({ skus: productIds, type: 'subs' });
  const plans: StorePlan[] = [];
  for (const storeProduct of storeProducts ?? []) {
    if (storeProduct.type !== 'subs') continue;
    const plan =
      storeProduct.platform === 'ios'
        ? await toAppStorePlan(storeProduct)
        : toGooglePlayPlan(storeProduct);
    if (plan) plans.push(plan);
  }
  if (plans.length === 0) {
    throw new Error(`The store returned no subscription for productIds ${productIds.join(', ')}`);
  }
  return plans;
}

async function toAppStorePlan(storeProduct: ProductSubscriptionIOS): Promise<StorePlan | null> {
  const {
    price,
    subscriptionGroupIdIOS: groupId,
    subscriptionPeriodUnitIOS: period,
  } = storeProduct;
  if (period !== 'month' && period !== 'year') return null;
  if (storeProduct.subscriptionPeriodNumberIOS !== '1' || price == null) return null;

  // The list ignores eligibility, and StoreKit applies only an introductory offer by itself.
  const trialOffer = storeProduct.subscriptionOffers?.find(
    (offer) => offer.type === 'introductory' && offer.paymentMode === 'free-trial',
  );
  const isEligible = trialOffer && groupId && (await isEligibleForIntroOfferIOS(groupId));
  return {
    product: {
      productId: storeProduct.id,
      period,
      displayPrice: storeProduct.displayPrice,
      price,
      currencyCode: storeProduct.currency,
      freeTrial: isEligible ? toFreeTrial(trialOffer) : null,
    },
    offerToken: null,
  };
}

function toGooglePlayPlan(storeProduct: ProductSubscriptionAndroid): StorePlan | null {
  // Google Play lists only offers that this user is eligible for. A placeholder for an unknown
  // product has none. The base plan is the offer with a single pricing phase.
  const offers = storeProduct.subscriptionOffers;
  const trialOffer = offers.find((offer) => offer.paymentMode === 'free-trial');
  const offer =
    trialOffer ??
    offers.find(({ pricingPhasesAndroid }) => pricingPhasesAndroid?.pricingPhaseList.length === 1);

  // The product's and the offer's own prices are those of the first phase, which can be free.
  const recurringPhase = offer?.pricingPhasesAndroid?.pricingPhaseList.at(-1);
  const period = recurringPhase && PLAY_BILLING_PERIODS[recurringPhase.billingPeriod];
  if (!offer?.offerTokenAndroid || !period) return null;

  return {
    product: {
      productId: storeProduct.id,
      period,
      displayPrice: recurringPhase.formattedPrice,
      price: Number(recurringPhase.priceAmountMicros) / MICROS_PER_UNIT,
      currencyCode: recurringPhase.priceCurrencyCode,
      freeTrial: trialOffer ? toFreeTrial(trialOffer) : null,
    },
    offerToken: offer.offerTokenAndroid,
  };
}

function toFreeTrial({ period, periodCount }: SubscriptionOffer): SubscriptionProduct['freeTrial'] {
  if (!period || period.unit === 'unknown') return null;
  return { unitCount: period.value * (periodCount ?? 1), unit: period.unit };
}
