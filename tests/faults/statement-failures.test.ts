import { strToU8 } from 'fflate';

import { readBackup } from '@/db/backup/read-backup';
import { restoreBackup } from '@/db/backup/restore-backup';
import { commitImport, markImportPaid, undoImport } from '@/db/import/commit-import';
import { loadImportFile, planImport } from '@/db/import/plan-import';
import { changeCurrency } from '@/db/repos/currency';
import { deleteBatch } from '@/db/repos/movement-changes';
import { deleteMovement, recordMovements, updateMovement } from '@/db/repos/movements';
import { createPayment, deletePayment, updatePayment } from '@/db/repos/payments';
import { createProduct, deleteProduct, updateProduct } from '@/db/repos/products';
import { setShopPrice } from '@/db/repos/shop-prices';
import { createShop, deleteShop, updateShop } from '@/db/repos/shops';
import { replaceVisitDraft } from '@/db/repos/visits/drafts';
import { undoVisit } from '@/db/repos/visits/records';
import { saveVisit } from '@/db/repos/visits/save';
import { settleStockVariances } from '@/db/repos/visits/stock-variances';
import { translateError } from '@/lib/error-messages';
import { createI18n } from '@/lib/i18n';
import { createEmptyEntry } from '@/lib/visits/model';

import { openNodeDriver } from '../../dev/node/sqlite-driver';
import { loadSampleData } from '../../dev/sample-data';
import { createBackupFile } from '../support/export-files';
import { createFailingDriver } from '../support/failing-driver';
import { createTemporaryPath } from '../support/temporary-files';
import {
  addMovements,
  addProduct,
  addShop,
  addStockedShelf,
  buildProduct,
  buildShop,
  dumpDatabase,
  INITIAL_SETTINGS,
  openTestDatabase,
  runWrite,
  TODAY,
  WRITE_CONTEXT,
} from '../support/test-database';
import { addPayment, addVisit, getVisitProduct } from '../support/visits';

const SHELF = { shopId: '1', productId: '1' };
const SALE = { type: 'sale', ...SHELF, quantity: 1, date: '2027-01-20' };
const SALES_REPORT = 'Date,Product,Quantity,Amount\n2027-01-02,Fig candle,3,100.00\n';

async function dumpSchemaAndRows(database) {
  const schema = await database.getAll('SELECT name, sql FROM sqlite_schema ORDER BY name');
  return {
    schema,
    version: await database.getOne('PRAGMA user_version'),
    rows: await dumpDatabase(database),
  };
}

/** Fails each statement of `operation` in turn, until it runs through. Returns the number of failures. */
async function failEachStatement(driver, readState, operation) {
  const initialState = await readState();
  for (let index = 0; ; index += 1) {
    driver.failStatement(index);
    const error = await operation().then(
      () => null,
      (thrown) => thrown,
    );
    if (!driver.stopFailing()) {
      expect(error).toBeNull();
      expect(await readState()).not.toEqual(initialState);
      return index;
    }
    expect(String(error)).toContain('Injected failure');
    expect(await readState()).toEqual(initialState);
  }
}

async function planFile(database, request, text) {
  const { file } = await loadImportFile(database, strToU8(text));
  return planImport(
    database,
    { file, answers: { amountType: 'line-total', ignoreRecordedSales: true }, ...request },
    WRITE_CONTEXT,
  );
}

async function importReport(database) {
  const plan = await planFile(database, { kind: 'sales', shopId: '1' }, SALES_REPORT);
  return runWrite(database, (transaction, context) => commitImport(transaction, plan, context));
}

async function buildMiscountEntry(database) {
  const entry = createEmptyEntry(await getVisitProduct(database, SHELF));
  return {
    ...entry,
    countedQuantity: entry.expectedQuantity + 1,
    surplusReason: 'miscount',
    refillQuantity: 2,
  };
}

