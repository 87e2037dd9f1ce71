import { DatabaseError } from '@/database/DatabaseError';
import { startTestApp } from '../../../test/startTestApp';
import { purchaseSubscription, refreshEntitlement, restorePurchases } from './purchases';
import { STORE_TIMEOUT_MS } from './storeTimeout';

const NOW = '2027-01-14T14:41:00.000Z';

beforeEach(() => jest.useFakeTimers());

async function startWithStore(scenario, billingFields = {}) {
  const app = await startTestApp(scenario);
  const billing = Object.assign(app.fakes.billing, billingFields);
  return {
    ...app,
    billing,
    buyYearly: () => purchaseSubscription(app.context, billing.products[1]),
  };
}

describe('refreshEntitlement', () => {
  test.each(['trial', 'active'])('persists the store status %s', async (status) => {
    const { context, selectRows } = await startWithStore('trial-ended', { status });

    await refreshEntitlement(context);

    expect(selectRows('SELECT status, lastVerifiedAt FROM entitlement')).toEqual([
      { status, lastVerifiedAt: NOW },
    ]);
  });

  test('expires a cached purchase that the store no longer reports', async () => {
    const { context } = await startWithStore('subscribed', { status: 'expired' });

    await refreshEntitlement(context);

    expect(context.store.entitlement.status).toBe('expired');
  });

  test('leaves the in-app trial unchanged after an empty reply', async () => {
    const { context } = await startWithStore('first-day');
    const expected = { ...context.store.entitlement };

    await refreshEntitlement(context);

    expect(context.store.entitlement).toEqual(expected);
  });

  test('leaves the cache unchanged when the store is unreachable', async () => {
    const { context } = await startWithStore('subscribed', { connection: 'offline' });
    const expected = { ...context.store.entitlement };

    await expect(refreshEntitlement(context)).rejects.toThrow('unreachable');

    expect(context.store.entitlement).toEqual(expected);
  });

  test('ignores an empty reply to a query that started before a purchase', async () => {
    const { context, billing, buyYearly } = await startWithStore('trial-ended');
    let resolveQuery;
    jest
      .spyOn(billing, 'getActivePurchases')
      .mockReturnValueOnce(new Promise((resolve) => (resolveQuery = resolve)));
    const staleRefresh = refreshEntitlement(context);
    await buyYearly();

    resolveQuery([]);
    await staleRefresh;

    expect(context.store.entitlement.status).toBe('active');
  });

  test('repeats an acknowledgement that failed', async () => {
    const { context, billing, buyYearly } = await startWithStore('trial-ended');
    jest.spyOn(billing, 'acknowledgePurchases').mockRejectedValueOnce(new Error('offline'));
    await buyYearly();
    expect(billing.isAcknowledged).toBe(false);

    await refreshEntitlement(context);

    expect(billing.isAcknowledged).toBe(true);
  });
});

describe('purchaseSubscription', () => {
  test('persists and acknowledges a purchase', async () => {
    const { billing, buyYearly, selectRows } = await startWithStore('trial-ended');

    expect(await buyYearly()).toBe('subscribed');

    expect(selectRows('SELECT status, productId FROM entitlement')).toEqual([
      { status: 'active', productId: 'yearly' },
    ]);
    expect(billing.isAcknowledged).toBe(true);
  });

  test('calculates the end of a store trial that has no expiry', async () => {
    const { context, buyYearly } = await startWithStore('store-offer');

    await buyYearly();

    expect(context.store.entitlement).toMatchObject({
      status: 'trial',
      expiresAt: '2027-01-21T14:41:00.000Z',
    });
  });

  test.each([
    [{ purchaseStatus: 'pending' }, 'pending'],
    [{ purchaseStatus: 'cancelled' }, 'cancelled'],
    [{ purchaseStatus: 'refused' }, 'refused'],
    [{ purchaseStatus: 'already_owned' }, 'refused'],
    [{ connection: 'offline' }, 'unavailable'],
  ])('with %j returns %s and keeps the status', async (billingFields, expectedResult) => {
    const { context, buyYearly } = await startWithStore('trial-ended', billingFields);

    expect(await buyYearly()).toBe(expectedResult);
    expect(context.store.entitlement.status).toBe('none');
  });

  test('restores an existing subscription instead of opening the payment sheet', async () => {
    const { billing, buyYearly } = await startWithStore('trial-ended', { status: 'active' });
    jest.spyOn(billing, 'requestSubscription');

    expect(await buyYearly()).toBe('restored');
    expect(billing.requestSubscription).not.toHaveBeenCalled();
  });

  test('does not acknowledge a purchase that could not be persisted', async () => {
    const { fakes, billing, buyYearly } = await startWithStore('trial-ended');
    fakes.databaseFile.setWritesFailing(true);

    await expect(buyYearly()).rejects.toThrow(DatabaseError);

    expect(billing.isAcknowledged).toBe(false);
  });

  test('times out when the store never replies', async () => {
    const { buyYearly } = await startWithStore('store-unresponsive');

    const result = buyYearly();
    await jest.advanceTimersByTimeAsync(STORE_TIMEOUT_MS);

    expect(await result).toBe('unavailable');
  });

  test('applies no timeout to the payment sheet', async () => {
    const { billing, buyYearly } = await startWithStore('trial-ended');
    const { requestSubscription } = billing;
    billing.requestSubscription = (productId) =>
      new Promise((resolve) => setTimeout(() => resolve(requestSubscription(productId)), 120_000));

    const result = buyYearly();
    await jest.advanceTimersByTimeAsync(120_000);

    expect(await result).toBe('subscribed');
  });
});

describe('restorePurchases', () => {
  test.each([
    [{ status: 'active' }, 'restored'],
    [{ status: 'none' }, 'nothing_to_restore'],
    [{ status: 'expired' }, 'nothing_to_restore'],
    [{ connection: 'offline' }, 'unavailable'],
    [{ connection: 'unresponsive' }, 'unavailable'],
  ])('with %j returns %s', async (billingFields, expectedResult) => {
    const { context } = await startWithStore('trial-ended', billingFields);

    const result = restorePurchases(context);
    await jest.advanceTimersByTimeAsync(STORE_TIMEOUT_MS);

    expect(await result).toBe(expectedResult);
  });

  test('grants access when a sign-in completes after the timeout', async () => {
    const { context } = await startWithStore('trial-ended', {
      status: 'active',
      restorePurchases: () => new Promise((resolve) => setTimeout(resolve, 60_000)),
    });

    restorePurchases(context);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(context.store.entitlement.status).toBe('active');
  });
});
