import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { listProducts } from '@/db/repos/products';
import { listShops } from '@/db/repos/shops';

import {
  chooseOption,
  getControl,
  getInput,
  getVisibleText,
  navigateTo,
  queryControls,
  tap,
  typeInto,
} from '../support/interactions';
import { recordMovement } from '../support/movement-steps';
import { createTestApp } from '../support/test-app';
import { addProduct, addShop, addStockedShelf } from '../support/test-database';

let app;
beforeEach(async () => {
  app = await createTestApp();
});

test('stock and money are right after setting up, recording and restarting', async () => {
  await app.launch();
  await tap('Add shop');
  await typeInto('Shop name', 'Shop A');
  await typeInto('Commission', '20');
  await tap('Save shop');
  await tap('Add product');
  await typeInto('Product name', 'Fig candle');
  await typeInto('Cost price', '50');
  await typeInto('Selling price', '100');
  await typeInto('Starting quantity on hand', '20');
  await tap('Save product');
  await recordMovement('Restock to shop', '12', 'Save restock');
  await recordMovement('Sale', '3', 'Save sale');
  await recordMovement('Return to seller', '2', 'Save return');

  await app.launch();

  for (const figure of [
    'Sales this month: $300.00',
    'Profit: $90.00',
    'Shops owe you: $240.00',
    'On hand: 10',
    'At shops: 7',
  ]) {
    expect(screen.getByLabelText(figure)).toBeOnTheScreen();
  }
  await navigateTo('/shops/1');
  expect(getVisibleText()).toContain(
    '7 units · $700.00 at selling price | Fig candle | 12 delivered · 3 sold · 2 returned | 7',
  );
  await tap('Fig candle');
  expect(getVisibleText()).toMatch(/On hand \| 10 \| At shops \| 7.*\$50.00 · 50% \| Sold to date \| 3 pcs/);
});

describe('shops', () => {
  test('a row shows the city, the units held and their value', async () => {
    await addStockedShelf(app.database, { shop: { city: 'Portland' } });

    await app.launch('/shops');

    expect(getVisibleText()).toContain('Shop A | Portland · 12 units | $1,200.00');
  });

  test('search narrows the list', async () => {
    await addShop(app.database, { name: 'Mill Café' });
    await addShop(app.database, { name: 'Harbor Books' });
    await app.launch('/shops');

    await typeInto('Search shops', 'CAFÉ');

    expect(queryControls(/^(Mill|Harbor)/)).toEqual([getControl('Mill Café')]);
  });

  test('a search with no match says so', async () => {
    await addShop(app.database);
    await app.launch('/shops');

    await typeInto('Search shops', 'zzz');

    expect(screen.getByText('Nothing matches')).toBeOnTheScreen();
  });

  test('the Archived toggle shows archived shops', async () => {
    await addShop(app.database, { archived: true });
    await app.launch('/shops');

    await tap('Archived');

    expect(queryControls('Shop A')).toHaveLength(1);
  });

  test('a saved shop appears in the list', async () => {
    await app.launch('/shops');

    await tap('New shop');
    await typeInto('Shop name', 'ร้านริมน้ำ');
    await tap('Save shop');

    expect(queryControls('ร้านริมน้ำ')).toHaveLength(1);
  });

  test('each invalid field gets its own message', async () => {
    await app.launch('/shops/new');
    await typeInto('Commission', '100.5');
    await typeInto('Email', 'juniper');

    await tap('Save shop');

    expect(screen.getAllByRole('alert').map((alert) => alert.children[0])).toEqual([
      'Enter a name',
      'Enter a percentage from 0 to 100, with up to 2 decimals',
      'Enter an email address like name@example.com',
    ]);
  });

  test('a shop with no history can be deleted', async () => {
    await addShop(app.database);
    await app.launch('/shops');

    for (const name of ['Shop A', 'Edit shop', 'Delete', 'Delete']) await tap(name);

    expect(app.getPathname()).toBe('/shops');
    expect(await listShops(app.database)).toEqual([]);
  });

  test('archiving a shop that holds stock asks first', async () => {
    await addStockedShelf(app.database);
    await app.launch('/shops/1/edit');

    await tap('Archive');

    expect(getVisibleText()).toContain('It still holds 12 units. That stays in your totals and reports.');
  });

  test('the stock of an archived shop stays in the totals', async () => {
    await addStockedShelf(app.database, { shop: { archived: true } });

    await app.launch();

    expect(screen.getByLabelText('At shops: 12')).toBeOnTheScreen();
  });

  test.each([
    ['Call', 'tel:+15550100'],
    ['Email', 'mailto:shop@example.com'],
    ['Map', Platform.select({ ios: 'https://maps.apple.com/?q=Bend', android: 'geo:0,0?q=Bend' })],
  ])('%s opens the system handler', async (buttonLabel, url) => {
    await addShop(app.database, { phone: '+1 555 0100', email: 'shop@example.com', city: 'Bend' });
    await app.launch('/shops/1');

    await tap(buttonLabel);

    expect(app.services.links.openUrl).toHaveBeenCalledWith(url);
  });

  test('"Record at this shop" presets the shop', async () => {
    await addStockedShelf(app.database);
    await addShop(app.database, { name: 'Shop B' });
    await app.launch('/shops/2');

    await tap('Record at this shop');

    expect(getControl('Shop')).toHaveTextContent(/Shop B/);
  });
});

