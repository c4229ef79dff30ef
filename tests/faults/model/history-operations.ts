import { strToU8 } from 'fflate';

import { commitImport, undoImport } from '@/db/import/commit-import';
import { loadImportFile, planImport } from '@/db/import/plan-import';
import { deleteBatch } from '@/db/repos/movement-changes';
import { deleteMovement, recordMovements, updateMovement } from '@/db/repos/movements';
import { createPayment, deletePayment, updatePayment } from '@/db/repos/payments';
import { undoVisit } from '@/db/repos/visits/records';
import { saveVisit } from '@/db/repos/visits/save';
import { listVisitProducts } from '@/db/repos/visits/sheet';
import { createEmptyEntry } from '@/lib/visits/model';

import { TODAY } from '../../support/test-database';
import { generateAmount, generateDate, generateMovement } from './generators';
import { applyDefaults, getShelfQuantity } from './ledger';

// See catalog-operations.ts for what an operation returns.

/** Adds `movements` to the ledger as one batch, which the write then gives its `undo`. */
function addBatch({ ledger, random }, movements, properties = {}) {
  const batch = { key: random.nextFraction(), ...properties };
  ledger.movements.push(
    ...movements.map((movement) => ({ ...applyDefaults(ledger, movement), batchKey: batch.key })),
  );
  ledger.batches.push(batch);
  return batch;
}

export function recordLines(state) {
  const movements = Array.from({ length: state.random.nextInteger(1, 3) }, () => generateMovement(state));
  const batch = addBatch(state, movements);
  return {
    async write(transaction, context) {
      const { batchId } = await recordMovements(transaction, movements, context);
      batch.undo = (undoTransaction) => deleteBatch(undoTransaction, batchId, context);
    },
  };
}

export function editMovement(state) {
  const { random, ledger } = state;
  const movement = random.pickItem(ledger.movements);
  if (!movement) return null;
  const { type, shopId, productId, quantity, date } = generateMovement(state);
  const changes = random.pickItem([{ date }, { note: 'Edited' }, { productId }, { type, shopId, quantity }]);
  const edited = { ...movement, ...changes };
  if (edited.productId !== movement.productId) Object.assign(edited, { unitPrice: null, unitCost: null });
  if (edited.shopId !== movement.shopId) edited.commissionBasisPoints = null;
  Object.assign(movement, applyDefaults(ledger, edited));
  return {
    write: (transaction, context) => updateMovement(transaction, { id: movement.id, changes }, context),
  };
}

export function removeMovement({ random, ledger }) {
  const [movement] = ledger.movements.splice(random.nextInteger(0, ledger.movements.length), 1);
  return movement && { write: (transaction, context) => deleteMovement(transaction, movement.id, context) };
}

export function undoBatch({ random, ledger }) {
  const batch = random.pickItem(ledger.batches.slice(-4));
  if (!batch) return null;
  const laterBatches = ledger.batches.slice(ledger.batches.indexOf(batch) + 1);
  ledger.batches = ledger.batches.filter((other) => other !== batch);
  ledger.movements = ledger.movements.filter((movement) => movement.batchKey !== batch.key);
  ledger.payments = ledger.payments.filter((payment) => payment.batchKey !== batch.key);
  const hasLaterVisit =
    batch.visitedShopId !== undefined &&
    laterBatches.some((later) => later.visitedShopId === batch.visitedShopId);
  return { isRefused: hasLaterVisit, write: batch.undo };
}

export async function visitShop(state) {
  const { random, ledger, database } = state;
  const shop = random.pickItem(ledger.shops);
  const [product] = await listVisitProducts(database, shop.id, [random.pickItem(ledger.products).id]);
  // The model keeps no shelf estimate, which only a shop with its own reports has.
  const expectedQuantity =
    shop.salesSource === 'counts'
      ? getShelfQuantity(ledger, shop.id, product.productId)
      : product.expectedQuantity;
  const countedQuantity = random.nextInteger(0, expectedQuantity);
  const lostQuantity = random.nextInteger(0, Math.min(1, expectedQuantity - countedQuantity));
  const returnedQuantity = random.nextInteger(0, Math.min(2, countedQuantity));
  const refillQuantity = random.nextInteger(0, 8);
  const entry = {
    ...createEmptyEntry(product),
    expectedQuantity,
    countedQuantity,
    lostQuantity,
    returnedQuantity,
    refillQuantity,
  };
  const soldQuantity = shop.salesSource === 'counts' ? expectedQuantity - countedQuantity - lostQuantity : 0;

  const movements = Object.entries({
    sale: soldQuantity,
    loss: lostQuantity,
    return: returnedQuantity,
    restock: refillQuantity,
  })
    .filter(([, quantity]) => quantity > 0)
    .map(([type, quantity]) => ({
      type,
      quantity,
      shopId: shop.id,
      productId: product.productId,
      date: TODAY,
    }));
  const batch = addBatch(state, movements, { visitedShopId: shop.id });
  const paymentAmount = random.pickItem([null, generateAmount(state)]);
  if (paymentAmount)
    ledger.payments.push({ shopId: shop.id, kind: 'payment', amount: paymentAmount, batchKey: batch.key });
  return {
    async write(transaction, context) {
      const visitId = await saveVisit(
        transaction,
        { shopId: shop.id, entries: [entry], paymentAmount },
        context,
      );
      batch.undo = (undoTransaction) => undoVisit(undoTransaction, visitId, context);
    },
  };
}

