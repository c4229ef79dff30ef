import { BASIS_POINTS_PER_WHOLE } from '@/constants/limits';

import { groupBy, sumBy } from './collections';
import type { Id, MinorUnits } from './model';

/** Net revenue earned at one commission rate. */
export interface RevenueAtRate {
  revenue: MinorUnits;
  commissionBasisPoints: number;
}

export interface SalesSubtotal extends RevenueAtRate {
  shopId: Id;
  unitsSold: number;
  costOfGoodsSold: MinorUnits;
}

export interface SalesTotals {
  unitsSold: number;
  revenue: MinorUnits;
  costOfGoodsSold: MinorUnits;
  commission: MinorUnits;
  profit: MinorUnits;
}

/** Divides by a positive `denominator`, rounding half away from zero. */
export function divideAndRound(numerator: bigint, denominator: bigint): number {
  const magnitude = numerator < 0n ? -numerator : numerator;
  const rounded = (2n * magnitude + denominator) / (2n * denominator);
  return Number(numerator < 0n ? -rounded : rounded);
}

/** Returns one shop's commission: summed exactly, then rounded once. */
export function calculateCommission(revenues: readonly RevenueAtRate[]): MinorUnits {
  const scaledCommission = revenues.reduce(
    (total, { revenue, commissionBasisPoints }) => total + BigInt(revenue) * BigInt(commissionBasisPoints),
    0n,
  );
  return divideAndRound(scaledCommission, BigInt(BASIS_POINTS_PER_WHOLE));
}

/** Returns what remains of one shop's revenue after its commission. */
export function calculateSellerShare(revenues: readonly RevenueAtRate[]): MinorUnits {
  return sumBy(revenues, ({ revenue }) => revenue) - calculateCommission(revenues);
}

/** Commission is rounded per shop, so the totals of single shops add up to the total of all shops. */
export function calculateSalesTotals(subtotals: readonly SalesSubtotal[]): SalesTotals {
  const subtotalsByShop = [...groupBy(subtotals, ({ shopId }) => shopId).values()];
  const revenue = sumBy(subtotals, (subtotal) => subtotal.revenue);
  const costOfGoodsSold = sumBy(subtotals, (subtotal) => subtotal.costOfGoodsSold);
  const commission = sumBy(subtotalsByShop, calculateCommission);
  return {
    unitsSold: sumBy(subtotals, (subtotal) => subtotal.unitsSold),
    revenue,
    costOfGoodsSold,
    commission,
    profit: revenue - costOfGoodsSold - commission,
  };
}

/** Returns `part` as a whole-number percentage of `whole`, or null when `whole` is zero. */
export function calculatePercentage(part: number, whole: number): number | null {
  return whole === 0 ? null : divideAndRound(BigInt(part) * 100n, BigInt(whole));
}
