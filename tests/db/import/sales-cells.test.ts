import { ImportError } from '@/lib/errors';

import {
  buildDatedReport,
  buildSummaryReport,
  DECEMBER,
  getTotals,
  listSkipReasons,
  openReportDatabase,
} from '../../support/imports';
import { addProduct, addShop } from '../../support/test-database';

let database, previewReport, importReport;
beforeEach(async () => {
  ({ database, previewReport, importReport } = await openReportDatabase());
});

const previewDates = (dates, answers) =>
  previewReport(buildDatedReport(...dates.map((date) => [date, 1, 5])), answers);
const previewAmounts = (amounts, answers) =>
  previewReport(
    buildDatedReport(...amounts.map((amount, index) => [`2027-01-0${index + 1}`, 1, amount])),
    answers,
  );

describe('dates', () => {
  it('converts Buddhist years before validating', async () => {
    const plan = await previewDates(['10/10/2561', '29/02/2567']);
    expect(plan.movements.map(({ date }) => date)).toEqual(['2018-10-10', '2024-02-29']);
  });

  it('decides the order from the whole column', async () => {
    const plan = await previewDates(['03/01/2026', '25/01/2026']);
    expect(plan.questions).toEqual([]);
    expect(plan.movements.map(({ date }) => date)).toEqual(['2026-01-03', '2026-01-25']);
  });

  it('asks when both orders fit', async () => {
    const plan = await previewDates(['03/01/2026']);
    expect(plan.questions).toEqual([{ type: 'dateOrder', example: '03/01/2026', orders: ['dmy', 'mdy'] }]);
  });

  it('applies the answer', async () => {
    const plan = await previewDates(['03/01/2026'], { dateOrder: 'mdy' });
    expect(plan.movements[0].date).toBe('2026-03-01');
  });

  it('rejects the cells of a mixed column that do not fit the answer', async () => {
    const plan = await previewDates(['25/01/2026', '01/26/2026'], { dateOrder: 'dmy' });
    expect(listSkipReasons(plan)).toEqual([[3, 'invalidDate']]);
  });

  it('rejects a Buddhist short year that a spreadsheet turned into 1969', async () => {
    expect(listSkipReasons(await previewDates(['1969-01-03']))).toEqual([[2, 'implausibleYear']]);
  });

  it('rejects a future date', async () => {
    expect(listSkipReasons(await previewDates(['2027-01-29']))).toEqual([[2, 'futureDate']]);
  });

  it('dates an undated report on the last day of its period', async () => {
    const plan = await previewReport(buildSummaryReport(1, 5), { period: DECEMBER });
    expect(plan.movements[0].date).toBe('2026-12-31');
  });

  it('dates an undated report today when its period has not ended', async () => {
    const period = { from: '2027-01-01', to: '2027-01-31' };
    const plan = await previewReport(buildSummaryReport(1, 5), { period });
    expect(plan.movements[0].date).toBe('2027-01-28');
  });

  it('refuses a period that starts in the future', async () => {
    const period = { from: '2027-02-01', to: '2027-02-28' };
    await expect(previewReport(buildSummaryReport(1, 5), { period })).rejects.toThrow(ImportError);
  });
});

