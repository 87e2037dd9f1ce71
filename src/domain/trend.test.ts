import * as fc from 'fast-check';
import { DateTime } from 'luxon';
import { buildCheckIn } from '../../dev/builders';
import { DIMENSIONS, RATINGS } from './checkIn';
import { addDays, listDatesInRange, toLocalDate } from './localDate';
import {
  calculateTrend,
  findMostFrequentGuiltTypes,
  findShortestTrendDayCount,
  TREND_DAY_COUNTS,
} from './trend';

const CURRENT_DATE = '2027-06-15';

function buildAtOffset(dayOffset, strain = 50) {
  return buildCheckIn(addDays(CURRENT_DATE, -dayOffset), { strain });
}

describe.each([
  ['New Year', '2027-01-02', 'America/New_York'],
  ['29 February', '2028-03-02', 'America/New_York'],
  ['the start of daylight saving time', '2027-03-15', 'America/New_York'],
  ['the end of daylight saving time', '2027-11-08', 'America/New_York'],
  ['the end of daylight saving time', '2027-04-05', 'Australia/Melbourne'],
  ['the start of daylight saving time', '2027-10-04', 'Australia/Melbourne'],
])('across %s, on %s in %s', (_, date, zone) => {
  test.each(TREND_DAY_COUNTS.flatMap((count) => ['00:30', '23:30'].map((time) => [count, time])))(
    'the buckets cover each of the last %i dates once at %s',
    (dayCount, time) => {
      const now = DateTime.fromISO(`${date}T${time}`, { zone });
      const expectedDates = Array.from({ length: dayCount }, (_, index) =>
        now.minus({ days: dayCount - 1 - index }).toISODate(),
      );

      const { buckets } = calculateTrend([], toLocalDate(now), dayCount);

      expect(buckets.flatMap(listDatesInRange)).toEqual(expectedDates);
    },
  );
});

test.each([
  [7, Array(7).fill(1)],
  [30, Array(30).fill(1)],
  [90, [6, ...Array(12).fill(7)]],
])('divides %i days into buckets counted back from today', (dayCount, expectedSizes) => {
  const { buckets } = calculateTrend([], CURRENT_DATE, dayCount);

  expect(buckets.map((bucket) => listDatesInRange(bucket).length)).toEqual(expectedSizes);
});

test('distinguishes a missing day from strain 0', () => {
  const { buckets } = calculateTrend([buildAtOffset(2, 0), buildAtOffset(0, 100)], CURRENT_DATE, 7);

  expect(buckets.slice(-3).map(({ averages }) => averages && averages.strain)).toEqual([
    0,
    null,
    100,
  ]);
});

test('ignores check-ins dated after today or before the window', () => {
  expect(calculateTrend([buildAtOffset(7), buildAtOffset(-1)], CURRENT_DATE, 7)).toEqual(
    calculateTrend([], CURRENT_DATE, 7),
  );
});

test('averages days rather than buckets in the summary', () => {
  const checkIns = [buildAtOffset(20, 100), ...[2, 1, 0].map((offset) => buildAtOffset(offset, 0))];

  expect(calculateTrend(checkIns, CURRENT_DATE, 90).summary.averages.strain).toBe(25);
});

test('rounds an average of 64.5 up before banding it', () => {
  const checkIns = Array.from({ length: 10 }, (_, index) =>
    buildAtOffset(9 - index, index === 0 ? 60 : 65),
  );

  expect(calculateTrend(checkIns, CURRENT_DATE, 30).summary.averages).toMatchObject({
    strain: 65,
    band: 'red',
  });
});

function summarizeByBruteForce(rows) {
  const calculateAverage = (getValue) =>
    Math.floor(rows.reduce((sum, row) => sum + getValue(row), 0) / rows.length + 0.5);
  const strain = calculateAverage((row) => row.strain);
  const averages = {
    strain,
    band: strain < 40 ? 'green' : strain < 65 ? 'amber' : 'red',
    dimensions: {
      energy: calculateAverage((row) => 25 * (5 - row.energy)),
      guilt: calculateAverage((row) => 25 * (row.guilt - 1)),
      support: calculateAverage((row) => 25 * (5 - row.support)),
      selfCompassion: calculateAverage((row) => 25 * (5 - row.selfCompassion)),
      sittingWeight: calculateAverage((row) => 25 * (row.sittingWeight - 1)),
    },
  };
  return {
    checkInCount: rows.length,
    redDayCount: rows.filter((row) => row.strain >= 65).length,
    averages: rows.length === 0 ? null : averages,
  };
}

test('buckets and summary equal a brute-force calculation', () => {
  const entryArbitrary = fc.record({
    dayOffset: fc.integer({ min: -5, max: 100 }),
    answers: fc.record(
      Object.fromEntries(DIMENSIONS.map((dimension) => [dimension, fc.constantFrom(...RATINGS)])),
    ),
  });

  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 1500 }),
      fc.constantFrom(...TREND_DAY_COUNTS),
      fc.uniqueArray(entryArbitrary, { selector: (e) => e.dayOffset, maxLength: 90, size: 'max' }),
      (dateIndex, dayCount, entries) => {
        const currentDate = DateTime.utc(2026, 1, 1).plus({ days: dateIndex });
        const rows = [...entries]
          .sort((first, second) => second.dayOffset - first.dayOffset)
          .map(({ dayOffset, answers }) => ({
            dayOffset,
            ...buildCheckIn(currentDate.minus({ days: dayOffset }).toISODate(), answers),
          }));
        const windowRows = rows.filter(({ dayOffset }) => dayOffset >= 0 && dayOffset < dayCount);
        const [bucketCount, bucketSize] = dayCount === 90 ? [13, 7] : [dayCount, 1];
        const expectedBuckets = Array.from({ length: bucketCount }, (_, index) =>
          summarizeByBruteForce(
            windowRows.filter(({ dayOffset }) => Math.floor(dayOffset / bucketSize) === index),
          ),
        ).reverse();

        expect(calculateTrend(rows, currentDate.toISODate(), dayCount)).toMatchObject({
          buckets: expectedBuckets,
          summary: summarizeByBruteForce(windowRows),
        });
      },
    ),
  );
});

test.each([
  [[6, 0], 7],
  [[7, 0], 30],
  [[89, 0], 90],
  [[90, 0], null],
  [[0, -1], null],
])('the shortest window for check-ins at day offsets %j is %s', (dayOffsets, expected) => {
  const checkIns = dayOffsets.map((dayOffset) => buildAtOffset(dayOffset));

  expect(findShortestTrendDayCount(checkIns, CURRENT_DATE)).toBe(expected);
});

test.each([
  [{ rest: 1, facility: 2 }, ['facility']],
  [{ end_wish: 2, patient: 1, rest: 2 }, ['rest', 'end_wish']],
  [{ rest: 0 }, []],
  [{}, []],
])('the most frequent guilt types of %j are %j', (recordCounts, expected) => {
  expect(findMostFrequentGuiltTypes(recordCounts)).toEqual(expected);
});