describe('products', () => {
  test.each([
    ['Name', ['Fig candle', 'Gift box', 'Oat soap']],
    ['Stock', ['Oat soap', 'Fig candle', 'Gift box']],
    ['Price', ['Gift box', 'Fig candle', 'Oat soap']],
  ])('sort by %s', async (sortLabel, expectedNames) => {
    await addProduct(app.database, { name: 'Oat soap', sellPrice: 900, openingOnHand: 1 });
    await addProduct(app.database, { name: 'Gift box', sellPrice: 4200, openingOnHand: 9 });
    await addProduct(app.database, { name: 'Fig candle', sellPrice: 2400, openingOnHand: 5 });
    await app.launch('/products');

    await chooseOption('Sort by', sortLabel);

    expect(
      screen.UNSAFE_getAllByProps({ keyboardDismissMode: 'on-drag' })[0].props.data.map(({ name }) => name),
    ).toEqual(expectedNames);
  });

  test('search finds a product by its SKU', async () => {
    await addProduct(app.database, { sku: 'CND-01' });
    await addProduct(app.database, { name: 'Oat soap' });
    await app.launch('/products');

    await typeInto('Search name or SKU', 'cnd');

    expect(queryControls(/^(Fig|Oat)/)).toEqual([getControl('Fig candle')]);
  });

  test('a price below cost warns and still saves', async () => {
    await addProduct(app.database);
    await app.launch('/products/1/edit');

    await typeInto('Selling price', '49.99');
    expect(screen.getByText('The selling price is below the cost')).toBeOnTheScreen();
    await tap('Save product');

    expect(await listProducts(app.database)).toMatchObject([{ sellPrice: 4999 }]);
  });

  test('a duplicate SKU is reported beside its field', async () => {
    await addProduct(app.database, { sku: 'É1' });
    await addProduct(app.database, { name: 'Oat soap' });
    await app.launch('/products/2/edit');

    await typeInto('SKU (optional)', 'é1');
    await tap('Save product');

    expect(getInput('SKU (optional)')).toHaveProp('accessibilityHint', 'Fig candle already has the SKU é1');
  });

  test('a starting quantity below what was delivered is reported beside its field', async () => {
    await addStockedShelf(app.database, { quantity: 12 });
    await app.launch('/products/1/edit');

    await typeInto('Starting quantity on hand', '10');
    await tap('Save product');

    expect(screen.getByRole('alert')).toHaveTextContent('This would leave Fig candle 2 short on hand');
  });

  test('an unchanged price survives an edit in a decimal-comma region', async () => {
    app = await createTestApp({ locale: { regionSeparator: ',' } });
    await app.database.run('UPDATE settings SET currency_decimals = 3');
    await addProduct(app.database, { sellPrice: 12500 });
    await app.launch('/products/1/edit');

    await tap('Save product');

    expect(await listProducts(app.database)).toMatchObject([{ sellPrice: 12500 }]);
  });

  test('an archived product can be unarchived', async () => {
    await addProduct(app.database, { archived: true });
    await app.launch('/products/1/edit');

    await tap('Unarchive');

    expect(await listProducts(app.database)).toMatchObject([{ archived: false }]);
  });

  test('Product detail lists its history', async () => {
    await addStockedShelf(app.database);
    await app.launch('/products/1');

    await tap('History');

    expect(queryControls('Fig candle, Restock · Shop A')).toHaveLength(1);
  });
});
