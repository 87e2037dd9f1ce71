import { MAX_NOTE_LENGTH } from '@/domain/checkIn';
import { addDays } from '@/domain/localDate';
import { buildCheckIn, buildTimestamp } from '../builders';
import {
  generateDailyHistory,
  generateRisingStrainHistory,
  generateThreeMonthHistory,
} from '../simulation/histories';
import {
  seedExpiredTrial,
  seedOnboardedUser,
  seedPreviousStrains,
  seedRecords,
  type Scenario,
  type SeedContext,
} from './seed';

const LONG_NOTE =
  'Dad was up three times in the night, and the pharmacy lost the prescription again. '
    .repeat(7)
    .slice(0, MAX_NOTE_LENGTH);

async function seedFirstWeeks(context: SeedContext): Promise<void> {
  await seedOnboardedUser(context);
  await seedPreviousStrains(context, [45, 50, 40, 55, 35, 30, 50, null, 55, 35]);
}

export const DAILY_SCENARIOS: Record<string, Scenario> = {
  'first-launch': () => Promise.resolve(),
  'first-day': seedOnboardedUser,
  'first-weeks': seedFirstWeeks,
  async evening(context) {
    context.fakes.clock.setNow(context.fakes.clock.getNow().set({ hour: 21 }));
    await seedFirstWeeks(context);
  },
  async 'checked-in'(context) {
    await seedFirstWeeks(context);
    const answers = {
      energy: 3,
      guilt: 4,
      support: 4,
      selfCompassion: 3,
      sittingWeight: 4,
    } as const;
    await seedRecords(context, { checkIns: [buildCheckIn(context.currentLocalDate, answers)] });
  },
  async 'rest-needed'(context) {
    const localDate = context.currentLocalDate;
    await seedOnboardedUser(context);
    await seedPreviousStrains(context, [50, 45, null, 70, 75, 60]);
    await seedRecords(context, {
      checkIns: [
        buildCheckIn(localDate, {
          energy: 3,
          guilt: 4,
          support: 1,
          selfCompassion: 3,
          sittingWeight: 4,
        }),
      ],
      restPermissions: [
        {
          id: 'rest',
          localDate,
          triggerReason: 'streak',
          response: 'pending',
          createdAt: buildTimestamp(localDate),
        },
      ],
    });
  },
  async 'long-text'(context) {
    await seedOnboardedUser(context, { firstName: 'Maria de los Ángeles Featherstonehaugh' });
    const checkIn = buildCheckIn(context.currentLocalDate, { strain: 25, sittingNote: LONG_NOTE });
    await seedRecords(context, { checkIns: [checkIn] });
  },
  async 'three-months'(context) {
    await seedOnboardedUser(context);
    await seedRecords(context, generateThreeMonthHistory(context.currentLocalDate));
  },
  async 'rising-strain'(context) {
    await seedOnboardedUser(context);
    await seedRecords(context, generateRisingStrainHistory(addDays(context.currentLocalDate, -1)));
  },
  async 'ten-years'(context) {
    const counts = { checkInCount: 3650, thoughtRecordCount: 2000, assessmentCount: 120 };
    await seedOnboardedUser(context);
    await seedRecords(context, generateDailyHistory(context.currentLocalDate, counts));
  },
  async expired(context) {
    await seedOnboardedUser(context);
    await seedExpiredTrial(context);
    await seedRecords(context, generateThreeMonthHistory(addDays(context.currentLocalDate, -1)));
  },
  async 'write-failure'(context) {
    await seedFirstWeeks(context);
    context.fakes.databaseFile.setWritesFailing(true);
  },
  async 'database-error'({ fakes }) {
    fakes.databaseFile.shouldFail = () => true;
  },
};
