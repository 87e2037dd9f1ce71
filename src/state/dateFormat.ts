import { useMemo } from 'react';
import type { LocalDate } from '@/domain/localDate';
import type { LocaleSettings } from '@/services/LocaleService';
import { useServices } from './ServicesContext';

/** The examples are for `en-US`. */
const DATE_STYLES = {
  /** Thursday, January 14 */
  weekdayMonthDay: { weekday: 'long', month: 'long', day: 'numeric' },
  /** January 14 */
  monthDay: { month: 'long', day: 'numeric' },
  /** Jan 14 */
  shortMonthDay: { month: 'short', day: 'numeric' },
  /** January 14, 2027 */
  monthDayYear: { month: 'long', day: 'numeric', year: 'numeric' },
  /** Jan 14, 2027 */
  shortMonthDayYear: { month: 'short', day: 'numeric', year: 'numeric' },
  /** January 2027 */
  monthYear: { month: 'long', year: 'numeric' },
  /** Thursday */
  weekday: { weekday: 'long' },
  /** Thu */
  shortWeekday: { weekday: 'short' },
  /** T */
  narrowWeekday: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export interface DateFormat {
  formatDate(localDate: LocalDate, style: keyof typeof DATE_STYLES): string;
  /** Formats `HH:mm` in the device's 12- or 24-hour style. */
  formatTime(time: string): string;
}

// Constructing an Intl formatter is slow on Hermes.
const formatterCache = new Map<string, Intl.DateTimeFormat>();

/** Formats in UTC, the zone in which a date string is parsed, so the device's zone cannot shift it. */
function formatUtcDate(
  isoText: string,
  languageTag: string,
  options: Intl.DateTimeFormatOptions,
): string {
  const cacheKey = JSON.stringify([languageTag, options]);
  const formatter =
    formatterCache.get(cacheKey) ??
    new Intl.DateTimeFormat(languageTag, { ...options, timeZone: 'UTC', calendar: 'gregory' });
  formatterCache.set(cacheKey, formatter);
  return formatter.format(new Date(isoText));
}

export function createDateFormat({ languageTag, uses24HourClock }: LocaleSettings): DateFormat {
  return {
    formatDate: (localDate, style) => formatUtcDate(localDate, languageTag, DATE_STYLES[style]),
    formatTime: (time) =>
      formatUtcDate(`2000-01-01T${time}:00Z`, languageTag, {
        hour: 'numeric',
        minute: '2-digit',
        hourCycle: uses24HourClock ? 'h23' : 'h12',
      }),
  };
}

export function useDateFormat(): DateFormat {
  const { locale } = useServices();
  return useMemo(() => createDateFormat(locale.getSettings()), [locale]);
}
