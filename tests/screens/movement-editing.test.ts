import { screen } from '@testing-library/react-native';

import { chooseOption, getInput, queryControls, tap, typeInto } from '../support/interactions';
import { createTestApp } from '../support/test-app';
import { addMovements, addProduct, addStockedShelf } from '../support/test-database';

let app;

beforeEach(async () => {
  app = await createTestApp();
  const shelf = await addStockedShelf(app.database, { quantity: 12, date: '2027-01-10' });

  await addMovements(app.database, { type: 'sale', ...shelf, quantity: 3 });
  await addProduct(app.database, { name: 'Oat soap', costPrice: 300, sellPrice: 900 });
});

test('the seller can correct the cost snapshot', async () => {
  await app.launch('/movements/2');

  await typeInto('Unit cost', '40');
  await tap('Save sale');

  expect(screen.getByLabelText('Profit: $120.00')).toBeOnTheScreen();
});

test('another product brings its own cost', async () => {
  await app.launch('/movements/2');

  await chooseOption('Product', 'Oat soap');

  expect(getInput('Unit cost')).toHaveDisplayValue('3.00');
});

test('an edit offers no Undo', async () => {
  await app.launch('/movements/2');

  await typeInto('Quantity of Fig candle', '4');
  await tap('Save sale');

  expect(screen.getByText('Sale saved')).toBeOnTheScreen();
  expect(queryControls('Undo')).toEqual([]);
});

test('an edit that makes stock negative names the product and the shop', async () => {
  await app.launch('/movements/1');

  await typeInto('Quantity of Fig candle', '2');
  await tap('Save restock');

  expect(screen.getByText('This would leave Fig candle 1 short at Shop A')).toBeOnTheScreen();
});
