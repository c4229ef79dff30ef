import { act, fireEvent, screen } from '@testing-library/react-native';
import { strFromU8 } from 'fflate';

import { listProducts } from '@/db/repos/products';
import { listShops } from '@/db/repos/shops';

import { readFixture } from '../support/imports';
import { chooseOption, getControl, getVisibleText, pickFile, settleApp, tap } from '../support/interactions';
import { createTestApp } from '../support/test-app';
import { addProduct } from '../support/test-database';

let app;

const chooseFile = (content) => pickFile(app, 'Choose a file', content);

describe('a catalog', () => {
  beforeEach(async () => {
    app = await createTestApp();
  });

  it('is imported from the empty Products tab, which then lists it', async () => {
    await app.launch('/products');
    await tap('Import a spreadsheet');
    await chooseFile(readFixture('products.csv'));
    await tap('Import 4 products');
    await tap('Done');
    expect(getVisibleText()).toContain('Walnut board');
  });

  it('expects the products next after a first shop list', async () => {
    await app.launch('/import');
    await chooseFile('Name,Commission %\nShop A,20');
    await tap('Import 1 shop');
    await tap('Import another file');
    expect(getControl('Products')).toBeChecked();
  });

  it('has a blank template on the free plan', async () => {
    await app.launch('/import?kind=opening-stock');
    await tap('Get a blank template');
    expect(strFromU8(app.services.files.sharedFiles[0].bytes)).toContain('Shop,Product,SKU,Quantity\r\n');
  });

  it('shows why a file is refused', async () => {
    await app.launch('/import');
    await chooseFile('%PDF-1.7');
    expect(getVisibleText()).toContain('Save it as CSV, TSV or XLSX');
  });

  it('asks for the encoding with a sample of each', async () => {
    await app.launch('/import?kind=shops');
    await chooseFile(Buffer.concat([Buffer.from('Name\n'), Buffer.from('c9ccc6b7', 'hex')]));
    await tap('Simplified Chinese (GBK), 商品');
    await tap('Import 1 shop');
    expect(await listShops(app.database)).toMatchObject([{ name: '商品' }]);
  });

  it('lets the seller map columns by hand', async () => {
    await app.launch('/import?kind=products');
    await chooseFile('Preis,Artikel\n16.00,Schale');
    await tap('Which column is “Name”?');
    await chooseOption('Name', 'Artikel');
    await chooseOption('Selling price', 'Preis');
    await tap('Done');
    await tap('Import 1 product');
    expect(await listProducts(app.database)).toMatchObject([{ name: 'Schale', sellPrice: 1600 }]);
  });

  it('updates an existing product only after consent', async () => {
    await addProduct(app.database);
    await app.launch('/import?kind=products');
    await chooseFile('Name,Price\nFig candle,120');
    expect(getControl('Nothing new to import')).toBeDisabled();
    await tap('Update 1 that you already have');
    await tap('Import 1 product');
    expect(await listProducts(app.database)).toMatchObject([{ sellPrice: 12000 }]);
  });

  it('imports what fits the free plan', async () => {
    await app.launch('/import?kind=shops');
    await chooseFile(readFixture('shops.csv'));
    expect(getVisibleText()).toContain('The free plan holds 2 active shops');
    await tap('Import what fits');
    await tap('Import 2 shops');
    expect(await listShops(app.database)).toHaveLength(2);
  });

  it('imports everything after Premium is bought from the preview', async () => {
    await app.launch('/import?kind=shops');
    await chooseFile(readFixture('shops.csv'));
    await tap('See Premium');
    await tap(/^Buy yearly/);
    await settleApp();
    await tap('Import 3 shops');
    expect(await listShops(app.database)).toHaveLength(3);
  });

  it('removes the added records on Undo', async () => {
    await app.launch('/import?kind=products');
    await chooseFile(readFixture('products.csv'));
    await tap('Import 4 products');
    await chooseOption('Undo import', 'Undo');
    expect(await listProducts(app.database)).toEqual([]);
  });
});

describe('a large file', () => {
  beforeEach(async () => {
    app = await createTestApp({ isPremium: true });
    await app.launch('/import?kind=products');
    await chooseFile(
      `Name,Price\n${Array.from({ length: 1500 }, (_, index) => `Product ${index},5`).join('\n')}`,
    );
    await act(async () => fireEvent.press(getControl('Import 1,500 products')));
  });

  it('shows progress', () => {
    expect(screen.getByRole('progressbar', { name: 'Importing…' })).toBeOnTheScreen();
  });

  it('saves nothing when it is cancelled', async () => {
    await tap('Cancel');
    expect(await listProducts(app.database)).toEqual([]);
    expect(getControl('Import 1,500 products')).toBeEnabled();
  });
});
