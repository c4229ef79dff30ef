import { loadImportFile } from '@/db/import/plan-import';

import {
  buildDatedReport,
  DECEMBER,
  getTotals,
  JANUARY,
  listSkipReasons,
  openReportDatabase,
  previewImport,
  runImport,
} from '../../support/imports';
import { addProduct, addShop } from '../../support/test-database';

let database, shelf, previewReport, importReport;
beforeEach(async () => {
  ({ database, shelf, previewReport, importReport } = await openReportDatabase());
});

const buildReport = (name, sku = '') => `Date,Product,SKU,Quantity\n2027-01-05,${name},${sku},1`;

describe('product matching', () => {
  it('matches by SKU before name', async () => {
    const productId = await addProduct(database, { name: 'Oat soap', sku: 'S-1' });
    const plan = await previewReport(buildReport('Fig candle', 's-1'));
    expect(plan.movements).toMatchObject([{ productId }]);
  });

  it('points out a SKU match under another name', async () => {
    await addProduct(database, { name: 'Oat soap', sku: '1001' });
    const plan = await previewReport(`${buildReport('Brass ring', '1001')}\n2027-01-05,oat soap,1001,1`);
    expect(plan.notices.get('matchedBySkuOnly')).toEqual([2]);
  });

  it('matches by name when the SKU is the shop’s own', async () => {
    const plan = await previewReport(buildReport('FIG  candle', '10001'));
    expect(plan.movements).toMatchObject([{ productId: shelf.productId }]);
  });

  it('asks about a name that is only similar', async () => {
    const { questions } = await previewReport(buildReport('Fig candle 8oz'));
    expect(questions).toMatchObject([
      { type: 'unmatched', item: { label: 'Fig candle 8oz', rowNumbers: [2] } },
    ]);
  });

  it('asks about a name that two products have', async () => {
    await addProduct(database, { sku: 'OTHER' });
    const { questions } = await previewReport(buildReport('Fig candle'));
    expect(questions).toMatchObject([{ type: 'unmatched', item: { isAmbiguous: true } }]);
  });

  it('does not match a variant to the product without it', async () => {
    const { questions } = await previewReport('Date,Item,Variant,Qty\n2027-01-05,Fig candle,Large,1');
    expect(questions).toMatchObject([{ type: 'unmatched', item: { label: 'Fig candle - Large' } }]);
  });

  it('skips all unmatched rows at once', async () => {
    const content = `${buildReport('Fig candle')}\n2027-01-05,Brass ring,,1\n2027-01-06,Print,,x`;
    const plan = await importReport(content, { skipUnmatched: true });
    expect(listSkipReasons(plan)).toEqual([
      [3, 'unmatched'],
      [4, 'unmatched'],
    ]);
  });
});

describe('what is remembered per shop', () => {
  async function matchByHand(name) {
    const { unmatchedItems } = await previewReport(buildReport(name));
    await importReport(buildReport(name), { productMatches: { [unmatchedItems[0].key]: shelf.productId } });
    return unmatchedItems[0].key;
  }

  it('remembers a match', async () => {
    await matchByHand('Candle no. 4');
    const plan = await previewReport(buildReport('Candle no. 4').replace('01-05', '01-06'));
    expect(plan).toMatchObject({ questions: [], movements: [{ productId: shelf.productId }] });
  });

  it('forgets a match when the seller skips its item', async () => {
    const key = await matchByHand('Candle no. 4');
    await importReport(buildReport('Candle no. 4'), { productMatches: { [key]: null } });
    expect((await previewReport(buildReport('Candle no. 4'))).questions).toMatchObject([
      { type: 'unmatched' },
    ]);
  });

  it('does not apply a match to another shop', async () => {
    await matchByHand('Candle no. 4');
    const plan = await previewReport(buildReport('Candle no. 4'), {
      shopId: await addShop(database, { name: 'Shop B' }),
    });
    expect(plan.questions).toMatchObject([{ type: 'unmatched' }]);
  });

  it('asks how to read the amounts of a shop’s first report', async () => {
    const plan = await previewImport(database, 'sales', buildDatedReport(['2027-01-05', 1, 70]), {
      shopId: shelf.shopId,
    });
    expect(plan.questions).toEqual([{ type: 'amountType' }]);
  });

  it('remembers the amount type and columns mapped by hand, in any column order', async () => {
    const columns = { product: [0], quantity: [1], amount: [2] };
    await importReport('Ware,Menge,Betrag\nFig candle,1,70', {
      columns,
      amountType: 'payout',
      period: DECEMBER,
    });
    await runImport(database, 'sales', 'Betrag,Nr,Ware,Menge\n140,1,Fig candle,2', {
      shopId: shelf.shopId,
      period: JANUARY,
    });
    expect(await getTotals(database)).toMatchObject({ unitsSold: 3, revenue: 30000 });
  });

  it('asks about the amounts again when their column changes', async () => {
    await importReport(buildDatedReport(['2027-01-05', 1, 70]), { amountType: 'payout' });
    const content = 'Date,Product,Quantity,Net sales\n2027-01-06,Fig candle,1,100';
    const plan = await previewImport(database, 'sales', content, { shopId: shelf.shopId });
    expect(plan.questions).toEqual([{ type: 'amountType' }]);
  });

  it('remembers that a column holds no amounts', async () => {
    await importReport('Item,Sold,Shelf\nFig candle,1,7', { columns: { amount: [] }, period: DECEMBER });
    const plan = await previewReport('Item,Sold,Shelf\nFig candle,2,7', { period: JANUARY });
    expect(plan.questions).toEqual([]);
  });

  it('reads an amount column that the previous report did not have', async () => {
    await importReport('Item,Sold,Shelf\nFig candle,1,7', { columns: { amount: [] }, period: DECEMBER });
    const plan = await previewReport('Item,Sold,Shelf,Amount\nFig candle,2,7,48', { period: JANUARY });
    expect(plan.totals.revenue).toBe(4800);
  });

  it('remembers the date order', async () => {
    await importReport(buildDatedReport(['12/25/2026', 1, 70]));
    const plan = await previewReport(buildDatedReport(['01/03/2027', 1, 70]));
    expect(plan).toMatchObject({ questions: [], movements: [{ date: '2027-01-03' }] });
  });

  it('prefers a column’s own evidence to the remembered date order', async () => {
    await importReport(buildDatedReport(['12/25/2026', 1, 70]));
    const plan = await previewReport(buildDatedReport(['26/12/2026', 1, 70]));
    expect(plan.movements).toMatchObject([{ date: '2026-12-26' }]);
  });

  it('remembers the encoding', async () => {
    const bytes = Buffer.concat([Buffer.from('cad4b9a4e9d2', 'hex'), Buffer.from(',Qty\nFig candle,1')]);
    await importReport(bytes, { encoding: 'windows-874', period: DECEMBER });
    const { file } = await loadImportFile(database, bytes, { shopId: shelf.shopId });
    expect(file.sheets[0].rows[0]).toEqual(['สินค้า', 'Qty']);
  });
});
