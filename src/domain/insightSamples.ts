import type { CheckIn } from './checkIn';
import {
  addDays,
  countDaysBetween,
  getTrailingRange,
  getWeekday,
  type DateRange,
  type LocalDate,
} from './localDate';
import { filterCheckIns } from './trend';

// Each selector returns the check-ins that one insight compares, or nothing when there are too few.

const RECENT_DAY_COUNT = 14;
const RISING_BASELINE_DAY_COUNT = 42;
const MIN_RISING_BASELINE_COUNT = 10;
const MIN_RISING_RECENT_COUNT = 5;
const MIN_SUSTAINED_COUNT = 7;

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
const WEEKDAY_WINDOW_DAY_COUNT = 182;
const MIN_WEEKDAY_SPAN_DAY_COUNT = 56;
const MIN_SAME_WEEKDAY_COUNT = 5;
const MIN_OTHER_WEEKDAY_COUNT = 25;

const DIMENSION_PERIOD_DAY_COUNT = 28;
const MIN_DIMENSION_PERIOD_COUNT = 14;

export interface PeriodSample {
  baseline: CheckIn[];
  recent: CheckIn[];
}

export interface WeekdaySample {
  weekday: number;
  onWeekday: CheckIn[];
  onOtherWeekdays: CheckIn[];
}

/** The 182 to 188 dates that any insight reads. They contain every trend window. */
export function getInsightRange(currentLocalDate: LocalDate): DateRange {
  return { startDate: getWeekdayRange(currentLocalDate).startDate, endDate: currentLocalDate };
}

export function selectRisingStrainSample(
  checkIns: CheckIn[],
  currentLocalDate: LocalDate,
): PeriodSample | null {
  const sample = splitPeriods(
    checkIns,
    getTrailingRange(currentLocalDate, RECENT_DAY_COUNT),
    RISING_BASELINE_DAY_COUNT,
  );
  const hasEnoughCheckIns =
    sample.baseline.length >= MIN_RISING_BASELINE_COUNT &&
    sample.recent.length >= MIN_RISING_RECENT_COUNT;
  return hasEnoughCheckIns ? sample : null;
}

export function selectSustainedStrainSample(
  checkIns: CheckIn[],
  currentLocalDate: LocalDate,
): CheckIn[] | null {
  const recent = filterCheckIns(checkIns, getTrailingRange(currentLocalDate, RECENT_DAY_COUNT));
  return recent.length >= MIN_SUSTAINED_COUNT ? recent : null;
}

/** One sample for each weekday that has enough check-ins. */
export function selectWeekdaySamples(
  checkIns: CheckIn[],
  currentLocalDate: LocalDate,
): WeekdaySample[] {
  const checkInsInRange = filterCheckIns(checkIns, getWeekdayRange(currentLocalDate));
  if (countSpannedDays(checkInsInRange) < MIN_WEEKDAY_SPAN_DAY_COUNT) return [];
  const checkInWeekdays = checkInsInRange.map(({ localDate }) => getWeekday(localDate));
  return WEEKDAYS.map((weekday) => ({
    weekday,
    onWeekday: checkInsInRange.filter((_, index) => checkInWeekdays[index] === weekday),
    onOtherWeekdays: checkInsInRange.filter((_, index) => checkInWeekdays[index] !== weekday),
  })).filter(
    ({ onWeekday, onOtherWeekdays }) =>
      onWeekday.length >= MIN_SAME_WEEKDAY_COUNT &&
      onOtherWeekdays.length >= MIN_OTHER_WEEKDAY_COUNT,
  );
}

export function selectChangedDimensionSample(
  checkIns: CheckIn[],
  currentLocalDate: LocalDate,
): PeriodSample | null {
  const sample = splitPeriods(
    checkIns,
    getTrailingRange(getLatestMonday(currentLocalDate), DIMENSION_PERIOD_DAY_COUNT),
    DIMENSION_PERIOD_DAY_COUNT,
  );
  const smallerCount = Math.min(sample.baseline.length, sample.recent.length);
  return smallerCount >= MIN_DIMENSION_PERIOD_COUNT ? sample : null;
}

/** The baseline is the `baselineDayCount` dates immediately before `recentRange`. */
function splitPeriods(
  checkIns: CheckIn[],
  recentRange: DateRange,
  baselineDayCount: number,
): PeriodSample {
  const baselineRange = getTrailingRange(addDays(recentRange.startDate, -1), baselineDayCount);
  return {
    baseline: filterCheckIns(checkIns, baselineRange),
    recent: filterCheckIns(checkIns, recentRange),
  };
}

/** `localDate` itself when it is a Monday. */
function getLatestMonday(localDate: LocalDate): LocalDate {
  return addDays(localDate, 1 - getWeekday(localDate));
}

function getWeekdayRange(currentLocalDate: LocalDate): DateRange {
  return getTrailingRange(getLatestMonday(currentLocalDate), WEEKDAY_WINDOW_DAY_COUNT);
}

/** The number of dates from the first check-in to the last, both included. */
function countSpannedDays(checkIns: CheckIn[]): number {
  const first = checkIns.at(0);
  const last = checkIns.at(-1);
  return first && last ? countDaysBetween(first.localDate, last.localDate) + 1 : 0;
}
