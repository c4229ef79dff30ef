import type { Id } from '@/lib/model';

import type { SqlExecutor } from '../connection';
import { getProduct } from '../repos/products';
import { hasHistory } from '../repos/record-history';
import { getProductStockTotals, listStockOfProduct } from '../repos/stock';

export type ProductDetail = Awaited<ReturnType<typeof getProductDetail>>;

export async function getProductDetail(executor: SqlExecutor, id: Id) {
  return {
    product: await getProduct(executor, id),
    ...(await getProductStockTotals(executor, id)),
    shelves: await listStockOfProduct(executor, id),
  };
}

export type EditableProduct = Awaited<ReturnType<typeof getEditableProduct>>;

/** The product, and what decides whether it can be deleted or needs a question before archiving. */
export async function getEditableProduct(executor: SqlExecutor, id: Id) {
  const product = await getProduct(executor, id);
  const { unitsOnHand, unitsAtShops } = await getProductStockTotals(executor, id);
  return {
    product,
    hasHistory: await hasHistory(executor, 'products', id),
    unitCount: unitsOnHand + unitsAtShops,
  };
}
