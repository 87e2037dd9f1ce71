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
