import { getOldestUnpaidDates } from '@/db/repos/oldest-unpaid';
import { getReceivableBalances } from '@/db/repos/receivable-balances';
import { getReport } from '@/db/repos/reports';
import { listProductStock, listStockAtShop } from '@/db/repos/stock';
import { AppError } from '@/lib/errors';

import { openNodeDriver } from '../../dev/node/sqlite-driver';
import { createRandom } from '../../dev/random';
import { openTestDatabase, runWrite } from '../support/test-database';
import { assignMovementIds } from './model/batches';
import * as catalog from './model/catalog-operations';
import { generateDate } from './model/generators';
import * as imports from './model/import-operations';
import {
  createLedger,
  getBalance,
  getOldestUnpaidDate,
  getOnHandQuantity,
  getReportTotals,
  getShelfQuantity,
  isValidLedger,
} from './model/ledger';
import * as movements from './model/movement-operations';
import * as payments from './model/payment-operations';
import * as visits from './model/visit-operations';
import { IS_STRESS_RUN, SEED, TIMEOUT_MS } from './run-size';

const OPERATIONS_PER_DATABASE = 200;
const OPERATIONS_PER_BINDING = IS_STRESS_RUN ? 50_000 : 1000;
const SET_UP = [catalog.addShop, catalog.addShop, catalog.addProduct, catalog.addProduct];
const WEIGHTED_OPERATIONS = [
  [catalog.addShop, 1],
  [catalog.addProduct, 1],
  [catalog.editShop, 3],
  [catalog.editProduct, 4],
  [catalog.removeProduct, 1],
  [catalog.editShopPrice, 2],
  [catalog.changeDecimals, 3],
  [movements.recordLines, 40],
  [movements.editMovement, 12],
  [movements.removeMovement, 5],
  [movements.undoBatch, 6],
  [visits.visitShop, 12],
  [visits.correctMiscount, 4],
  [visits.settleVariances, 4],
  [payments.addPayment, 5],
  [payments.editPayment, 2],
  [payments.removePayment, 1],
  [imports.importHistory, 8],
  [imports.importReport, 6],
].flatMap(([operation, weight]) => Array(weight).fill(operation));

function copyLedger({ decimals, shopPrices, ...lists }) {
  const copiedLists = Object.entries(lists).map(([name, rows]) => [name, rows.map((row) => ({ ...row }))]);
  return { decimals, shopPrices: { ...shopPrices }, ...Object.fromEntries(copiedLists) };
}

/** Applies one operation to both sides, and returns whether the app accepted it. */
async function applyOperation(state, operation) {
  const candidate = { ...state, ledger: copyLedger(state.ledger) };
  const step = await operation(candidate);
  if (!step) return false;
  const error = await runWrite(state.database, step.write).then(
    () => null,
    (thrown) => thrown,
  );
  if (error !== null && !(error instanceof AppError)) throw error;

  const isExpectedToSucceed = !step.isRefused && isValidLedger(candidate.ledger);
  expect({ operation: operation.name, error }).toEqual({
    operation: operation.name,
    error: isExpectedToSucceed ? null : expect.any(AppError),
  });
  if (error !== null) return false;
  state.ledger = candidate.ledger;
  await assignMovementIds(state);
  return true;
}

async function readAppFigures({ database, ledger }, range) {
  const balances = await getReceivableBalances(database);
  const oldestUnpaidDates = await getOldestUnpaidDates(database, balances);
  const shelves = (await Promise.all(ledger.shops.map((shop) => listStockAtShop(database, shop.id)))).flat();
  const findShelf = (shop, product) =>
    shelves.find(({ shopId, productId }) => shopId === shop.id && productId === product.id);
  return {
    onHand: Object.fromEntries(
      (await listProductStock(database)).map(({ id, unitsOnHand }) => [id, unitsOnHand]),
    ),
    shelves: ledger.shops.map((shop) =>
      ledger.products.map((product) => findShelf(shop, product)?.quantity ?? 0),
    ),
    balances: ledger.shops.map((shop) => balances.get(shop.id) ?? 0),
    oldestUnpaidDates: ledger.shops.map((shop) => oldestUnpaidDates.get(shop.id) ?? null),
    report: (await getReport(database, range)).totals,
  };
}

function calculateModelFigures({ ledger }, range) {
  return {
    onHand: Object.fromEntries(
      ledger.products.map((product) => [product.id, getOnHandQuantity(ledger, product)]),
    ),
    shelves: ledger.shops.map((shop) =>
      ledger.products.map((product) => getShelfQuantity(ledger, shop.id, product.id)),
    ),
    balances: ledger.shops.map((shop) => getBalance(ledger, shop.id)),
    oldestUnpaidDates: ledger.shops.map((shop) => getOldestUnpaidDate(ledger, shop.id)),
    report: getReportTotals(ledger, range),
  };
}

test.each(['integer', 'real'])(
  `random writes agree with the model with numbers bound as %s (seed ${SEED})`,
  async (numberBinding) => {
    const random = createRandom(SEED + numberBinding.length);
    const acceptedOperations = new Set();

    for (let count = 0; count < OPERATIONS_PER_BINDING; count += OPERATIONS_PER_DATABASE) {
      const database = await openTestDatabase(openNodeDriver(':memory:', numberBinding));
      const state = { database, random, ledger: createLedger(), amountStep: random.pickItem([1, 10, 100]) };
      for (let index = 0; index < OPERATIONS_PER_DATABASE; index += 1) {
        const operation = SET_UP[index] ?? random.pickItem(WEIGHTED_OPERATIONS);
        if (await applyOperation(state, operation)) acceptedOperations.add(operation);
        const [from, to] = [generateDate(state), generateDate(state)].sort();
        expect(await readAppFigures(state, { from, to })).toMatchObject(
          calculateModelFigures(state, { from, to }),
        );
      }
      await database.close();
    }

    // A run in which every write was refused would agree with the model and prove nothing.
    expect(acceptedOperations.size).toBeGreaterThanOrEqual(new Set(WEIGHTED_OPERATIONS).size - 1);
  },
  TIMEOUT_MS,
);
