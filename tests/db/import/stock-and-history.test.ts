import { addDays } from '@/lib/dates';
import { MOVEMENT_TYPES } from '@/lib/model';
import { UNIT_EFFECTS } from '@/lib/import/planning/stock-projection';

import {
  buildDatedReport,
  getTotals,
  listSkipReasons,
  openCatalogDatabase,
  openReportDatabase,
  previewImport,
  readFixture,
  runImport,
} from '../../support/imports';

const HEADER = 'Date,Type,Shop,Product,Quantity,Unit price';
const RESTOCK = '2026-11-02,Restock,Harbor Books,Fig candle,10,';

describe('opening stock', () => {
  it('fills the shelves and leaves on-hand stock unchanged', async () => {
    const database = await openCatalogDatabase();
    await runImport(database, 'opening-stock', readFixture('opening-stock.csv'));
    expect(await getTotals(database)).toMatchObject({ unitsOnHand: 352, unitsAtShops: 64 });
  });

  it('adds nothing when the same file is imported again', async () => {
    const database = await openCatalogDatabase();
    await runImport(database, 'opening-stock', readFixture('opening-stock.csv'));
    await runImport(database, 'opening-stock', readFixture('opening-stock.csv'));
    expect((await getTotals(database)).unitsAtShops).toBe(64);
  });

  it('takes the shop from the request when the file has no shop column', async () => {
    const plan = await previewImport(
      await openCatalogDatabase(),
      'opening-stock',
      'Product,Qty\nOat soap,4',
      { shopId: '2' },
    );
    expect(plan.movements).toMatchObject([{ type: 'adjust' }, { type: 'restock', shopId: '2', quantity: 4 }]);
  });

  it('asks about an unknown shop', async () => {
    const plan = await previewImport(
      await openCatalogDatabase(),
      'opening-stock',
      'Shop,Product,Qty\nHarbour,Oat soap,4',
    );
    expect(plan.questions).toMatchObject([
      { type: 'unmatched', item: { recordType: 'shop', label: 'Harbour' } },
    ]);
  });
});

