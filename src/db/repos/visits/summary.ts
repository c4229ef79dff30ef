import { groupBy, sumBy, uniqueBy } from '@/lib/collections';
import type { Id, MinorUnits, MovementType, Shop } from '@/lib/model';
import type { RevenueAtRate } from '@/lib/money';
import type { VisitLine } from '@/lib/visits/model';
import { calculateVisitTotals, type VisitTotals } from '@/lib/visits/totals';

import type { SqlExecutor } from '../../connection';
import { getReceivableBalance } from '../receivable-balances';
import { getShop } from '../shops';
import { getVisit, type Visit } from './records';

export interface VisitSummary {
  visit: Visit;
  shop: Shop;
  lines: VisitLine[];
  totals: VisitTotals;
  paidAmount: MinorUnits;
  /** The current balance, not the one on the visit's date. */
  receivableBalance: MinorUnits;
}

/** One fact that a visit stored about a product. */
interface SummaryRow extends RevenueAtRate {
  productId: Id;
  productName: string;
  kind: MovementType | 'delivery' | 'correction' | 'count' | 'expected';
  quantity: number;
}

const SELECT_SUMMARY_ROWS = `
  SELECT CAST(product_id AS TEXT) AS productId, products.name AS productName, kind, quantity,
    coalesce(revenue, 0) AS revenue, coalesce(commission_basis_points, 0) AS commissionBasisPoints
  FROM (
    SELECT product_id, iif(type = 'restock' AND id <= ?, 'delivery', type) AS kind, quantity, revenue,
      commission_basis_points
    FROM movement_effects WHERE batch_id = ? AND +shop_id = CAST(? AS INTEGER)
    UNION ALL
    SELECT product_id, 'correction', quantity, -quantity * unit_price, commission_basis_points
    FROM sale_corrections WHERE visit_id = ?
    UNION ALL
    SELECT product_id, 'count', counted_quantity, NULL, NULL FROM stock_counts WHERE visit_id = ?
    UNION ALL
    SELECT product_id, 'expected', expected_quantity, NULL, NULL FROM stock_counts WHERE visit_id = ?
  )
  CROSS JOIN products ON products.id = product_id
  ORDER BY sort_key, products.id`;

function toVisitLine(
  shop: Shop,
  { productId, productName }: SummaryRow,
  rows: readonly SummaryRow[],
): VisitLine {
  const sumQuantities = (kind: SummaryRow['kind']) =>
    sumBy(rows, (row) => (row.kind === kind ? row.quantity : 0));
  const countedDecrease = Math.max(
    sumQuantities('expected') - sumQuantities('count') - sumQuantities('loss'),
    0,
  );
  return {
    productId,
    productName,
    countedQuantity: rows.find((row) => row.kind === 'count')?.quantity ?? null,
    soldQuantity: shop.salesSource === 'counts' ? sumQuantities('sale') : countedDecrease,
    refillQuantity: sumQuantities('restock'),
    returnedQuantity: sumQuantities('return'),
    lostQuantity: sumQuantities('loss'),
    deliveredQuantity: sumQuantities('delivery'),
    refundedQuantity: sumQuantities('refund'),
    correctedQuantity: sumQuantities('correction'),
    revenues: rows.filter((row) => row.revenue !== 0),
  };
}

/** Returns the shop's revenue as it was before the visit, so with the visit's corrections added back. */
function listPreviousRevenues(executor: SqlExecutor, visit: Visit): Promise<RevenueAtRate[]> {
  return executor.getAll(
    `SELECT commission_basis_points AS commissionBasisPoints, sum(revenue) AS revenue
     FROM movement_effects WHERE shop_id = ? AND unit_price IS NOT NULL AND +batch_id < CAST(? AS INTEGER)
     GROUP BY commission_basis_points
     UNION ALL
     SELECT commission_basis_points, quantity * unit_price FROM sale_corrections WHERE visit_id = ?`,
    [visit.shopId, visit.batchId, visit.id],
  );
}

/** Derives the summary from the visit's rows as they are now, so it reflects later edits. */
export async function getVisitSummary(executor: SqlExecutor, id: Id): Promise<VisitSummary> {
  const visit = await getVisit(executor, id);
  const shop = await getShop(executor, visit.shopId);
  const rows = await executor.getAll<SummaryRow>(SELECT_SUMMARY_ROWS, [
    visit.countedAfterMovementId,
    visit.batchId,
    visit.shopId,
    id,
    id,
    id,
  ]);
  const rowsByProduct = groupBy(rows, (row) => row.productId);
  const lines = uniqueBy(rows, (row) => row.productId).map((row) =>
    toVisitLine(shop, row, rowsByProduct.get(row.productId) ?? []),
  );
  const { paidAmount } = await executor.getOne<{ paidAmount: MinorUnits }>(
    "SELECT coalesce(sum(amount), 0) AS paidAmount FROM payments WHERE batch_id = ? AND kind = 'payment'",
    [visit.batchId],
  );
  return {
    visit,
    shop,
    lines,
    totals: calculateVisitTotals(lines, await listPreviousRevenues(executor, visit)),
    paidAmount,
    receivableBalance: await getReceivableBalance(executor, visit.shopId),
  };
}
