import type { DateRange } from '@/lib/model';
import type { SalesSubtotal } from '@/lib/money';

import type { SqlExecutor } from '../connection';

/** Returns one row per shop and commission rate: the input of `calculateSalesTotals`. */
export function listSalesSubtotals(executor: SqlExecutor, range: DateRange): Promise<SalesSubtotal[]> {
  // The join seeks the period in each shop's index. The unary plus keeps the planner off the partial
  // index, which has no date.
  return executor.getAll(
    `SELECT CAST(shop_id AS TEXT) AS shopId, sales.commission_basis_points AS commissionBasisPoints,
       sum(units_sold) AS unitsSold, sum(revenue) AS revenue, sum(cost_of_goods_sold) AS costOfGoodsSold
     FROM shops CROSS JOIN movement_effects AS sales ON shop_id = shops.id
     WHERE date BETWEEN ? AND ? AND +unit_price IS NOT NULL
     GROUP BY shops.id, +sales.commission_basis_points`,
    [range.from, range.to],
  );
}
