import * as fc from 'fast-check';
import {
  addMonths,
  getDateRangeOfMonth,
  getEnclosingMonths,
  getMonth,
  listCalendarWeeks,
  listYears,
  moveToYear,
} from './calendar';
import { getWeekday, listDatesInRange } from './localDate';

const monthArbitrary = fc.integer({ min: 0, max: 600 }).map((count) => addMonths('2000-01', count));
const weekdayArbitrary = fc.integer({ min: 1, max: 7 });

test.each([
  ['2027-01', -1, '2026-12'],
  ['2026-12', 1, '2027-01'],
  ['2027-03', -61, '2022-02'],
])('addMonths(%s, %i) is %s', (month, monthCount, expected) => {
  expect(addMonths(month, monthCount)).toBe(expected);
});

test.each([
  ['2027-02', '2027-02-28'],
  ['2028-02', '2028-02-29'],
  ['2026-12', '2026-12-31'],
])('the month %s ends on %s', (month, endDate) => {
  expect(getDateRangeOfMonth(month)).toEqual({ startDate: `${month}-01`, endDate });
});

test('getEnclosingMonths spans the earliest and the latest date in any order', () => {
  expect(getEnclosingMonths('2026-05-09', '2027-02-01', '2021-11-20')).toEqual({
    startMonth: '2021-11',
    endMonth: '2027-02',
  });
});

test('listYears lists the latest year first', () => {
  expect(listYears({ startMonth: '2025-12', endMonth: '2027-01' })).toEqual([2027, 2026, 2025]);
});

test.each([
  [2024, '2024-06'],
  [2021, '2021-11'],
  [2027, '2027-01'],
])('moveToYear clamps June of %i to %s', (year, expected) => {
  const range = { startMonth: '2021-11', endMonth: '2027-01' };
  expect(moveToYear('2026-06', year, range)).toBe(expected);
});

test('the weeks contain each date of the month once, in order', () => {
  fc.assert(
    fc.property(monthArbitrary, weekdayArbitrary, (month, firstWeekday) => {
      const dates = listCalendarWeeks(month, firstWeekday).flat();
      expect(dates.filter((localDate) => getMonth(localDate) === month)).toEqual(
        listDatesInRange(getDateRangeOfMonth(month)),
      );
    }),
  );
});

test('each week has 7 dates, starts on firstWeekday and overlaps the month', () => {
  fc.assert(
    fc.property(monthArbitrary, weekdayArbitrary, (month, firstWeekday) => {
      for (const week of listCalendarWeeks(month, firstWeekday)) {
        expect(week).toHaveLength(7);
        expect(getWeekday(week[0])).toBe(firstWeekday);
        expect(week.map(getMonth)).toContain(month);
      }
    }),
  );
});
