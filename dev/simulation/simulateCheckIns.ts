import type { RandomGenerator } from 'pure-rand/types/RandomGenerator';
import type { CheckIn, CheckInAnswers, Rating } from '@/domain/checkIn';
import { getTrailingRange, listDatesInRange, type LocalDate } from '@/domain/localDate';
import { buildCheckIn } from '../builders';
import { sampleBoolean, sampleNormal } from './random';

const AUTOCORRELATION = 0.6;
const STATIONARY_SD = 8;
const INNOVATION_SD = STATIONARY_SD * Math.sqrt(1 - AUTOCORRELATION ** 2);
const TERM_NOISE_SD = 0.6;
const STRAIN_PER_TERM_POINT = 25;
const MAX_TERM = 4;

export interface SimulationOptions {
  endDate: LocalDate;
  dayCount: number;
  /** The mean of the latent strain. `dayIndex` is 0 on the first of the `dayCount` dates. */
  getMeanStrain: (dayIndex: number) => number;
  weekdayOffsetSd?: number;
  missedDayProbability?: number;
}

/** One user's check-ins in ascending date order. The answers do not depend on `endDate`. */
export function simulateCheckIns(
  generator: RandomGenerator,
  {
    endDate,
    dayCount,
    getMeanStrain,
    weekdayOffsetSd = 3,
    missedDayProbability = 0.25,
  }: SimulationOptions,
): CheckIn[] {
  const weekdayOffsets = Array.from({ length: 7 }, () => sampleNormal(generator, weekdayOffsetSd));
  let deviation = sampleNormal(generator, STATIONARY_SD);
  return listDatesInRange(getTrailingRange(endDate, dayCount)).flatMap((localDate, dayIndex) => {
    deviation = AUTOCORRELATION * deviation + sampleNormal(generator, INNOVATION_SD);
    if (sampleBoolean(generator, missedDayProbability)) return [];
    const latentStrain = getMeanStrain(dayIndex) + deviation + (weekdayOffsets[dayIndex % 7] ?? 0);
    return [buildCheckIn(localDate, sampleAnswers(generator, latentStrain))];
  });
}

/** A mean of `startStrain` for `stableDayCount` days that then reaches `endStrain` linearly. */
export function createLinearRamp(ramp: {
  startStrain: number;
  endStrain: number;
  stableDayCount: number;
  rampDayCount: number;
}): SimulationOptions['getMeanStrain'] {
  const { startStrain, endStrain, stableDayCount, rampDayCount } = ramp;
  const slope = (endStrain - startStrain) / rampDayCount;
  return (dayIndex) =>
    startStrain + slope * clampValue(dayIndex + 1 - stableDayCount, rampDayCount);
}

/** An integer from 0 to 4 on which a higher value means more strain. */
export function sampleStrainTerm(generator: RandomGenerator, latentStrain: number): number {
  const term = latentStrain / STRAIN_PER_TERM_POINT + sampleNormal(generator, TERM_NOISE_SD);
  return clampValue(Math.round(term), MAX_TERM);
}

function sampleAnswers(generator: RandomGenerator, latentStrain: number): CheckInAnswers {
  return {
    energy: (5 - sampleStrainTerm(generator, latentStrain)) as Rating,
    guilt: (1 + sampleStrainTerm(generator, latentStrain)) as Rating,
    support: (5 - sampleStrainTerm(generator, latentStrain)) as Rating,
    selfCompassion: (5 - sampleStrainTerm(generator, latentStrain)) as Rating,
    sittingWeight: (1 + sampleStrainTerm(generator, latentStrain)) as Rating,
  };
}

function clampValue(value: number, maxValue: number): number {
  return Math.min(maxValue, Math.max(0, value));
}
