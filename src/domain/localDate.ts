import { DateTime } from 'luxon';
import * as v from 'valibot';
import type { Timestamp } from './timestamp';

/** A calendar date as `YYYY-MM-DD`, without a time zone. String order is chronological order. */
export type LocalDate = string;

/** An inclusive range of calendar dates. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

// Calendar arithmetic runs in UTC, which has no daylight saving time. It avoids luxon because
// these functions run once per row, and a luxon call costs 50–100 µs on an interpreter.
const MS_PER_UTC_DAY = 86_400_000;

export const localDateSchema = v.pipe(
  v.string(),
  v.isoDate(),
  // Date.parse rolls 30 February over into March, so a nonexistent date fails the round trip.
  v.check(
    (localDate) => !Number.isNaN(Date.parse(localDate)) && addDays(localDate, 0) === localDate,
    'localDate is not a date in the calendar',
  ),
);

/** The calendar date of `dateTime` in its own time zone. */
export function toLocalDate(dateTime: DateTime<true>): LocalDate {
  return dateTime.toISODate();
}

export function convertTimestampToLocalDate(timestamp: Timestamp, timeZone: string): LocalDate {
  return DateTime.fromISO(timestamp, { zone: timeZone }).toISODate() ?? timestamp.slice(0, 10);
}

export function addDays(localDate: LocalDate, dayCount: number): LocalDate {
  return new Date(Date.parse(localDate) + dayCount * MS_PER_UTC_DAY).toISOString().slice(0, 10);
}

/** Negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MS_PER_UTC_DAY;
}

/** The ISO weekday: 1 is Monday and 7 is Sunday. */
export function getWeekday(localDate: LocalDate): number {
  return new Date(localDate).getUTCDay() || 7;
}

/** The `dayCount` dates that end on `endDate`. */
export function getTrailingRange(endDate: LocalDate, dayCount: number): DateRange {
  return { startDate: addDays(endDate, 1 - dayCount), endDate };
}

export function isInRange(localDate: LocalDate, { startDate, endDate }: DateRange): boolean {
  return localDate >= startDate && localDate <= endDate;
}

export function listDatesInRange({ startDate, endDate }: DateRange): LocalDate[] {
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  return Array.from({ length: dayCount }, (_, dayIndex) => addDays(startDate, dayIndex));
}
