import { groupBy, sumBy } from '../../collections';
import { hasUnitPrice, MOVEMENT_TYPES } from '../../model';
import { calculateSalesTotals } from '../../money';
import type { ProgressCallback } from '../../progress';
import { groupByInChunks } from '../chunks';
import type { PlannedMovement, PlanTotals } from '../plan';
import { UNIT_EFFECTS } from './stock-projection';

/** `movements` share their type, shop and commission. */
function calculateSubtotal(movements: [PlannedMovement, ...PlannedMovement[]]) {
  const [{ type, shopId, commissionBasisPoints }] = movements;
  const sign = UNIT_EFFECTS[type].unitsSold;
  const unitCount = sumBy(movements, ({ quantity }) => quantity);
  return {
    type,
    unitCount,
    shopId: shopId ?? '',
    commissionBasisPoints: commissionBasisPoints ?? 0,
    unitsSold: sign * unitCount,
    revenue: sign * sumBy(movements, ({ quantity, unitPrice }) => quantity * (unitPrice ?? 0)),
    costOfGoodsSold: sign * sumBy(movements, ({ quantity, unitCost }) => quantity * unitCost),
  };
}

export async function calculatePlanTotals(
  movements: readonly PlannedMovement[],
  onProgress: ProgressCallback,
): Promise<PlanTotals> {
  const groups = await groupByInChunks(
    movements,
    onProgress,
    ({ type, shopId, commissionBasisPoints }) => `${type}:${shopId}:${commissionBasisPoints}`,
  );
  const subtotals = Array.from(groups.values(), calculateSubtotal);
  const salesTotals = calculateSalesTotals(subtotals.filter(({ type }) => hasUnitPrice(type)));
  const subtotalsByType = groupBy(subtotals, ({ type }) => type);
  const dates = [...new Set(movements.map((movement) => movement.date))].sort();
  const [from, to] = [dates[0], dates.at(-1)];
  return {
    ...salesTotals,
    dateRange: from && to ? { from, to } : null,
    sellerShare: salesTotals.revenue - salesTotals.commission,
    types: MOVEMENT_TYPES.filter((type) => subtotalsByType.has(type)).map((type) => ({
      type,
      unitCount: sumBy(subtotalsByType.get(type) ?? [], ({ unitCount }) => unitCount),
    })),
  };
}
