import { buildCheckIn } from '../../dev/builders';
import { RATINGS } from './checkIn';
import {
  calculateAverageStrain,
  calculateStrain,
  findMostStrainedDimension,
  getStrainBand,
} from './strain';

const ALL_ANSWERS = RATINGS.flatMap((energy) =>
  RATINGS.flatMap((guilt) =>
    RATINGS.flatMap((support) =>
      RATINGS.flatMap((selfCompassion) =>
        RATINGS.map((sittingWeight) => ({ energy, guilt, support, selfCompassion, sittingWeight })),
      ),
    ),
  ),
);

function calculateExpectedStrain({ energy, guilt, support, selfCompassion, sittingWeight }) {
  const termMean =
    (5 - energy + (guilt - 1) + (5 - support) + (5 - selfCompassion) + (sittingWeight - 1)) / 5;
  return Math.round((termMean / 4) * 100);
}

test('gives the integer value of the formula for all 3,125 answer combinations', () => {
  expect(ALL_ANSWERS).toHaveLength(3125);
  expect(ALL_ANSWERS.map(calculateStrain)).toEqual(ALL_ANSWERS.map(calculateExpectedStrain));
});

test('gives the expected band for all 3,125 answer combinations', () => {
  const expectedBands = ALL_ANSWERS.map(calculateExpectedStrain).map((strain) =>
    strain < 40 ? 'green' : strain < 65 ? 'amber' : 'red',
  );

  expect(ALL_ANSWERS.map(calculateStrain).map(getStrainBand)).toEqual(expectedBands);
});

test.each([
  [39, 'green'],
  [40, 'amber'],
  [64, 'amber'],
  [65, 'red'],
])('puts strain %i in the %s band', (strain, expectedBand) => {
  expect(getStrainBand(strain)).toBe(expectedBand);
});

test('rounds an average half up', () => {
  const checkIns = [
    buildCheckIn('2027-01-01', { strain: 35 }),
    buildCheckIn('2027-01-02', { strain: 40 }),
  ];

  expect(calculateAverageStrain(checkIns)).toBe(38);
});

test.each([
  ['energy', 1],
  ['guilt', 5],
  ['support', 1],
  ['selfCompassion', 1],
  ['sittingWeight', 5],
])('finds %s most strained when its rating is %i', (dimension, rating) => {
  const checkIn = buildCheckIn('2027-01-01', { strain: 50, [dimension]: rating });

  expect(findMostStrainedDimension(checkIn)).toBe(dimension);
});
