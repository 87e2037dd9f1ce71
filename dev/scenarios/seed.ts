import { upsertAssessments } from '@/database/assessmentRepository';
import { upsertCheckIns } from '@/database/checkInRepository';
import { upsertDeviceSettings } from '@/database/deviceSettingsRepository';
import { upsertEntitlement } from '@/database/entitlementRepository';
import { upsertProfile } from '@/database/profileRepository';
import { upsertRestPermissions } from '@/database/restPermissionRepository';
import { upsertThoughtRecords } from '@/database/thoughtRecordRepository';
import type { Assessment } from '@/domain/assessment';
import type { CheckIn } from '@/domain/checkIn';
import { DEFAULT_DEVICE_SETTINGS } from '@/domain/deviceSettings';
import { EMPTY_ENTITLEMENT } from '@/domain/entitlement';
import { addDays, type LocalDate } from '@/domain/localDate';
import { DEFAULT_PROFILE_FIELDS, type ProfileFields } from '@/domain/profile';
import type { RestPermission } from '@/domain/restPermission';
import type { ThoughtRecord } from '@/domain/thoughtRecord';
import { toTimestamp } from '@/domain/timestamp';
import type { Database } from '@/services/Database';
import { buildCheckIn } from '../builders';
import type { FakeServices } from '../fakes/createFakeServices';

export interface SeedContext {
  database: Database;
  fakes: FakeServices;
  currentLocalDate: LocalDate;
}

/** Fills an empty database and configures the fakes, before the app starts. */
export type Scenario = (context: SeedContext) => Promise<void>;

interface Records {
  checkIns?: CheckIn[];
  restPermissions?: RestPermission[];
  assessments?: Assessment[];
  thoughtRecords?: ThoughtRecord[];
}

/** A user who finished onboarding two days ago, is in the trial and was offered the reminder. */
export async function seedOnboardedUser(
  { database, fakes }: SeedContext,
  profileFields: Partial<ProfileFields> = {},
): Promise<void> {
  const createdAt = toTimestamp(fakes.clock.getNow().minus({ days: 2 }));
  await upsertProfile(database, {
    ...DEFAULT_PROFILE_FIELDS,
    firstName: 'Ruth',
    recipientType: 'parent',
    disclaimerAcceptedAt: createdAt,
    createdAt,
    ...profileFields,
  });
  await upsertEntitlement(database, { ...EMPTY_ENTITLEMENT, trialStartedAt: createdAt });
  await upsertDeviceSettings(database, { ...DEFAULT_DEVICE_SETTINGS, hasOfferedReminder: true });
}

/** Call after `seedOnboardedUser`. */
export function seedExpiredTrial({ database, fakes }: SeedContext): Promise<void> {
  const trialStartedAt = toTimestamp(fakes.clock.getNow().minus({ days: 30 }));
  return upsertEntitlement(database, { ...EMPTY_ENTITLEMENT, trialStartedAt });
}

export function seedRecords({ database }: SeedContext, records: Records): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await upsertCheckIns(transaction, records.checkIns ?? []);
    await upsertRestPermissions(transaction, records.restPermissions ?? []);
    await upsertAssessments(transaction, records.assessments ?? []);
    await upsertThoughtRecords(transaction, records.thoughtRecords ?? []);
  });
}

/** One check-in per strain on consecutive dates that end yesterday. Null skips a date. */
export function seedPreviousStrains(
  context: SeedContext,
  strains: (number | null)[],
): Promise<void> {
  const checkIns = strains.flatMap((strain, index) =>
    strain === null
      ? []
      : buildCheckIn(addDays(context.currentLocalDate, index - strains.length), { strain }),
  );
  return seedRecords(context, { checkIns });
}
