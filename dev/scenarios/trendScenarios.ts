import type { ProfileFields } from '@/domain/profile';
import { addDays, getTrailingRange, listDatesInRange } from '@/domain/localDate';
import { buildCheckIn, buildThoughtRecord } from '../builders';
import { generateThreeMonthHistory } from '../simulation/histories';
import {
  seedOnboardedUser,
  seedPreviousStrains,
  seedRecords,
  type Scenario,
  type SeedContext,
} from './seed';

const MODERATE_STRAINS = [40, 45, 35, null, 50, 40, 45];
const HIGH_STRAINS = [65, 75, null, 70, 85, 60, 100, 80, null, 75, 70, 90, 80];

async function seedSustainedStrain(
  context: SeedContext,
  profileFields: Partial<ProfileFields> = {},
): Promise<void> {
  await seedOnboardedUser(context, profileFields);
  await seedPreviousStrains(context, [
    ...MODERATE_STRAINS,
    ...MODERATE_STRAINS,
    ...MODERATE_STRAINS,
    ...HIGH_STRAINS,
  ]);
  const thoughtRecords = (['resentment', 'facility', 'end_wish'] as const).map((guiltType, index) =>
    buildThoughtRecord(addDays(context.currentLocalDate, -1 - index), { guiltType }),
  );
  await seedRecords(context, { thoughtRecords });
}

export const TREND_SCENARIOS: Record<string, Scenario> = {
  async 'one-check-in'(context) {
    await seedOnboardedUser(context);
    const checkIn = buildCheckIn(addDays(context.currentLocalDate, -1), { support: 1, guilt: 2 });
    await seedRecords(context, { checkIns: [checkIn] });
  },
  async 'extreme-strain'(context) {
    await seedOnboardedUser(context);
    await seedPreviousStrains(context, [0, null, 100, null, 45, 60]);
  },
  'sustained-strain': seedSustainedStrain,
  'sustained-strain-after-caring': (context) =>
    seedSustainedStrain(context, { hasCaringEnded: true }),
  async 'improved-support'(context) {
    const dates = listDatesInRange(getTrailingRange(context.currentLocalDate, 60));
    const checkIns = dates.map((localDate, index) =>
      buildCheckIn(localDate, { strain: 35 + 5 * ((index * 7) % 4), support: index < 30 ? 2 : 4 }),
    );
    await seedOnboardedUser(context);
    await seedRecords(context, { checkIns });
  },
  async 'long-absence'(context) {
    await seedOnboardedUser(context);
    await seedRecords(context, generateThreeMonthHistory(addDays(context.currentLocalDate, -40)));
  },
  async 'report-failure'(context) {
    await seedOnboardedUser(context);
    await seedRecords(context, generateThreeMonthHistory(context.currentLocalDate));
    context.fakes.files.isFailing = true;
  },
};
