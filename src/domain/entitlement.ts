import { getElapsedMs, MS_PER_HOUR, type Timestamp } from './timestamp';

const TRIAL_DURATION_MS = 7 * 24 * MS_PER_HOUR;
const OFFLINE_ALLOWANCE_MS = 7 * 24 * MS_PER_HOUR;

/** The cached result of the last successful store query, and the start of the in-app trial. */
export interface Entitlement {
  /** The store's state. `trial` is a store introductory offer, not the in-app trial. */
  status: 'none' | 'trial' | 'active' | 'expired';
  productId: string | null;
  expiresAt: Timestamp | null;
  lastVerifiedAt: Timestamp | null;
  trialStartedAt: Timestamp | null;
}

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
  return (
    isTrialActive(entitlement, currentTimestamp) || isPurchaseActive(entitlement, currentTimestamp)
  );
}

function isTrialActive({ trialStartedAt }: Entitlement, currentTimestamp: Timestamp): boolean {
  return (
    trialStartedAt !== null && getElapsedMs(trialStartedAt, currentTimestamp) < TRIAL_DURATION_MS
  );
}

function isPurchaseActive(
  { status, lastVerifiedAt }: Entitlement,
  currentTimestamp: Timestamp,
): boolean {
  if (lastVerifiedAt === null || status === 'none' || status === 'expired') return false;
  return getElapsedMs(lastVerifiedAt, currentTimestamp) <= OFFLINE_ALLOWANCE_MS;
}
