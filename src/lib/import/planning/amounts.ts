import { BASIS_POINTS_PER_WHOLE } from '@/constants/limits';

import type { MinorUnits } from '../../model';
import { divideAndRound } from '../../money';

export interface PricedUnits {
  quantity: number;
  unitPrice: MinorUnits;
}

/** Splits a line total into at most two unit prices that add up to it: 3 for 100.00 is 2 at 33.33 and 1 at 33.34. */
export function splitLineTotal(lineTotal: MinorUnits, quantity: number): PricedUnits[] {
  const remainder = lineTotal % quantity;
  const unitPrice = (lineTotal - remainder) / quantity;
  const lowerPart = { quantity: quantity - remainder, unitPrice };
  return remainder === 0 ? [lowerPart] : [lowerPart, { quantity: remainder, unitPrice: unitPrice + 1 }];
}

/** Returns the part of `lineTotal` that belongs to `unitCount` of its `quantity` units. */
export function prorateLineTotal(lineTotal: MinorUnits, unitCount: number, quantity: number): MinorUnits {
  return unitCount === quantity
    ? lineTotal
    : divideAndRound(BigInt(lineTotal) * BigInt(unitCount), BigInt(quantity));
}

/** Returns the revenue that leaves `payout` after a commission below 100%. */
export function calculateRevenueFromPayout(payout: MinorUnits, commissionBasisPoints: number): MinorUnits {
  const shareBasisPoints = BASIS_POINTS_PER_WHOLE - commissionBasisPoints;
  return divideAndRound(BigInt(payout) * BigInt(BASIS_POINTS_PER_WHOLE), BigInt(shareBasisPoints));
}

/**
 * Returns a converter from a report's signed payouts to revenues. It rounds the running total instead of
 * each row, so that the amount owed equals the sum of the payouts.
 */
export function createPayoutConverter(commissionBasisPoints: number): (payout: MinorUnits) => MinorUnits {
  let totalPayout = 0;
  return (payout) => {
    const previousRevenue = calculateRevenueFromPayout(totalPayout, commissionBasisPoints);
    totalPayout += payout;
    return calculateRevenueFromPayout(totalPayout, commissionBasisPoints) - previousRevenue;
  };
}
