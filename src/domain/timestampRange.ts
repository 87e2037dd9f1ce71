import { DateTime } from 'luxon';
import { addDays, type DateRange, type LocalDate } from './localDate';
import type { Timestamp } from './timestamp';

/** Includes `start` and excludes `end`. */
export interface TimestampRange {
  start: Timestamp;
  end: Timestamp;
}

/** The instants whose date in `timeZone` lies in `range`. */
export function toTimestampRange(range: DateRange, timeZone: string): TimestampRange {
  function getStartOfDay(localDate: LocalDate): Timestamp {
    return DateTime.fromISO(localDate, { zone: timeZone }).toJSDate().toISOString();
  }
  return { start: getStartOfDay(range.startDate), end: getStartOfDay(addDays(range.endDate, 1)) };
}
