import type { DateRange } from '@/lib/model';
import {
  calculateReportTotals,
  type DailyRevenue,
  type ProductSales,
  rankShops,
  type Report,
  type ShopStockActivity,
  TOP_PRODUCT_COUNT,
} from '@/lib/report';

import type { SqlExecutor } from '../connection';
import { listSalesSubtotals } from './sales';
import { listShops } from './shops';

/** SQLite's LIMIT value for all rows. */
export const NO_LIMIT = -1;

// Each query seeks the period in the index that is already grouped its way, so that nothing is sorted.
// The unary plus keeps the planner off the other indexes.

function listStockActivity(executor: SqlExecutor, range: DateRange): Promise<ShopStockActivity[]> {
  return executor.getAll(
    `SELECT CAST(shop_id AS TEXT) AS shopId, sum(iif(type = 'restock', quantity, 0)) AS unitsRestocked,
       sum(iif(type = 'loss', quantity * unit_cost, 0)) AS lostStockCost
     FROM shops CROSS JOIN movements ON shop_id = shops.id
     WHERE date BETWEEN ? AND ? AND +type IN ('restock', 'loss') GROUP BY shops.id`,
    [range.from, range.to],
  );
}

function listProductSales(executor: SqlExecutor, range: DateRange, limit: number): Promise<ProductSales[]> {
  return executor.getAll(
    `SELECT CAST(products.id AS TEXT) AS productId, name, sku, unit,
       sum(units_sold) AS unitsSold, sum(revenue) AS revenue
     FROM products CROSS JOIN movement_effects ON product_id = products.id
     WHERE date BETWEEN ? AND ? AND +unit_price IS NOT NULL
     GROUP BY products.id ORDER BY sum(revenue) DESC, sort_key, products.id LIMIT ?`,
    [range.from, range.to, limit],
  );
}

function listDailyRevenue(executor: SqlExecutor, range: DateRange): Promise<DailyRevenue[]> {
  return executor.getAll(
    `SELECT date, sum(revenue) AS revenue FROM movement_effects
     WHERE date BETWEEN ? AND ? AND +unit_price IS NOT NULL GROUP BY date ORDER BY date`,
    [range.from, range.to],
  );
}

/** Archived shops and products are included. */
export async function getReport(
  executor: SqlExecutor,
  range: DateRange,
  productLimit = TOP_PRODUCT_COUNT,
): Promise<Report> {
  const subtotals = await listSalesSubtotals(executor, range);
  const activities = await listStockActivity(executor, range);
  const shops = (await listShops(executor)).map(({ id, name, archived }) => ({ shopId: id, name, archived }));
  return {
    totals: calculateReportTotals(subtotals, activities),
    shops: rankShops(shops, subtotals, activities),
    products: await listProductSales(executor, range, productLimit),
    days: await listDailyRevenue(executor, range),
  };
}
