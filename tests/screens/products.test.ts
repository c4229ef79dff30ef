import { screen } from '@testing-library/react-native';

import { listProducts } from '@/db/repos/products';

import { chooseOption, getControl, getInput, queryControls, tap, typeInto } from '../support/interactions';
import { createTestApp } from '../support/test-app';
import { addProduct, addStockedShelf } from '../support/test-database';

let app;
beforeEach(async () => {
  app = await createTestApp();
});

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
