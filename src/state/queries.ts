import { QueryClient, queryOptions, useQuery, type UseQueryOptions } from '@tanstack/react-query';
import type { TableName } from '@/database/table';
import type { SqlExecutor } from '@/services/Database';
import { useAppContext, type AppContext } from './AppContext';

/** The table that a query reads, then whatever identifies the query within that table. */
export type QueryKey = readonly [TableName, ...unknown[]];

export interface DatabaseQuery<Data> {
  key: QueryKey;
  read(executor: SqlExecutor): Promise<Data>;
}

export function createQueryClient(): QueryClient {
  // The database is local: results change only through a write, and a retry would not help.
  // A failed read goes to the error boundary, so a screen never mistakes it for empty data.
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: Infinity,
        gcTime: Infinity,
        throwOnError: true,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

export function toQueryOptions<Data>(
  { database }: AppContext,
  { key, read }: DatabaseQuery<Data>,
): UseQueryOptions<Data, Error, Data, QueryKey> {
  return queryOptions({ queryKey: key, queryFn: () => read(database) });
}

/** Returns undefined until the first read completes. */
export function useDatabaseQuery<Data>(query: DatabaseQuery<Data>): Data | undefined {
  return useQuery(toQueryOptions(useAppContext(), query)).data;
}

/** Reads through the cache, outside a component. */
export function fetchDatabaseQuery<Data>(
  context: AppContext,
  query: DatabaseQuery<Data>,
): Promise<Data> {
  return context.queryClient.fetchQuery(toQueryOptions(context, query));
}

/** Call after a commit. Resolves when every mounted query of `tableNames` has the new data. */
export async function refreshQueries(
  { queryClient }: AppContext,
  tableNames: readonly TableName[],
): Promise<void> {
  await Promise.all(
    tableNames.map(async (tableName) => {
      const queryKey = [tableName];
      // An invalidated query without observers would show its old data when it mounts again.
      queryClient.removeQueries({ queryKey, type: 'inactive' });
      // invalidateQueries would reuse a first read that started before the commit.
      await queryClient.cancelQueries({ queryKey });
      await queryClient.invalidateQueries({ queryKey });
    }),
  );
}
