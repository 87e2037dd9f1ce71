import {
  selectBalancedThoughts,
  selectGuiltTypeCounts,
  selectLatestDraftId,
  selectThoughtRecord,
  selectThoughtRecordCounts,
  selectThoughtRecordPage,
  type BalancedThought,
  type ThoughtRecordCounts,
} from '@/database/thoughtRecordRepository';
import type { DateRange } from '@/domain/localDate';
import type { GuiltType, ThoughtRecord } from '@/domain/thoughtRecord';
import { toTimestampRange } from '@/domain/timestampRange';
import { useDatabaseQuery, type DatabaseQuery } from '../queries';
import { usePagedQuery, type PagedList } from '../usePagedQuery';

export const THOUGHT_RECORD_PAGE_SIZE = 30;
const RECENT_BALANCED_THOUGHT_COUNT = 3;

/** Counts the completed records whose creation date in `timeZone` lies in `range`. */
export function createGuiltTypeCountQuery(
  range: DateRange,
  timeZone: string,
): DatabaseQuery<Partial<Record<GuiltType, number>>> {
  return {
    key: ['thoughtRecords', 'guiltTypeCounts', range, timeZone],
    read: (executor) => selectGuiltTypeCounts(executor, toTimestampRange(range, timeZone)),
  };
}

export function useThoughtRecordCounts(): ThoughtRecordCounts | undefined {
  return useDatabaseQuery({ key: ['thoughtRecords', 'counts'], read: selectThoughtRecordCounts });
}

export function useRecentBalancedThoughts(): BalancedThought[] | undefined {
  return useDatabaseQuery({
    key: ['thoughtRecords', 'balancedThoughts'],
    read: (executor) => selectBalancedThoughts(executor, RECENT_BALANCED_THOUGHT_COUNT),
  });
}

/** Null when no record has the `id`. */
export function useThoughtRecord(id: string): ThoughtRecord | null | undefined {
  return useDatabaseQuery({
    key: ['thoughtRecords', 'id', id],
    read: (executor) => selectThoughtRecord(executor, id),
  });
}

export function useLatestDraftId(): string | null | undefined {
  return useDatabaseQuery({ key: ['thoughtRecords', 'latestDraftId'], read: selectLatestDraftId });
}

/** The records of `guiltType`, or all when it is null, newest first. */
export function useThoughtRecordList(guiltType: GuiltType | null): PagedList<ThoughtRecord> {
  return usePagedQuery({
    key: ['thoughtRecords', 'list', guiltType],
    pageSize: THOUGHT_RECORD_PAGE_SIZE,
    readPage: (executor, cursor) =>
      selectThoughtRecordPage(executor, { guiltType, cursor, limit: THOUGHT_RECORD_PAGE_SIZE }),
  });
}
