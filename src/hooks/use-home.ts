import { useToday } from '@/context/settings-context';
import { getReceivableBalances, sumReceivableBalances } from '@/db/repos/receivable-balances';
import { getHomeSummary } from '@/db/screens/home';

import { useDatabaseQuery } from './use-database-query';

export function useHomeSummaryQuery() {
  const today = useToday();
  return useDatabaseQuery({
    key: ['home', 'summary', today],
    tables: ['shops', 'products', 'movements'],
    keepsPreviousResult: true,
    read: (executor) => getHomeSummary(executor, today),
  });
}

export function useTotalReceivableQuery() {
  return useDatabaseQuery({
    key: ['home', 'receivable'],
    tables: ['movements', 'payments'],
    read: async (executor) => sumReceivableBalances(await getReceivableBalances(executor)),
  });
}
