import { createProduct, deleteProduct, updateProduct } from '@/db/repos/products';
import { listProductStock } from '@/db/repos/stock';
import { getEditableProduct, getProductDetail } from '@/db/screens/products';
import type { Id, ProductInput } from '@/lib/model';

import { useDatabaseMutation } from './use-database-mutation';
import { useDatabaseQuery } from './use-database-query';

export function useProductListQuery() {
  return useDatabaseQuery({
    key: ['products', 'list'],
    tables: ['products', 'movements'],
    read: listProductStock,
  });
}

export function useProductDetailQuery(id: Id) {
  return useDatabaseQuery({
    key: ['products', 'detail', id],
    tables: ['products', 'shops', 'shopPrices', 'movements'],
    read: (executor) => getProductDetail(executor, id),
  });
}

export function useEditableProductQuery(id: Id) {
  return useDatabaseQuery({
    key: ['products', 'editable', id],
    tables: [],
    read: (executor) => getEditableProduct(executor, id),
  });
}

/** Creates a product when `id` is undefined. */
export function useSaveProductMutation(id: Id | undefined) {
  return useDatabaseMutation({
    tables: ['products'],
    async write(transaction, product: ProductInput, context) {
      await (id === undefined
        ? createProduct(transaction, product, context)
        : updateProduct(transaction, id, product, context));
    },
  });
}

export function useDeleteProductMutation() {
  return useDatabaseMutation({ tables: ['products', 'visitDrafts'], write: deleteProduct });
}