describe('movement history', () => {
  const EXPECTED_TOTALS = {
    unitsOnHand: 337,
    unitsAtShops: 6,
    unitsSold: 5,
    revenue: 132440,
    commission: 17230,
  };
  let database;
  beforeEach(async () => {
    database = await openCatalogDatabase();
  });
  const previewRows = (...rows) => previewImport(database, 'movements', [HEADER, ...rows].join('\n'));

  it('imports every type', async () => {
    await runImport(database, 'movements', readFixture('movements.csv'));
    expect(await getTotals(database)).toMatchObject(EXPECTED_TOTALS);
  });

  it('gives the same totals with the rows reversed', async () => {
    const [header, ...rows] = readFixture('movements.csv').trim().split('\n');
    await runImport(database, 'movements', [header, ...rows.toReversed()].join('\n'));
    expect(await getTotals(database)).toMatchObject(EXPECTED_TOTALS);
  });

  it('adds nothing when the same file is imported again', async () => {
    await runImport(database, 'movements', readFixture('movements.csv'));
    await runImport(database, 'movements', readFixture('movements.csv'));
    expect(await getTotals(database)).toMatchObject(EXPECTED_TOTALS);
  });

  it('adds the occurrences of a row beyond the stored ones', async () => {
    await runImport(database, 'movements', [HEADER, RESTOCK].join('\n'));
    expect((await previewRows(RESTOCK, RESTOCK, RESTOCK)).readyRowCount).toBe(2);
  });

  it('finds duplicates on any number of dates', async () => {
    const rows = Array.from(
      { length: 70 },
      (_, index) => `${addDays('2026-01-01', index)},Adjust,,Fig candle,1,`,
    );
    await runImport(database, 'movements', [HEADER, ...rows].join('\n'));
    expect((await previewRows(...rows)).readyRowCount).toBe(0);
  });

  it('takes the current price, cost and commission for empty cells', async () => {
    const plan = await previewRows(RESTOCK, '2026-11-03,Sale,Harbor Books,Fig candle,1,');
    expect(plan.movements[1]).toMatchObject({ unitPrice: 2400, unitCost: 950, commissionBasisPoints: 3000 });
  });

  it('reads a negative sale as a refund at the sale’s price', async () => {
    const plan = await previewRows(
      RESTOCK,
      '2026-11-03,Sale,Harbor Books,Fig candle,2,20',
      '2026-11-03,Sale,Harbor Books,Fig candle,-1,',
    );
    expect(plan.movements[2]).toMatchObject({ type: 'refund', quantity: 1, unitPrice: 2000 });
  });

  it('does not read a commission amount as a rate', async () => {
    const sale = '2026-11-03,Sale,Harbor Books,Fig candle,1,24';
    const plan = await previewImport(
      database,
      'movements',
      `${HEADER},Commission\n${sale},7.20\n${sale},30\n${sale},25%`,
    );
    expect(listSkipReasons(plan)).toEqual([[2, 'ambiguousPercent']]);
  });

  it.each(['7.50', '7'])('asks for the price column when %s is under an unknown header', async (price) => {
    const content = `Date,Type,Shop,Product,Quantity,Sold for\n${RESTOCK}\n2026-11-03,Sale,Harbor Books,Fig candle,1,${price}`;
    const plan = await previewImport(database, 'movements', content);
    expect(plan.questions).toEqual([{ type: 'column', field: 'unitPrice' }]);
  });

  it('splits a line total that does not divide', async () => {
    const content = `Date,Type,Shop,Product,Quantity,Amount\n${RESTOCK}\n2026-11-03,Sale,Harbor Books,Fig candle,3,100`;
    await runImport(database, 'movements', content);
    expect((await getTotals(database)).revenue).toBe(10000);
  });

  it.each([
    ['2026-11-02,Restock,,Fig candle,1,', 'shopMissing'],
    ['2026-11-02,Adjust,Harbor Books,Fig candle,1,', 'shopNotAllowed'],
    ['2026-11-02,Gift,Harbor Books,Fig candle,1,', 'unknownType'],
    ['2026-11-02,Restock,Harbor Books,Fig candle,1.5,', 'notAWholeNumber'],
    ['2026-11-02,Restock,Harbor Books,Fig candle,-1,', 'quantityOutOfRange'],
    [',Restock,Harbor Books,Fig candle,1,', 'emptyCell'],
    ['2026-11-02,Refund,Harbor Books,Fig candle,1,5', 'refundWithoutSale'],
  ])('rejects %s', async (row, code) => {
    expect(listSkipReasons(await previewRows(row))).toEqual([[2, code]]);
  });

  it('projects the same effects as the movement_effects view', async () => {
    await runImport(database, 'movements', readFixture('movements.csv'));
    const rows = await database.getAll(
      `SELECT DISTINCT type, shop_stock_change / quantity AS shopStock, on_hand_change / quantity AS onHand,
         units_sold / quantity AS unitsSold FROM movement_effects`,
    );
    expect(rows).toHaveLength(MOVEMENT_TYPES.length);
    expect(Object.fromEntries(rows.map(({ type, ...effects }) => [type, effects]))).toEqual(UNIT_EFFECTS);
  });
});

describe('more sold than the shop held', () => {
  it('asks to add the missing delivery', async () => {
    const { previewReport } = await openReportDatabase({ quantity: 2 });
    const { questions } = await previewReport(buildDatedReport(['2027-01-05', 5, 500]));
    expect(questions).toMatchObject([
      { type: 'missingStock', missingStock: [{ shopName: 'Shop A', quantity: 3 }] },
    ]);
  });

  it('adds the delivery on the date of the first sale', async () => {
    const { importReport } = await openReportDatabase({ quantity: 2 });
    const report = buildDatedReport(['2027-01-09', 4, 400], ['2027-01-05', 1, 100]);
    const plan = await importReport(report, { addMissingStock: true });
    expect(plan.movements[0]).toMatchObject({ type: 'restock', quantity: 3, date: '2027-01-05' });
  });

  it('adds on-hand stock too when the delivery exceeds it', async () => {
    const { database, importReport } = await openReportDatabase();
    await importReport(buildDatedReport(['2027-01-05', 70, 7000]), { addMissingStock: true });
    expect(await getTotals(database)).toMatchObject({ unitsOnHand: 0, unitsAtShops: 0, unitsSold: 70 });
  });
});
