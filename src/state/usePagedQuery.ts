import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import type { SqlExecutor } from '@/services/Database';
import { useAppContext } from './AppContext';
import type { QueryKey } from './queries';

interface PagedQuery<Item> {
  key: QueryKey;
  pageSize: number;
  /** Reads the `pageSize` items that follow `lastItem`, which is null for the first page. */
  readPage(executor: SqlExecutor, lastItem: Item | null): Promise<Item[]>;
}

export interface PagedList<Item> {
  /** Undefined until the first page is read. */
  items: Item[] | undefined;
  /** True after `key` changes, while `items` still belongs to the previous key. */
  isPlaceholder: boolean;
  loadNextPage(): void;
}

export function usePagedQuery<Item>({
  key,
  pageSize,
  readPage,
}: PagedQuery<Item>): PagedList<Item> {
  const { database } = useAppContext();
  const { data, isPlaceholderData, fetchNextPage } = useInfiniteQuery({
    queryKey: key,
    queryFn: ({ pageParam }) => readPage(database, pageParam as Item | null),
    initialPageParam: null as Item | null,
    getNextPageParam: (page) => page[pageSize - 1],
    placeholderData: keepPreviousData,
  });

  return {
    items: data?.pages.flatMap((page) => page),
    isPlaceholder: isPlaceholderData,
    // The default would cancel the refresh that follows a write and keep the stale pages.
    loadNextPage: () => void fetchNextPage({ cancelRefetch: false }),
  };
}
