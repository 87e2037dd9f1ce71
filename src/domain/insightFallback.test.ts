import { buildCheckIn } from '../../dev/builders';
import { buildCheckInSeries } from '../../test/buildCheckInSeries';
import { describeCheckIns } from './insightFallback';

const MONDAY = '2027-06-14';

test('returns null when the only check-in is dated after today', () => {
  expect(describeCheckIns([buildCheckIn('2027-06-15')], MONDAY)).toBeNull();
});

test('ranks dimensions in the strain direction across all check-ins', () => {
  const checkIns = [
    buildCheckIn('2027-06-13', { strain: 50, energy: 1, support: 1, guilt: 1 }),
    buildCheckIn(MONDAY, { strain: 50, support: 2, sittingWeight: 5 }),
  ];

  expect(describeCheckIns(checkIns, MONDAY)).toMatchObject({
    checkInCount: 2,
    mostStrainedDimensions: ['support'],
    leastStrainedDimensions: ['guilt'],
  });
});

test('lists every tied dimension', () => {
  const checkIns = [buildCheckIn(MONDAY, { strain: 50, energy: 2, guilt: 4 })];

  expect(describeCheckIns(checkIns, MONDAY)).toMatchObject({
    mostStrainedDimensions: ['energy', 'guilt'],
    leastStrainedDimensions: ['support', 'selfCompassion', 'sittingWeight'],
  });
});

test('lists no dimension when all five are equal', () => {
  expect(describeCheckIns([buildCheckIn(MONDAY, { strain: 50 })], MONDAY)).toMatchObject({
    mostStrainedDimensions: [],
    leastStrainedDimensions: [],
  });
});

test.each([
  [6, ['sustained_strain', 'rising_strain', 'changed_dimension', 'highest_strain_weekday']],
  [7, ['rising_strain', 'changed_dimension', 'highest_strain_weekday']],
  [24, ['changed_dimension', 'highest_strain_weekday']],
  [42, ['highest_strain_weekday']],
  [56, []],
])('after %i daily check-ins the pending kinds are %j', (checkInCount, expectedKinds) => {
  const checkIns = buildCheckInSeries(MONDAY, [checkInCount - 1, 0]);

  expect(describeCheckIns(checkIns, MONDAY).pendingKinds).toEqual(expectedKinds);
});
