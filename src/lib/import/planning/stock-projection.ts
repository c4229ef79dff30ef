import { MAX_QUANTITY } from '@/constants/limits';

import { indexBy } from '../../collections';
import {
  type IsoDate,
  type MovementInput,
  type MovementType,
  serializeStockKey,
  type StockKey,
} from '../../model';
import type { TableRow } from '../cells/table-rows';
import { forEachInChunks, uniqueByInChunks } from '../chunks';
import type { MissingStock } from '../plan';
import type { StoredStockLevel } from '../stored-records';
import { type PlanningContext, rejectRow } from './planning-context';

/**
 * The `movement_effects` view for one unit, which a preview needs for rows that are not stored yet. A test
 * compares the two, and the commit validates against the view.
 */
export const UNIT_EFFECTS: Record<MovementType, { shopStock: number; onHand: number; unitsSold: number }> = {
  restock: { shopStock: 1, onHand: -1, unitsSold: 0 },
  sale: { shopStock: -1, onHand: 0, unitsSold: 1 },
  return: { shopStock: -1, onHand: 1, unitsSold: 0 },
  adjust: { shopStock: 0, onHand: 1, unitsSold: 0 },
  loss: { shopStock: -1, onHand: 0, unitsSold: 0 },
  refund: { shopStock: 1, onHand: 0, unitsSold: -1 },
};

/** The units that one row of the file adds. */
export interface RowUnits extends Pick<MovementInput, 'type' | 'shopId' | 'productId' | 'quantity' | 'date'> {
  row: TableRow;
}

interface ProjectedLevel extends StoredStockLevel {
  /** The date of the file's first row that affects this stock. */
  firstDate: IsoDate;
}

type Projection = ReturnType<typeof createProjection>;

function createProjection(storedLevels: readonly StoredStockLevel[]) {
  const storedByKey = indexBy(storedLevels, serializeStockKey);
  const levels = new Map<string, ProjectedLevel>();

  function getLevel({ shopId, productId }: StockKey, date: IsoDate): ProjectedLevel {
    const key = serializeStockKey({ shopId, productId });
    const knownLevel = levels.get(key);
    if (knownLevel) return knownLevel;
    const { quantity = 0, unitsSold = 0 } = storedByKey.get(key) ?? {};
    const level = { shopId, productId, quantity, unitsSold, firstDate: date };
    levels.set(key, level);
    return level;
  }

  function addUnits({ type, shopId, productId, quantity, date }: Omit<RowUnits, 'row'>): void {
    const { shopStock, onHand, unitsSold } = UNIT_EFFECTS[type];
    getLevel({ shopId: null, productId }, date).quantity += onHand * quantity;
    const level = getLevel({ shopId, productId }, date);
    level.quantity += shopStock * quantity;
    level.unitsSold += unitsSold * quantity;
  }

  return {
    getLevel,
    addUnits,
    /** Returns copies, which later calls of `addUnits` do not change. */
    listNegativeLevels: () =>
      [...levels.values()].filter((level) => level.quantity < 0).map((level) => ({ ...level })),
  };
}

/** A delivery for a shop's stock, or an adjustment for on-hand stock, in lines within the quantity limit. */
function createCoveringMovements({
  shopId,
  productId,
  quantity,
  firstDate,
}: ProjectedLevel): MovementInput[] {
  return Array.from({ length: Math.ceil(-quantity / MAX_QUANTITY) }, (_, index) => ({
    type: shopId === null ? 'adjust' : 'restock',
    shopId,
    productId,
    quantity: Math.min(MAX_QUANTITY, -quantity - index * MAX_QUANTITY),
    date: firstDate,
  }));
}

/** Rejects the latest refunds until no shop has refunded more of a product than it sold. */
function rejectExcessRefunds<Entry extends RowUnits>(
  context: PlanningContext,
  { getLevel, addUnits }: Projection,
  entries: readonly Entry[],
): Set<Entry> {
  const rejectedEntries = new Set<Entry>();
  const refunds = entries.filter((entry) => entry.type === 'refund' && entry.quantity > 0);
  for (const refund of refunds.toReversed()) {
    if (getLevel(refund, refund.date).unitsSold >= 0) continue;
    addUnits({ ...refund, quantity: -refund.quantity });
    rejectedEntries.add(refund);
    rejectRow(context, refund.row, context.reader.createError(refund.row, 'product', 'refundWithoutSale'));
  }
  return rejectedEntries;
}

/** Missing deliveries reduce on-hand stock, so they are applied before it is checked. */
function coverNegativeLevels({ addUnits, listNegativeLevels }: Projection) {
  const shopLevels = listNegativeLevels().filter((level) => level.shopId !== null);
  const deliveries = shopLevels.flatMap(createCoveringMovements);
  deliveries.forEach(addUnits);
  const onHandLevels = listNegativeLevels();
  return {
    negativeLevels: [...shopLevels, ...onHandLevels],
    coveringMovements: [...deliveries, ...onHandLevels.flatMap(createCoveringMovements)],
  };
}

function describeMissingStock(
  { records }: PlanningContext,
  levels: readonly ProjectedLevel[],
): MissingStock[] {
  const productsById = indexBy(records.products, (product) => product.id);
  const shopsById = indexBy(records.shops, (shop) => shop.id);
  return levels.map(({ shopId, productId, quantity }) => ({
    shopId,
    productId,
    productName: productsById.get(productId)?.name ?? '',
    shopName: shopId === null ? null : (shopsById.get(shopId)?.name ?? ''),
    quantity: -quantity,
  }));
}

/**
 * Applies `entries`, which must be sorted by date, to the stored stock. It rejects refunds of more than was
 * sold, and asks to add the stock that is missing. `coveringMovements` is empty until the seller agrees.
 */
export async function projectStock<Entry extends RowUnits>(
  context: PlanningContext,
  entries: readonly Entry[],
) {
  const { records, answers } = context;
  const keys = await uniqueByInChunks(entries, context.progress.listStockKeys, serializeStockKey);
  const projection = createProjection(await records.listStockLevels(keys));
  await forEachInChunks(entries, context.progress.projectStock, projection.addUnits);

  const rejectedEntries = rejectExcessRefunds(context, projection, entries);
  const { negativeLevels, coveringMovements } = coverNegativeLevels(projection);
  const missingStock = describeMissingStock(context, negativeLevels);
  if (missingStock.length > 0 && !answers.addMissingStock)
    context.questions.push({ type: 'missingStock', missingStock });
  return {
    acceptedEntries: entries.filter((entry) => !rejectedEntries.has(entry)),
    missingStock,
    coveringMovements: answers.addMissingStock ? coveringMovements : [],
  };
}
