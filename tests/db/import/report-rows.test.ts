import { buildSummaryReport, DECEMBER, listSkipReasons, openReportDatabase } from '../../support/imports';
import { addProduct, addShop } from '../../support/test-database';

let database, previewReport;
beforeEach(async () => {
  ({ database, previewReport } = await openReportDatabase());
});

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
