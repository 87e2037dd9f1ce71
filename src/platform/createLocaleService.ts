import { getCalendars, getLocales, Weekday } from 'expo-localization';
import type { LocaleService } from '@/services/LocaleService';

export function createLocaleService(): LocaleService {
  return {
    getSettings() {
      const [{ languageTag, regionCode }] = getLocales();
      const [{ uses24hourClock, firstWeekday }] = getCalendars();
      return {
        languageTag,
        regionCode,
        uses24HourClock: uses24hourClock ?? false,
        firstWeekday: toIsoWeekday(firstWeekday ?? Weekday.SUNDAY),
      };
    },
  };
}

/** `Weekday` counts from Sunday as 1; ISO 8601 counts from Monday as 1. */
function toIsoWeekday(weekday: Weekday): number {
  return weekday === Weekday.SUNDAY ? 7 : weekday - 1;
}
