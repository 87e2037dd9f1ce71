import type { LocalDate } from '@/domain/localDate';
import { generateHistory, type History } from './generateHistory';
import { createLinearRamp } from './simulateCheckIns';

// The seeds select series with the documented properties, which histories.test.ts asserts.
const THREE_MONTH_SEED = 7;
const RISING_STRAIN_SEED = 4;
const DAILY_SEED = 1;

interface RecordCounts {
  checkInCount: number;
  thoughtRecordCount: number;
  assessmentCount: number;
}

/** 90 days with gaps and all three bands. Strain peaks in the middle and then declines. */
export function generateThreeMonthHistory(endDate: LocalDate): History {
  const dayCount = 90;
  return generateHistory({
    seed: THREE_MONTH_SEED,
    endDate,
    dayCount,
    getMeanStrain: (dayIndex) => 34 + 26 * Math.sin((Math.PI * dayIndex) / dayCount) ** 2,
    weekdayOffsetSd: 8,
    missedDayProbability: 0.15,
    thoughtRecordCount: 9,
    assessmentCount: 3,
  });
}

/** 70 days for which `detectRisingStrain` returns an insight on `endDate` and the next date. */
export function generateRisingStrainHistory(endDate: LocalDate): History {
  return generateHistory({
    seed: RISING_STRAIN_SEED,
    endDate,
    dayCount: 70,
    getMeanStrain: createLinearRamp({
      startStrain: 35,
      endStrain: 64,
      stableDayCount: 49,
      rampDayCount: 21,
    }),
    missedDayProbability: 0.15,
    thoughtRecordCount: 6,
    assessmentCount: 2,
  });
}

/** Exact record counts, with a check-in on each of the `checkInCount` dates up to `endDate`. */
export function generateDailyHistory(
  endDate: LocalDate,
  { checkInCount, thoughtRecordCount, assessmentCount }: RecordCounts,
): History {
  return generateHistory({
    seed: DAILY_SEED,
    endDate,
    dayCount: checkInCount,
    getMeanStrain: (dayIndex) => 45 + 12 * Math.sin((checkInCount - dayIndex) / 40),
    missedDayProbability: 0,
    thoughtRecordCount,
    assessmentCount,
  });
}
