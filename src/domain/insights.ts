import { DIMENSIONS, type CheckIn, type Dimension } from './checkIn';
import {
  selectChangedDimensionSample,
  selectRisingStrainSample,
  selectSustainedStrainSample,
  selectWeekdaySamples,
  type PeriodSample,
  type WeekdaySample,
} from './insightSamples';
import type {
  ChangedDimensionInsight,
  HighestStrainWeekdayInsight,
  RisingStrainInsight,
  SustainedStrainInsight,
} from './insightTypes';
import type { LocalDate } from './localDate';
import {
  calculateMean,
  calculatePooledT,
  calculateSampleSd,
  calculateSum,
  findMaxima,
} from './statistics';
import { calculateAverageStrain, getStrainTerm, MIN_RED_STRAIN, sumStrain } from './strain';
import { countRedDays, sumStrainTerms } from './trend';

// `checkIns` is in ascending date order. Rows dated after `currentLocalDate` are ignored.

const EWMA_WEIGHT = 0.15;
const MIN_STRAIN_INCREASE = 10;
const MIN_STRAIN_INCREASE_IN_SDS = 0.8;
const MIN_WEEKDAY_DIFFERENCE = 10;
const MIN_WEEKDAY_T = 2.8;
const MIN_TERM_CHANGE = 0.75;

export function detectRisingStrain(
  checkIns: CheckIn[],
  currentLocalDate: LocalDate,
): RisingStrainInsight | null {
  const sample = selectRisingStrainSample(checkIns, currentLocalDate);
  if (!sample) return null;
  const strainIncrease = calculateEwmaIncrease(sample, getStrain);
  const baselineSampleSd = calculateSampleSd(sample.baseline.map(getStrain));
  const threshold = Math.max(MIN_STRAIN_INCREASE, MIN_STRAIN_INCREASE_IN_SDS * baselineSampleSd);
  if (strainIncrease < threshold) return null;
  return {
    kind: 'rising_strain',
    baselineMean: calculateAverageStrain(sample.baseline),
    strainIncrease: Math.round(strainIncrease),
    mostIncreasedDimension: findMostIncreasedDimension(sample),
  };
}

export function detectSustainedStrain(
  checkIns: CheckIn[],
  currentLocalDate: LocalDate,
): SustainedStrainInsight | null {
  const recent = selectSustainedStrainSample(checkIns, currentLocalDate);
  if (!recent || sumStrain(recent) < MIN_RED_STRAIN * recent.length) return null;
  return {
    kind: 'sustained_strain',
    averageStrain: calculateAverageStrain(recent),
    checkInCount: recent.length,
    redDayCount: countRedDays(recent),
  };
}

export function findHighestStrainWeekday(
  checkIns: CheckIn[],
  currentLocalDate: LocalDate,
): HighestStrainWeekdayInsight | null {
  const samples = selectWeekdaySamples(checkIns, currentLocalDate).filter(
    (sample) => hasMinWeekdayDifference(sample) && calculateWeekdayT(sample) >= MIN_WEEKDAY_T,
  );
  const [strongest] = findMaxima(samples, calculateWeekdayT);
  if (!strongest) return null;
  return {
    kind: 'highest_strain_weekday',
    weekday: strongest.weekday,
    weekdayMean: calculateAverageStrain(strongest.onWeekday),
    otherWeekdaysMean: calculateAverageStrain(strongest.onOtherWeekdays),
    weekdayCheckInCount: strongest.onWeekday.length,
  };
}

export function findChangedDimension(
  checkIns: CheckIn[],
  currentLocalDate: LocalDate,
): ChangedDimensionInsight | null {
  const sample = selectChangedDimensionSample(checkIns, currentLocalDate);
  if (!sample) return null;
  const { baseline, recent } = sample;

  // Changes in the mean term are multiplied by both sample sizes, which keeps comparisons exact.
  const minChange = MIN_TERM_CHANGE * baseline.length * recent.length;
  const changes = DIMENSIONS.map((dimension) => ({
    dimension,
    change:
      sumStrainTerms(recent, dimension) * baseline.length -
      sumStrainTerms(baseline, dimension) * recent.length,
  }));
  const changeSum = calculateSum(changes.map(({ change }) => change));
  const largest = findMaxima(changes, ({ change }) => Math.abs(change)).find(({ change }) => {
    const otherMeanChange = (changeSum - change) / (DIMENSIONS.length - 1);
    const excessChange = Math.sign(change) * (change - otherMeanChange);
    return Math.abs(change) >= minChange && excessChange >= minChange;
  });
  if (!largest) return null;

  const { dimension, change } = largest;
  return {
    kind: 'changed_dimension',
    dimension,
    isImprovement: change < 0,
    baselineMeanRating: calculateMean(baseline.map((checkIn) => checkIn[dimension])),
    recentMeanRating: calculateMean(recent.map((checkIn) => checkIn[dimension])),
  };
}

function getStrain(checkIn: CheckIn): number {
  return checkIn.strain;
}

/** An exponentially weighted moving average started at the baseline mean, minus that mean. */
function calculateEwmaIncrease(
  { baseline, recent }: PeriodSample,
  getValue: (checkIn: CheckIn) => number,
): number {
  // Deviations are multiplied by the baseline size, so that equal increases compare as equal.
  const baselineSum = calculateSum(baseline.map(getValue));
  const deviations = recent.map((checkIn) => getValue(checkIn) * baseline.length - baselineSum);
  const ewma = deviations.reduce((average, value) => average + EWMA_WEIGHT * (value - average), 0);
  return ewma / baseline.length;
}

function findMostIncreasedDimension(sample: PeriodSample): Dimension | null {
  const [first, ...tied] = findMaxima(DIMENSIONS, (dimension) =>
    calculateEwmaIncrease(sample, (checkIn) => getStrainTerm(checkIn, dimension)),
  );
  return first && tied.length === 0 ? first : null;
}

function hasMinWeekdayDifference({ onWeekday, onOtherWeekdays }: WeekdaySample): boolean {
  // Compare integer products; a floating-point mean can round across the threshold.
  return (
    sumStrain(onWeekday) * onOtherWeekdays.length - sumStrain(onOtherWeekdays) * onWeekday.length >=
    MIN_WEEKDAY_DIFFERENCE * onWeekday.length * onOtherWeekdays.length
  );
}

function calculateWeekdayT({ onWeekday, onOtherWeekdays }: WeekdaySample): number {
  return calculatePooledT(onWeekday.map(getStrain), onOtherWeekdays.map(getStrain));
}
