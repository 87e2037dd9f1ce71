import { Mutex } from 'async-mutex';
import { REMINDER_TEXT } from '@/content/reminder';
import { selectCheckInsInRange } from '@/database/checkInRepository';
import { selectProfile } from '@/database/profileRepository';
import { toLocalDate } from '@/domain/localDate';
import { DEFAULT_PROFILE_FIELDS } from '@/domain/profile';
import { getReminderRange, isReminderActive, listReminderTimes } from '@/domain/reminderSchedule';
import type { AppContext } from '../AppContext';

// The device has one schedule, so the mutex also covers an app context that replaces another.
const scheduleMutex = new Mutex();

/** Replaces the device's schedule with the one that the database and the clock imply. */
export function syncReminders(context: AppContext): Promise<void> {
  return scheduleMutex.runExclusive(() => replaceSchedule(context));
}

async function replaceSchedule({ services, database }: AppContext): Promise<void> {
  const { clock, notifications } = services;
  // Everything is read before the cancellation, so that a failed read keeps the old schedule.
  const now = clock.getNow();
  const currentLocalDate = toLocalDate(now);
  const profile = (await selectProfile(database)) ?? DEFAULT_PROFILE_FIELDS;
  const checkIns = await selectCheckInsInRange(database, getReminderRange(currentLocalDate));
  const checkInDates = checkIns.map(({ localDate }) => localDate);
  const shouldSchedule =
    isReminderActive(profile) && (await notifications.getPermission()) === 'granted';

  await notifications.cancelScheduledNotifications();
  if (!shouldSchedule || checkInDates.includes(currentLocalDate)) {
    await notifications.dismissDeliveredNotifications();
  }
  if (!shouldSchedule) return;

  for (const deliverAt of listReminderTimes(now, profile.reminderTime, checkInDates)) {
    const id = `reminder-${toLocalDate(deliverAt)}`;
    await notifications.scheduleNotification({ ...REMINDER_TEXT, id, deliverAt });
  }
}
