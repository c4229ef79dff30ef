import { exportDataSet } from '@/db/export/export-data-set';
import { EXPORT_PAGE_SIZE } from '@/db/export/export-pages';
import { createPayment } from '@/db/repos/payments';
import { updateSettings } from '@/db/repos/settings';
import { sumBy } from '@/lib/collections';
import { ALL_TIME } from '@/lib/dates';
import { EXPORT_DATA_SETS, getExportNameParts } from '@/lib/export/data-sets';
import { collectBytes, createFileName } from '@/lib/files';
import { createI18n } from '@/lib/i18n';

import { parseCsv } from '../support/export-files';
import {
  addMovements,
  addProduct,
  addShop,
  addStockedShelf,
  openTestDatabase,
  runWrite,
  TODAY,
} from '../support/test-database';

const DECEMBER = { from: '2026-12-01', to: '2026-12-31' };
const { t } = createI18n('en');

let database;
beforeEach(async () => {
  database = await openTestDatabase();
});

function exportBytes(dataSet, options = {}) {
  return collectBytes((write) => exportDataSet(database, { dataSet, range: ALL_TIME, t, write, ...options }));
}

async function exportLines(dataSet, options) {
  return Buffer.from(await exportBytes(dataSet, options))
    .toString()
    .slice(1)
    .split('\r\n')
    .slice(0, -1);
}

async function exportRows(dataSet, options) {
  return parseCsv(await exportBytes(dataSet, options));
}

