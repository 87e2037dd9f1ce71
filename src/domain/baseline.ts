import type { CheckIn } from './checkIn';
import { addDays, getTrailingRange, type DateRange, type LocalDate } from './localDate';
import { calculateAverageStrain } from './strain';

const BASELINE_DAY_COUNT = 30;
export const MIN_BASELINE_CHECK_IN_COUNT = 7;

export type BaselineComparison =
  | { hasBaseline: true; baselineMean: number; difference: number }
  | { hasBaseline: false; missingCheckInCount: number };

/** The 30 dates before `localDate`. */
export function getBaselineRange(localDate: LocalDate): DateRange {
  return getTrailingRange(addDays(localDate, -1), BASELINE_DAY_COUNT);
}

/** `missingCheckInCount` is the number of check-ins until the first one that has a baseline. */
export function compareWithBaseline(
  checkIn: CheckIn,
  baselineCheckIns: CheckIn[],
): BaselineComparison {
  const missingCheckInCount = MIN_BASELINE_CHECK_IN_COUNT - baselineCheckIns.length;
  if (missingCheckInCount > 0) return { hasBaseline: false, missingCheckInCount };
  const baselineMean = calculateAverageStrain(baselineCheckIns);
  return { hasBaseline: true, baselineMean, difference: checkIn.strain - baselineMean };
}
