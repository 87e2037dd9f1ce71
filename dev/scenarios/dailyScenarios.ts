import { upsertDeviceSettings } from '@/database/deviceSettingsRepository';
import { MAX_NOTE_LENGTH } from '@/domain/checkIn';
import { DEFAULT_DEVICE_SETTINGS } from '@/domain/deviceSettings';
import { addDays } from '@/domain/localDate';
import { buildCheckIn, buildThoughtRecord, buildTimestamp } from '../builders';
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

/** A red check-in today, with support as its most strained dimension, and its permission. */
async function seedPendingRest(context: SeedContext): Promise<void> {
  const localDate = context.currentLocalDate;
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
    await seedOnboardedUser(context);
    await seedPreviousStrains(context, [50, 45, null, 70, 75, 60]);
    await seedPendingRest(context);
  },
  /** The Rest card, a next step, an insight, the reminder offer and a thought record draft all apply. */
  async 'all-suggestions'(context) {
    await seedOnboardedUser(context);
    await upsertDeviceSettings(context.database, DEFAULT_DEVICE_SETTINGS);
    await seedPreviousStrains(context, [70, 75, 65, 80, 70, 75, 70]);
    await seedPendingRest(context);
    await seedRecords(context, {
      thoughtRecords: [buildThoughtRecord(context.currentLocalDate, { status: 'draft' })],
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
