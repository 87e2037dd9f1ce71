import {
  buildAppStoreProduct,
  buildNativeError,
  buildStorePurchase,
  emitPurchaseUpdate,
  MONTHLY_ID,
  nativeIap,
  resetNativeIap,
  YEARLY_ID,
} from '../../test/mockNativeIap';
import { createBillingService } from './createBillingService';

let billing;

beforeEach(() => {
  resetNativeIap('ios', [buildAppStoreProduct()]);
  billing = createBillingService([MONTHLY_ID, YEARLY_ID]);
});

describe('connection', () => {
  test('connects once for concurrent and later queries', async () => {
    await Promise.all([billing.fetchProducts(), billing.getActivePurchases()]);
    await billing.fetchProducts();

    expect(nativeIap.initConnection).toHaveBeenCalledTimes(1);
  });

  test('rejects when initConnection resolves with false', async () => {
    nativeIap.initConnection.mockResolvedValue(false);

    await expect(billing.fetchProducts()).rejects.toThrow('initConnection');
  });

  test('reconnects after initConnection rejects', async () => {
    nativeIap.initConnection.mockRejectedValueOnce(buildNativeError('init-connection'));
    await billing.fetchProducts().catch(() => undefined);

    await billing.fetchProducts();

    expect(nativeIap.initConnection).toHaveBeenCalledTimes(2);
  });
});

describe('an empty purchase list', () => {
  test('resolves when the store returns a product', async () => {
    expect(await billing.getActivePurchases()).toEqual([]);
  });

  test('rejects when the product query rejects', async () => {
    nativeIap.fetchProducts.mockRejectedValue(buildNativeError('query-product'));

    await expect(billing.getActivePurchases()).rejects.toMatchObject({ code: 'query-product' });
  });

  test('rejects when the product query returns nothing', async () => {
    nativeIap.fetchProducts.mockResolvedValue([]);

    await expect(billing.getActivePurchases()).rejects.toThrow('no subscription');
  });
});

describe('requestSubscription', () => {
  test.each([
    ['user-cancelled', 'cancelled'],
    ['deferred-payment', 'pending'],
    ['already-owned', 'already_owned'],
    ['purchase-error', 'refused'],
    ['billing-unavailable', 'refused'],
  ])('maps the error %s to the status %s', async (code, status) => {
    nativeIap.requestPurchase.mockRejectedValue(buildNativeError(code));

    expect(await billing.requestSubscription(MONTHLY_ID)).toEqual({ status });
  });

  test.each(['network-error', 'query-product', 'service-timeout', 'service-disconnected'])(
    'rejects with the error %s',
    async (code) => {
      nativeIap.requestPurchase.mockRejectedValue(buildNativeError(code));

      await expect(billing.requestSubscription(MONTHLY_ID)).rejects.toMatchObject({ code });
    },
  );

  test('refuses a product that the store does not sell', async () => {
    expect(await billing.requestSubscription(YEARLY_ID)).toEqual({ status: 'refused' });
  });

  test('refuses when the store returns no purchase', async () => {
    nativeIap.requestPurchase.mockResolvedValue(null);

    expect(await billing.requestSubscription(MONTHLY_ID)).toEqual({ status: 'refused' });
  });

  test('leaves the transaction unfinished until the caller acknowledges it', async () => {
    nativeIap.requestPurchase.mockResolvedValue(buildStorePurchase());

    await billing.requestSubscription(MONTHLY_ID);

    expect(nativeIap.finishTransaction).not.toHaveBeenCalled();
  });
});

describe('addPurchaseListener', () => {
  test.each([
    ['purchased', 1],
    ['pending', 0],
  ])('reports an update with the state %s %d times', (purchaseState, expectedCallCount) => {
    const listener = jest.fn();
    billing.addPurchaseListener(listener);

    emitPurchaseUpdate(buildStorePurchase({ id: purchaseState, purchaseState }));

    expect(listener).toHaveBeenCalledTimes(expectedCallCount);
  });

  test('stops reporting after unsubscribing', () => {
    const listener = jest.fn();
    billing.addPurchaseListener(listener)();

    emitPurchaseUpdate(buildStorePurchase());

    expect(listener).not.toHaveBeenCalled();
  });
});
