import fc from 'fast-check';

import { AMOUNT_TABLES, ROUNDABLE_AMOUNT_COLUMNS } from '@/db/amount-columns';
import { changeCurrency } from '@/db/repos/currency';
import { createPayment, listPayments } from '@/db/repos/payments';
import { getReceivableBalance } from '@/db/repos/receivable-balances';
import { getSettings } from '@/db/repos/settings';

import { openNodeDriver } from '../../dev/node/sqlite-driver';
import {
  addMovements,
  addProduct,
  addStockedShelf,
  dumpDatabase,
  openTestDatabase,
  runWrite,
  TODAY,
} from '../support/test-database';

// An INTEGER column is an amount unless its name says that it is something else.
const NON_AMOUNT_COLUMN =
  /^(id|archived|opening_on_hand|low_stock_threshold)$|(_id|quantity|_count|_basis_points)$/;

function setCurrency(database, currency, language = 'en') {
  const change = { currency: { currencySymbol: '$', ...currency }, language, formatDay: (date) => date };
  return runWrite(database, (transaction, context) => changeCurrency(transaction, change, context));
}

const setDecimals = (database, currencyDecimals) => setCurrency(database, { currencyDecimals });

function addPayment(database, payment) {
  const input = { kind: 'payment', date: TODAY, note: null, ...payment };
  return runWrite(database, (transaction, context) => createPayment(transaction, input, context));
}

/** Sells one unit in a currency with no decimals. */
async function addWholeAmountSale(database, sellPrice, commissionBasisPoints) {
  await setDecimals(database, 0);
  const shelf = await addStockedShelf(database, {
    shop: { commissionBasisPoints },
    product: { costPrice: 1, sellPrice },
  });
  await addMovements(database, { type: 'sale', ...shelf, quantity: 1 });
  return shelf.shopId;
}

test('lists every amount column of the schema for rescaling', async () => {
  const database = await openTestDatabase();
  const integerColumns = await database.getAll(
    `SELECT tables.name AS tableName, columns.name AS columnName
     FROM sqlite_schema AS tables, pragma_table_info(tables.name) AS columns
     WHERE tables.type = 'table' AND tables.name <> 'settings' AND columns.type = 'INTEGER'`,
  );
  const schemaColumns = integerColumns
    .filter(({ columnName }) => !NON_AMOUNT_COLUMN.test(columnName))
    .map(({ tableName, columnName }) => `${tableName}.${columnName}`);
  const listedColumns = [
    ...AMOUNT_TABLES.flatMap(({ table, columns }) => columns.map((column) => `${table}.${column}`)),
    ...ROUNDABLE_AMOUNT_COLUMNS.map(({ table, column }) => `${table}.${column}`),
  ];

  expect(listedColumns.sort()).toEqual(schemaColumns.sort());
});

test('keeps the balance through any change to more decimals and back', () =>
  fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 1, max: 99_999 }),
      fc.integer({ min: 0, max: 10_000 }),
      fc.integer({ min: 1, max: 3 }),
      async (sellPrice, commissionBasisPoints, decimals) => {
        const database = await openTestDatabase();
        const shopId = await addWholeAmountSale(database, sellPrice, commissionBasisPoints);
        const balance = await getReceivableBalance(database, shopId);

        await setDecimals(database, decimals);
        expect(await getReceivableBalance(database, shopId)).toBe(balance * 10 ** decimals);
        await setDecimals(database, 0);
        expect(await getReceivableBalance(database, shopId)).toBe(balance);
      },
    ),
  ));

