import type { LocalDate } from '@/domain/localDate';
import { useDateFormat } from '@/state/dateFormat';
import { useTheme } from '@/ui/theme';

/** Formats `localDate` for a fixed header, without the weekday where that would need a second line. */
export function useHeaderDate(localDate: LocalDate): string {
  const { isLargeText, isSmallScreen } = useTheme();
  const { formatDate } = useDateFormat();
  return formatDate(localDate, isLargeText && isSmallScreen ? 'monthDay' : 'weekdayMonthDay');
}
