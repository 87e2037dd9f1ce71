import { addDays, getWeekday, listDatesInRange, type DateRange, type LocalDate } from './localDate';

/** A calendar month as `YYYY-MM`. String order is chronological order. */
export type CalendarMonth = string;

/** An inclusive range of calendar months. */
export interface MonthRange {
  startMonth: CalendarMonth;
  endMonth: CalendarMonth;
}

const DAYS_PER_WEEK = 7;

export function getMonth(localDate: LocalDate): CalendarMonth {
  return localDate.slice(0, 7);
}

export function getYear(dateOrMonth: LocalDate | CalendarMonth): number {
  return Number(dateOrMonth.slice(0, 4));
}

export function addMonths(month: CalendarMonth, monthCount: number): CalendarMonth {
  const date = new Date(`${month}-01`);
  date.setUTCMonth(date.getUTCMonth() + monthCount);
  return getMonth(date.toISOString());
}

export function getDateRangeOfMonth(month: CalendarMonth): DateRange {
  return { startDate: `${month}-01`, endDate: addDays(`${addMonths(month, 1)}-01`, -1) };
}

/** The shortest range of months that contains all of `localDates`. */
export function getEnclosingMonths(...localDates: [LocalDate, ...LocalDate[]]): MonthRange {
  const months = localDates.map(getMonth);
  return {
    startMonth: months.reduce((earliest, month) => (month < earliest ? month : earliest)),
    endMonth: months.reduce((latest, month) => (month > latest ? month : latest)),
  };
}

/** The years that `range` touches, latest first. */
export function listYears({ startMonth, endMonth }: MonthRange): number[] {
  const endYear = getYear(endMonth);
  return Array.from({ length: endYear - getYear(startMonth) + 1 }, (_, index) => endYear - index);
}

/** The same month in `year`, clamped to `range`. */
export function moveToYear(month: CalendarMonth, year: number, range: MonthRange): CalendarMonth {
  const movedMonth = addMonths(month, (year - getYear(month)) * 12);
  if (movedMonth < range.startMonth) return range.startMonth;
  return movedMonth > range.endMonth ? range.endMonth : movedMonth;
}

/** The whole weeks that cover `month`. Each starts on the ISO weekday `firstWeekday`. */
export function listCalendarWeeks(month: CalendarMonth, firstWeekday: number): LocalDate[][] {
  const { startDate, endDate } = getDateRangeOfMonth(month);
  const leadingDayCount = (getWeekday(startDate) - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;

  return listDatesInRange({ startDate: addDays(startDate, -leadingDayCount), endDate })
    .filter((localDate) => getWeekday(localDate) === firstWeekday)
    .map((weekStart) =>
      listDatesInRange({ startDate: weekStart, endDate: addDays(weekStart, DAYS_PER_WEEK - 1) }),
    );
}
