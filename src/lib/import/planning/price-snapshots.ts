import { indexBy } from '../../collections';
import { hasUnitPrice, type MovementInput, type PriceSnapshot, serializeStockKey } from '../../model';
import { mapInChunks, uniqueByInChunks } from '../chunks';
import type { PlannedMovement } from '../plan';
import type { PriceKey } from '../stored-records';
import type { PlanningContext } from './planning-context';

function serializePriceKey(key: PriceKey): string {
  return `${key.type}:${serializeStockKey(key)}`;
}

function hasOmittedValue({ type, unitPrice, unitCost, commissionBasisPoints }: MovementInput): boolean {
  const values = hasUnitPrice(type) ? [unitPrice, unitCost, commissionBasisPoints] : [unitCost];
  return values.some((value) => value === null || value === undefined);
}

/**
 * Fills each omitted price, cost and commission, so that the preview shows what is written. A refund
 * takes them from the file's latest sale of the product. `movements` must be sorted with `sortByDate`.
 */
export async function fillPriceSnapshots(
  { records, progress }: PlanningContext,
  movements: readonly MovementInput[],
): Promise<PlannedMovement[]> {
  const uniqueMovements = await uniqueByInChunks(
    movements.filter(hasOmittedValue),
    progress.listPriceKeys,
    serializePriceKey,
  );
  const keys = uniqueMovements.map(({ type, shopId, productId }) => ({ type, shopId, productId }));
  const storedDefaults = indexBy(await records.listDefaultPrices(keys), serializePriceKey);
  const latestSales = new Map<string, PriceSnapshot>();

  return mapInChunks(movements, progress.fillPrices, (movement) => {
    const { type, shopId, productId, quantity, date, note } = movement;
    const latestSale = type === 'refund' ? latestSales.get(serializeStockKey(movement)) : undefined;
    // A movement that has no defaults has no omitted value either.
    const defaults = latestSale ?? (storedDefaults.get(serializePriceKey(movement)) as PriceSnapshot);
    const isPriced = hasUnitPrice(type);
    const plannedMovement = {
      type,
      shopId,
      productId,
      quantity,
      date,
      note,
      unitPrice: isPriced ? (movement.unitPrice ?? defaults.unitPrice) : null,
      unitCost: movement.unitCost ?? defaults.unitCost,
      commissionBasisPoints: isPriced
        ? (movement.commissionBasisPoints ?? defaults.commissionBasisPoints)
        : null,
    };
    if (type === 'sale') latestSales.set(serializeStockKey(movement), plannedMovement);
    return plannedMovement;
  });
}
