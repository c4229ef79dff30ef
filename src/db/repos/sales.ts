import type { DateRange } from '@/lib/model';
import type { SalesSubtotal } from '@/lib/money';

import type { SqlExecutor } from '../connection';

/** Returns one row per shop and commission rate: the input of `calculateSalesTotals`. */
export function listSalesSubtotals(executor: SqlExecutor, range: DateRange): Promise<SalesSubtotal[]> {
  // The unary plus keeps the planner on the date index instead of one that matches the grouping.
  return executor.getAll(
    `SELECT CAST(shop_id AS TEXT) AS shopId, commission_basis_points AS commissionBasisPoints,
       sum(units_sold) AS unitsSold, sum(revenue) AS revenue, sum(cost_of_goods_sold) AS costOfGoodsSold
     FROM movement_effects
     WHERE date BETWEEN ? AND ? AND +unit_price IS NOT NULL
     GROUP BY +shop_id, +commission_basis_points`,
    [range.from, range.to],
  );
}