test.each(EXPORT_DATA_SETS)('starts the %s file with a byte order mark', async (dataSet) => {
  expect([...(await exportBytes(dataSet)).subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});

describe('records', () => {
  test('writes shops', async () => {
    await addShop(database, {
      name: 'Juniper, & Co',
      city: 'Leeds',
      commissionBasisPoints: 1250,
      archived: true,
    });

    expect(await exportLines('shops')).toEqual([
      'Name,Contact,Phone,Email,Address 1,Address 2,City,Commission %,Notes,Archived',
      '"Juniper, & Co",,,,,,Leeds,12.5,,Yes',
    ]);
  });

  test('writes products', async () => {
    await addProduct(database, { sku: 'CND-01', sellPrice: 123456, lowStockThreshold: 5 });

    expect(await exportLines('products')).toEqual([
      'Name,SKU,Unit,Cost price,Selling price,Starting on hand,Low-stock threshold,Notes,Archived',
      'Fig candle,CND-01,pcs,50.00,1234.56,20,5,,No',
    ]);
  });

  test('writes movements oldest first', async () => {
    const shelf = await addStockedShelf(database, { date: '2027-01-02' });
    await addMovements(database, { type: 'sale', ...shelf, quantity: 3, note: 'Market day' });
    await addMovements(database, {
      type: 'adjust',
      productId: shelf.productId,
      quantity: -2,
      date: '2027-01-10',
    });

    expect(await exportLines('movements')).toEqual([
      'Date,Type,Shop,Product,SKU,Quantity,Unit price,Unit cost,Commission %,Note',
      '2027-01-02,Restock,Shop A,Fig candle,,12,,50.00,,',
      '2027-01-10,Adjust,,Fig candle,,-2,,50.00,,',
      '2027-01-28,Sale,Shop A,Fig candle,,3,100.00,50.00,20,Market day',
    ]);
  });

  test('writes only the movements in the range', async () => {
    const productId = await addProduct(database);
    const dates = ['2026-11-30', '2026-12-01', '2026-12-31', '2027-01-01'];
    await addMovements(database, ...dates.map((date) => ({ type: 'adjust', productId, quantity: 1, date })));

    const rows = await exportRows('movements', { range: DECEMBER });

    expect(rows.map((row) => row.Date)).toEqual(['2026-12-01', '2026-12-31']);
  });

  test('writes payments and adjustments in separate columns', async () => {
    const shopId = await addShop(database);
    await runWrite(database, async (transaction, context) => {
      await createPayment(
        transaction,
        { shopId, kind: 'payment', amount: 4400, date: TODAY, note: null },
        context,
      );
      await createPayment(
        transaction,
        { shopId, kind: 'adjustment', amount: -500, date: TODAY, note: 'Shelf fee' },
        context,
      );
    });

    expect(await exportLines('payments')).toEqual([
      'Date,Shop,Payment received,Balance adjustment,Note',
      '2027-01-28,Shop A,44.00,,',
      '2027-01-28,Shop A,,-5.00,Shelf fee',
    ]);
  });

  test('protects text that a spreadsheet would read as a formula or a number', async () => {
    await addProduct(database, { name: '=1+1', sku: '0017', notes: '+66 81\n234' });

    expect(await exportRows('products')).toMatchObject([
      { Name: "'=1+1", SKU: "'0017", Notes: "'+66 81\n234" },
    ]);
  });

  test('writes amounts with the currency decimals', async () => {
    await updateSettings(database, { currencyDecimals: 0 });
    await addProduct(database, { sellPrice: 1500 });

    expect(await exportRows('products')).toMatchObject([{ 'Selling price': '1500' }]);
  });

  test('translates headers and type names', async () => {
    await addStockedShelf(database);

    expect(await exportRows('movements', { t: createI18n('zh').t })).toMatchObject([
      { 类型: '补货', 数量: '12' },
    ]);
  });
});

describe('a data set longer than a page', () => {
  const quantities = Array.from({ length: EXPORT_PAGE_SIZE * 2.5 }, (_, index) => index + 1);

  beforeEach(async () => {
    const productId = await addProduct(database);
    await addMovements(database, ...quantities.map((quantity) => ({ type: 'adjust', productId, quantity })));
  });

  test('writes each row of one date once', async () => {
    expect((await exportRows('movements')).map((row) => Number(row.Quantity))).toEqual(quantities);
  });

  test('reports progress after each page', async () => {
    const onProgress = jest.fn();

    await exportBytes('movements', { onProgress });

    expect(onProgress.mock.calls.flat()).toEqual([0.4, 0.8, 1]);
  });
});

describe('stock snapshot', () => {
  test('values each location at cost and at selling price on the last day of the range', async () => {
    const shelf = await addStockedShelf(database, { date: '2026-11-15' });
    await addMovements(
      database,
      { type: 'sale', ...shelf, quantity: 2, date: '2026-12-31' },
      { type: 'return', ...shelf, quantity: 5, date: '2027-01-01' },
    );

    expect(await exportLines('stock', { range: DECEMBER })).toEqual([
      'Date,Location,Product,SKU,Unit,Quantity,Cost price,Value at cost,Selling price,Value at selling price',
      '2026-12-31,On hand,Fig candle,,pcs,8,50.00,400.00,100.00,800.00',
      '2026-12-31,Shop A,Fig candle,,pcs,10,50.00,500.00,100.00,1000.00',
    ]);
  });

  test('omits the starting quantity of a product created after the date', async () => {
    await addProduct(database);

    expect(await exportRows('stock', { range: DECEMBER })).toEqual([]);
  });

  test('counts the starting quantity from the day of creation', async () => {
    await addProduct(database);

    expect(await exportRows('stock', { range: { from: TODAY, to: TODAY } })).toMatchObject([
      { Quantity: '20' },
    ]);
  });

  test('omits a location that holds none of a product', async () => {
    await addStockedShelf(database, { quantity: 20 });

    expect(await exportRows('stock')).toMatchObject([{ Location: 'Shop A' }]);
  });

  test('values the stock of a shop at its shop price', async () => {
    const { shopId, productId } = await addStockedShelf(database);
    await database.run('INSERT INTO shop_prices VALUES (?, ?, 12000)', [shopId, productId]);

    expect((await exportRows('stock')).map((row) => row['Selling price'])).toEqual(['100.00', '120.00']);
  });
});

describe('report', () => {
  test('writes the total, the shops, the products and the days in one table', async () => {
    const shelf = await addStockedShelf(database, { date: '2026-12-01' });
    const date = '2026-12-05';
    await addMovements(
      database,
      { type: 'sale', ...shelf, quantity: 3, date },
      { type: 'loss', ...shelf, quantity: 2, date },
    );

    expect(await exportLines('report', { range: DECEMBER })).toEqual([
      'Section,From,To,Name,SKU,Units sold,Revenue,Cost of goods sold,Shop commission,Profit,Lost stock at cost,Profit after losses,Units restocked,Sell-through %',
      'Total,2026-12-01,2026-12-31,,,3,300.00,150.00,60.00,90.00,100.00,-10.00,12,25',
      'Shop,2026-12-01,2026-12-31,Shop A,,3,300.00,150.00,60.00,90.00,100.00,-10.00,12,25',
      'Product,2026-12-01,2026-12-31,Fig candle,,3,300.00,,,,,,,',
      'Day,2026-12-05,2026-12-05,,,,300.00,,,,,,,',
    ]);
  });

  test('lists every product that sold, not only the top ten', async () => {
    for (let index = 0; index < 11; index++) {
      await addMovements(database, { type: 'sale', ...(await addStockedShelf(database)), quantity: 1 });
    }

    const productRows = (await exportRows('report')).filter((row) => row.Section === 'Product');

    expect(sumBy(productRows, (row) => Number(row.Revenue))).toBe(1100);
  });
});

test.each([
  ['shops', DECEMBER, 'Tallyshelf_Shops_2027-01-28.csv'],
  ['movements', DECEMBER, 'Tallyshelf_Movements_2026-12-01_2026-12-31.csv'],
  ['movements', ALL_TIME, 'Tallyshelf_Movements_2027-01-28.csv'],
  ['stock', DECEMBER, 'Tallyshelf_Stock-snapshot_2026-12-31.csv'],
])('names the %s file for %j', (dataSet, range, expectedName) => {
  expect(createFileName(getExportNameParts(dataSet, range, TODAY, t), 'csv')).toBe(expectedName);
});
