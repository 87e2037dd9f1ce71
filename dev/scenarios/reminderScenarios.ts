import { upsertDeviceSettings } from '@/database/deviceSettingsRepository';
import { DEFAULT_DEVICE_SETTINGS } from '@/domain/deviceSettings';
import type { ProfileFields } from '@/domain/profile';
import { buildCheckIn } from '../builders';
import { seedOnboardedUser, seedRecords, type Scenario, type SeedContext } from './seed';

/** A user with the reminder on at 20:00 and the permission granted. */
export function seedReminder(
  context: SeedContext,
  profileFields: Partial<ProfileFields> = {},
): Promise<void> {
  context.fakes.notifications.permission = 'granted';
  return seedOnboardedUser(context, { reminderEnabled: true, ...profileFields });
}

/** A user who checked in today and has not answered the offer. */
export async function seedReminderOffer(
  context: SeedContext,
  profileFields: Partial<ProfileFields> = {},
): Promise<void> {
  await seedOnboardedUser(context, profileFields);
  await upsertDeviceSettings(context.database, DEFAULT_DEVICE_SETTINGS);
  await seedRecords(context, {
    checkIns: [buildCheckIn(context.currentLocalDate, { strain: 35 })],
  });
}

export const REMINDER_SCENARIOS: Record<string, Scenario> = {
  'reminder-on': seedReminder,
  'reminder-offer': seedReminderOffer,
  async 'reminder-denied'(context) {
    await seedReminderOffer(context);
    context.fakes.notifications.promptResult = 'blocked';
  },
  'reminder-caring-ended': (context) => seedReminder(context, { hasCaringEnded: true }),
};
