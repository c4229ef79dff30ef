import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useDatabase } from '@/context/database-context';
import { useServices } from '@/context/services-context';
import { SETTINGS_QUERY_KEY } from '@/context/settings-context';
import type { Transaction } from '@/db/connection';
import { updateSettings } from '@/db/repos/settings';
import { type WriteContext, writeRecords } from '@/db/write';
import { toLocalDate } from '@/lib/dates';
import { hasPremium } from '@/lib/entitlement';
import type { Settings } from '@/lib/settings';

import { type TableName, useInvalidateQueries } from './use-database-query';

/** Returns a function that reads the clock and the plan at the moment of a write, not of the last render. */
export function useGetWriteContext(): () => WriteContext {
  const { clock } = useServices();
  const queryClient = useQueryClient();
  return () => {
    const now = clock.now();
    const settings = queryClient.getQueryData<Settings>(SETTINGS_QUERY_KEY);
    return {
      timestamp: now.toISOString(),
      today: toLocalDate(now),
      isPremium: settings !== undefined && hasPremium(settings, now),
    };
  };
}

interface MutationOptions<Variables, Result> {
  tables: readonly TableName[];
  write(transaction: Transaction, variables: Variables, context: WriteContext): Promise<Result>;
}

/** Changes the seller's records in one transaction, then refreshes the visible queries that read `tables`. */
export function useDatabaseMutation<Variables, Result>({
  tables,
  write,
}: MutationOptions<Variables, Result>) {
  const database = useDatabase();
  const getWriteContext = useGetWriteContext();
  const invalidateQueries = useInvalidateQueries();
  return useMutation({
    mutationFn: (variables: Variables) => {
      const context = getWriteContext();
      return writeRecords(database, context, (transaction) => write(transaction, variables, context));
    },
    onSuccess: () => invalidateQueries([...tables, 'settings']),
  });
}

export function useUpdateSettingsMutation() {
  const database = useDatabase();
  const invalidateQueries = useInvalidateQueries();
  return useMutation({
    mutationFn: (changes: Partial<Settings>) => updateSettings(database, changes),
    onSuccess: () => invalidateQueries(['settings']),
  });
}
