import { getShopDetail } from '@/db/screens/shop-detail';
import type { Id } from '@/lib/model';

import { useDatabaseQuery } from './use-database-query';

export function useShopDetailQuery(id: Id) {
  return useDatabaseQuery({
    key: ['shops', 'detail', id],
    tables: ['shops', 'products', 'shopPrices', 'movements', 'payments', 'visits', 'visitDrafts'],
    read: (executor) => getShopDetail(executor, id),
  });
}
