import fc from 'fast-check';

import { exportDataSet } from '@/db/export/export-data-set';
import { listProducts } from '@/db/repos/products';
import { updateSettings } from '@/db/repos/settings';
import { listShops } from '@/db/repos/shops';
import { ALL_TIME } from '@/lib/dates';
import { collectBytes } from '@/lib/files';
import { createI18n } from '@/lib/i18n';
import { toNameKey } from '@/lib/import/planning/names';
import { normalizeText } from '@/lib/text';
import { LANGUAGES } from '@/locales';

import { runImport } from '../../support/imports';
import { addMovements, addProduct, addShop, openTestDatabase } from '../../support/test-database';

const DATA_SETS = ['shops', 'products', 'movements'];
const CSV_SYNTAX = ['"', ',', ';', '\t', '\n', '\r\n', '\r', ' '];
const SPREADSHEET_SYNTAX = ['=', "'", '+', '-', '@', '＝', '="1"', '0017', '1.5E+10', '1,250'];
const WORDS = ['🕯️', 'น้ำ', '蜡烛', 'É', 'a', 'Total', 'รวม', 'Name', 'Regular', '\uFFFD'];
const TEXT_PARTS = [...CSV_SYNTAX, ...SPREADSHEET_SYNTAX, ...WORDS];

const hostileText = fc
  .array(fc.constantFrom(...TEXT_PARTS), { minLength: 1, maxLength: 4 })
  .map((parts) => normalizeText(parts.join('')))
  .filter((text) => text !== '');
const optionalText = fc.option(hostileText);
const price = fc.oneof(fc.integer({ min: 0, max: 99_999_999 }), fc.constantFrom(1000, 1250, 12500));
const basisPoints = fc.oneof(fc.integer({ min: 0, max: 10_000 }), fc.constantFrom(30, 50));
const uniqueNames = { minLength: 1, maxLength: 3, selector: ({ name }) => toNameKey(name) };

const shops = fc.uniqueArray(
  fc.record({
    name: hostileText,
    phone: optionalText,
    city: optionalText,
    notes: optionalText,
    commissionBasisPoints: basisPoints,
    archived: fc.boolean(),
  }),
  uniqueNames,
);
const products = fc
  .uniqueArray(
    fc.record({
      name: hostileText,
      sku: optionalText,
      unit: hostileText,
      notes: optionalText,
      costPrice: price,
      sellPrice: price,
      archived: fc.boolean(),
    }),
    uniqueNames,
  )
  .filter(
    (list) =>
      new Set(list.map(({ sku }, index) => (sku === null ? index : toNameKey(sku)))).size === list.length,
  );
const shelves = fc.array(
  fc.record({
    shopIndex: fc.nat(),
    productIndex: fc.nat(),
    note: optionalText,
    unitPrice: price,
    unitCost: price,
    commissionBasisPoints: basisPoints,
  }),
  { maxLength: 3 },
);

async function openDatabaseWithDecimals(currencyDecimals) {
  const database = await openTestDatabase();
  await updateSettings(database, { currencyDecimals });
  return database;
}

function exportFile(database, dataSet, language = 'en') {
  const { t } = createI18n(language);
  return collectBytes((write) => exportDataSet(database, { dataSet, range: ALL_TIME, t, write }));
}

async function copyByExport(source, target, language) {
  for (const dataSet of DATA_SETS)
    await runImport(target, dataSet, await exportFile(source, dataSet, language));
}

/** Returns the three data sets without ids, which an import assigns anew. */
async function listRecords(database) {
  const omitId = ({ id, ...record }) => record;
  return {
    shops: (await listShops(database)).map(omitId),
    products: (await listProducts(database)).map(omitId),
    movements: await database.getAll(
      `SELECT date, type, shops.name AS shop, products.name AS product, quantity, unit_price, unit_cost,
         movements.commission_basis_points, note
       FROM movements JOIN products ON products.id = product_id LEFT JOIN shops ON shops.id = shop_id
       ORDER BY 1, 2, 3, 4, 5, 6, 7, 8, 9`,
    ),
  };
}

async function addRecords(database, records) {
  for (const shop of records.shops) await addShop(database, shop);
  for (const product of records.products) await addProduct(database, product);
  for (const { shopIndex, productIndex, ...values } of records.shelves) {
    const shopId = String((shopIndex % records.shops.length) + 1);
    const movement = { ...values, shopId, productId: String((productIndex % records.products.length) + 1) };
    await addMovements(
      database,
      { ...movement, type: 'restock', quantity: 5, date: '2026-03-01' },
      ...['sale', 'sale', 'refund', 'return', 'loss'].map((type) => ({ ...movement, type, quantity: 1 })),
      { ...movement, type: 'adjust', shopId: null, quantity: -1 },
    );
  }
}

describe('export and then import', () => {
  const scenario = fc.record({
    shops,
    products,
    shelves,
    decimals: fc.nat(3),
    language: fc.constantFrom(...LANGUAGES),
  });

  it('preserves shops, products and movements', async () => {
    const property = fc.asyncProperty(scenario, async ({ decimals, language, ...records }) => {
      const [source, target] = [
        await openDatabaseWithDecimals(decimals),
        await openDatabaseWithDecimals(decimals),
      ];
      await addRecords(source, records);
      await copyByExport(source, target, language);
      expect(await listRecords(target)).toEqual(await listRecords(source));
    });
    await fc.assert(property, { seed: 11, numRuns: 150 });
  });

  it('adds nothing to the database that made the export', async () => {
    const property = fc.asyncProperty(scenario, async ({ decimals, language, ...records }) => {
      const database = await openDatabaseWithDecimals(decimals);
      await addRecords(database, records);
      const previousRecords = await listRecords(database);
      await copyByExport(database, database, language);
      expect(await listRecords(database)).toEqual(previousRecords);
    });
    await fc.assert(property, { seed: 12, numRuns: 30 });
  });

  it('keeps a formula name, the SKU 0017, a phone number and a line break', async () => {
    const [source, target] = [await openTestDatabase(), await openTestDatabase()];
    await addShop(source, { phone: '+66 81 234 5678' });
    await addProduct(source, { name: '=1+1', sku: '0017', notes: 'First line\nSecond line' });
    await copyByExport(source, target);
    expect(await listRecords(target)).toMatchObject({
      shops: [{ phone: '+66 81 234 5678' }],
      products: [{ name: '=1+1', sku: '0017', notes: 'First line\nSecond line' }],
    });
  });
});
