import type { DateTime } from 'luxon';

/** An instant as `YYYY-MM-DDTHH:mm:ss.sssZ`. String order is chronological order. */
export type Timestamp = string;

export const MS_PER_HOUR = 3_600_000;

export function toTimestamp(dateTime: DateTime<true>): Timestamp {
  return dateTime.toUTC().toISO();
}

/** Zero when `end` precedes `start`, which happens after the device clock is set back. */
export function getElapsedMs(start: Timestamp, end: Timestamp): number {
  return Math.max(0, Date.parse(end) - Date.parse(start));
}

/**
 * The `updatedAt` of an edit. It always follows `previousUpdatedAt`, even after the device clock is
 * set back, so that an import never prefers an older version of the record.
 */
export function getNextUpdatedAt(
  now: DateTime<true>,
  previousUpdatedAt: Timestamp | undefined,
): Timestamp {
  const earliestMs =
    previousUpdatedAt === undefined ? -Infinity : Date.parse(previousUpdatedAt) + 1;
  return new Date(Math.max(now.toMillis(), earliestMs)).toISOString();
}
