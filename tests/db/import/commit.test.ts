import { markImportPaid, undoImport } from '@/db/import/commit-import';
import { listProducts } from '@/db/repos/products';
import { InsufficientStockError, OperationCancelledError, RecordInUseError } from '@/lib/errors';

import {
  buildDatedReport,
  commitPlan,
  getTotals,
  openCatalogDatabase,
  openReportDatabase,
  previewImport,
  readFixture,
  runImport,
} from '../../support/imports';
import {
  addMovements,
  addProduct,
  addShop,
  dumpDatabase,
  openTestDatabase,
  runWrite,
} from '../../support/test-database';
import { addPayment } from '../../support/visits';

const REPORT = buildDatedReport(['2027-01-05', 2, 200]);

const undoResult = (database, result) => runWrite(database, (transaction) => undoImport(transaction, result));
const markPaid = (database, result) =>
  runWrite(database, (transaction, context) => markImportPaid(transaction, result, 'Imported', context));

describe('committing', () => {
  it('writes the totals that were previewed', async () => {
    const database = await openCatalogDatabase();
    const plan = await runImport(database, 'movements', readFixture('movements.csv'));
    const { types, dateRange, sellerShare, ...salesTotals } = plan.totals;
    expect(await getTotals(database)).toMatchObject({ ...salesTotals, receivableBalance: sellerShare });
  });

  it('refuses a plan that has an open question', async () => {
    const { database, previewReport } = await openReportDatabase();
    const plan = await previewReport(buildDatedReport(['03/01/2026', 1, 5]));
    await expect(commitPlan(database, plan)).rejects.toMatchObject({ reason: 'unansweredQuestions' });
  });

  it('refuses to commit the same plan twice', async () => {
    const { database, importReport } = await openReportDatabase();
    const plan = await importReport(REPORT);
    await expect(commitPlan(database, plan)).rejects.toMatchObject({ reason: 'recordsChanged' });
  });

  it('changes nothing when it is cancelled', async () => {
    const database = await openCatalogDatabase();
    const plan = await previewImport(database, 'movements', readFixture('movements.csv'));
    const previousDump = await dumpDatabase(database);
    const cancelImport = () => Promise.reject(new OperationCancelledError());
    await expect(commitPlan(database, plan, cancelImport)).rejects.toThrow(OperationCancelledError);
    expect(await dumpDatabase(database)).toEqual(previousDump);
  });
});

describe('undoing', () => {
  it('removes the added products and keeps the others', async () => {
    const database = await openTestDatabase();
    await addProduct(database);
    const { result } = await runImport(database, 'products', readFixture('products.csv'));
    await undoResult(database, result);
    expect(await listProducts(database)).toMatchObject([{ name: 'Fig candle', sellPrice: 10000 }]);
  });

  it.each(['shops', 'products'])('is refused when one of the added %s has a movement', async (kind) => {
    const database = await openTestDatabase();
    const { result } = await runImport(database, kind, readFixture(`${kind}.csv`));
    await addProduct(database);
    await addShop(database);
    await addMovements(database, { type: 'restock', shopId: '1', productId: '1', quantity: 1 });
    await expect(undoResult(database, result)).rejects.toThrow(RecordInUseError);
  });

  it('removes the sales, the missing delivery and the payment', async () => {
    const { database, importReport } = await openReportDatabase({ quantity: 1 });
    const previousTotals = await getTotals(database);
    const { result } = await importReport(REPORT, { addMissingStock: true });
    await markPaid(database, result);
    await undoResult(database, result);
    expect(await getTotals(database)).toEqual(previousTotals);
    expect((await dumpDatabase(database)).payments).toEqual([]);
  });

  it('is refused when a later sale needs the imported stock', async () => {
    const database = await openCatalogDatabase();
    const { result } = await runImport(database, 'opening-stock', readFixture('opening-stock.csv'));
    await addMovements(database, { type: 'sale', shopId: '1', productId: '1', quantity: 1 });
    await expect(undoResult(database, result)).rejects.toThrow(InsufficientStockError);
  });
});

describe('marking as paid', () => {
  it('settles the imported sales and no others', async () => {
    const { database, shelf, importReport } = await openReportDatabase();
    await addMovements(database, { type: 'sale', ...shelf, quantity: 1 });
    await markPaid(database, (await importReport(REPORT)).result);
    expect((await getTotals(database)).receivableBalance).toBe(7000);
  });

  it('records only what the shop’s credit does not cover', async () => {
    const { database, shelf, importReport } = await openReportDatabase();
    await addPayment(database, { shopId: shelf.shopId, amount: 10000 });
    const { result } = await importReport(REPORT);
    expect(result.importedBalances).toEqual([
      { shopId: shelf.shopId, amount: 4000, lastSaleDate: '2027-01-05' },
    ]);
  });

  it('records one payment when it is repeated', async () => {
    const { database, importReport } = await openReportDatabase();
    const { result } = await importReport(REPORT);
    await markPaid(database, result);
    await markPaid(database, result);
    expect((await dumpDatabase(database)).payments).toHaveLength(1);
  });
});
