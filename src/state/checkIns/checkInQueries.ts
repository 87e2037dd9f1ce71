import { selectCheckIn, selectCheckInsInRange } from '@/database/checkInRepository';
import type { CheckIn } from '@/domain/checkIn';
import type { DateRange, LocalDate } from '@/domain/localDate';
import { useDatabaseQuery, type DatabaseQuery } from '../queries';

export function createCheckInQuery(localDate: LocalDate): DatabaseQuery<CheckIn | null> {
  return {
    key: ['checkIns', 'date', localDate],
    read: (executor) => selectCheckIn(executor, localDate),
  };
}

export function createCheckInRangeQuery(range: DateRange): DatabaseQuery<CheckIn[]> {
  return {
    key: ['checkIns', 'range', range],
    read: (executor) => selectCheckInsInRange(executor, range),
  };
}

export function useCheckIn(localDate: LocalDate): CheckIn | null | undefined {
  return useDatabaseQuery(createCheckInQuery(localDate));
}

export function useCheckInsInRange(range: DateRange): CheckIn[] | undefined {
  return useDatabaseQuery(createCheckInRangeQuery(range));
}
