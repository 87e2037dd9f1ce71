import { convertTimestampToLocalDate } from '@/domain/localDate';
import type { ThoughtRecord } from '@/domain/thoughtRecord';
import { useStore } from '@/state/AppContext';
import { useDateFormat } from '@/state/dateFormat';

/** The formatted creation date, with the year unless it is the current one. */
export function useRecordDate({ createdAt }: ThoughtRecord): string {
  const { timeZone, currentLocalDate } = useStore();
  const { formatDate } = useDateFormat();
  const localDate = convertTimestampToLocalDate(createdAt, timeZone);
  const isCurrentYear = localDate.slice(0, 4) === currentLocalDate.slice(0, 4);
  return formatDate(localDate, isCurrentYear ? 'monthDay' : 'shortMonthDayYear');
}
