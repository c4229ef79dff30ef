import { indexBy } from '@/lib/collections';
import { RecordNotFoundError, VisitError } from '@/lib/errors';
import type { Id, MinorUnits, MovementInput, MovementType } from '@/lib/model';
import { parseRecord } from '@/lib/schemas/fields';
import { visitEntrySchema } from '@/lib/schemas/visit';
import { calculateVisitLine, findEntryProblem } from '@/lib/visits/lines';
import {
  isEmptyEntry,
  type VisitEntry,
  type VisitLine,
  type VisitProduct,
  type VisitShop,
} from '@/lib/visits/model';

import type { Transaction } from '../../connection';
import { insertRow, insertRows } from '../../sql';
import type { WriteContext } from '../../write';
import { applyMovementChange, createBatch } from '../movement-changes';
import { createPayment } from '../payments';
import { getShop } from '../shops';
import { replaceVisitDraft } from './drafts';
import { insertSaleCorrections, type SaleCorrection, toMovementChange } from './sale-corrections';
import { listVisitProducts } from './sheet';

export interface VisitInput {
  shopId: Id;
  /** At most one per product. */
  entries: readonly VisitEntry[];
  /** Null when the shop pays nothing. */
  paymentAmount: MinorUnits | null;
}

interface ValidatedEntry {
  entry: VisitEntry;
  product: VisitProduct;
  line: VisitLine;
}

/** Checks the entries against the stock as it is inside the transaction. */
async function validateEntries(
  transaction: Transaction,
  shop: VisitShop,
  inputs: readonly VisitEntry[],
): Promise<ValidatedEntry[]> {
  const entries = inputs
    .map((input) => parseRecord(visitEntrySchema, input))
    .filter((entry) => !isEmptyEntry(entry));
  if (entries.length === 0) throw new VisitError('emptyVisit');
  const productIds = entries.map((entry) => entry.productId);
  const products = indexBy(
    await listVisitProducts(transaction, shop.id, productIds),
    (product) => product.productId,
  );

  return entries.map((entry) => {
    const product = products.get(entry.productId);
    if (!product) throw new RecordNotFoundError('products', entry.productId);
    const problem = findEntryProblem(shop, product, entry);
    if (problem) {
      throw new VisitError(problem === 'staleCount' ? 'stockChanged' : 'invalidEntry', {
        product: product.name,
        problem,
      });
    }
    return { entry, product, line: calculateVisitLine(shop, product, entry) };
  });
}

/** Splits the movements into those that the count already reflects and those that follow it. */
function buildMovements(shop: VisitShop, entries: readonly ValidatedEntry[], context: WriteContext) {
  function buildOfType(type: MovementType, getQuantity: (line: VisitLine) => number): MovementInput[] {
    return entries
      .map(({ entry, line }) => ({
        type,
        shopId: shop.id,
        productId: line.productId,
        quantity: getQuantity(line),
        unitPrice: type === 'sale' ? entry.unitPrice : null,
        date: context.today,
      }))
      .filter((movement) => movement.quantity > 0);
  }

  return {
    beforeCount: [
      ...buildOfType('restock', (line) => line.deliveredQuantity),
      ...buildOfType('refund', (line) => line.refundedQuantity),
      ...buildOfType('loss', (line) => line.lostQuantity),
      ...(shop.salesSource === 'counts' ? buildOfType('sale', (line) => line.soldQuantity) : []),
    ],
    afterCount: [
      ...buildOfType('return', (line) => line.returnedQuantity),
      ...buildOfType('restock', (line) => line.refillQuantity),
    ],
  };
}

function buildCorrections(entries: readonly ValidatedEntry[]): SaleCorrection[] {
  return entries.flatMap(({ product: { productId, countedSale }, line }) =>
    countedSale && line.correctedQuantity > 0
      ? [{ productId, quantity: line.correctedQuantity, sale: countedSale }]
      : [],
  );
}

/** Returns the highest movement id that precedes the count. */
async function getCountPosition(transaction: Transaction, firstLaterId: Id | undefined): Promise<number> {
  if (firstLaterId !== undefined) return Number(firstLaterId) - 1;
  const { highestId } = await transaction.getOne<{ highestId: number }>(
    'SELECT coalesce(max(id), 0) AS highestId FROM movements',
  );
  return highestId;
}

/** Writes a visit dated today as one batch, deletes the shop's draft, and returns the visit's id. */
export async function saveVisit(
  transaction: Transaction,
  { shopId, entries: inputs, paymentAmount }: VisitInput,
  context: WriteContext,
): Promise<Id> {
  const shop = await getShop(transaction, shopId);
  const entries = await validateEntries(transaction, shop, inputs);
  const { beforeCount, afterCount } = buildMovements(shop, entries, context);
  const corrections = buildCorrections(entries);

  const batchId = await createBatch(transaction, 'visit', context);
  const movementIds = await applyMovementChange(
    transaction,
    { ...toMovementChange(corrections), insert: { batchId, movements: [...beforeCount, ...afterCount] } },
    context,
  );
  const visitId = await insertRow(transaction, 'visits', {
    batch_id: batchId,
    shop_id: shopId,
    date: context.today,
    counted_after_movement_id: await getCountPosition(transaction, movementIds[beforeCount.length]),
    created_at: context.timestamp,
  });
  const stockCounts = entries
    .filter(({ entry }) => entry.countedQuantity !== null)
    .map(({ entry }) => ({
      visit_id: visitId,
      product_id: entry.productId,
      expected_quantity: entry.expectedQuantity,
      counted_quantity: entry.countedQuantity,
    }));
  await insertRows(transaction, 'stock_counts', stockCounts);
  await insertSaleCorrections(transaction, visitId, corrections);
  if (paymentAmount !== null) {
    const payment = {
      shopId,
      kind: 'payment',
      amount: paymentAmount,
      date: context.today,
      note: null,
    } as const;
    await createPayment(transaction, payment, context, batchId);
  }
  await replaceVisitDraft(transaction, shopId, []);
  return visitId;
}
