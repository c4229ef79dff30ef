import fc from 'fast-check';

import { undoImport } from '@/db/import/commit-import';
import { REPORTED_UNITS_PAGE_SIZE } from '@/db/import/reported-sales';
import { undoVisit } from '@/db/repos/visits/records';

import {
  buildDatedReport,
  buildSummaryReport,
  DECEMBER,
  getTotals,
  JANUARY,
  listSkipReasons,
  openReportDatabase,
} from '../../support/imports';
import { addMovements, runWrite } from '../../support/test-database';
import { addVisit } from '../../support/visits';

let database, shelf, previewReport, importReport;
beforeEach(async () => {
  ({ database, shelf, previewReport, importReport } = await openReportDatabase());
});

const getUnitsSold = async () => (await getTotals(database)).unitsSold;
const bookVisit = (today, soldQuantity, previousStock = 50) =>
  addVisit(database, shelf, { today, countedQuantity: previousStock - soldQuantity });

describe('dated reports', () => {
  const SALE = ['2027-01-05', 1, '24.00'];

  it('counts two identical rows as two sales', async () => {
    await importReport(buildDatedReport(SALE, SALE));
    expect(await getUnitsSold()).toBe(2);
  });

  it('adds nothing when the same file is imported again', async () => {
    await importReport(buildDatedReport(SALE, SALE));
    const plan = await importReport(buildDatedReport(SALE, SALE));
    expect(listSkipReasons(plan)).toEqual([
      [2, 'duplicate'],
      [3, 'duplicate'],
    ]);
    expect(await getUnitsSold()).toBe(2);
  });

  it('finds duplicates beyond the first page of imported rows', async () => {
    const report = buildDatedReport(...Array(REPORTED_UNITS_PAGE_SIZE + 1).fill(SALE));
    await importReport(report, { addMissingStock: true });
    expect((await previewReport(report)).readyRowCount).toBe(0);
  });

  it('adds a third occurrence of an imported row', async () => {
    await importReport(buildDatedReport(SALE, SALE));
    await importReport(buildDatedReport(SALE, SALE, SALE));
    expect(await getUnitsSold()).toBe(3);
  });

  it('adds only the new rows of an overlapping report', async () => {
    await importReport(buildDatedReport(['2027-01-02', 1, 24], ['2027-01-12', 3, 100]));
    await importReport(
      buildDatedReport(['2027-01-12', 3, 100], ['2027-01-12', 1, 20], ['2027-01-20', 2, 48]),
    );
    expect(await getTotals(database)).toMatchObject({ unitsSold: 7, revenue: 19200 });
  });

  it('imports a report again after it was undone', async () => {
    const { result } = await importReport(buildDatedReport(SALE));
    await runWrite(database, (transaction) => undoImport(transaction, result));
    await importReport(buildDatedReport(SALE));
    expect(await getUnitsSold()).toBe(1);
  });
});

describe('undated reports', () => {
  it('counts the same row for two periods twice', async () => {
    await importReport(buildSummaryReport(2, '48.00'), { period: DECEMBER });
    await importReport(buildSummaryReport(2, '48.00'), { period: JANUARY });
    expect(await getTotals(database)).toMatchObject({ unitsSold: 4, revenue: 9600 });
  });

  it('adds nothing for the same period again', async () => {
    await importReport(buildSummaryReport(2, '48.00'), { period: DECEMBER });
    await importReport(buildSummaryReport(2, '48.00'), { period: JANUARY });
    await importReport(buildSummaryReport(2, '48.00'), { period: DECEMBER });
    expect(await getUnitsSold()).toBe(4);
  });

  it('adds only the excess over the dated rows of its period', async () => {
    await importReport(buildDatedReport(['2026-12-05', 3, 72]));
    await importReport(buildSummaryReport(5, 120), { period: DECEMBER });
    expect(await getTotals(database)).toMatchObject({ unitsSold: 5, revenue: 12000 });
  });

  it('compares with recorded sales net of refunds', async () => {
    await importReport(buildDatedReport(['2026-12-05', 5, 120], ['2026-12-06', -2, -48]));
    await importReport(buildSummaryReport(4, 96), { period: DECEMBER });
    expect(await getUnitsSold()).toBe(4);
  });

  it('lets later dated reports use up its units once', async () => {
    await importReport(buildSummaryReport(10, 240), { period: DECEMBER });
    await importReport(buildDatedReport(['2026-12-05', 6, 144]));
    await importReport(buildDatedReport(['2026-12-20', 5, 120]));
    expect(await getUnitsSold()).toBe(11);
  });

  it('does not cover a dated row outside its period', async () => {
    await importReport(buildSummaryReport(10, 240), { period: DECEMBER });
    await importReport(buildDatedReport(['2026-12-30', 1, 24], ['2027-01-02', 2, 48]));
    expect(await getUnitsSold()).toBe(12);
  });
});

