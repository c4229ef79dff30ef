import { indexBy } from '../../collections';
import { type MovementInput, type PriceSnapshot, serializeStockKey } from '../../model';
import { completeSnapshot, hasOmittedValue } from '../../price-snapshot';
import { mapInChunks, uniqueByInChunks } from '../chunks';
import type { PlannedMovement } from '../plan';
import type { PriceKey } from '../stored-records';
import type { PlanningContext } from './planning-context';

function serializePriceKey(key: PriceKey): string {
  return `${key.type}:${serializeStockKey(key)}`;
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
    const getDefaults = () =>
      latestSale ?? (storedDefaults.get(serializePriceKey(movement)) as PriceSnapshot);
    const plannedMovement = {
      type,
      shopId,
      productId,
      quantity,
      date,
      note,
      ...completeSnapshot(movement, getDefaults),
    };
    if (type === 'sale') latestSales.set(serializeStockKey(movement), plannedMovement);
    return plannedMovement;
  });
}
