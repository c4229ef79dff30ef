import { getReceivableBalance } from '@/db/repos/receivable-balances';
import { listStockVariances, settleStockVariances } from '@/db/repos/visits/stock-variances';
import { sumBy } from '@/lib/collections';
import { suggestRefillQuantity } from '@/lib/visits/lines';
import { createEmptyEntry } from '@/lib/visits/model';

import {
  addMovements,
  addStockedShelf,
  getShelfQuantity,
  openTestDatabase,
  runWrite,
} from '../support/test-database';
import { addVisit, getVisitProduct } from '../support/visits';

const SHOP = { commissionBasisPoints: 3000, salesSource: 'reports' };

let database;
let shelf;

beforeEach(async () => {
  database = await openTestDatabase();
  shelf = await addStockedShelf(database, { quantity: 10, date: '2027-01-01', shop: SHOP });
});

const addShelfVisit = (values) => addVisit(database, shelf, values);
const addShelfMovement = (type, quantity, overrides) =>
  addMovements(database, { type, ...shelf, quantity, ...overrides });
const getBalance = () => getReceivableBalance(database, shelf.shopId);
const getVariance = async () =>
  sumBy(await listStockVariances(database, shelf.shopId), ({ quantity }) => quantity);
const getExpectedQuantity = async () => (await getVisitProduct(database, shelf)).expectedQuantity;
const settleVariances = (type) =>
  runWrite(database, (transaction, context) =>
    settleStockVariances(transaction, { shopId: shelf.shopId, type }, context),
  );

it('owes 280.00 with 2 unaccounted for after a count of 4 and a report of 4 sold', async () => {
  await addShelfVisit({ countedQuantity: 4 });
  await addShelfMovement('sale', 4);
  expect([await getBalance(), await getVariance()]).toEqual([28000, 2]);
});

it('expects 10 and suggests a refill of 3 after a count of 4, a refill of 6 and a count of 7', async () => {
  await addShelfVisit({ countedQuantity: 4, refillQuantity: 6 });
  const product = await getVisitProduct(database, shelf);
  const entry = { ...createEmptyEntry(product), countedQuantity: 7 };
  expect([product.expectedQuantity, suggestRefillQuantity(SHOP, product, entry)]).toEqual([10, 3]);
});

it('accumulates the variance over visits with no report', async () => {
  await addShelfVisit({ countedQuantity: 4, refillQuantity: 6 });
  await addShelfVisit({ countedQuantity: 7, refillQuantity: 3 });
  expect(await getVariance()).toBe(9);
});

it('expects the book stock when reports have taken it below the estimate', async () => {
  await addShelfVisit({ countedQuantity: 4 });
  await addShelfMovement('sale', 8);
  expect(await getExpectedQuantity()).toBe(2);
});

it("does not subtract the visit's own loss from its count", async () => {
  await addShelfVisit({ countedQuantity: 4, lostQuantity: 2 });
  expect(await getExpectedQuantity()).toBe(4);
});

it("does not add the visit's unrecorded delivery to its count", async () => {
  await addShelfVisit({ countedQuantity: 4 });
  await addShelfVisit({ countedQuantity: 6, surplusReason: 'delivery' });
  expect(await getExpectedQuantity()).toBe(6);
});

it('applies movements recorded after the count to the estimate', async () => {
  await addShelfVisit({ countedQuantity: 4 });
  await addShelfMovement('restock', 5);
  await addShelfMovement('return', 2);
  await addShelfMovement('loss', 1);
  expect(await getExpectedQuantity()).toBe(6);
});

it('ignores a delivery that is dated before the count', async () => {
  await addShelfVisit({ countedQuantity: 4 });
  await addShelfMovement('restock', 5, { date: '2027-01-20' });
  expect(await getExpectedQuantity()).toBe(4);
});

it('corrects a miscount without changing the book stock', async () => {
  await addShelfVisit({ countedQuantity: 4 });
  await addShelfVisit({ countedQuantity: 6, surplusReason: 'miscount' });
  expect([await getShelfQuantity(database, shelf), await getVariance()]).toEqual([10, 4]);
});

it.each([
  ['sale', 42000],
  ['loss', 0],
])('settles the whole variance as a %s', async (type, expectedBalance) => {
  await addShelfVisit({ countedQuantity: 4 });
  await settleVariances(type);
  expect([await getVariance(), await getExpectedQuantity(), await getBalance()]).toEqual([
    0,
    4,
    expectedBalance,
  ]);
});
