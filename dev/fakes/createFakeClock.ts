import { DateTime } from 'luxon';
import type { Clock } from '@/services/Clock';
import { createListenerSet } from './createListenerSet';

export interface FakeClock extends Clock {
  /** Calls no listener, as when time passes while the app is suspended. */
  setNow(now: DateTime<true>): void;
  emitMinute(): void;
}

/** `isoText` is a wall-clock time in `zone`. */
export function parseDateTime(isoText: string, zone = 'America/New_York'): DateTime<true> {
  const dateTime = DateTime.fromISO(isoText, { zone });
  if (!dateTime.isValid) throw new RangeError(`Invalid isoText ${isoText} or zone ${zone}`);
  return dateTime;
}

/** Stands still at 09:41 on Thursday, 14 January 2027, in New York, until it is set. */
export function createFakeClock(): FakeClock {
  let currentTime = parseDateTime('2027-01-14T09:41');
  const minuteListeners = createListenerSet();

  return {
    getNow: () => currentTime,
    addMinuteListener: minuteListeners.addListener,
    emitMinute: minuteListeners.emitEvent,
    setNow(now) {
      currentTime = now;
    },
  };
}
