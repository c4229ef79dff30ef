import {
  keepPreviousData,
  type QueryKey,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useDatabase } from '@/context/database-context';
import type { SqlExecutor } from '@/db/connection';
import type { HistoryCursor, HistoryPage } from '@/db/repos/movement-history';

/** A query lists the tables that it reads and a mutation those that it writes. An overlap invalidates the query. */
export type TableName =
  | 'shops'
  | 'products'
  | 'shopPrices'
  | 'movements'
  | 'payments'
  | 'visits'
  | 'visitDrafts'
  | 'imports'
  | 'settings';

interface QueryOptions {
  key: QueryKey;
  /** Empty for a form's initial values, which must not change under the form. */
  tables: readonly TableName[];
  /** Shows the previous key's result while the next loads. */
  keepsPreviousResult?: boolean;
}

/** An invalidated query on a hidden screen waits until that screen is visible again. */
function useQueryOptions({ key, tables, keepsPreviousResult }: QueryOptions) {
  return {
    queryKey: key,
    meta: { tables },
    enabled: useIsFocused(),
    placeholderData: keepsPreviousResult ? keepPreviousData : undefined,
  };
}

export function useDatabaseQuery<Data>(
  options: QueryOptions & { read(executor: SqlExecutor): Promise<Data> },
) {
  const database = useDatabase();
  return useQuery<Data>({ ...useQueryOptions(options), queryFn: () => database.read(options.read) });
}

export function useHistoryQuery<Entry>(
  options: QueryOptions & {
    readPage(executor: SqlExecutor, cursor: HistoryCursor | null): Promise<HistoryPage<Entry>>;
  },
) {
  const database = useDatabase();
  return useInfiniteQuery({
    ...useQueryOptions(options),
    initialPageParam: null as HistoryCursor | null,
    queryFn: ({ pageParam }) => options.readPage(database, pageParam),
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.entries),
  });
}

/** Returns a function that invalidates the queries of some tables, or every query. */
export function useInvalidateQueries() {
  const queryClient = useQueryClient();
  return (changedTables: readonly TableName[] | 'all') =>
    queryClient.invalidateQueries({
      predicate: ({ meta }) => {
        const readTables = (meta?.tables ?? []) as readonly TableName[];
        return readTables.some((table) => changedTables === 'all' || changedTables.includes(table));
      },
    });
}
