import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { selectThoughtRecordPage, type PageCursor } from '@/database/thoughtRecordRepository';
import type { GuiltType, ThoughtRecord } from '@/domain/thoughtRecord';
import { useAppContext } from '../AppContext';

export const THOUGHT_RECORD_PAGE_SIZE = 30;

interface ThoughtRecordList {
  /** Undefined until the first page is read. */
  records: ThoughtRecord[] | undefined;
  loadNextPage(): void;
}

function getNextCursor(page: ThoughtRecord[]): PageCursor | undefined {
  const lastRecord = page[THOUGHT_RECORD_PAGE_SIZE - 1];
  return lastRecord && { createdAt: lastRecord.createdAt, id: lastRecord.id };
}

/** The records of `guiltType`, or all when it is null, newest first. */
export function useThoughtRecordList(guiltType: GuiltType | null): ThoughtRecordList {
  const { database } = useAppContext();
  const { data, fetchNextPage } = useInfiniteQuery({
    queryKey: ['thoughtRecords', 'list', guiltType],
    queryFn: ({ pageParam: cursor }) =>
      selectThoughtRecordPage(database, { guiltType, cursor, limit: THOUGHT_RECORD_PAGE_SIZE }),
    initialPageParam: null as PageCursor | null,
    getNextPageParam: getNextCursor,
    placeholderData: keepPreviousData,
  });

  return {
    records: data?.pages.flat(),
    // The default would cancel the refresh that follows a write and keep the stale pages.
    loadNextPage: () => void fetchNextPage({ cancelRefetch: false }),
  };
}
