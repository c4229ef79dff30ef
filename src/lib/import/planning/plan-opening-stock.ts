import { serializeStockKey } from '../../model';
import { parseRecord } from '../../schemas/fields';
import { movementSchema } from '../../schemas/movement';
import type { PlannedChanges } from '../plan';
import { type PlanningContext, readRows, skipRow } from './planning-context';
import { fillPriceSnapshots } from './price-snapshots';
import { createRecordMatcher } from './record-matcher';

/** Each row becomes an adjustment and a delivery, which leaves on-hand stock as it was. */
export async function planOpeningStock(context: PlanningContext): Promise<Partial<PlannedChanges>> {
  const { reader, records, answers } = context;
  const matcher = createRecordMatcher(context);
  const date = answers.openingDate ?? records.today;

  const entries = await readRows(context, (row) => {
    if (reader.isEmptyOrZero(row, 'quantity')) return skipRow(context, row, 'noUnits');
    const shopId = matcher.matchShop(row);
    const productId = shopId === null ? null : matcher.matchProduct(row);
    if (productId === null) return null;
    const quantity = reader.readNumber(row, 'quantity');
    return {
      row,
      delivery: parseRecord(movementSchema, { type: 'restock', shopId, productId, quantity, date }),
    };
  });

  // A product that has a movement at the shop is already recorded, whatever its current stock.
  const storedLevels = await records.listStockLevels(entries.map((entry) => entry.delivery));
  const recordedStockKeys = new Set(storedLevels.map(serializeStockKey));
  const deliveries = entries.flatMap(({ row, delivery }) => {
    if (!recordedStockKeys.has(serializeStockKey(delivery))) return [delivery];
    skipRow(context, row, 'alreadyStocked');
    return [];
  });

  const movements = deliveries.flatMap((delivery) => [
    { ...delivery, type: 'adjust' as const, shopId: null },
    delivery,
  ]);
  return { readyRowCount: deliveries.length, movements: await fillPriceSnapshots(context, movements) };
}