describe('sales that are already recorded', () => {
  const THREE_AND_THREE = buildDatedReport(['2027-01-05', 3, 300], ['2027-01-12', 3, 300]);

  it('makes 6 of a visit’s 5 and a report’s 3 and 3', async () => {
    await bookVisit('2027-01-20', 5);
    await importReport(THREE_AND_THREE);
    expect(await getUnitsSold()).toBe(6);
  });

  it('shows the comparison', async () => {
    await bookVisit('2027-01-20', 5);
    const { comparison } = await previewReport(THREE_AND_THREE);
    expect(comparison).toMatchObject([
      { productName: 'Fig candle', reportedUnits: 6, recordedUnits: 5, addedUnits: 1 },
    ]);
  });

  it('adds nothing when that report is imported again', async () => {
    await bookVisit('2027-01-20', 5);
    await importReport(THREE_AND_THREE);
    await importReport(THREE_AND_THREE);
    expect(await getUnitsSold()).toBe(6);
  });

  it('imports every unit when the seller says that they are other sales', async () => {
    await bookVisit('2027-01-20', 5);
    await importReport(THREE_AND_THREE, { ignoreRecordedSales: true });
    expect(await getUnitsSold()).toBe(11);
  });

  it('compares with the first visit after the period only', async () => {
    await bookVisit('2027-01-15', 2);
    await bookVisit('2027-01-25', 4, 48);
    await importReport(THREE_AND_THREE);
    expect(await getUnitsSold()).toBe(10);
  });

  it('compares a visit in the middle of the period with all of the rows', async () => {
    await bookVisit('2027-01-10', 5);
    await importReport(THREE_AND_THREE);
    expect(await getUnitsSold()).toBe(6);
  });

  it('lets a visit cover a row of its own day', async () => {
    await bookVisit('2027-01-12', 5);
    await importReport(THREE_AND_THREE);
    expect(await getUnitsSold()).toBe(6);
  });

  it('compares the rows with a sale entered by hand and a visit together', async () => {
    await addMovements(database, { type: 'sale', ...shelf, quantity: 3, date: '2027-01-06' });
    await bookVisit('2027-01-10', 3, 47);
    await importReport(THREE_AND_THREE);
    expect(await getUnitsSold()).toBe(6);
  });

  it('shares one visit’s units between two reports', async () => {
    await bookVisit('2027-01-05', 5);
    await importReport(buildSummaryReport(3, 300), { period: DECEMBER });
    await importReport(buildSummaryReport(4, 400), { period: JANUARY });
    expect(await getUnitsSold()).toBe(7);
  });

  it('compares with sales entered by hand in the period only', async () => {
    const sale = { type: 'sale', ...shelf };
    await addMovements(
      database,
      { ...sale, quantity: 2, date: '2027-01-08' },
      { ...sale, quantity: 9, date: '2027-01-13' },
    );
    await importReport(THREE_AND_THREE);
    expect(await getUnitsSold()).toBe(15);
  });

  it('imports the units of a visit that was undone after the report', async () => {
    const visitId = await bookVisit('2027-01-20', 5);
    await importReport(THREE_AND_THREE);
    await runWrite(database, (transaction, context) => undoVisit(transaction, visitId, context));
    await importReport(THREE_AND_THREE);
    expect(await getTotals(database)).toMatchObject({ unitsSold: 6, revenue: 60000 });
  });
});

describe('for any sales', () => {
  const toDate = (day) => `2026-12-${day}`;
  const sales = fc.array(
    fc.tuple(
      fc.integer({ min: 10, max: 19 }).map(toDate),
      fc.integer({ min: 1, max: 3 }),
      fc.constantFrom(10, 25),
    ),
    { minLength: 1, maxLength: 12 },
  );
  const dayRanges = fc.array(fc.tuple(fc.integer({ min: 10, max: 19 }), fc.integer({ min: 0, max: 9 })), {
    maxLength: 4,
  });

  it('counts each once, however overlapping reports divide them', async () => {
    const property = fc.asyncProperty(sales, dayRanges, async (rows, ranges) => {
      const report = await openReportDatabase();
      for (const [firstDay, dayCount] of [...ranges, [10, 9]]) {
        const rangeRows = rows.filter(
          ([date]) => date >= toDate(firstDay) && date <= toDate(firstDay + dayCount),
        );
        await report.importReport(buildDatedReport(...rangeRows));
      }
      const revenue = rows.reduce((total, [, , amount]) => total + amount * 100, 0);
      expect((await getTotals(report.database)).revenue).toBe(revenue);
    });
    await fc.assert(property, { seed: 5, numRuns: 40 });
  });

  it('plans the same movements in any row order', async () => {
    await bookVisit('2026-12-20', 7);
    const property = fc.asyncProperty(sales, async (rows) => {
      const plan = await previewReport(buildDatedReport(...rows));
      const reversedPlan = await previewReport(buildDatedReport(...rows.toReversed()));
      expect(reversedPlan.movements).toEqual(plan.movements);
    });
    await fc.assert(property, { seed: 5, numRuns: 40 });
  });
});