describe.each(['integer', 'real'])('currency change with numbers bound as %s', (numberBinding) => {
  let database;

  beforeEach(async () => {
    database = await openTestDatabase(openNodeDriver(':memory:', numberBinding));
  });

  test('stores a trimmed symbol without touching amounts', async () => {
    await addProduct(database, { sellPrice: 1250 });

    await setCurrency(database, { currencySymbol: ' ฿ ', currencyDecimals: 2 });

    expect((await getSettings(database)).currencySymbol).toBe('฿');
    expect((await dumpDatabase(database)).products).toMatchObject([{ sell_price: 1250 }]);
  });

  test.each([
    ['dollars', 'symbolTooLong'],
    ['$1', 'symbolHasDigits'],
  ])('rejects the symbol %s', async (currencySymbol, code) => {
    await expect(setCurrency(database, { currencySymbol, currencyDecimals: 2 })).rejects.toMatchObject({
      code,
    });
  });

  test.each([
    [0, 100],
    [3, 100_000],
  ])('stores 100.00 at %i decimals as %i in every table', async (decimals, expected) => {
    const shelf = await addStockedShelf(database, { product: { costPrice: 10_000, sellPrice: 10_000 } });
    await addMovements(database, { type: 'sale', ...shelf, quantity: 1 });
    await addPayment(database, { shopId: shelf.shopId, amount: 10_000 });
    await database.execute(`
      INSERT INTO shop_prices (shop_id, product_id, sell_price) VALUES (1, 1, 10000);
      INSERT INTO visit_draft_entries
        (shop_id, product_id, expected_quantity, refill_quantity, returned_quantity, lost_quantity, unit_price)
        VALUES (1, 1, 11, 0, 0, 0, 10000);`);

    await setDecimals(database, decimals);

    expect(await dumpDatabase(database)).toMatchObject({
      settings: [{ currency_decimals: decimals }],
      products: [{ cost_price: expected, sell_price: expected }],
      shop_prices: [{ sell_price: expected }],
      movements: [
        { unit_price: null, unit_cost: expected },
        { unit_price: expected, unit_cost: expected },
      ],
      payments: [{ amount: expected }],
      visit_draft_entries: [{ unit_price: expected }],
    });
  });

  test('rounds the amount that identifies an imported row', async () => {
    await addStockedShelf(database);
    await database.execute(`
      INSERT INTO reported_sales
        (batch_id, movement_id, type, shop_id, product_id, from_date, to_date, row_quantity, row_amount, unit_count)
        VALUES (1, 1, 'sale', 1, 1, '${TODAY}', '${TODAY}', 1, 1250, 1)`);

    await setDecimals(database, 0);

    expect((await dumpDatabase(database)).reported_sales).toMatchObject([{ row_amount: 13 }]);
  });

  test('names the product whose price would lose digits', async () => {
    await addProduct(database, { sellPrice: 1250 });

    await expect(setDecimals(database, 0)).rejects.toMatchObject({
      reason: 'losesDigits',
      details: { record: 'Fig candle', amount: '$12.50' },
    });
  });

  test('names the product, shop and date of a sale that would lose digits', async () => {
    const shelf = await addStockedShelf(database);
    await addMovements(database, { type: 'sale', ...shelf, quantity: 1, unitPrice: 999 });

    await expect(setDecimals(database, 1)).rejects.toMatchObject({
      details: { record: `Fig candle · Shop A · ${TODAY}`, amount: '$9.99' },
    });
  });

  test('refuses to round an adjustment that the seller entered', async () => {
    const { shopId } = await addStockedShelf(database);
    await addPayment(database, { shopId, kind: 'adjustment', amount: -25, note: 'Shelf fee' });

    await expect(setDecimals(database, 0)).rejects.toMatchObject({ reason: 'losesDigits' });
  });

  test('refuses a price that would exceed the maximum', async () => {
    await addProduct(database, { sellPrice: 10_000_000 });

    await expect(setDecimals(database, 3)).rejects.toMatchObject({ reason: 'tooLarge' });
  });

  test('accepts the largest price that fits', async () => {
    await addProduct(database, { sellPrice: 9_999_999 });

    await setDecimals(database, 3);

    expect((await dumpDatabase(database)).products).toMatchObject([{ sell_price: 99_999_990 }]);
  });

  test('changes nothing when it refuses', async () => {
    const { shopId } = await addStockedShelf(database);
    await addPayment(database, { shopId, amount: 1250 });
    const before = await dumpDatabase(database);

    await expect(setCurrency(database, { currencySymbol: '¥', currencyDecimals: 0 })).rejects.toThrow();

    expect(await dumpDatabase(database)).toEqual(before);
  });

  test('keeps a settled shop at zero with a rounding adjustment', async () => {
    const shopId = await addWholeAmountSale(database, 35, 1500);
    await addPayment(database, { shopId, amount: 30 });

    await setDecimals(database, 2);

    expect(await getReceivableBalance(database, shopId)).toBe(0);
    expect((await listPayments(database, shopId))[0]).toMatchObject({ kind: 'adjustment', amount: 25 });
  });

  test('removes its rounding adjustment on the way back, in any language', async () => {
    const shopId = await addWholeAmountSale(database, 35, 1500);
    await setCurrency(database, { currencyDecimals: 2 }, 'th');

    await setDecimals(database, 0);

    expect(await listPayments(database, shopId)).toEqual([]);
  });

  test('rounds a balance that has a fraction from commission', async () => {
    const shelf = await addStockedShelf(database, {
      shop: { commissionBasisPoints: 1500 },
      product: { sellPrice: 3500 },
    });
    await addMovements(database, { type: 'sale', ...shelf, quantity: 1 });

    await setDecimals(database, 0);

    expect(await getReceivableBalance(database, shelf.shopId)).toBe(30);
  });
});
