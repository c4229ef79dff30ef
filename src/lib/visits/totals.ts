import { sumBy } from '../collections';
import type { MinorUnits } from '../model';
import { calculateSellerShare, type RevenueAtRate } from '../money';
import type { VisitLine } from './model';

export interface VisitTotals {
  countedProductCount: number;
  soldQuantity: number;
  refillQuantity: number;
  /** Net of refunds and corrections. */
  revenue: MinorUnits;
  commission: MinorUnits;
  /** The change in the shop's receivable balance. */
  sellerShare: MinorUnits;
}

/** Commission is rounded once over a shop's whole history, so the share depends on `previousRevenues`. */
export function calculateVisitTotals(
  lines: readonly VisitLine[],
  previousRevenues: readonly RevenueAtRate[],
): VisitTotals {
  const revenues = lines.flatMap((line) => line.revenues);
  const revenue = sumBy(revenues, (revenueAtRate) => revenueAtRate.revenue);
  const sellerShare =
    calculateSellerShare([...previousRevenues, ...revenues]) - calculateSellerShare(previousRevenues);
  return {
    countedProductCount: lines.filter((line) => line.countedQuantity !== null).length,
    soldQuantity: sumBy(lines, (line) => line.soldQuantity),
    refillQuantity: sumBy(lines, (line) => line.refillQuantity),
    revenue,
    commission: revenue - sellerShare,
    sellerShare,
  };
}
