import { hasTimeoutElapsed } from './backgroundTimeout';

test.each([
  ['both clocks advance 59.999 s', 59_999, 59_999, false],
  ['both clocks advance 60 s', 60_000, 60_000, true],
  ['the monotonic clock stops during sleep', 3_600_000, 2_000, true],
  ['the wall clock is set before the start', -1, 10_000, true],
  ['the wall clock is set back to just after the start', 10_000, 3_600_000, true],
])('when %s (%i ms, %i ms), the result is %s', (_case, wallClockMs, monotonicMs, expected) => {
  const start = { wallClockMs: 0, monotonicMs: 0 };
  expect(hasTimeoutElapsed(start, { wallClockMs, monotonicMs })).toBe(expected);
});
