import { ALL_TIME } from '@/lib/dates';
import type { DateRange, Id } from '@/lib/model';
import {
  calculateStatementBalances,
  type PeriodRevenue,
  type Statement,
  type StatementLine,
} from '@/lib/statement';

import type { SqlExecutor } from '../connection';
import { listPayments } from './payments';
import { PAYMENT_BALANCE_CHANGE } from './receivable-balances';
import { getShop } from './shops';

/** A shop's movements up to the end of a period. Its parameters are `from`, the shop id and `to`. */
const PERIOD_EFFECTS = `
  SELECT *, date >= ? AS in_period FROM movement_effects WHERE shop_id = ? AND date <= ?`;

const SELECT_PERIOD_REVENUES = `
  SELECT commission_basis_points AS commissionBasisPoints,
    sum(iif(in_period, 0, revenue)) AS openingRevenue,
    sum(iif(in_period, max(revenue, 0), 0)) AS sales,
    sum(iif(in_period, max(-revenue, 0), 0)) AS refunds
  FROM (${PERIOD_EFFECTS}) WHERE +revenue IS NOT NULL
  GROUP BY commission_basis_points`;

const SELECT_STATEMENT_LINES = `
  SELECT CAST(products.id AS TEXT) AS productId, name AS productName, sku, openingQuantity,
    deliveredQuantity, soldQuantity, returnedQuantity, lostQuantity, closingQuantity, salesAmount
  FROM (
    SELECT product_id,
      sum(iif(in_period, 0, shop_stock_change)) AS openingQuantity,
      sum(iif(in_period AND type = 'restock', quantity, 0)) AS deliveredQuantity,
      sum(iif(in_period, units_sold, 0)) AS soldQuantity,
      sum(iif(in_period AND type = 'return', quantity, 0)) AS returnedQuantity,
      sum(iif(in_period AND type = 'loss', quantity, 0)) AS lostQuantity,
      sum(shop_stock_change) AS closingQuantity,
      sum(iif(in_period, coalesce(revenue, 0), 0)) AS salesAmount
    FROM (${PERIOD_EFFECTS})
    GROUP BY product_id HAVING max(in_period) OR openingQuantity <> 0
  ) AS totals
  CROSS JOIN products ON products.id = totals.product_id
  ORDER BY sort_key, products.id`;

/** Returns one row per commission rate that the shop had up to the end of `range`. */
export function listPeriodRevenues(
  executor: SqlExecutor,
  shopId: Id,
  range: DateRange = ALL_TIME,
): Promise<PeriodRevenue[]> {
  return executor.getAll(SELECT_PERIOD_REVENUES, [range.from, shopId, range.to]);
}

export async function getStatement(executor: SqlExecutor, shopId: Id, range: DateRange): Promise<Statement> {
  const shop = await getShop(executor, shopId);
  const revenues = await listPeriodRevenues(executor, shopId, range);
  const lines = await executor.getAll<StatementLine>(SELECT_STATEMENT_LINES, [range.from, shopId, range.to]);
  const payments = await listPayments(executor, shopId, range);
  const { earlierBalanceChange } = await executor.getOne<{ earlierBalanceChange: number }>(
    `SELECT coalesce(sum(${PAYMENT_BALANCE_CHANGE}), 0) AS earlierBalanceChange
     FROM payments WHERE shop_id = ? AND date < ?`,
    [shopId, range.from],
  );
  const balances = calculateStatementBalances(revenues, payments, earlierBalanceChange);
  return { shopName: shop.name, range, balances, lines, payments };
}
