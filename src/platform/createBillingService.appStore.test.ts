import {
  buildAppStoreProduct,
  buildNativeError,
  buildStorePurchase,
  MONTHLY_ID,
  nativeIap,
  resetNativeIap,
  YEARLY_ID,
} from '../../test/mockNativeIap';
import { createBillingService } from './createBillingService';

const EXPIRY = '2027-02-14T10:00:00.000Z';
const GRACE_PERIOD_END = '2027-03-02T10:00:00.000Z';
const TRIAL_OFFER = {
  type: 'introductory',
  paymentMode: 'free-trial',
  period: { unit: 'day', value: 3 },
  periodCount: 1,
};

let billing;

function mockSubscription(overrides) {
  nativeIap.getActiveSubscriptions.mockResolvedValue([
    { productId: MONTHLY_ID, isActive: true, expirationDateIOS: Date.parse(EXPIRY), ...overrides },
  ]);
}

beforeEach(() => {
  resetNativeIap('ios', [buildAppStoreProduct()]);
  billing = createBillingService([MONTHLY_ID, YEARLY_ID]);
});

test('queries the configured products as subscriptions', async () => {
  await billing.fetchProducts();

  expect(nativeIap.fetchProducts).toHaveBeenCalledWith({
    skus: [MONTHLY_ID, YEARLY_ID],
    type: 'subs',
  });
});

test('returns the price and period of a product', async () => {
  expect(await billing.fetchProducts()).toEqual([
    {
      productId: MONTHLY_ID,
      period: 'month',
      displayPrice: '$4.99',
      price: 4.99,
      currencyCode: 'USD',
      freeTrial: null,
    },
  ]);
});

test('omits a product that renews every 6 months', async () => {
  nativeIap.fetchProducts.mockResolvedValue([
    buildAppStoreProduct({ subscriptionPeriodNumberIOS: '6' }),
    buildAppStoreProduct({ id: YEARLY_ID, subscriptionPeriodUnitIOS: 'year' }),
  ]);

  expect(await billing.fetchProducts()).toMatchObject([{ productId: YEARLY_ID, period: 'year' }]);
});

test.each([
  ['an eligible user', TRIAL_OFFER, true, { unitCount: 3, unit: 'day' }],
  ['an ineligible user', TRIAL_OFFER, false, null],
  ['a promotional offer', { ...TRIAL_OFFER, type: 'promotional' }, true, null],
  ['a paid offer', { ...TRIAL_OFFER, paymentMode: 'pay-up-front' }, true, null],
])('sets freeTrial for %s', async (_name, offer, isEligible, freeTrial) => {
  nativeIap.fetchProducts.mockResolvedValue([
    buildAppStoreProduct({ subscriptionOffers: [offer] }),
  ]);
  nativeIap.isEligibleForIntroOfferIOS.mockResolvedValue(isEligible);

  expect(await billing.fetchProducts()).toMatchObject([{ freeTrial }]);
});

test('returns a completed purchase with its expiry', async () => {
  nativeIap.requestPurchase.mockResolvedValue(
    buildStorePurchase({ expirationDateIOS: Date.parse(EXPIRY) }),
  );

  expect(await billing.requestSubscription(MONTHLY_ID)).toEqual({
    status: 'purchased',
    purchase: { productId: MONTHLY_ID, isFreeTrial: false, expiresAt: EXPIRY },
  });
});

test('returns an active subscription while the product query fails', async () => {
  mockSubscription();
  nativeIap.fetchProducts.mockResolvedValue([]);

  expect(await billing.getActivePurchases()).toEqual([
    { productId: MONTHLY_ID, isFreeTrial: false, expiresAt: EXPIRY },
  ]);
});

test('keeps a subscription until the end of its grace period', async () => {
  mockSubscription({
    isActive: false,
    renewalInfoIOS: { gracePeriodExpirationDate: Date.parse(GRACE_PERIOD_END) },
  });

  expect(await billing.getActivePurchases()).toMatchObject([{ expiresAt: GRACE_PERIOD_END }]);
});

test('reads the free trial state from the transaction', async () => {
  mockSubscription();
  nativeIap.getAvailableItems.mockResolvedValue([
    buildStorePurchase({ offerIOS: { id: '', type: 'introductory', paymentMode: 'free-trial' } }),
  ]);

  expect(await billing.getActivePurchases()).toMatchObject([{ isFreeTrial: true }]);
});

test('finishes an unfinished transaction as non-consumable', async () => {
  const purchase = buildStorePurchase();
  nativeIap.getPendingTransactionsIOS.mockResolvedValue([purchase]);

  await billing.acknowledgePurchases();

  expect(nativeIap.finishTransaction.mock.calls).toEqual([[purchase, false]]);
});

test('rejects a restore whose synchronization fails', async () => {
  nativeIap.syncIOS.mockResolvedValue(false);

  await expect(billing.restorePurchases()).rejects.toMatchObject({ code: 'sync-error' });
});

test('resolves a restore whose sign-in prompt is cancelled', async () => {
  nativeIap.syncIOS.mockRejectedValue(Object.assign(new Error(), { code: 'user-cancelled' }));

  await expect(billing.restorePurchases()).resolves.toBeUndefined();
});

test('keeps its connection after a failed query', async () => {
  nativeIap.fetchProducts.mockRejectedValueOnce(buildNativeError('query-product'));
  await billing.fetchProducts().catch(() => undefined);

  await billing.fetchProducts();

  expect(nativeIap.initConnection).toHaveBeenCalledTimes(1);
});