export function addPayment(state) {
  const { random, ledger } = state;
  const [kind, sign] = random.pickItem([
    ['payment', 1],
    ['adjustment', 1],
    ['adjustment', -1],
  ]);
  const payment = {
    shopId: random.pickItem(ledger.shops).id,
    kind,
    amount: sign * generateAmount(state),
    date: generateDate(state),
    note: 'Note',
  };
  ledger.payments.push(payment);
  return {
    write: async (transaction, context) => (payment.id = await createPayment(transaction, payment, context)),
  };
}

export function editPayment(state) {
  const payment = state.random.pickItem(state.ledger.payments.filter(({ id }) => id));
  if (!payment) return null;
  payment.amount = generateAmount(state);
  return {
    write: (transaction, context) =>
      updatePayment(transaction, payment.id, { amount: payment.amount }, context),
  };
}

export function removePayment({ random, ledger }) {
  const payment = random.pickItem(ledger.payments.filter(({ id }) => id));
  ledger.payments = ledger.payments.filter((other) => other !== payment);
  return payment && { write: (transaction) => deletePayment(transaction, payment.id) };
}

function isSameRow(first, second) {
  return ['type', 'shopId', 'productId', 'date', 'quantity', 'unitPrice'].every(
    (field) => first[field] === second[field],
  );
}

/** Imports one new row together with one that is already stored, which must not count again. */
export function importHistory(state) {
  const { random, ledger } = state;
  const generated = generateMovement(state, ['restock', 'sale', 'return']);
  const row = { ...generated, unitPrice: generated.type === 'sale' ? generateAmount(state) : null };
  if (ledger.movements.some((movement) => isSameRow(movement, row))) return null;
  const findName = (records, id) => records.find((record) => record.id === id)?.name ?? '';
  const lines = [row, ...random.pickItems(ledger.movements, 1)].map(
    ({ date, type, shopId, productId, quantity, unitPrice }) =>
      [
        date,
        type,
        findName(ledger.shops, shopId),
        findName(ledger.products, productId),
        quantity,
        unitPrice && (unitPrice / 10 ** ledger.decimals).toFixed(ledger.decimals),
      ].join(),
  );
  const bytes = strToU8(['Date,Type,Shop,Product,Quantity,Unit price', ...lines].join('\n'));
  const batch = addBatch(state, [row]);
  return {
    async write(transaction, context) {
      const { file } = await loadImportFile(transaction, bytes);
      const plan = await planImport(
        transaction,
        { kind: 'movements', file, answers: { decimalSeparator: '.' } },
        context,
      );
      const result = await commitImport(transaction, plan, context);
      batch.undo = (undoTransaction) => undoImport(undoTransaction, result, context);
    },
  };
}

/** Gives the ledger's new movements the ids that the database chose. */
export async function assignMovementIds({ ledger, database }) {
  const newMovements = ledger.movements.filter(({ id }) => id === undefined);
  const storedRows = await database.getAll(
    `SELECT CAST(id AS TEXT) AS id, type, CAST(shop_id AS TEXT) AS shopId, CAST(product_id AS TEXT) AS productId, date, quantity, unit_price AS unitPrice
     FROM movements ORDER BY movements.id DESC LIMIT ?`,
    [newMovements.length],
  );
  for (const row of storedRows.reverse()) {
    const movement = newMovements.find(
      (candidate) => candidate.id === undefined && isSameRow(candidate, row),
    );
    if (!movement) throw new Error(`The model expected no stored movement ${JSON.stringify(row)}`);
    movement.id = row.id;
  }
}
