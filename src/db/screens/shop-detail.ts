import type { Id } from '@/lib/model';

import type { SqlExecutor } from '../connection';
import { getShop } from '../repos/shops';
import { listStockAtShop } from '../repos/stock';

export async function getShopDetail(executor: SqlExecutor, id: Id) {
  return { shop: await getShop(executor, id), stock: await listStockAtShop(executor, id) };
}
