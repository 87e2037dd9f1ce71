import { DateTime } from 'luxon';
import {
  addDays,
  listDatesInRange,
  toLocalDate,
  type DateRange,
  type LocalDate,
} from './localDate';
import type { ProfileFields } from './profile';

const REMINDER_COUNT = 30;
// A trigger that is already in the past when the system receives it fires at once or never.
const MIN_LEAD_TIME_MS = 60_000;

/** `hasCaringEnded` suspends the reminder without changing `reminderEnabled`. */
export function isReminderActive({ reminderEnabled, hasCaringEnded }: ProfileFields): boolean {
  return reminderEnabled && !hasCaringEnded;
}

/** The dates that can have a reminder. The last one replaces today's when that is skipped. */
export function getReminderRange(currentLocalDate: LocalDate): DateRange {
  return { startDate: currentLocalDate, endDate: addDays(currentLocalDate, REMINDER_COUNT) };
}

/** The next delivery times in the zone of `now`: one for each date without a check-in. */
export function listReminderTimes(
  now: DateTime<true>,
  reminderTime: string,
  checkInDates: LocalDate[],
): DateTime<true>[] {
  return listDatesInRange(getReminderRange(toLocalDate(now)))
    .filter((localDate) => !checkInDates.includes(localDate))
    .map((localDate) => DateTime.fromISO(`${localDate}T${reminderTime}`, { zone: now.zone }))
    .filter((deliverAt): deliverAt is DateTime<true> => deliverAt.isValid)
    .filter((deliverAt) => deliverAt.toMillis() - now.toMillis() >= MIN_LEAD_TIME_MS)
    .slice(0, REMINDER_COUNT);
}
