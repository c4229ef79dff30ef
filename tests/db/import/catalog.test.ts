import { listProducts } from '@/db/repos/products';
import { listShops } from '@/db/repos/shops';
import { createI18n } from '@/lib/i18n';
import { IMPORT_KINDS } from '@/lib/import/answers';
import { formatTemplate, TEMPLATE_FIELDS } from '@/lib/import/templates';
import { LANGUAGES } from '@/locales';

import { listSkipReasons, previewImport, readFixture, runImport } from '../../support/imports';
import { addProduct, addShop, openTestDatabase } from '../../support/test-database';

let database;
beforeEach(async () => {
  database = await openTestDatabase();
});

describe('shops', () => {
  it('needs only a name', async () => {
    await runImport(database, 'shops', 'Name\nHarbor Books');
    expect(await listShops(database)).toMatchObject([
      { name: 'Harbor Books', commissionBasisPoints: 0, archived: false },
    ]);
  });

  it('applies the form’s validation', async () => {
    const plan = await previewImport(database, 'shops', 'Name,Email,Commission\nA,not an address,10\nB,,120');
    expect(plan.questions[0].rows.map((row) => row.problem)).toEqual([
      { code: 'invalidEmail', header: 'Email', value: 'not an address' },
      { code: 'commissionOutOfRange', header: 'Commission', value: '120' },
    ]);
  });

  it('does not read a commission of 0.3 as 0.3% unless a percent sign says so', async () => {
    const plan = await previewImport(database, 'shops', 'Name,Commission\nA,0.3\nB,0.3%');
    expect(listSkipReasons(plan)).toEqual([[2, 'ambiguousPercent']]);
  });

  it('takes the shop column as the name when the file also has a Name column', async () => {
    const plan = await previewImport(database, 'shops', 'Name,Shop\nFront desk,Harbor Books');
    expect(plan.shops.additions).toMatchObject([{ name: 'Harbor Books' }]);
  });

  it('skips a ruled line', async () => {
    const plan = await previewImport(database, 'shops', 'Name\n-----\nHarbor Books');
    expect(plan.shops.additions).toMatchObject([{ name: 'Harbor Books' }]);
  });
});

describe('products', () => {
  it('asks for a missing price column', async () => {
    const plan = await previewImport(database, 'products', 'Name,SKU\nFig candle,1');
    expect(plan.questions).toEqual([{ type: 'column', field: 'sellPrice' }]);
  });

  it('reads a sheet that has no header row from columns mapped by hand', async () => {
    const answers = { headerRowIndex: -1, columns: { name: [0], sellPrice: [1] } };
    const plan = await previewImport(database, 'products', 'Fig candle,24\nOat soap,7', answers);
    expect(plan.readyRowCount).toBe(2);
  });

  it.each(['Total stock', 'Total 2 items', 'รวม 2 รายการ', '共计'])(
    'skips a row labelled %s',
    async (label) => {
      const plan = await previewImport(database, 'products', `Name,Price,Stock\nMug,5,3\n${label},5,3`);
      expect(listSkipReasons(plan)).toEqual([[3, 'totals']]);
    },
  );

  it('keeps products that share a name but not a SKU', async () => {
    const plan = await runImport(database, 'products', 'Name,SKU,Price\nMug,A,5\nMug,B,6\nMug,,7');
    expect(plan.readyRowCount).toBe(3);
  });

  it('skips a repeated row', async () => {
    const plan = await previewImport(database, 'products', 'Name,SKU,Price\nMug,A,5\nMug,A,5');
    expect(listSkipReasons(plan)).toEqual([[3, 'repeated']]);
  });

  it('rejects a row that contradicts an earlier row', async () => {
    const plan = await previewImport(database, 'products', 'Name,SKU,Price\nMug,A,5\nBowl,a,6');
    expect(listSkipReasons(plan)).toEqual([[3, 'conflictsWithEarlierRow']]);
  });

  it('rejects a barcode that a spreadsheet has turned into scientific notation', async () => {
    const plan = await previewImport(database, 'products', 'Name,SKU,Price\nMug,8.85123E+12,5');
    expect(listSkipReasons(plan)).toEqual([[2, 'lostDigits']]);
  });
});

describe('existing records', () => {
  const NEW_PRICE = 'Name,SKU,Price,Cost,Stock\nfig candle,,120.00,,3';

  it('adds nothing when the same file is imported again', async () => {
    await runImport(database, 'products', readFixture('products.csv'));
    const plan = await runImport(database, 'products', readFixture('products.csv'));
    expect(plan).toMatchObject({ readyRowCount: 0, changedRecordCount: 0 });
  });

  it('leaves a product as it is without consent', async () => {
    await addProduct(database);
    const plan = await runImport(database, 'products', NEW_PRICE);
    expect(plan.changedRecordCount).toBe(1);
    expect(await listProducts(database)).toMatchObject([{ sellPrice: 10000 }]);
  });

  it('updates only the filled cells with consent', async () => {
    await addProduct(database, { sku: 'F-1' });
    await runImport(database, 'products', NEW_PRICE, { updateExisting: true });
    expect(await listProducts(database)).toMatchObject([{ sku: 'F-1', sellPrice: 12000, costPrice: 5000 }]);
  });

  it('never updates the starting quantity', async () => {
    await addProduct(database);
    await runImport(database, 'products', NEW_PRICE, { updateExisting: true });
    expect(await listProducts(database)).toMatchObject([{ openingOnHand: 20 }]);
  });

  it('updates a shop with consent', async () => {
    await addShop(database, { salesSource: 'reports' });
    await runImport(database, 'shops', 'Name,Commission %\nshop a,25', { updateExisting: true });
    expect(await listShops(database)).toMatchObject([
      { name: 'Shop A', commissionBasisPoints: 2500, salesSource: 'reports' },
    ]);
  });
});

describe('the free plan', () => {
  it('shows the limit before committing', async () => {
    const plan = await previewImport(database, 'shops', readFixture('shops.csv'), { isPremium: false });
    expect(plan.questions).toEqual([{ type: 'freeLimit', table: 'shops', excessCount: 1 }]);
  });

  it('imports the records that fit, and archived ones', async () => {
    await addShop(database);
    const content = 'Name,Archived\nB,No\nC,No\nD,Yes';
    const plan = await runImport(database, 'shops', content, { isPremium: false, skipOverLimit: true });
    expect(listSkipReasons(plan)).toEqual([[3, 'overLimit']]);
  });
});

describe.each(LANGUAGES)('blank templates in %s', (language) => {
  it.each(IMPORT_KINDS)('recognizes every column of %s', async (kind) => {
    const template = formatTemplate(kind, createI18n(language).t);
    const { layout } = await previewImport(database, kind, template, { shopId: await addShop(database) });
    expect(layout.mapping).toEqual(
      Object.fromEntries(TEMPLATE_FIELDS[kind].map((field, index) => [field, [index]])),
    );
  });
});
