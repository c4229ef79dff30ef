import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useAppearance } from '@/context/appearance-context';
import { useDatabase } from '@/context/database-context';
import { useServices } from '@/context/services-context';
import { SETTINGS_QUERY_KEY, useFormatter } from '@/context/settings-context';
import { eraseRecords } from '@/db/erase';
import { changeCurrency } from '@/db/repos/currency';
import { writeRecords } from '@/db/write';
import type { Currency } from '@/lib/settings';

import { useGetWriteContext } from './use-database-mutation';

/** An invalidated query shows its old result until it reloads: erased records, or amounts at the wrong scale. */
function useDiscardQueryResults(): () => Promise<void> {
  const queryClient = useQueryClient();
  return async () => {
    await queryClient.resetQueries({ predicate: ({ queryKey }) => queryKey[0] !== SETTINGS_QUERY_KEY[0] });
    await queryClient.invalidateQueries({ queryKey: SETTINGS_QUERY_KEY });
  };
}

export function useChangeCurrencyMutation() {
  const database = useDatabase();
  const { language } = useAppearance();
  const { formatDay } = useFormatter();
  const getWriteContext = useGetWriteContext();
  return useMutation({
    mutationFn: (currency: Currency) => {
      const context = getWriteContext();
      return writeRecords(database, context, (transaction) =>
        changeCurrency(transaction, { currency, language, formatDay }, context),
      );
    },
    onSuccess: useDiscardQueryResults(),
  });
}

export function useEraseMutation() {
  const database = useDatabase();
  const { files } = useServices();
  return useMutation({
    mutationFn: async () => {
      await eraseRecords(database);
      await files.deleteAllFiles();
    },
    // A late step can fail after the records are gone.
    onSettled: useDiscardQueryResults(),
  });
}
