import { groupBy, sumBy } from '../collections';
import { MOVEMENT_TYPES } from '../model';
import { calculateSalesTotals, type SalesSubtotal } from '../money';
import type { ImportPlan, ImportQuestion, PlannedMovement, PlanTotals, SkippedRow, SkipReason } from './plan';
import { UNIT_EFFECTS } from './planning/stock-projection';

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

export function calculatePlanTotals(movements: readonly PlannedMovement[]): PlanTotals {
  const sales = movements.filter((movement) => movement.unitPrice !== null);
  const salesByRate = groupBy(sales, (sale) => `${sale.shopId}:${sale.commissionBasisPoints}`);
  const salesTotals = calculateSalesTotals([...salesByRate.values()].map(sumSales));
  const movementsByType = groupBy(movements, (movement) => movement.type);
  const dates = [...new Set(movements.map((movement) => movement.date))].sort();
  const [from, to] = [dates[0], dates.at(-1)];
  return {
    ...salesTotals,
    dateRange: from && to ? { from, to } : null,
    sellerShare: salesTotals.revenue - salesTotals.commission,
    types: MOVEMENT_TYPES.filter((type) => movementsByType.has(type)).map((type) => ({
      type,
      unitCount: sumBy(movementsByType.get(type) ?? [], (movement) => movement.quantity),
    })),
  };
}

/** A report that only matches recorded sales still has those matches to save. */
export function hasChanges({ readyRowCount, reportedSales }: ImportPlan): boolean {
  return readyRowCount + reportedSales.length > 0;
}

/** Omits the rows that are skipped only until an open question is answered. */
export function listSettledSkippedRows({ skippedRows, questions, isProvisional }: ImportPlan): SkippedRow[] {
  const hasQuestion = (type: ImportQuestion['type']) => questions.some((question) => question.type === type);
  const unmatchedRowNumbers = new Set(
    questions.flatMap((question) => (question.type === 'unmatched' ? question.item.rowNumbers : [])),
  );
  const pendingReasons: Partial<Record<SkipReason, boolean>> = {
    invalid: isProvisional || hasQuestion('invalidRows'),
    duplicate: isProvisional,
    alreadyRecorded: isProvisional,
    overLimit: hasQuestion('freeLimit'),
  };
  return skippedRows.filter(
    ({ reason, rowNumber }) => !pendingReasons[reason] && !unmatchedRowNumbers.has(rowNumber),
  );
}
