import { indexBy } from '@/lib/collections';
import { hasUnitPrice, type Id, type MovementType, type PriceSnapshot } from '@/lib/model';

import type { SqlExecutor } from '../connection';
import { applyPriceDefaults } from '../repos/price-defaults';
import { listProducts } from '../repos/products';
import { listShops } from '../repos/shops';
import { getOnHandQuantities, listStockAtShop } from '../repos/stock';

export type Catalog = Awaited<ReturnType<typeof getCatalog>>;

/** Every shop and product, for pickers. */
export async function getCatalog(executor: SqlExecutor) {
  return { shops: await listShops(executor), products: await listProducts(executor) };
}

export interface LineLimits {
  /** The most that a line can move, by product id. An absent product has none. */
  availableQuantities: Map<Id, number>;
  /** What a sale or refund line starts with, for each product that the shop has held. */
  defaultPrices: Map<Id, PriceSnapshot>;
}

/** Restocks and adjustments draw on on-hand stock, refunds on the units sold, and the rest on the shop's stock. */
export async function getLineLimits(
  executor: SqlExecutor,
  type: MovementType,
  shopId: Id | null,
): Promise<LineLimits> {
  if (type === 'restock' || type === 'adjust') {
    return { availableQuantities: await getOnHandQuantities(executor), defaultPrices: new Map() };
  }
  const shelves = shopId === null ? [] : await listStockAtShop(executor, shopId);
  const pricedLines = hasUnitPrice(type) ? shelves.map(({ productId }) => ({ type, shopId, productId })) : [];
  return {
    availableQuantities: new Map(
      shelves.map((shelf) => [shelf.productId, type === 'refund' ? shelf.soldQuantity : shelf.quantity]),
    ),
    defaultPrices: indexBy(await applyPriceDefaults(executor, pricedLines), (line) => line.productId),
  };
}
