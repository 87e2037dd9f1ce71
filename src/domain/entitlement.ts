import type { ActivePurchase } from './billing';
import { getElapsedMs, MS_PER_HOUR, type Timestamp } from './timestamp';

const MS_PER_DAY = 24 * MS_PER_HOUR;
const TRIAL_DURATION_MS = 7 * MS_PER_DAY;
const OFFLINE_ALLOWANCE_MS = 7 * MS_PER_DAY;

/** The cached result of the last successful store query, and the start of the in-app trial. */
export interface Entitlement {
  /** The store's state. `trial` is a store introductory offer, not the in-app trial. */
  status: 'none' | 'trial' | 'active' | 'expired';
  productId: string | null;
  expiresAt: Timestamp | null;
  lastVerifiedAt: Timestamp | null;
  trialStartedAt: Timestamp | null;
}

/** `unverified` is a cached purchase whose offline allowance has run out. */
export type AccessState =
  | { kind: 'subscribed'; isFreeTrial: boolean; expiresAt: Timestamp | null }
  | { kind: 'trial'; remainingDayCount: number; endsAt: Timestamp }
  | { kind: 'not_started' | 'trial_ended' | 'subscription_ended' | 'unverified' };

export const EMPTY_ENTITLEMENT: Entitlement = {
  status: 'none',
  productId: null,
  expiresAt: null,
  lastVerifiedAt: null,
  trialStartedAt: null,
};

/** False until the user starts the in-app trial or the store reports a purchase. */
export function hasEverHadAccess(entitlement: Entitlement): boolean {
  return entitlement.trialStartedAt !== null || entitlement.status !== 'none';
}

export function hasAccess(entitlement: Entitlement, currentTimestamp: Timestamp): boolean {
  const { kind } = getAccessState(entitlement, currentTimestamp);
  return kind === 'subscribed' || kind === 'trial';
}

/** A store purchase takes precedence over the in-app trial. */
export function getAccessState(entitlement: Entitlement, currentTimestamp: Timestamp): AccessState {
  const { status, expiresAt, lastVerifiedAt, trialStartedAt } = entitlement;

  // expiresAt does not end access, because the subscription can renew while the device is offline.
  const isVerified =
    lastVerifiedAt !== null &&
    getElapsedMs(lastVerifiedAt, currentTimestamp) <= OFFLINE_ALLOWANCE_MS;
  if (hasCachedPurchase(entitlement) && isVerified) {
    const isPeriodOver = expiresAt !== null && expiresAt <= currentTimestamp;
    return isPeriodOver
      ? { kind: 'subscribed', isFreeTrial: false, expiresAt: null }
      : { kind: 'subscribed', isFreeTrial: status === 'trial', expiresAt };
  }

  if (trialStartedAt !== null) {
    const remainingMs = TRIAL_DURATION_MS - getElapsedMs(trialStartedAt, currentTimestamp);
    if (remainingMs > 0) {
      const endsAt = new Date(Date.parse(trialStartedAt) + TRIAL_DURATION_MS).toISOString();
      return { kind: 'trial', remainingDayCount: Math.ceil(remainingMs / MS_PER_DAY), endsAt };
    }
  }

  if (hasCachedPurchase(entitlement)) return { kind: 'unverified' };
  if (status === 'expired') return { kind: 'subscription_ended' };
  return { kind: trialStartedAt === null ? 'not_started' : 'trial_ended' };
}

/** Caches a purchase that the store reported at `verifiedAt`. */
export function applyPurchase(
  entitlement: Entitlement,
  purchase: ActivePurchase,
  verifiedAt: Timestamp,
): Entitlement {
  // A Google Play query omits the offer, so the trial recorded at purchase holds until its end.
  const isCachedTrialRunning =
    purchase.isFreeTrial === null &&
    entitlement.status === 'trial' &&
    entitlement.productId === purchase.productId &&
    entitlement.expiresAt !== null &&
    verifiedAt < entitlement.expiresAt;
  if (isCachedTrialRunning) return { ...entitlement, lastVerifiedAt: verifiedAt };

  return {
    ...entitlement,
    status: purchase.isFreeTrial ? 'trial' : 'active',
    productId: purchase.productId,
    expiresAt: purchase.expiresAt,
    lastVerifiedAt: verifiedAt,
  };
}

/** For a store that reported no purchase. Returns `entitlement` itself when none is cached. */
export function expirePurchase(entitlement: Entitlement, verifiedAt: Timestamp): Entitlement {
  if (!hasCachedPurchase(entitlement)) return entitlement;
  return { ...entitlement, status: 'expired', lastVerifiedAt: verifiedAt };
}

function hasCachedPurchase({ status }: Entitlement): boolean {
  return status === 'trial' || status === 'active';
}
