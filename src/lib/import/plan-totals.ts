import { groupBy, sumBy } from '../collections';
import { type MinorUnits, MOVEMENT_TYPES, type MovementType } from '../model';
import { calculateSalesTotals, type SalesSubtotal, type SalesTotals } from '../money';
import type { ImportPlan, PlannedMovement } from './plan';
import { UNIT_EFFECTS } from './planning/stock-projection';

export interface MovementTypeTotal {
  type: MovementType;
  unitCount: number;
}

export interface PlanTotals extends SalesTotals {
  sellerShare: MinorUnits;
  /** The types that the plan writes. */
  types: MovementTypeTotal[];
}

function sumSales(movements: readonly PlannedMovement[]): SalesSubtotal {
  const sumPerUnitSold = (getValue: (movement: PlannedMovement) => number) =>
    sumBy(
      movements,
      (movement) => UNIT_EFFECTS[movement.type].unitsSold * movement.quantity * getValue(movement),
    );
  return {
    shopId: movements[0]?.shopId ?? '',
    commissionBasisPoints: movements[0]?.commissionBasisPoints ?? 0,
    unitsSold: sumPerUnitSold(() => 1),
    revenue: sumPerUnitSold((movement) => movement.unitPrice ?? 0),
    costOfGoodsSold: sumPerUnitSold((movement) => movement.unitCost),
  };
}

export function calculatePlanTotals({ movements }: Pick<ImportPlan, 'movements'>): PlanTotals {
  const sales = movements.filter((movement) => movement.unitPrice !== null);
  const salesByRate = groupBy(sales, (sale) => `${sale.shopId}:${sale.commissionBasisPoints}`);
  const salesTotals = calculateSalesTotals([...salesByRate.values()].map(sumSales));
  const movementsByType = groupBy(movements, (movement) => movement.type);
  return {
    ...salesTotals,
    sellerShare: salesTotals.revenue - salesTotals.commission,
    types: MOVEMENT_TYPES.filter((type) => movementsByType.has(type)).map((type) => ({
      type,
      unitCount: sumBy(movementsByType.get(type) ?? [], (movement) => movement.quantity),
    })),
  };
}
