// Measures the insight rules on simulated users. docs/insights.md describes the method.
import { mersenne } from 'pure-rand/generator/mersenne';
import type { CheckIn } from '@/domain/checkIn';
import { detectRisingStrain, findHighestStrainWeekday } from '@/domain/insights';
import {
  addDays,
  countDaysBetween,
  getTrailingRange,
  getWeekday,
  listDatesInRange,
  type LocalDate,
} from '@/domain/localDate';
import { calculateMean, calculateSampleSd } from '@/domain/statistics';
import {
  createLinearRamp,
  simulateCheckIns,
  type SimulationOptions,
} from '../dev/simulation/simulateCheckIns';

const SEED = 1;
const USER_COUNT = 10_000;
const FIRST_END_DATE = '2027-06-07';
const STABLE_DAY_COUNT = 70;
const RAMP_DAY_COUNT = 42;
const MIN_ALERT_INTERVAL_DAY_COUNT = 14;
const Z_95 = 1.96;

interface Experiment {
  name: string;
  /** The days simulated before the first measured date. */
  warmUpDayCount: number;
  measuredDayCount: number;
  model: Pick<SimulationOptions, 'getMeanStrain' | 'weekdayOffsetSd'>;
  measureUser: (checkIns: CheckIn[], measuredDates: LocalDate[]) => number;
  target: { operator: '>=' | '<='; value: number };
}

const EXPERIMENTS: Experiment[] = [
  {
    name: 'Rising users flagged within 42 days (%)',
    warmUpDayCount: STABLE_DAY_COUNT,
    measuredDayCount: RAMP_DAY_COUNT,
    model: {
      getMeanStrain: createLinearRamp({
        startStrain: 35,
        endStrain: 60,
        stableDayCount: STABLE_DAY_COUNT,
        rampDayCount: RAMP_DAY_COUNT,
      }),
    },
    measureUser: (checkIns, dates) =>
      dates.some((localDate) => detectRisingStrain(checkIns, localDate)) ? 100 : 0,
    target: { operator: '>=', value: 95 },
  },
  {
    name: 'Alerts per stable user in 90 days',
    warmUpDayCount: STABLE_DAY_COUNT,
    measuredDayCount: 90,
    model: { getMeanStrain: () => 45 },
    measureUser: countRisingStrainAlerts,
    target: { operator: '<=', value: 0.45 },
  },
  {
    name: 'Users with a false weekday finding by week 12 (%)',
    warmUpDayCount: 0,
    measuredDayCount: 84,
    model: { getMeanStrain: () => 45, weekdayOffsetSd: 0 },
    measureUser: (checkIns, dates) => (hasWeekdayFinding(checkIns, dates) ? 100 : 0),
    target: { operator: '<=', value: 5 },
  },
  {
    name: 'Users with a false weekday finding in weeks 11 to 22 (%)',
    warmUpDayCount: STABLE_DAY_COUNT,
    measuredDayCount: 84,
    model: { getMeanStrain: () => 45, weekdayOffsetSd: 0 },
    measureUser: (checkIns, dates) => (hasWeekdayFinding(checkIns, dates) ? 100 : 0),
    target: { operator: '<=', value: 5 },
  },
];

function countRisingStrainAlerts(checkIns: CheckIn[], dates: LocalDate[]): number {
  const alertDates: LocalDate[] = [];
  for (const localDate of dates) {
    const lastAlertDate = alertDates.at(-1);
    const isSuppressed =
      lastAlertDate && countDaysBetween(lastAlertDate, localDate) < MIN_ALERT_INTERVAL_DAY_COUNT;
    if (!isSuppressed && detectRisingStrain(checkIns, localDate)) alertDates.push(localDate);
  }
  return alertDates.length;
}

/** The result changes only on Mondays, so the first date and the Mondays cover all of `dates`. */
function hasWeekdayFinding(checkIns: CheckIn[], dates: LocalDate[]): boolean {
  return dates
    .filter((localDate, index) => index === 0 || getWeekday(localDate) === 1)
    .some((localDate) => findHighestStrainWeekday(checkIns, localDate));
}

function measureUsers(experiment: Experiment): number[] {
  const { warmUpDayCount, measuredDayCount, model, measureUser } = experiment;
  const generator = mersenne(SEED);
  return Array.from({ length: USER_COUNT }, (_, userIndex) => {
    // Users start on each of the 7 weekdays equally often.
    const endDate = addDays(FIRST_END_DATE, userIndex % 7);
    const dayCount = warmUpDayCount + measuredDayCount;
    const checkIns = simulateCheckIns(generator, { ...model, endDate, dayCount });
    return measureUser(checkIns, listDatesInRange(getTrailingRange(endDate, measuredDayCount)));
  });
}

console.log(`${USER_COUNT} simulated users per row, seed ${SEED}, 95% confidence intervals`);
for (const experiment of EXPERIMENTS) {
  const values = measureUsers(experiment);
  const mean = calculateMean(values);
  const margin = (Z_95 * calculateSampleSd(values)) / Math.sqrt(values.length);
  const { operator, value } = experiment.target;
  const isTargetMet = operator === '>=' ? mean >= value : mean <= value;
  console.log(
    `${isTargetMet ? 'PASS' : 'FAIL'} ${experiment.name}: ` +
      `${mean.toFixed(3)} ± ${margin.toFixed(3)} (target ${operator} ${value})`,
  );
  if (!isTargetMet) process.exitCode = 1;
}
