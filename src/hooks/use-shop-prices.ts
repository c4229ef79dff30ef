import { listShopPrices, setShopPrice } from '@/db/repos/shop-prices';
import { getShop } from '@/db/repos/shops';
import type { Id } from '@/lib/model';

import { useDatabaseMutation } from './use-database-mutation';
import { useDatabaseQuery } from './use-database-query';

export function useShopPriceListQuery(shopId: Id) {
  return useDatabaseQuery({
    key: ['shopPrices', shopId],
    tables: ['shops', 'products', 'shopPrices'],
    read: async (executor) => ({
      shop: await getShop(executor, shopId),
      prices: await listShopPrices(executor, shopId),
    }),
  });
}

export function useSetShopPriceMutation() {
  return useDatabaseMutation({ tables: ['shopPrices'], write: setShopPrice });
}
