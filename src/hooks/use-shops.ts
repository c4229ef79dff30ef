import { createShop, deleteShop, updateShop } from '@/db/repos/shops';
import { getShopDetail } from '@/db/screens/shop-detail';
import { getEditableShop, listShopSummaries } from '@/db/screens/shops';
import type { Id, ShopInput } from '@/lib/model';

import { useDatabaseMutation } from './use-database-mutation';
import { useDatabaseQuery } from './use-database-query';

export function useShopListQuery() {
  return useDatabaseQuery({
    key: ['shops', 'list'],
    tables: ['shops', 'products', 'shopPrices', 'movements', 'payments'],
    read: listShopSummaries,
  });
}

export function useShopDetailQuery(id: Id) {
  return useDatabaseQuery({
    key: ['shops', 'detail', id],
    tables: ['shops', 'products', 'shopPrices', 'movements', 'payments', 'visits', 'visitDrafts'],
    read: (executor) => getShopDetail(executor, id),
  });
}

export function useEditableShopQuery(id: Id) {
  return useDatabaseQuery({
    key: ['shops', 'editable', id],
    tables: [],
    read: (executor) => getEditableShop(executor, id),
  });
}

/** Creates a shop when `id` is undefined. */
export function useSaveShopMutation(id: Id | undefined) {
  return useDatabaseMutation({
    tables: ['shops'],
    async write(transaction, shop: ShopInput, context) {
      await (id === undefined
        ? createShop(transaction, shop, context)
        : updateShop(transaction, id, shop, context));
    },
  });
}

export function useDeleteShopMutation() {
  return useDatabaseMutation({ tables: ['shops', 'visitDrafts'], write: deleteShop });
}
