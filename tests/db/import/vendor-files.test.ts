import { listProducts } from '@/db/repos/products';

import {
  DECEMBER,
  getTotals,
  listSkipReasons,
  openStockedDatabase,
  previewImport,
  readFixture,
  runImport,
} from '../../support/imports';
import { openTestDatabase } from '../../support/test-database';

async function importReport(fixtureName, answers = {}) {
  const database = await openStockedDatabase();
  const options = { shopId: '1', amountType: 'from-header', ...answers };
  const plan = await runImport(database, 'sales', readFixture(fixtureName), options);
  return { plan, totals: await getTotals(database) };
}

async function importProducts(fixtureName, answers = {}) {
  const database = await openTestDatabase();
  const plan = await runImport(database, 'products', readFixture(fixtureName), answers);
  return { database, plan, products: await listProducts(database) };
}

describe('Square item detail', () => {
  it('imports net sales, matching names in any case and the variation Regular as none', async () => {
    const { totals } = await importReport('square-item-detail.csv');
    expect(totals).toMatchObject({ unitsSold: 3, revenue: 6170 });
  });

  it('imports a negative row as a refund', async () => {
    const { plan } = await importReport('square-item-detail.csv');
    expect(plan.movements.at(-1)).toMatchObject({
      type: 'refund',
      quantity: 1,
      unitPrice: 700,
      date: '2026-12-20',
    });
  });

  it('takes the commission from the shop, not from the staff commission column', async () => {
    const { totals } = await importReport('square-item-detail.csv');
    expect(totals.commission).toBe(1851);
  });
});

describe('Square item summary', () => {
  it('imports net sales and units net of refunds', async () => {
    const { totals } = await importReport('square-item-summary.csv', { period: DECEMBER });
    expect(totals).toMatchObject({ unitsSold: 5, revenue: 132440 });
  });

  it('asks for the period', async () => {
    const options = { shopId: '1', amountType: 'from-header' };
    const plan = await previewImport(
      await openStockedDatabase(),
      'sales',
      readFixture('square-item-summary.csv'),
      options,
    );
    expect(plan.questions).toEqual([{ type: 'period' }]);
  });
});

describe('Square item library', () => {
  it('imports a product per variation, with the stock of all locations and a location price as fallback', async () => {
    const { products } = await importProducts('square-item-library.csv', { skipInvalid: true });
    expect(products).toMatchObject([
      {
        name: 'Bowl - Large',
        sku: 'BWL-L',
        sellPrice: 2800,
        costPrice: 700,
        openingOnHand: 0,
        archived: true,
      },
      {
        name: 'Bowl - Small',
        sku: 'BWL-S',
        sellPrice: 1600,
        costPrice: 0,
        openingOnHand: 4,
        archived: false,
      },
      { name: 'Linen apron', sku: 'APR-1', sellPrice: 4200, costPrice: 1550, openingOnHand: 8 },
    ]);
  });

  it('does not price a Variable item at zero', async () => {
    const { plan } = await importProducts('square-item-library.csv', { skipInvalid: true });
    expect(listSkipReasons(plan)).toEqual([[5, 'variablePrice']]);
  });
});

describe('Shopify products', () => {
  it('names each variant after its handle, and ignores Default Title and image rows', async () => {
    const { products } = await importProducts('shopify-products.csv');
    expect(products).toMatchObject([
      {
        name: 'Canvas tote - Large / Red',
        sku: 'TOTE-L',
        sellPrice: 3200,
        costPrice: 1100,
        openingOnHand: 3,
      },
      { name: 'Canvas tote - Small / Red', sku: '0042', sellPrice: 2500, costPrice: 900, openingOnHand: 8 },
      { name: 'Enamel pin', sku: null, sellPrice: 650, openingOnHand: 50 },
    ]);
  });
});

