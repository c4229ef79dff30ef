import { DECEMBER, openReportDatabase, previewImport } from '../../support/imports';

let database, shelf, previewReport, importReport;
beforeEach(async () => {
  ({ database, shelf, previewReport, importReport } = await openReportDatabase());
});

describe('a template column that is left empty', () => {
  const UNDATED_TEMPLATE = 'Date,Product,SKU,Quantity,Amount\n,Fig candle,,2,100\nTotal,,,2,100';

  it('asks for the period instead of the dates', async () => {
    expect((await previewReport(UNDATED_TEMPLATE)).questions).toEqual([{ type: 'period' }]);
  });

  it('takes the period although the previous report had dates', async () => {
    await importReport('Date,Product,SKU,Quantity,Amount\n2027-01-05,Fig candle,,1,50');
    expect(await previewReport(UNDATED_TEMPLATE, { period: DECEMBER })).toMatchObject({
      questions: [],
      movements: [{ date: DECEMBER.to }],
    });
  });

  it('takes the chosen shop', async () => {
    const content = 'Date,Type,Shop,Product,Quantity\n2027-01-05,Sale,,Fig candle,2';
    const plan = await previewImport(database, 'movements', content, { shopId: shelf.shopId });
    expect(plan.movements).toMatchObject([{ shopId: shelf.shopId }]);
  });
});
