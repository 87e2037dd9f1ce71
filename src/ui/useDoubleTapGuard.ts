import { useRef } from 'react';

export const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * Returns a function that runs `action` unless it already ran one within the double tap interval.
 * Without it, the second tap lands on the step that the first tap opened.
 */
export function useDoubleTapGuard(): (action: () => void) => void {
  const lastRunAtMs = useRef(-Infinity);

  return (action) => {
    const currentMs = performance.now();
    if (currentMs - lastRunAtMs.current < DOUBLE_TAP_INTERVAL_MS) return;
    lastRunAtMs.current = currentMs;
    action();
  };
}