describe('Shopify sales by product', () => {
  it('imports net items and net sales', async () => {
    const { totals } = await importReport('shopify-sales-by-product.csv', { period: DECEMBER });
    expect(totals).toMatchObject({ unitsSold: 6, revenue: 12700 });
  });

  it('rejects a row whose net items and net sales have opposite signs', async () => {
    const content = 'Product title,Net items sold,Net sales\nFig candle,1,-5.00';
    const plan = await previewImport(await openStockedDatabase(), 'sales', content, {
      shopId: '1',
      period: DECEMBER,
    });
    expect(listSkipReasons(plan)).toEqual([[2, 'oppositeSigns']]);
  });
});

describe('Loyverse receipts by item', () => {
  it('counts identical rows separately, and reads 1.000 as one', async () => {
    const { totals } = await importReport('loyverse-receipts-by-item.csv');
    expect(totals).toMatchObject({ unitsSold: 3, revenue: 4030 });
  });

  it('skips cancelled receipts', async () => {
    const { plan } = await importReport('loyverse-receipts-by-item.csv');
    expect(listSkipReasons(plan)).toEqual([[3, 'cancelled']]);
  });

  it('reads 1.000 as one when no amount has decimals', async () => {
    const content =
      'Date,Receipt number,Receipt type,Item,Quantity,Net sales\n20/09/2026 19:07,1,Sale,Oat soap,1.000,7';
    const plan = await previewImport(await openStockedDatabase(), 'sales', content, { shopId: '1' });
    expect(plan.movements).toMatchObject([{ quantity: 1, unitPrice: 700 }]);
  });
});

describe('Loyverse items', () => {
  it('names variant rows, and imports negative stock as zero', async () => {
    const { products } = await importProducts('loyverse-items.csv', { skipInvalid: true });
    expect(products).toMatchObject([
      {
        name: 'Silk scarf - Indigo',
        sellPrice: 89000,
        costPrice: 32000,
        openingOnHand: 7,
        lowStockThreshold: 2,
      },
      { name: 'Silk scarf - Ochre', sku: '10011', openingOnHand: 0 },
    ]);
  });

  it('reports the negative stock and the variable price', async () => {
    const { plan } = await importProducts('loyverse-items.csv', { skipInvalid: true });
    expect(plan.notices.get('negativeStock')).toEqual([3]);
    expect(listSkipReasons(plan)).toEqual([[4, 'variablePrice']]);
  });
});

describe('Etsy listings', () => {
  it('imports rows that have multi-line cells', async () => {
    const { products } = await importProducts('etsy-listings.csv');
    expect(products.at(-1)).toMatchObject({
      name: 'Pressed flower bookmark',
      sku: 'BM-1',
      sellPrice: 850,
      openingOnHand: 14,
    });
  });

  it('shortens a long title, keeps it in the notes and says so', async () => {
    const { products, plan } = await importProducts('etsy-listings.csv');
    expect(products[0].name).toBe(
      'Hand Thrown Speckled Stoneware Planter With Drainage Hole, Housewarming Gift Fo…',
    );
    expect(products[0].notes).toMatch(/^Hand Thrown .* For Plant Lovers, Small$/);
    expect(plan.notices.get('shortenedName')).toEqual([3, 4]);
  });

  it('tells apart long titles that share their shortened name', async () => {
    const { database } = await importProducts('etsy-listings.csv');
    const content = readFixture('etsy-listings.csv').replace(',52,', ',55,');
    const plan = await previewImport(database, 'products', content, { updateExisting: true });
    expect(plan.products).toEqual({ additions: [], updates: [{ id: '3', changes: { sellPrice: 5500 } }] });
  });
});

describe('hand-made sheets', () => {
  it.each(['hand-made-thai.csv', 'hand-made-chinese.tsv'])('imports the sales of %s', async (fixtureName) => {
    const { plan } = await importReport(fixtureName);
    expect(plan.movements).toMatchObject([
      { date: '2026-12-03', quantity: 2, unitPrice: 2400 },
      { date: '2026-12-25', quantity: 1, unitPrice: 123440 },
    ]);
  });

  it('lists the title and the totals row as skipped, by row number', async () => {
    const { plan } = await importReport('hand-made-thai.csv');
    expect(listSkipReasons(plan)).toEqual([
      [1, 'heading'],
      [7, 'totals'],
    ]);
  });
});
