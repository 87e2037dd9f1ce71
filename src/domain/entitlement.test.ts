import {
  applyPurchase,
  EMPTY_ENTITLEMENT,
  expirePurchase,
  getAccessState,
  hasAccess,
} from './entitlement';

const START = '2027-01-01T12:00:00.000Z';
const TRIAL = { ...EMPTY_ENTITLEMENT, trialStartedAt: START };
const PURCHASE = {
  ...EMPTY_ENTITLEMENT,
  status: 'active',
  productId: 'yearly',
  lastVerifiedAt: START,
} as const;

test.each([
  ['2027-01-01T12:00:00.000Z', 7],
  ['2027-01-02T11:59:00.000Z', 7],
  ['2027-01-02T12:00:00.000Z', 6],
  ['2027-01-08T11:59:59.999Z', 1],
])('at %s the trial has %i days left', (currentTimestamp, remainingDayCount) => {
  expect(getAccessState(TRIAL, currentTimestamp)).toEqual({
    kind: 'trial',
    remainingDayCount,
    endsAt: '2027-01-08T12:00:00.000Z',
  });
});

test('ends the trial after exactly 7 × 24 hours', () => {
  expect(getAccessState(TRIAL, '2027-01-08T12:00:00.000Z')).toEqual({ kind: 'trial_ended' });
});

test('counts negative elapsed time as zero', () => {
  expect(getAccessState(TRIAL, '2026-06-01T00:00:00.000Z')).toMatchObject({ remainingDayCount: 7 });
});

test('gives no access before the trial starts', () => {
  expect(hasAccess(EMPTY_ENTITLEMENT, START)).toBe(false);
});

test.each([
  ['active', '2027-01-08T12:00:00.000Z', 'subscribed'],
  ['active', '2027-01-08T12:00:00.001Z', 'unverified'],
  ['trial', '2027-01-08T12:00:00.000Z', 'subscribed'],
  ['trial', '2027-01-08T12:00:00.001Z', 'unverified'],
  ['expired', START, 'subscription_ended'],
])('a cached status %s at %s is %s', (status, currentTimestamp, expectedKind) => {
  expect(getAccessState({ ...PURCHASE, status }, currentTimestamp).kind).toBe(expectedKind);
});

test('keeps access after expiresAt within the offline allowance', () => {
  const entitlement = { ...PURCHASE, expiresAt: '2027-01-02T00:00:00.000Z' };

  expect(hasAccess(entitlement, '2027-01-05T00:00:00.000Z')).toBe(true);
});

test('reports neither an expiry nor a free trial that is in the past', () => {
  const entitlement = { ...PURCHASE, status: 'trial', expiresAt: '2027-01-02T00:00:00.000Z' };

  expect(getAccessState(entitlement, '2027-01-05T00:00:00.000Z')).toMatchObject({
    isFreeTrial: false,
    expiresAt: null,
  });
});

test('reports a purchase made during the in-app trial as subscribed', () => {
  expect(getAccessState({ ...PURCHASE, trialStartedAt: START }, START).kind).toBe('subscribed');
});

test('keeps the in-app trial when a purchase expires', () => {
  const entitlement = expirePurchase({ ...PURCHASE, trialStartedAt: START }, START);

  expect(getAccessState(entitlement, START).kind).toBe('trial');
});

test.each([
  ['yearly', '2027-01-07T00:00:00.000Z', 'trial'],
  ['yearly', '2027-01-09T00:00:00.000Z', 'active'],
  ['monthly', '2027-01-07T00:00:00.000Z', 'active'],
])(
  'a Google Play query for %s at %s turns a cached yearly trial into %s',
  (productId, verifiedAt, status) => {
    const cached = { ...PURCHASE, status: 'trial', expiresAt: '2027-01-08T12:00:00.000Z' };
    const purchase = { productId, isFreeTrial: null, expiresAt: null };

    expect(applyPurchase(cached, purchase, verifiedAt)).toMatchObject({
      status,
      lastVerifiedAt: verifiedAt,
    });
  },
);
