import { useEffect, useRef } from 'react';

export const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * Returns a function that runs `action` unless it already ran one within the double tap interval.
 * Without it, the second tap lands on the step that the first tap opened. `isOpenedByTap` counts
 * the mount as a first tap, for a button that takes the place of the one that opened the screen.
 */
export function useDoubleTapGuard({ isOpenedByTap = false } = {}): (action: () => void) => void {
  const lastRunAtMs = useRef(-Infinity);

  useEffect(() => {
    if (isOpenedByTap) lastRunAtMs.current = performance.now();
  }, [isOpenedByTap]);

  return (action) => {
    const currentMs = performance.now();
    if (currentMs - lastRunAtMs.current < DOUBLE_TAP_INTERVAL_MS) return;
    lastRunAtMs.current = currentMs;
    action();
  };
}
