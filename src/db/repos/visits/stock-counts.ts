import { indexBy } from '@/lib/collections';
import type { Id, IsoDate, MinorUnits } from '@/lib/model';
import type { CountedSale } from '@/lib/visits/model';

import type { SqlExecutor } from '../../connection';
import { SHOP_SELL_PRICE } from '../price-defaults';

/** A counted product at a shop whose sales come from its reports. */
export interface ShelfEstimate {
  shopId: Id;
  productId: Id;
  productName: string;
  sellPrice: MinorUnits;
  countedQuantity: number;
  bookQuantity: number;
  /** The latest count, plus the restocks and refunds and less the returns and losses since. */
  estimatedQuantity: number;
}

/** SQLite takes the bare columns from the row that `max` selects. */
function selectLatestCounts(condition: string): string {
  return `
    SELECT shop_id, product_id, max(visit_id), batch_id, date, counted_after_movement_id, counted_quantity
    FROM shops
    CROSS JOIN visits ON visits.shop_id = shops.id
    CROSS JOIN stock_counts ON stock_counts.visit_id = visits.id
    WHERE ${condition}
    GROUP BY shop_id, product_id`;
}

/**
 * Lists the estimates of one shop, or of every recent count, by product name. Shops whose sales come from
 * counts have none. A loss that settles a stock variance is left out, since it predates the count.
 */
export function listShelfEstimates(
  executor: SqlExecutor,
  filter: { shopId: Id } | { earliestDate: IsoDate },
): Promise<ShelfEstimate[]> {
  const [condition, parameter] =
    'shopId' in filter ? ['shops.id = ?', filter.shopId] : ['visits.date >= ?', filter.earliestDate];
  const shelfEffects =
    'movement_effects AS effects WHERE effects.shop_id = counts.shop_id AND effects.product_id = counts.product_id';
  return executor.getAll(
    `SELECT CAST(counts.shop_id AS TEXT) AS shopId, CAST(counts.product_id AS TEXT) AS productId,
       products.name AS productName, ${SHOP_SELL_PRICE} AS sellPrice, counted_quantity AS countedQuantity,
       (SELECT coalesce(sum(shop_stock_change), 0) FROM ${shelfEffects}) AS bookQuantity,
       max(0, counted_quantity + (
         SELECT coalesce(sum(shop_stock_change), 0) FROM ${shelfEffects}
           AND (effects.date, effects.id) > (counts.date, counted_after_movement_id)
           AND +type <> 'sale'
           AND (SELECT source FROM batches WHERE batches.id = effects.batch_id) <> 'variance'
       )) AS estimatedQuantity
     FROM (${selectLatestCounts(`sales_source = 'reports' AND ${condition}`)}) AS counts
     CROSS JOIN products ON products.id = counts.product_id
     LEFT JOIN shop_prices USING (shop_id, product_id)
     ORDER BY products.sort_key, products.id`,
    [parameter],
  );
}

/** Returns, by product id, the sale that the product's latest count at the shop wrote. */
export async function getCountedSales(executor: SqlExecutor, shopId: Id): Promise<Map<Id, CountedSale>> {
  const sales = await executor.getAll<CountedSale & { productId: Id }>(
    `SELECT CAST(sales.product_id AS TEXT) AS productId, CAST(sales.id AS TEXT) AS movementId,
       CAST(sales.batch_id AS TEXT) AS batchId, quantity, unit_price AS unitPrice, unit_cost AS unitCost,
       commission_basis_points AS commissionBasisPoints, sales.date
     FROM (${selectLatestCounts('shops.id = ?')}) AS counts
     CROSS JOIN movements AS sales ON sales.shop_id = counts.shop_id AND sales.product_id = counts.product_id
     WHERE +sales.type = 'sale' AND +sales.batch_id = counts.batch_id
     ORDER BY quantity`,
    [shopId],
  );
  return indexBy(sales, (sale) => sale.productId);
}
