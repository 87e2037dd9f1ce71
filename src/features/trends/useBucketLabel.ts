import type { DateRange } from '@/domain/localDate';
import { useDateFormat } from '@/state/dateFormat';

/** Names a day, or the first and last day of a week. */
export function useBucketLabel(): (bucket: DateRange) => string {
  const { formatDate } = useDateFormat();
  return ({ startDate, endDate }) =>
    startDate === endDate
      ? formatDate(endDate, 'weekdayMonthDay')
      : `${formatDate(startDate, 'shortMonthDay')} to ${formatDate(endDate, 'shortMonthDay')}`;
}