describe('amounts', () => {
  it.each([
    ['56,34', 5634],
    ['1.234,56', 123456],
    ['฿1,250', 125000],
    ['1,234', 123400],
  ])('reads %s without asking', async (amount, unitPrice) => {
    const plan = await previewAmounts([amount]);
    expect(plan).toMatchObject({ questions: [], movements: [{ unitPrice }] });
  });

  it('reads an amount in parentheses as a refund', async () => {
    const plan = await previewAmounts(['7.00', '(7.00)']);
    expect(plan.movements[1]).toMatchObject({ type: 'refund', unitPrice: 700 });
  });

  it.each(['1,250', '1.250', '4.995', '€1.250'])('asks about %s', async (amount) => {
    const plan = await previewAmounts([amount]);
    expect(plan.questions).toEqual([{ type: 'decimalSeparator', example: amount }]);
  });

  it('decides the separator from the whole column', async () => {
    const plan = await previewAmounts(['1.250', '56,34']);
    expect(plan).toMatchObject({ questions: [], movements: [{ unitPrice: 125000 }, { unitPrice: 5634 }] });
  });

  it('asks when a column mixes separators', async () => {
    const plan = await previewAmounts(['7.00', '1,25']);
    expect(plan.questions).toMatchObject([{ type: 'decimalSeparator' }]);
  });

  it('rejects more decimals than the currency has', async () => {
    expect(listSkipReasons(await previewAmounts(['7.00', '4.995']))).toEqual([[3, 'tooManyDecimals']]);
  });

  it('rejects a row that an unquoted thousands separator has shifted', async () => {
    const content = 'Product,Quantity,Amount,Note\nFig candle,1,5,\nFig candle,1,1,250,';
    expect(listSkipReasons(await previewReport(content, { period: DECEMBER }))).toEqual([[3, 'extraCells']]);
  });

  it('keeps the revenue of 3 units for 100.00 exact', async () => {
    const plan = await importReport(buildDatedReport(['2027-01-05', 3, '100.00']));
    expect(plan.movements).toMatchObject([
      { quantity: 2, unitPrice: 3333 },
      { quantity: 1, unitPrice: 3334 },
    ]);
    expect((await getTotals(database)).revenue).toBe(10000);
  });

  it('reads 70.00 as the payout after 30% commission', async () => {
    await importReport(buildDatedReport(['2027-01-05', 1, '70.00']), { amountType: 'payout' });
    expect(await getTotals(database)).toMatchObject({ revenue: 10000, receivableBalance: 7000 });
  });

  it('owes exactly the sum of payouts that each round', async () => {
    await importReport(buildDatedReport(...Array(40).fill(['2027-01-05', 1, '4.51'])), {
      amountType: 'payout',
    });
    expect((await getTotals(database)).receivableBalance).toBe(40 * 451);
  });

  it.each([
    ['Price', 4800],
    ['Amount', 2400],
    ['Payout', 3429],
  ])('infers from the header %s what the amounts are', async (header, revenue) => {
    await importReport(`Product,Qty,${header}\nFig candle,2,24.00`, { period: DECEMBER });
    expect((await getTotals(database)).revenue).toBe(revenue);
  });

  it.each(['ยอดขาย (ชิ้น),ยอดขาย (บาท)', 'จำนวน (ชิ้น),จำนวน (บาท)', 'Sales (units),Sales ($)'])(
    'tells units from money under %s',
    async (headers) => {
      const plan = await previewReport(`Item,${headers}\nFig candle,2,48`, { period: DECEMBER });
      expect(plan.movements).toMatchObject([{ quantity: 2, unitPrice: 2400 }]);
    },
  );

  it('subtracts discounts from gross sales', async () => {
    await importReport('Item,Qty,Gross sales,Discounts\nFig candle,2,48.00,-4.80', { period: DECEMBER });
    expect((await getTotals(database)).revenue).toBe(4320);
  });

  it('uses the shop price when the report has no amounts', async () => {
    await importReport('Item,Sold\nFig candle,2', { period: DECEMBER });
    expect((await getTotals(database)).revenue).toBe(20000);
  });

  it.each(['48.00', '47.5', '1,250.00', '$48', '48', '1,250', '๔๘'])(
    'asks for the amount column when %s is under an unknown header',
    async (amount) => {
      const plan = await previewReport(`Item,Sold,Takings\nFig candle,2,"${amount}"`, { period: DECEMBER });
      expect(plan.questions).toEqual([{ type: 'column', field: 'amount' }]);
    },
  );

  it('asks for the amount column when its first value is far down the file', async () => {
    const content = `Item,Sold,Takings\n${'Fig candle,1,\n'.repeat(40)}Fig candle,2,48`;
    const plan = await previewReport(content, { period: DECEMBER });
    expect(plan.questions).toEqual([{ type: 'column', field: 'amount' }]);
  });

  it.each(['No.', 'Order ID', 'Stock left', 'Damaged (pcs)', 'คงเหลือ', '序号'])(
    'does not take whole numbers under %s for amounts',
    async (header) => {
      const plan = await previewReport(`Item,Sold,${header}\nFig candle,2,48`, { period: DECEMBER });
      expect(plan.questions).toEqual([]);
    },
  );

  it('does not take a count written as 8.0 for an amount', async () => {
    const plan = await previewReport('Item,Sold,Stock left\nFig candle,2,8.0', { period: DECEMBER });
    expect(plan.questions).toEqual([]);
  });

  it('asks which of two equally named columns is meant', async () => {
    const plan = await previewReport('Item,Qty,Amount,Amount\nFig candle,2,48,34', { period: DECEMBER });
    expect(plan.questions).toEqual([{ type: 'column', field: 'amount' }]);
  });
});

describe('rows that are not this shop’s sales', () => {
  it('skips products that did not sell', async () => {
    const plan = await previewReport('Item,Sold,Price\nFig candle,0,24.00\nOther,,9.00', {
      period: DECEMBER,
    });
    expect(listSkipReasons(plan)).toEqual([
      [2, 'noUnits'],
      [3, 'noUnits'],
    ]);
  });

  it.each(['Refunded', 'Partially refunded', 'Returned', 'คืนเงินแล้ว', '已退款'])(
    'rejects a positive row whose status is %s',
    async (status) => {
      const plan = await previewReport(`Date,Product,Quantity,Status\n2027-01-05,Fig candle,2,${status}`);
      expect(listSkipReasons(plan)).toEqual([[2, 'refundedSale']]);
    },
  );

  it('skips the commission and payout lines below the totals', async () => {
    const content = `${buildSummaryReport(1, 30)}\nSubtotal,1,30\nCommission 30%,,9\n\nDue to you,,21`;
    expect(listSkipReasons(await previewReport(content, { period: DECEMBER }))).toEqual([
      [3, 'totals'],
      [4, 'totals'],
      [6, 'totals'],
    ]);
  });

  it('does not take a product without a quantity for a line of the totals', async () => {
    const content = `${buildSummaryReport(1, 30)}\nSubtotal,1,30\nFig candle,,30`;
    expect(listSkipReasons(await previewReport(content, { period: DECEMBER }))).toContainEqual([
      4,
      'emptyCell',
    ]);
  });

  it('rejects a delivery', async () => {
    const plan = await previewReport('Date,Type,Product,Quantity\n2027-01-05,Restock,Fig candle,2');
    expect(listSkipReasons(plan)).toEqual([[2, 'notASale']]);
  });

  it('ignores a Type column that holds categories', async () => {
    const plan = await previewReport('Date,Type,Product,Quantity\n2027-01-05,Homeware,Fig candle,2');
    expect(plan.movements).toMatchObject([{ type: 'sale', quantity: 2 }]);
  });

  it('rejects a row that names another of the seller’s shops', async () => {
    await addShop(database, { name: 'Shop B' });
    const plan = await previewReport('Date,Shop,Product,Quantity\n2027-01-05,Shop B,Fig candle,2');
    expect(listSkipReasons(plan)).toEqual([[2, 'otherShop']]);
  });

  it('does not take the sale of a product named รวม for a totals row', async () => {
    await addProduct(database, { name: 'รวม' });
    const plan = await previewReport('Date,Product,Quantity\n2027-01-05,รวม,2');
    expect(plan.readyRowCount).toBe(1);
  });
});
