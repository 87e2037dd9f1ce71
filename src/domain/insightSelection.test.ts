import * as fc from 'fast-check';
import { generateDailyHistory, generateThreeMonthHistory } from '../../dev/simulation/histories';
import { buildCheckInSeries } from '../../test/buildCheckInSeries';
import { getInsightRange } from './insightSamples';
import { listInsights, selectTodayInsight } from './insightSelection';
import { addDays } from './localDate';
import { filterCheckIns } from './trend';

const MONDAY = '2027-06-14';
const SUSTAINED_CHECK_INS = buildCheckInSeries(MONDAY, [13, 0], { strain: 80 });
const RISING_AND_SUSTAINED_CHECK_INS = [
  ...buildCheckInSeries(MONDAY, [55, 14], { strain: 30 }),
  ...SUSTAINED_CHECK_INS,
];

test('listInsights returns every applicable insight in priority order', () => {
  expect(listInsights(RISING_AND_SUSTAINED_CHECK_INS, MONDAY).map(({ kind }) => kind)).toEqual([
    'sustained_strain',
    'rising_strain',
  ]);
});

test('listInsights is empty without check-ins', () => {
  expect(listInsights([], MONDAY)).toEqual([]);
});

test('Today prefers sustained strain to rising strain', () => {
  expect(selectTodayInsight(RISING_AND_SUSTAINED_CHECK_INS, MONDAY, []).kind).toBe(
    'sustained_strain',
  );
});

test('a dismissal hides only its own kind', () => {
  const dismissals = [{ kind: 'sustained_strain', dismissedLocalDate: MONDAY }];

  expect(selectTodayInsight(RISING_AND_SUSTAINED_CHECK_INS, MONDAY, dismissals).kind).toBe(
    'rising_strain',
  );
});

test.each([
  [-1, false],
  [0, true],
  [13, true],
  [14, false],
])('a dismissal at day offset %i hides the insight: %s', (dayOffset, expected) => {
  const dismissals = [
    { kind: 'sustained_strain', dismissedLocalDate: addDays(MONDAY, -dayOffset) },
  ];

  expect(selectTodayInsight(SUSTAINED_CHECK_INS, MONDAY, dismissals) === null).toBe(expected);
});

test('Today omits an insight that is shown only on Trends', () => {
  expect(selectTodayInsight(generateThreeMonthHistory(MONDAY).checkIns, MONDAY, [])).toBeNull();
});

test.each([MONDAY, addDays(MONDAY, 6)])(
  'the insight range on %s starts 181 days before the most recent Monday',
  (localDate) => {
    expect(getInsightRange(localDate)).toEqual({ startDate: '2026-12-15', endDate: localDate });
  },
);

test('check-ins outside the insight range, future ones included, do not affect the insights', () => {
  const counts = { checkInCount: 1000, thoughtRecordCount: 0, assessmentCount: 0 };
  const { checkIns } = generateDailyHistory(MONDAY, counts);

  fc.assert(
    fc.property(fc.integer({ min: 0, max: 800 }), (dayOffset) => {
      const localDate = addDays(MONDAY, -dayOffset);
      const checkInsInRange = filterCheckIns(checkIns, getInsightRange(localDate));

      expect(listInsights(checkInsInRange, localDate)).toEqual(listInsights(checkIns, localDate));
    }),
  );
});