// Each entry prepares what it needs, then returns the write.
const WRITES = {
  'creating a shop': () => (transaction, context) => createShop(transaction, buildShop(), context),
  'editing a shop': () => (transaction, context) => updateShop(transaction, '1', { archived: true }, context),
  'deleting a shop': () => (transaction) => deleteShop(transaction, '2'),
  'creating a product': () => (transaction, context) => createProduct(transaction, buildProduct(), context),
  'editing a product': () => (transaction, context) =>
    updateProduct(transaction, '1', { openingOnHand: 30 }, context),
  'deleting a product': () => (transaction) => deleteProduct(transaction, '2'),
  'setting a shop price': () => (transaction) => setShopPrice(transaction, { ...SHELF, sellPrice: 1 }),
  'recording movements': () => (transaction, context) => recordMovements(transaction, [SALE, SALE], context),
  'editing a movement': () => (transaction, context) =>
    updateMovement(transaction, { id: '2', changes: { quantity: 1 } }, context),
  'deleting a movement': () => (transaction, context) => deleteMovement(transaction, '2', context),
  'undoing a batch': async (database) => {
    const { batchId } = await addMovements(database, SALE, SALE);
    return (transaction) => deleteBatch(transaction, batchId);
  },
  'adding a payment': () => (transaction, context) =>
    createPayment(transaction, { shopId: '1', kind: 'payment', amount: 5, date: TODAY, note: null }, context),
  'editing a payment': () => (transaction, context) =>
    updatePayment(transaction, '1', { amount: 7 }, context),
  'deleting a payment': () => (transaction) => deletePayment(transaction, '1'),
  'saving a visit draft': async (database) => {
    const entry = await buildMiscountEntry(database);
    return (transaction) => replaceVisitDraft(transaction, '1', [entry]);
  },
  'saving a visit': async (database) => {
    const entries = [await buildMiscountEntry(database)];
    return (transaction, context) =>
      saveVisit(transaction, { shopId: '1', entries, paymentAmount: 100 }, context);
  },
  'undoing a visit': async (database) => {
    const visitId = await addVisit(database, SHELF, {
      ...(await buildMiscountEntry(database)),
      paymentAmount: 100,
    });
    return (transaction, context) => undoVisit(transaction, visitId, context);
  },
  'settling stock variances': async (database) => {
    await runWrite(database, (transaction, context) =>
      updateShop(transaction, '1', { salesSource: 'reports' }, context),
    );
    await addVisit(database, SHELF, { countedQuantity: 1 });
    return (transaction, context) =>
      settleStockVariances(transaction, { shopId: '1', type: 'sale' }, context);
  },
  'importing products': async (database) => {
    const plan = await planFile(database, { kind: 'products' }, 'Name,Selling price\nWax melts,8.00\n');
    return (transaction, context) => commitImport(transaction, plan, context);
  },
  'importing a sales report': async (database) => {
    const plan = await planFile(database, { kind: 'sales', shopId: '1' }, SALES_REPORT);
    return (transaction, context) => commitImport(transaction, plan, context);
  },
  'marking an import as paid': async (database) => {
    const result = await importReport(database);
    return (transaction, context) => markImportPaid(transaction, result, 'Paid', context);
  },
  'undoing an import': async (database) => {
    const result = await importReport(database);
    return (transaction) => undoImport(transaction, result);
  },
  'changing the currency decimals': () => (transaction, context) =>
    changeCurrency(
      transaction,
      { currency: { currencySymbol: '$', currencyDecimals: 3 }, language: 'en', formatDay: String },
      context,
    ),
};

async function createSeededDatabase(path = ':memory:') {
  const driver = createFailingDriver(openNodeDriver(path));
  const database = await openTestDatabase(driver);
  await addStockedShelf(database, { date: '2027-01-01' });
  await addShop(database, { name: 'Shop B' });
  await addProduct(database, { name: 'Oat soap' });
  await addVisit(database, SHELF, { countedQuantity: 9, today: '2027-01-15' });
  await addPayment(database, { shopId: '1', amount: 1000 });
  return { driver, database, readState: () => dumpSchemaAndRows(database) };
}

async function readSampleBackup() {
  const source = await openTestDatabase();
  await loadSampleData(source, WRITE_CONTEXT);
  return readBackup(await createBackupFile(source));
}

describe('a failure of any one statement leaves the database as it was', () => {
  test.each(Object.entries(WRITES))('when %s', async (_name, prepareWrite) => {
    const { driver, database, readState } = await createSeededDatabase();
    const write = await prepareWrite(database);

    expect(await failEachStatement(driver, readState, () => runWrite(database, write))).toBeGreaterThan(2);
  });

  test('when restoring a backup', async () => {
    const { driver, database, readState } = await createSeededDatabase();
    const backup = await readSampleBackup();

    expect(await failEachStatement(driver, readState, () => restoreBackup(database, backup))).toBeGreaterThan(
      20,
    );
  });
});

test('a failure of any one statement of a first launch leaves no partial schema', async () => {
  const expectedState = await dumpSchemaAndRows(await openTestDatabase());

  for (let index = 0, hasFailed = true; hasFailed; index += 1) {
    const driver = createFailingDriver({ ...openNodeDriver(':memory:'), close: async () => undefined });
    driver.failStatement(index);
    await openTestDatabase(driver).catch(() => undefined);
    hasFailed = driver.stopFailing();

    expect(await dumpSchemaAndRows(await openTestDatabase(driver))).toEqual(expectedState);
  }
});

describe('a full database', () => {
  let database;
  let readState;

  beforeEach(async () => {
    ({ database, readState } = await createSeededDatabase(createTemporaryPath()));
    await database.execute(
      `PRAGMA max_page_count = ${(await database.getOne('PRAGMA page_count')).page_count}`,
    );
  });

  const saveManyLines = () =>
    addMovements(database, ...Array(800).fill({ type: 'adjust', productId: '1', quantity: 1 }));

  test.each([
    ['a save', saveManyLines],
    ['a restore', async () => restoreBackup(database, await readSampleBackup())],
  ])('rejects %s with a message about storage and changes nothing', async (_name, operation) => {
    const initialState = await readState();

    const error = await operation().catch((thrown) => thrown);

    expect(translateError(error, createI18n('en').t, INITIAL_SETTINGS)).toContain('out of storage');
    expect(await readState()).toEqual(initialState);
  });

  test('accepts the same save once there is space', async () => {
    await saveManyLines().catch(() => undefined);

    await database.execute('PRAGMA max_page_count = 100000');

    await expect(saveManyLines()).resolves.toHaveProperty('batchId');
  });
});
