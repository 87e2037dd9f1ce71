import { DIMENSIONS, type CheckIn, type Dimension, type StrainBand } from './checkIn';
import { addDays, getTrailingRange, isInRange, type DateRange, type LocalDate } from './localDate';
import { calculateSum, findMaxima } from './statistics';
import { calculateAverageStrain, getStrainBand, getStrainTerm } from './strain';
import { GUILT_TYPES, type GuiltType } from './thoughtRecord';

export const TREND_DAY_COUNTS = [7, 30, 90] as const;
export type TrendDayCount = (typeof TREND_DAY_COUNTS)[number];

export const MIN_TREND_CHECK_IN_COUNT = 2;

const BUCKET_DAY_COUNTS: Record<TrendDayCount, number> = { 7: 1, 30: 1, 90: 7 };
const DIMENSION_STRAIN_PER_TERM_POINT = 25;

/** Integers from 0 to 100, rounded half up. A higher value always means more strain. */
export interface TrendAverages {
  strain: number;
  band: StrainBand;
  dimensions: Record<Dimension, number>;
}

export interface TrendSummary extends DateRange {
  checkInCount: number;
  redDayCount: number;
  /** Null when the range has no check-in, which a chart draws as a gap. */
  averages: TrendAverages | null;
}

export interface Trend {
  /** One summary per chart point, oldest first: a day, or a week when `dayCount` is 90. */
  buckets: TrendSummary[];
  /** The whole window. Its averages are over check-ins, not over buckets. */
  summary: TrendSummary;
}

/** Check-ins outside the `dayCount` dates that end on `currentLocalDate` are ignored. */
export function calculateTrend(
  checkIns: CheckIn[],
  currentLocalDate: LocalDate,
  dayCount: TrendDayCount,
): Trend {
  return {
    buckets: listBucketRanges(currentLocalDate, dayCount).map((range) =>
      summarizeRange(checkIns, range),
    ),
    summary: summarizeRange(checkIns, getTrailingRange(currentLocalDate, dayCount)),
  };
}

/** The shortest window with enough check-ins for a chart. `checkIns` must cover 90 days. */
export function findShortestTrendDayCount(
  checkIns: CheckIn[],
  currentLocalDate: LocalDate,
): TrendDayCount | null {
  const shortestDayCount = TREND_DAY_COUNTS.find(
    (dayCount) =>
      filterCheckIns(checkIns, getTrailingRange(currentLocalDate, dayCount)).length >=
      MIN_TREND_CHECK_IN_COUNT,
  );
  return shortestDayCount ?? null;
}

/** All tied types, in the order of `GUILT_TYPES`. Empty when no type has a record. */
export function findMostFrequentGuiltTypes(
  recordCounts: Partial<Record<GuiltType, number>>,
): GuiltType[] {
  const getRecordCount = (guiltType: GuiltType): number => recordCounts[guiltType] ?? 0;
  return findMaxima(GUILT_TYPES, getRecordCount).filter((type) => getRecordCount(type) > 0);
}

export function filterCheckIns(checkIns: CheckIn[], range: DateRange): CheckIn[] {
  return checkIns.filter(({ localDate }) => isInRange(localDate, range));
}

export function countRedDays(checkIns: CheckIn[]): number {
  return checkIns.filter(({ band }) => band === 'red').length;
}

export function sumStrainTerms(checkIns: CheckIn[], dimension: Dimension): number {
  return calculateSum(checkIns.map((checkIn) => getStrainTerm(checkIn, dimension)));
}

/** Buckets are counted back from `currentLocalDate`, so only the oldest can be shorter. */
function listBucketRanges(currentLocalDate: LocalDate, dayCount: TrendDayCount): DateRange[] {
  const bucketDayCount = BUCKET_DAY_COUNTS[dayCount];
  const ranges: DateRange[] = [];
  for (let dayOffset = 0; dayOffset < dayCount; dayOffset += bucketDayCount) {
    const endDate = addDays(currentLocalDate, -dayOffset);
    ranges.unshift(getTrailingRange(endDate, Math.min(bucketDayCount, dayCount - dayOffset)));
  }
  return ranges;
}

function summarizeRange(checkIns: CheckIn[], range: DateRange): TrendSummary {
  const checkInsInRange = filterCheckIns(checkIns, range);
  return {
    ...range,
    checkInCount: checkInsInRange.length,
    redDayCount: countRedDays(checkInsInRange),
    averages: checkInsInRange.length > 0 ? calculateAverages(checkInsInRange) : null,
  };
}

function calculateAverages(checkIns: CheckIn[]): TrendAverages {
  const strain = calculateAverageStrain(checkIns);
  const dimensionEntries = DIMENSIONS.map((dimension) => {
    const strainSum = DIMENSION_STRAIN_PER_TERM_POINT * sumStrainTerms(checkIns, dimension);
    return [dimension, Math.round(strainSum / checkIns.length)];
  });
  return { strain, band: getStrainBand(strain), dimensions: Object.fromEntries(dimensionEntries) };
}
