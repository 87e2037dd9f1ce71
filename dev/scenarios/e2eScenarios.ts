import { seedOnboardedUser, seedPreviousStrains, type Scenario } from './seed';

export const E2E_SCENARIOS: Record<string, Scenario> = {
  async 'three-red-check-ins'(context) {
    await seedOnboardedUser(context);
    await seedPreviousStrains(context, [70, 80, 75]);
  },
  async 'trial-offline'(context) {
    await seedOnboardedUser(context);
    await seedPreviousStrains(context, [30, 40]);
    context.fakes.billing.connection = 'offline';
  },
};
