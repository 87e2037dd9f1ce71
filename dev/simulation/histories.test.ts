import { detectRisingStrain } from '@/domain/insights';
import { listInsights } from '@/domain/insightSelection';
import { addDays } from '@/domain/localDate';
import { evaluateRestRule } from '@/domain/restRule';
import { calculateTrend } from '@/domain/trend';
import {
  generateDailyHistory,
  generateRisingStrainHistory,
  generateThreeMonthHistory,
} from './histories';

const END_DATE = '2027-06-14';
const END_DATES = [0, 1, 2, 3, 4, 5, 6].map((dayCount) => addDays(END_DATE, dayCount));

test('generates the same history on every call', () => {
  expect(generateThreeMonthHistory(END_DATE)).toEqual(generateThreeMonthHistory(END_DATE));
});

test('the last 30 days of the three-month history have all three bands and a gap', () => {
  const { buckets } = calculateTrend(generateThreeMonthHistory(END_DATE).checkIns, END_DATE, 30);

  expect(new Set(buckets.map(({ averages }) => averages?.band ?? 'gap'))).toEqual(
    new Set(['green', 'amber', 'red', 'gap']),
  );
});

test.each(END_DATES)('the three-month history ending %s has only a weekday insight', (endDate) => {
  expect(listInsights(generateThreeMonthHistory(endDate).checkIns, endDate)).toMatchObject([
    { kind: 'highest_strain_weekday' },
  ]);
});

test.each([0, 1])('rising strain is detected %i days after endDate', (dayCount) => {
  const { checkIns } = generateRisingStrainHistory(END_DATE);

  expect(detectRisingStrain(checkIns, addDays(END_DATE, dayCount))).not.toBeNull();
});

test('rest permissions equal the rest rule applied to the whole history', () => {
  const { checkIns, restPermissions } = generateThreeMonthHistory(END_DATE);
  const expectedPermissions = checkIns
    .map((checkIn) => ({
      localDate: checkIn.localDate,
      triggerReason: evaluateRestRule(checkIn, checkIns),
    }))
    .filter(({ triggerReason }) => triggerReason !== null);

  expect(restPermissions).toMatchObject(expectedPermissions);
});

test('assessment scores follow the simulated strain', () => {
  const [first, peak] = generateThreeMonthHistory(END_DATE).assessments;

  expect([peak.boScore > first.boScore, peak.csScore < first.csScore]).toEqual([true, true]);
});

test.each([
  [182, 100, 6],
  [3650, 2000, 120],
  [5, 20, 10],
])(
  'generates %i check-ins, %i thought records and %i assessments with distinct ids',
  (checkInCount, thoughtRecordCount, assessmentCount) => {
    const counts = { checkInCount, thoughtRecordCount, assessmentCount };
    const countIds = (records) => new Set(records.map(({ id }) => id)).size;

    const history = generateDailyHistory(END_DATE, counts);

    expect({
      checkInCount: countIds(history.checkIns),
      thoughtRecordCount: countIds(history.thoughtRecords),
      assessmentCount: countIds(history.assessments),
    }).toEqual(counts);
  },
);
