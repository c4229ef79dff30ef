import { getReport } from '@/db/repos/reports';
import { updateShop } from '@/db/repos/shops';
import { sumBy } from '@/lib/collections';

import { openNodeDriver } from '../../dev/node/sqlite-driver';
import {
  addMovements,
  addProduct,
  addShop,
  addStockedShelf,
  openTestDatabase,
  runWrite,
} from '../support/test-database';

const JANUARY = { from: '2027-01-01', to: '2027-01-31' };

let database;
beforeEach(async () => {
  database = await openTestDatabase();
});

test('reports zeros for a period with no movements', async () => {
  expect(await getReport(database, JANUARY)).toMatchObject({
    totals: { revenue: 0, profit: 0, unitsSold: 0, lostStockCost: 0, sellThroughPercent: null },
    shops: [],
    products: [],
    days: [],
  });
});

test('calculates revenue, cost, commission and profit', async () => {
  const shelf = await addStockedShelf(database);
  await addMovements(database, { type: 'sale', ...shelf, quantity: 3 });

  const { totals } = await getReport(database, JANUARY);

  expect(totals).toMatchObject({
    unitsSold: 3,
    revenue: 30000,
    costOfGoodsSold: 15000,
    commission: 6000,
    profit: 9000,
  });
});

test('includes both bounds of the period and no day outside it', async () => {
  const shelf = await addStockedShelf(database, { date: '2026-11-01' });
  const dates = ['2026-11-30', '2026-12-01', '2026-12-31', '2027-01-01'];
  await addMovements(database, ...dates.map((date) => ({ type: 'sale', ...shelf, quantity: 1, date })));

  const { days } = await getReport(database, { from: '2026-12-01', to: '2026-12-31' });

  expect(days).toEqual([
    { date: '2026-12-01', revenue: 10000 },
    { date: '2026-12-31', revenue: 10000 },
  ]);
});

test('subtracts a refund on its own date', async () => {
  const shelf = await addStockedShelf(database, { date: '2026-12-01' });
  await addMovements(database, { type: 'sale', ...shelf, quantity: 3, date: '2026-12-20' });
  await addMovements(database, { type: 'refund', ...shelf, quantity: 1, date: '2027-01-05' });

  expect(await getReport(database, JANUARY)).toMatchObject({
    totals: { unitsSold: -1, revenue: -10000, costOfGoodsSold: -5000, commission: -2000, profit: -3000 },
    products: [{ unitsSold: -1, revenue: -10000 }],
    days: [{ date: '2027-01-05', revenue: -10000 }],
  });
});

test('reports lost stock at cost apart from profit', async () => {
  const shelf = await addStockedShelf(database);
  await addMovements(
    database,
    { type: 'sale', ...shelf, quantity: 3 },
    { type: 'loss', ...shelf, quantity: 2 },
  );

  const { totals } = await getReport(database, JANUARY);

  expect(totals).toMatchObject({ profit: 9000, lostStockCost: 10000, profitAfterLosses: -1000 });
});

test('calculates sell-through from the units restocked in the period', async () => {
  const shelf = await addStockedShelf(database, { quantity: 8, date: '2026-12-01' });
  await addMovements(
    database,
    { type: 'restock', ...shelf, quantity: 12 },
    { type: 'sale', ...shelf, quantity: 3 },
  );

  expect((await getReport(database, JANUARY)).shops).toMatchObject([{ sellThroughPercent: 25 }]);
});

test('has no sell-through for a shop that was not restocked in the period', async () => {
  const shelf = await addStockedShelf(database, { date: '2026-12-01' });
  await addMovements(database, { type: 'sale', ...shelf, quantity: 3 });

  expect((await getReport(database, JANUARY)).shops).toMatchObject([{ sellThroughPercent: null }]);
});

test('ranks shops by revenue and omits those with no activity', async () => {
  const smaller = await addStockedShelf(database, { shop: { name: 'Alder' } });
  const larger = await addStockedShelf(database, { shop: { name: 'Birch' } });
  await addShop(database, { name: 'Cedar' });
  await addMovements(
    database,
    { type: 'sale', ...smaller, quantity: 1 },
    { type: 'sale', ...larger, quantity: 2 },
  );

  const { shops } = await getReport(database, JANUARY);

  expect(shops.map((shop) => shop.name)).toEqual(['Birch', 'Alder']);
});

test('adds the shop rows up to the totals, with an archived shop and rounded commissions', async () => {
  const options = { shop: { commissionBasisPoints: 3000 }, product: { sellPrice: 645 } };
  const shelves = [await addStockedShelf(database, options), await addStockedShelf(database, options)];
  await addMovements(database, ...shelves.map((shelf) => ({ type: 'sale', ...shelf, quantity: 1 })));
  await runWrite(database, (transaction, context) =>
    updateShop(transaction, shelves[0].shopId, { archived: true }, context),
  );

  const { totals, shops } = await getReport(database, JANUARY);

  expect(totals.commission).toBe(388);
  for (const field of ['unitsSold', 'revenue', 'costOfGoodsSold', 'commission', 'profit']) {
    expect(sumBy(shops, (shop) => shop[field])).toBe(totals[field]);
  }
});

test('lists the ten products with the highest revenue', async () => {
  const shopId = await addShop(database);
  for (let sellPrice = 1; sellPrice <= 12; sellPrice++) {
    const line = { shopId, productId: await addProduct(database, { sellPrice }), quantity: 1 };
    await addMovements(database, { type: 'restock', ...line }, { type: 'sale', ...line });
  }

  const { products } = await getReport(database, JANUARY);

  expect(products.map((product) => product.revenue)).toEqual([12, 11, 10, 9, 8, 7, 6, 5, 4, 3]);
});

test('reads movements only through a date range of a covering index', async () => {
  const driver = openNodeDriver(':memory:');
  database = await openTestDatabase(driver);
  const getAll = jest.spyOn(driver, 'getAll');
  await getReport(database, JANUARY);

  const plans = await Promise.all(
    [...getAll.mock.calls].map(([sql, parameters]) => driver.getAll(`EXPLAIN QUERY PLAN ${sql}`, parameters)),
  );

  const steps = plans.flat().map((step) => step.detail);
  expect(steps.filter((step) => step.includes('movements'))).toEqual([
    'SEARCH movements USING COVERING INDEX movements_by_shop (shop_id=? AND date>? AND date<?)',
    'SEARCH movements USING COVERING INDEX movements_by_shop (shop_id=? AND date>? AND date<?)',
    'SEARCH movements USING COVERING INDEX movements_by_product (product_id=? AND date>? AND date<?)',
    'SEARCH movements USING COVERING INDEX movements_by_date (date>? AND date<?)',
  ]);
});
