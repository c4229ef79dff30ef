import { indexBy, uniqueBy } from '../../collections';
import {
  hasUnitPrice,
  type IsoDate,
  type MovementInput,
  type MovementType,
  type PriceSnapshot,
  serializeStockKey,
} from '../../model';
import type { PlannedMovement } from '../plan';
import type { PriceKey } from '../stored-records';
import type { PlanningContext } from './planning-context';
import { mapInChunks } from './planning-progress';

function serializePriceKey(key: PriceKey): string {
  return `${key.type}:${serializeStockKey(key)}`;
}

/** Orders by date, with a day's refunds after its sales. */
export function compareByDate(
  first: { type: MovementType; date: IsoDate | null },
  second: typeof first,
): number {
  if (first.date !== second.date) return (first.date ?? '') < (second.date ?? '') ? -1 : 1;
  return Number(first.type === 'refund') - Number(second.type === 'refund');
}

/**
 * Fills each omitted price, cost and commission, so that the preview shows what is written. A refund
 * takes them from the file's latest sale of the product. `movements` must be sorted with `compareByDate`.
 */
export async function fillPriceSnapshots(
  { records, progress }: PlanningContext,
  movements: readonly MovementInput[],
): Promise<PlannedMovement[]> {
  const keys = uniqueBy(movements, serializePriceKey).map(({ type, shopId, productId }) => ({
    type,
    shopId,
    productId,
  }));
  const storedDefaults = indexBy(await records.listDefaultPrices(keys), serializePriceKey);
  const latestSales = new Map<string, PriceSnapshot>();

  return mapInChunks(movements, progress.fillPrices, (movement) => {
    const { type, shopId, productId, quantity, date, note } = movement;
    const latestSale = type === 'refund' ? latestSales.get(serializeStockKey(movement)) : undefined;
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
