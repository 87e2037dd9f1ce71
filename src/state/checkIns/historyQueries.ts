import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { selectCheckInDateRange, selectCheckInsInRange } from '@/database/checkInRepository';
import { getDateRangeOfMonth, type CalendarMonth } from '@/domain/calendar';
import type { CheckIn } from '@/domain/checkIn';
import type { DateRange } from '@/domain/localDate';
import { useAppContext } from '../AppContext';
import { toQueryOptions, type DatabaseQuery } from '../queries';

export interface HistoryMonth {
  month: CalendarMonth;
  checkIns: CheckIn[];
  /** From the first to the last check-in of any month. Null when there is none. */
  historyRange: DateRange | null;
}

export function createHistoryMonthQuery(month: CalendarMonth): DatabaseQuery<HistoryMonth> {
  return {
    key: ['checkIns', 'month', month],
    read: async (executor) => ({
      month,
      checkIns: await selectCheckInsInRange(executor, getDateRangeOfMonth(month)),
      historyRange: await selectCheckInDateRange(executor),
    }),
  };
}

/** After `month` changes, returns the previous month until the read completes. */
export function useHistoryMonth(month: CalendarMonth): HistoryMonth | undefined {
  const options = toQueryOptions(useAppContext(), createHistoryMonthQuery(month));
  return useQuery({ ...options, placeholderData: keepPreviousData }).data;
}
