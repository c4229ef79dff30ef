import {
  buildDatedReport,
  DECEMBER,
  getTotals,
  listSkipReasons,
  openReportDatabase,
} from '../../support/imports';

let database, previewReport, importReport;
beforeEach(async () => {
  ({ database, previewReport, importReport } = await openReportDatabase());
});

const previewAmounts = (amounts, answers) =>
  previewReport(
    buildDatedReport(...amounts.map((amount, index) => [`2027-01-0${index + 1}`, 1, amount])),
    answers,
  );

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
