import { DateTime } from 'luxon';
import type { Clock } from '@/services/Clock';
import type { Unsubscribe } from '@/services/Unsubscribe';

const MS_PER_MINUTE = 60_000;

export function createClock(): Clock {
  return { getNow, addMinuteListener };
}

function getNow(): DateTime<true> {
  // Hermes keeps the offset of Date after a time zone change; a new formatter reads the new zone.
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  const systemNow = DateTime.now();
  const zonedNow = systemNow.setZone(timeZone);
  return zonedNow.isValid ? zonedNow : systemNow;
}

function addMinuteListener(listener: () => void): Unsubscribe {
  // Each delay is recalculated, because an interval drifts and is suspended in the background.
  function scheduleTimeout(): ReturnType<typeof setTimeout> {
    const delayMs = MS_PER_MINUTE - (Date.now() % MS_PER_MINUTE);
    return setTimeout(() => {
      timeoutId = scheduleTimeout();
      listener();
    }, delayMs);
  }

  let timeoutId = scheduleTimeout();
  return () => clearTimeout(timeoutId);
}
