import { useToday } from '@/context/settings-context';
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
