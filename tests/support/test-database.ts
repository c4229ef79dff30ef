import { openDatabase } from '@/db/open-database';
import { recordMovements } from '@/db/repos/movements';
import { createProduct } from '@/db/repos/products';
import { createShop } from '@/db/repos/shops';
import { getProductStockTotals, listStockAtShop } from '@/db/repos/stock';
import { writeRecords } from '@/db/write';
import { DEFAULT_PREFERENCES } from '@/lib/settings';

import { openNodeDriver } from '../../dev/node/sqlite-driver';

export const TODAY = '2027-01-28';
export const WRITE_CONTEXT = { timestamp: '2027-01-28T12:00:00.000Z', today: TODAY, isPremium: true };
export const INITIAL_SETTINGS = { ...DEFAULT_PREFERENCES, currencySymbol: '$', currencyDecimals: 2 };

export function openTestDatabase(driver = openNodeDriver(':memory:')) {
  return openDatabase(driver, INITIAL_SETTINGS);
}

/** Runs `task(transaction, context)` as the app runs a write. */
export function runWrite(database, task, contextOverrides = {}) {
  const context = { ...WRITE_CONTEXT, ...contextOverrides };
  return writeRecords(database, context, (transaction) => task(transaction, context));
}

export function buildShop(overrides = {}) {
  return {
    name: 'Shop A',
    contactName: null,
    phone: null,
    email: null,
    addressLine1: null,
    addressLine2: null,
    city: null,
    commissionBasisPoints: 2000,
    salesSource: 'counts',
    notes: null,
    archived: false,
    ...overrides,
  };
}

export function buildProduct(overrides = {}) {
  return {
    name: 'Fig candle',
    sku: null,
    unit: 'pcs',
    costPrice: 5000,
    sellPrice: 10000,
    openingOnHand: 20,
    lowStockThreshold: 0,
    notes: null,
    archived: false,
    ...overrides,
  };
}

export function addShop(database, overrides = {}) {
  return runWrite(database, (transaction, context) => createShop(transaction, buildShop(overrides), context));
}

export function addProduct(database, overrides = {}) {
  return runWrite(database, (transaction, context) =>
    createProduct(transaction, buildProduct(overrides), context),
  );
}

/** Saves the movements as one batch. The date defaults to TODAY. */
export function addMovements(database, ...movements) {
  const inputs = movements.map((movement) => ({ date: TODAY, shopId: null, ...movement }));
  return runWrite(database, (transaction, context) => recordMovements(transaction, inputs, context));
}

/** Adds a shop and a product, and delivers `quantity` units on `date`. Returns `{ shopId, productId }`. */
export async function addStockedShelf(
  database,
  { quantity = 12, date = TODAY, shop = {}, product = {} } = {},
) {
  const shelf = { shopId: await addShop(database, shop), productId: await addProduct(database, product) };
  await addMovements(database, { type: 'restock', ...shelf, quantity, date });
  return shelf;
}

/** Delivers 12 units, and sells 1 on 15 December and 3 on 10 January at 100.00 each. */
export async function addShelfWithSales(database) {
  const shelf = await addStockedShelf(database, { date: '2026-12-01' });
  await addMovements(
    database,
    { type: 'sale', ...shelf, quantity: 1, date: '2026-12-15' },
    { type: 'sale', ...shelf, quantity: 3, date: '2027-01-10' },
  );
  return shelf;
}

export async function getShelfQuantity(database, { shopId, productId }) {
  const stock = await listStockAtShop(database, shopId);
  return stock.find((row) => row.productId === productId)?.quantity ?? 0;
}

export async function getOnHandQuantity(database, productId) {
  return (await getProductStockTotals(database, productId)).unitsOnHand;
}

/** Returns every row of every table, keyed by table name. */
export async function dumpDatabase(database) {
  const tables = await database.getAll("SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY name");
  const dump = {};
  for (const { name } of tables) dump[name] = await database.getAll(`SELECT * FROM ${name}`);
  return dump;
}
