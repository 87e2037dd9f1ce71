import { upsertEntitlement } from '@/database/entitlementRepository';
import { upsertProfile } from '@/database/profileRepository';
import { EMPTY_ENTITLEMENT } from '@/domain/entitlement';
import { DEFAULT_PROFILE_FIELDS } from '@/domain/profile';
import { toTimestamp } from '@/domain/timestamp';
import type { FakeBilling } from '../fakes/createFakeBilling';
import { seedExpiredTrial, seedOnboardedUser, type Scenario, type SeedContext } from './seed';

/** A user who finished Welcome and has not started the trial. */
export function seedTrialOffer({ database, fakes }: SeedContext): Promise<void> {
  const createdAt = toTimestamp(fakes.clock.getNow());
  return upsertProfile(database, {
    ...DEFAULT_PROFILE_FIELDS,
    disclaimerAcceptedAt: createdAt,
    createdAt,
  });
}

/** A subscriber whose purchase the store last confirmed `verifiedDayCount` days ago. */
async function seedSubscriber(context: SeedContext, verifiedDayCount: number): Promise<void> {
  const now = context.fakes.clock.getNow();
  const expiresAt = toTimestamp(now.plus({ months: 10 }));
  Object.assign(context.fakes.billing, { status: 'active', expiresAt });
  await seedOnboardedUser(context);
  await upsertEntitlement(context.database, {
    status: 'active',
    productId: 'yearly',
    expiresAt,
    lastVerifiedAt: toTimestamp(now.minus({ days: verifiedDayCount })),
    trialStartedAt: toTimestamp(now.minus({ months: 2 })),
  });
}

/** A user whose trial has ended, with the given behavior of the store. */
function createPaywallScenario(billingFields: Partial<FakeBilling>): Scenario {
  return async (context) => {
    await seedOnboardedUser(context);
    await seedExpiredTrial(context);
    Object.assign(context.fakes.billing, billingFields);
  };
}

export const SUBSCRIPTION_SCENARIOS: Record<string, Scenario> = {
  'trial-offer': seedTrialOffer,
  async 'trial-ending'(context) {
    const trialStartedAt = toTimestamp(context.fakes.clock.getNow().minus({ days: 6 }));
    await seedOnboardedUser(context);
    await upsertEntitlement(context.database, { ...EMPTY_ENTITLEMENT, trialStartedAt });
  },
  'trial-ended': createPaywallScenario({}),
  'store-offline': createPaywallScenario({ connection: 'offline' }),
  'store-unresponsive': createPaywallScenario({ connection: 'unresponsive' }),
  'purchase-pending': createPaywallScenario({ purchaseStatus: 'pending' }),
  'purchase-refused': createPaywallScenario({ purchaseStatus: 'refused' }),
  async 'store-offer'(context) {
    const products = context.fakes.billing.products.map((product) => ({
      ...product,
      freeTrial: { unitCount: 1, unit: 'week' } as const,
    }));
    await createPaywallScenario({ products })(context);
  },
  subscribed: (context) => seedSubscriber(context, 1),
  async 'subscription-unverified'(context) {
    await seedSubscriber(context, 8);
    context.fakes.billing.connection = 'offline';
  },
};
