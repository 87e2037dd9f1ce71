import { mersenne } from 'pure-rand/generator/mersenne';
import { calculateMean, calculateSampleSd } from '@/domain/statistics';
import { createLinearRamp, simulateCheckIns } from './simulateCheckIns';

const OPTIONS = {
  endDate: '2027-06-14',
  dayCount: 20_000,
  getMeanStrain: () => 50,
  weekdayOffsetSd: 0,
};

const strains = simulateCheckIns(mersenne(1), { ...OPTIONS, missedDayProbability: 0 }).map(
  ({ strain }) => strain,
);
// The latent variance, plus the noise and rounding variance of five terms of 5 points each.
const EXPECTED_VARIANCE = 8 ** 2 + 5 * 5 ** 2 * (0.6 ** 2 + 1 / 12);

test('misses 25% of days', () => {
  const checkInCount = simulateCheckIns(mersenne(1), OPTIONS).length;

  expect(Math.abs(checkInCount / OPTIONS.dayCount - 0.75)).toBeLessThan(0.01);
});

test('the mean strain equals the latent mean', () => {
  expect(calculateMean(strains)).toBeCloseTo(50, 0);
});

test('the strain SD matches the model', () => {
  expect(calculateSampleSd(strains)).toBeCloseTo(Math.sqrt(EXPECTED_VARIANCE), 0);
});

test('the lag-1 autocovariance divided by the latent variance is 0.6', () => {
  const products = strains.slice(1).map((strain, index) => (strain - 50) * (strains[index] - 50));

  expect(calculateMean(products) / 8 ** 2).toBeCloseTo(0.6, 1);
});

test('a ramp starts after the stable days and ends at endStrain', () => {
  const ramp = { startStrain: 30, endStrain: 60, stableDayCount: 2, rampDayCount: 3 };

  expect([0, 1, 2, 3, 4, 5].map(createLinearRamp(ramp))).toEqual([30, 30, 40, 50, 60, 60]);
});
