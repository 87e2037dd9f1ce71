import {
  buildNativeError,
  buildStorePurchase,
  MONTHLY_ID,
  nativeIap,
  resetNativeIap,
  YEARLY_ID,
} from '../../test/mockNativeIap';
import { createBillingService } from './createBillingService';

const RECURRING_PHASE = {
  billingPeriod: 'P1Y',
  formattedPrice: '€39.99',
  priceAmountMicros: '39990000',
  priceCurrencyCode: 'EUR',
};
const FREE_PHASE = { billingPeriod: 'P1W', formattedPrice: 'Free', priceAmountMicros: '0' };
const DISCOUNT_PHASE = { ...RECURRING_PHASE, priceAmountMicros: '9990000' };

const BASE_PLAN = {
  type: 'introductory',
  offerTokenAndroid: 'base-token',
  pricingPhasesAndroid: { pricingPhaseList: [RECURRING_PHASE] },
};
const TRIAL_OFFER = {
  type: 'promotional',
  paymentMode: 'free-trial',
  period: { unit: 'week', value: 1 },
  periodCount: 1,
  offerTokenAndroid: 'trial-token',
  pricingPhasesAndroid: { pricingPhaseList: [FREE_PHASE, RECURRING_PHASE] },
};
const DISCOUNT_OFFER = {
  type: 'promotional',
  paymentMode: 'pay-up-front',
  offerTokenAndroid: 'discount-token',
  pricingPhasesAndroid: { pricingPhaseList: [DISCOUNT_PHASE, RECURRING_PHASE] },
};

let billing;

function mockOffers(subscriptionOffers) {
  nativeIap.fetchProducts.mockResolvedValue([
    { id: YEARLY_ID, platform: 'android', type: 'subs', displayPrice: 'Free', subscriptionOffers },
  ]);
}

beforeEach(() => {
  resetNativeIap('android', []);
  mockOffers([BASE_PLAN]);
  nativeIap.requestPurchase.mockResolvedValue([buildStorePurchase({ productId: YEARLY_ID })]);
  billing = createBillingService([MONTHLY_ID, YEARLY_ID]);
});

test('prices a trial offer by its recurring phase', async () => {
  mockOffers([TRIAL_OFFER, BASE_PLAN]);

  expect(await billing.fetchProducts()).toEqual([
    {
      productId: YEARLY_ID,
      period: 'year',
      displayPrice: '€39.99',
      price: 39.99,
      currencyCode: 'EUR',
      freeTrial: { unitCount: 1, unit: 'week' },
    },
  ]);
});

test('reports no trial for a base plan that is labelled introductory', async () => {
  expect(await billing.fetchProducts()).toMatchObject([{ freeTrial: null }]);
});

test('rejects when the store returns only a placeholder without offers', async () => {
  mockOffers([]);

  await expect(billing.fetchProducts()).rejects.toThrow('no subscription');
});

test.each([
  ['trial-token', [BASE_PLAN, TRIAL_OFFER]],
  ['base-token', [DISCOUNT_OFFER, BASE_PLAN]],
])('buys the offer that fetchProducts describes: %s', async (offerToken, offers) => {
  mockOffers(offers);

  await billing.requestSubscription(YEARLY_ID);

  expect(nativeIap.requestPurchase).toHaveBeenCalledWith(
    expect.objectContaining({ subscriptionOffers: [{ sku: YEARLY_ID, offerToken }] }),
  );
});

test('records that a purchase used the trial offer', async () => {
  mockOffers([BASE_PLAN, TRIAL_OFFER]);

  expect(await billing.requestSubscription(YEARLY_ID)).toEqual({
    status: 'purchased',
    purchase: { productId: YEARLY_ID, isFreeTrial: true, expiresAt: null },
  });
});

test('returns pending for a purchase that awaits payment', async () => {
  nativeIap.requestPurchase.mockResolvedValue([buildStorePurchase({ purchaseState: 'pending' })]);

  expect(await billing.requestSubscription(YEARLY_ID)).toEqual({ status: 'pending' });
});

test('does not sell a second plan to a subscriber', async () => {
  nativeIap.getActiveSubscriptions.mockResolvedValue([{ productId: MONTHLY_ID, isActive: true }]);

  expect(await billing.requestSubscription(YEARLY_ID)).toEqual({ status: 'already_owned' });
  expect(nativeIap.requestPurchase).not.toHaveBeenCalled();
});

test('returns an active subscription with unknown expiry and trial state', async () => {
  nativeIap.getActiveSubscriptions.mockResolvedValue([{ productId: YEARLY_ID, isActive: true }]);

  expect(await billing.getActivePurchases()).toEqual([
    { productId: YEARLY_ID, isFreeTrial: null, expiresAt: null },
  ]);
});

test('does not return a subscription that awaits payment', async () => {
  nativeIap.getActiveSubscriptions.mockResolvedValue([{ productId: YEARLY_ID, isActive: false }]);

  expect(await billing.getActivePurchases()).toEqual([]);
});

test('acknowledges only paid purchases that are not yet acknowledged', async () => {
  nativeIap.getAvailableItems.mockResolvedValue([
    buildStorePurchase({ purchaseToken: 'approved', isAcknowledgedAndroid: false }),
    buildStorePurchase({ purchaseToken: 'acknowledged', isAcknowledgedAndroid: true }),
    buildStorePurchase({ purchaseToken: 'pending', purchaseState: 'pending' }),
  ]);

  await billing.acknowledgePurchases();

  expect(nativeIap.acknowledgePurchaseAndroid.mock.calls).toEqual([['approved']]);
});

test('opens subscription management while the store is unreachable', async () => {
  nativeIap.initConnection.mockRejectedValue(new Error('Failed to initialize connection'));

  await billing.openSubscriptionManagement();

  expect(nativeIap.deepLinkToSubscriptionsAndroid).toHaveBeenCalledTimes(1);
});

test('reconnects after a failed query', async () => {
  nativeIap.fetchProducts.mockRejectedValueOnce(buildNativeError('query-product'));
  await billing.fetchProducts().catch(() => undefined);

  await billing.fetchProducts();

  expect(nativeIap.initConnection).toHaveBeenCalledTimes(2);
});
