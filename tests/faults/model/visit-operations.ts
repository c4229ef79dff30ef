import { deleteBatch } from '@/db/repos/movement-changes';
import { undoVisit } from '@/db/repos/visits/records';
import { saveVisit } from '@/db/repos/visits/save';
import { settleStockVariances } from '@/db/repos/visits/stock-variances';
import { createEmptyEntry } from '@/lib/visits/model';

import { TODAY } from '../../support/test-database';
import { addBatch } from './batches';
import { generateAmount } from './generators';
import { getShelfChange, getShelfQuantity } from './ledger';

// See catalog-operations.ts for what an operation returns.

function findLatestCount(ledger, shopId, productId) {
  return ledger.batches.findLast(
    (batch) => batch.visitedShopId === shopId && batch.countedProductId === productId,
  );
}

/** The book stock or, where the shop reports its own sales, the shelf estimate if that is lower. */
function getExpectedQuantity(ledger, shop, productId) {
  const bookQuantity = getShelfQuantity(ledger, shop.id, productId);
  const count = findLatestCount(ledger, shop.id, productId);
  if (shop.salesSource === 'counts' || !count) return bookQuantity;

  const isAfterCount = (movement) =>
    movement.date === TODAY &&
    (movement.batchKey === count.key ? movement.followsCount : movement.id > count.highestMovementId);
  const laterMovements = ledger.movements.filter(
    (movement) =>
      movement.shopId === shop.id &&
      movement.productId === productId &&
      movement.type !== 'sale' &&
      !movement.settlesVariance &&
      isAfterCount(movement),
  );
  return Math.min(bookQuantity, Math.max(0, count.countedQuantity + getShelfChange(laterMovements)));
}

/** Adds a visit of one product to the ledger. Returns its batch and the app's write. */
function addVisit(state, shopId, entry, movements, paymentAmount) {
  const { ledger } = state;
  const { productId, countedQuantity } = entry;
  const batch = addBatch(
    state,
    movements
      .filter(({ quantity }) => quantity > 0)
      .map((movement) => ({ ...movement, shopId, productId, date: TODAY })),
    {
      visitedShopId: shopId,
      countedProductId: productId,
      countedQuantity,
      highestMovementId: Math.max(0, ...ledger.movements.map(({ id }) => id)),
    },
  );
  if (paymentAmount)
    ledger.payments.push({
      shopId,
      kind: 'payment',
      amount: paymentAmount,
      date: TODAY,
      batchKey: batch.key,
    });
  return {
    batch,
    async write(transaction, context) {
      const entries = [{ ...createEmptyEntry(entry), ...entry }];
      const visitId = await saveVisit(transaction, { shopId, entries, paymentAmount }, context);
      batch.undo = (undoTransaction) => undoVisit(undoTransaction, visitId, context);
    },
  };
}

export function visitShop(state) {
  const { random, ledger } = state;
  const shop = random.pickItem(ledger.shops);
  const productId = random.pickItem(ledger.products).id;
  const expectedQuantity = getExpectedQuantity(ledger, shop, productId);
  const countedQuantity = random.nextInteger(0, expectedQuantity);
  const lostQuantity = random.nextInteger(0, Math.min(1, expectedQuantity - countedQuantity));
  const returnedQuantity = random.nextInteger(0, Math.min(2, countedQuantity));
  const refillQuantity = random.nextInteger(0, 8);
  const soldQuantity = shop.salesSource === 'counts' ? expectedQuantity - countedQuantity - lostQuantity : 0;

  const entry = {
    productId,
    expectedQuantity,
    countedQuantity,
    lostQuantity,
    returnedQuantity,
    refillQuantity,
  };
  const movements = [
    { type: 'sale', quantity: soldQuantity },
    { type: 'loss', quantity: lostQuantity },
    { type: 'return', quantity: returnedQuantity, followsCount: true },
    { type: 'restock', quantity: refillQuantity, followsCount: true },
  ];
  return addVisit(state, shop.id, entry, movements, random.pickItem([null, generateAmount(state)]));
}

/** Counts more than expected, and takes the surplus from the sale that the previous count wrote. */
export function correctMiscount(state) {
  const { random, ledger } = state;
  const isCountedSale = ({ type, shopId, productId, batchKey }) =>
    type === 'sale' &&
    batchKey === findLatestCount(ledger, shopId, productId)?.key &&
    ledger.shops.find(({ id }) => id === shopId).salesSource === 'counts';
  const countedSales = ledger.movements.filter(isCountedSale);
  const sale = random.pickItem(countedSales);
  // Edits can leave a visit with two sales, between which the rules do not choose.
  if (!sale || countedSales.some((other) => other !== sale && other.batchKey === sale.batchKey)) return null;

  const { shopId, productId } = sale;
  const expectedQuantity = getShelfQuantity(ledger, shopId, productId);
  const surplus = random.nextInteger(1, sale.quantity);
  sale.quantity -= surplus;
  ledger.movements = ledger.movements.filter((movement) => movement.quantity !== 0);

  const entry = {
    productId,
    expectedQuantity,
    countedQuantity: expectedQuantity + surplus,
    surplusReason: 'miscount',
  };
  const visit = addVisit(state, shopId, entry, [], null);
  ledger.corrections.push({ ...sale, quantity: surplus, visitKey: visit.batch.key });
  return visit;
}

export function settleVariances(state) {
  const { random, ledger } = state;
  const shop = random.pickItem(ledger.shops.filter(({ salesSource }) => salesSource === 'reports'));
  if (!shop) return null;
  const type = random.pickItem(['sale', 'loss']);
  const movements = ledger.products
    .map(({ id: productId }) => ({
      type,
      shopId: shop.id,
      productId,
      quantity: getShelfQuantity(ledger, shop.id, productId) - getExpectedQuantity(ledger, shop, productId),
      date: TODAY,
      settlesVariance: true,
    }))
    .filter(({ quantity }) => quantity > 0);
  if (movements.length === 0) return null;

  const batch = addBatch(state, movements);
  return {
    async write(transaction, context) {
      const batchId = await settleStockVariances(transaction, { shopId: shop.id, type }, context);
      batch.undo = (undoTransaction) => deleteBatch(undoTransaction, batchId);
    },
  };
}
