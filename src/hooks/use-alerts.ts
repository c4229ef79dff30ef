import { useIsPremium, useToday } from '@/context/settings-context';
import { getAlertOverview } from '@/db/repos/alerts';

import { useDatabaseQuery } from './use-database-query';

export function useAlertOverviewQuery() {
  const today = useToday();
  const isPremium = useIsPremium();
  return useDatabaseQuery({
    key: ['alertOverview', today, isPremium],
    tables: ['shops', 'products', 'movements', 'payments', 'visits', 'visitDrafts', 'settings'],
    keepsPreviousResult: true,
    read: (executor) => getAlertOverview(executor, { today, isPremium }),
  });
}
