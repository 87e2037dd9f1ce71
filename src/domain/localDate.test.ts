import * as fc from 'fast-check';
import { DateTime } from 'luxon';
import * as v from 'valibot';
import {
  addDays,
  countDaysBetween,
  getTrailingRange,
  getWeekday,
  listDatesInRange,
  localDateSchema,
  toLocalDate,
} from './localDate';

const START = DateTime.utc(2027, 1, 14);
const dayCountArbitrary = fc.integer({ min: -4000, max: 4000 });

test('addDays agrees with luxon', () => {
  fc.assert(
    fc.property(dayCountArbitrary, (days) => {
      expect(addDays('2027-01-14', days)).toBe(START.plus({ days }).toISODate());
    }),
  );
});

test('countDaysBetween inverts addDays', () => {
  fc.assert(
    fc.property(dayCountArbitrary, (days) => {
      expect(countDaysBetween('2027-01-14', addDays('2027-01-14', days))).toBe(days);
    }),
  );
});

test('getWeekday agrees with luxon', () => {
  fc.assert(
    fc.property(dayCountArbitrary, (days) => {
      expect(getWeekday(addDays('2027-01-14', days))).toBe(START.plus({ days }).weekday);
    }),
  );
});

test.each([
  ['Pacific/Auckland', '2027-01-15'],
  ['America/Los_Angeles', '2027-01-14'],
])('toLocalDate uses the zone %s', (zone, expectedDate) => {
  expect(toLocalDate(DateTime.fromISO('2027-01-14T20:00:00Z', { zone }))).toBe(expectedDate);
});

test('a trailing range includes its end date', () => {
  expect(listDatesInRange(getTrailingRange('2028-03-01', 3))).toEqual([
    '2028-02-28',
    '2028-02-29',
    '2028-03-01',
  ]);
});

test.each(['2027-02-30', '2027-02-29', '2027-13-01', '2027-1-5', '', '2027-01-14T00:00'])(
  'localDateSchema rejects "%s"',
  (text) => {
    expect(v.is(localDateSchema, text)).toBe(false);
  },
);
