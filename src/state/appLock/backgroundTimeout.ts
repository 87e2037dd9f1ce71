import type { Clock } from '@/services/Clock';

const BACKGROUND_TIMEOUT_MS = 60_000;

/** The user can set the wall clock, and the monotonic clock can stop while the device sleeps. */
export interface ClockReading {
  wallClockMs: number;
  monotonicMs: number;
}

export function readClocks(clock: Clock): ClockReading {
  return { wallClockMs: clock.getNow().toMillis(), monotonicMs: performance.now() };
}

/** True when either clock reached the timeout, or when the wall clock was set before `start`. */
export function hasTimeoutElapsed(start: ClockReading, end: ClockReading): boolean {
  const wallClockElapsedMs = end.wallClockMs - start.wallClockMs;
  const elapsedMs = Math.max(wallClockElapsedMs, end.monotonicMs - start.monotonicMs);
  return wallClockElapsedMs < 0 || elapsedMs >= BACKGROUND_TIMEOUT_MS;
}
