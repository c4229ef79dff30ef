import { getReceivableBalances } from '@/db/repos/receivable-balances';
import { getReport } from '@/db/repos/reports';
import { listProductStock, listStockAtShop } from '@/db/repos/stock';
import { AppError } from '@/lib/errors';

import { openNodeDriver } from '../../dev/node/sqlite-driver';
import { createRandom } from '../../dev/random';
import { openTestDatabase, runWrite } from '../support/test-database';
import * as catalog from './model/catalog-operations';
import { generateDate } from './model/generators';
import * as history from './model/history-operations';
import {
  createLedger,
  getBalance,
  getOnHandQuantity,
  getReportTotals,
  getShelfQuantity,
  isValidLedger,
} from './model/ledger';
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
  [history.recordLines, 40],
  [history.editMovement, 12],
  [history.removeMovement, 5],
  [history.undoBatch, 6],
  [history.visitShop, 10],
  [history.addPayment, 5],
  [history.editPayment, 2],
  [history.removePayment, 1],
  [history.importHistory, 8],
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
  await history.assignMovementIds(state);
  return true;
}

async function readAppFigures({ database, ledger }, range) {
  const balances = await getReceivableBalances(database);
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
