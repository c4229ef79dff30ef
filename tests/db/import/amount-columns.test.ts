import { DECEMBER, listSkipReasons, openReportDatabase, previewImport } from '../../support/imports';

let database, previewReport;
beforeEach(async () => {
  ({ database, previewReport } = await openReportDatabase());
});

const previewRow = (headers, cells, answers) =>
  previewReport(`Item,${headers}\nFig candle,${cells}`, { period: DECEMBER, ...answers });
const previewHistoryRow = (headers, cells, answers) =>
  previewImport(
    database,
    'movements',
    `Date,Type,Shop,Product,${headers}\n2027-01-05,Sale,Shop A,Fig candle,${cells}`,
    answers,
  );
const TWO_SOLD_FOR_100 = { questions: [], totals: { unitsSold: 2, revenue: 10000 } };

describe('a report with several amount columns', () => {
  it.each([
    ['Qty,Sales,Commission,Net amount', '2,100,30,70'],
    ['Qty,Gross sales,Shop commission,Net sales', '2,100,30,70'],
    ['Qty,Price,Commission %,Net amount', '2,50,30,70'],
    ['จำนวน,ยอดขาย,หัก GP 30%,ยอดสุทธิ', '2,100,30,70'],
    ['数量,销售额,抽成,实收金额', '2,100,30,70'],
    ['Qty,Subtotal,Tax,Total', '2,100,7,107'],
  ])('reads the revenue before the commission or tax under %s', async (headers, cells) => {
    expect(await previewRow(headers, cells)).toMatchObject(TWO_SOLD_FOR_100);
  });

  it.each([
    ['Qty,Amount,Discount,Total', '2,120,20,100'],
    ['จำนวน,จำนวนเงิน,ส่วนลด,ยอดรวม', '2,120,20,100'],
    ['Qty,Gross sales,Discounts,Net sales,Commission', '2,120,20,100,30'],
    ['Qty,Net sales,Discounts,Total sales', '2,100,20,107'],
  ])('reads the revenue after the discount under %s', async (headers, cells) => {
    expect(await previewRow(headers, cells)).toMatchObject(TWO_SOLD_FOR_100);
  });

  it.each(['unit-price', 'line-total', 'payout'])(
    'reads the column that holds the %s',
    async (amountType) => {
      const plan = await previewRow('Qty,Price,Total,Payout', '2,50,100,70', { amountType });
      expect(plan).toMatchObject(TWO_SOLD_FOR_100);
    },
  );

  it('removes the refunded units’ share from gross sales', async () => {
    expect(await previewRow('Items sold,Items refunded,Gross sales', '3,1,150')).toMatchObject(
      TWO_SOLD_FOR_100,
    );
  });

  it('rejects a row that states a price but no amount', async () => {
    expect(listSkipReasons(await previewRow('Qty,Price,Total', '2,50,'))).toEqual([[2, 'emptyCell']]);
  });
});

describe('a remark in a header', () => {
  it.each([
    ['Qty,Sold ($)', '2,100'],
    ['จำนวน,ขายได้ (บาท)', '2,100'],
    ['Qty,Sold (%),Amount', '2,40,100'],
    ['Qty,Total (pcs),Price', '2,12,50'],
  ])('tells units from money under %s', async (headers, cells) => {
    expect(await previewRow(headers, cells)).toMatchObject(TWO_SOLD_FOR_100);
  });

  it.each([
    ['Amount (after commission)', 70],
    ['ยอดขาย (หลังหัก GP)', 70],
    ['Amount (each)', 50],
    ['ราคา (รวม)', 100],
    ['ราคา (รวม VAT)', 50],
  ])('decides the amount type under %s', async (header, amount) => {
    expect(await previewRow(`Qty,${header}`, `2,${amount}`)).toMatchObject(TWO_SOLD_FOR_100);
  });
});

describe('discounts', () => {
  it.each([
    ['Discount %', '20'],
    ['Discount (%)', '20%'],
    ['Discount', '20%'],
  ])('reads a percentage under %s from %s', async (header, discount) => {
    expect(await previewRow(`Qty,Price,${header}`, `2,62.50,${discount}`)).toMatchObject(TWO_SOLD_FOR_100);
  });

  it('does not read 0.2 as 0.2%', async () => {
    const plan = await previewRow('Qty,Price,Discount %', '2,62.50,0.2');
    expect(listSkipReasons(plan)).toEqual([[2, 'ambiguousDiscount']]);
  });

  it.each([
    ['Quantity,Unit price,Discount', '2,60,20'],
    ['Quantity,Gross sales,Discount', '2,120,20'],
    ['Quantity,Unit price,Discount,Total', '2,60,20,100'],
  ])('subtracts a discount once in history under %s', async (headers, cells) => {
    expect(await previewHistoryRow(headers, cells)).toMatchObject(TWO_SOLD_FOR_100);
  });
});

describe('the amount type of history', () => {
  it('multiplies a unit price', async () => {
    const plan = await previewHistoryRow('Quantity,Amount', '2,50', { amountType: 'unit-price' });
    expect(plan).toMatchObject(TWO_SOLD_FOR_100);
  });

  it.each(['Payout', 'Takings (THB)'])(
    'asks for the price column when whole amounts are under %s',
    async (header) => {
      const plan = await previewHistoryRow(`Quantity,${header}`, '2,70');
      expect(plan.questions).toEqual([{ type: 'column', field: 'unitPrice' }]);
    },
  );

  it('rejects a payout', async () => {
    const plan = await previewHistoryRow('Quantity,Amount', '2,70', { amountType: 'payout' });
    expect(listSkipReasons(plan)).toEqual([[2, 'payoutInHistory']]);
  });
});
