import { screen } from '@testing-library/react-native';

import { getControl, settleApp, tap } from '../support/interactions';
import { recordMovement } from '../support/movement-steps';
import { createTestApp } from '../support/test-app';
import {
  addMovements,
  addProduct,
  addShop,
  addStockedShelf,
  getShelfQuantity,
} from '../support/test-database';

test('check 1: a fresh install shows the splash, then an empty Home with zero totals', async () => {
  const app = await createTestApp({ isFreshInstall: true });
  app.services.sqlite.setMode('stallReads');
  await app.launch();
  expect(screen.getByLabelText('Tallyshelf')).toHaveProp('source');

  app.services.sqlite.setMode('normal');
  await settleApp();

  expect(screen.getByText('Add your first shop and product')).toBeOnTheScreen();
  for (const total of ['Sales this month: $0.00', 'Profit: $0.00', 'On hand: 0', 'At shops: 0']) {
    expect(screen.getByLabelText(total)).toBeOnTheScreen();
  }
});

test('check 2: restocking 12 of 20 leaves 12 at the shop and 8 on hand', async () => {
  const app = await createTestApp();
  await addShop(app.database);
  await addProduct(app.database, { openingOnHand: 20 });
  await app.launch();

  await recordMovement('Restock to shop', '12', 'Save restock');

  expect(screen.getByLabelText('On hand: 8')).toBeOnTheScreen();
  await tap('Shops');
  expect(getControl('Shop A')).toHaveTextContent(/12 units/);
});

test('check 3: a sale of 15 at a shop that holds 12 is blocked', async () => {
  const app = await createTestApp();
  const shelf = await addStockedShelf(app.database, { quantity: 12 });
  await app.launch();

  await recordMovement('Sale', '15', 'Save sale');

  expect(screen.getByRole('alert')).toHaveTextContent('Shop A has only 12 of Fig candle');
  expect(await getShelfQuantity(app.database, shelf)).toBe(12);
});

test('check 5: a return of 2 moves 2 units from the shop to on hand', async () => {
  const app = await createTestApp();
  const shelf = await addStockedShelf(app.database, { quantity: 12 });
  await addMovements(app.database, { type: 'sale', ...shelf, quantity: 3 });
  await app.launch();

  await recordMovement('Return to seller', '2', 'Save return');

  expect(screen.getByLabelText('At shops: 7')).toBeOnTheScreen();
  expect(screen.getByLabelText('On hand: 10')).toBeOnTheScreen();
});

test('check 12: the low-stock badge appears when total stock falls to the threshold', async () => {
  const app = await createTestApp();
  await addStockedShelf(app.database, { quantity: 6, product: { openingOnHand: 6, lowStockThreshold: 5 } });
  await app.launch('/products');
  expect(getControl('Fig candle')).not.toHaveTextContent(/Low stock/);

  await tap('Home');
  await recordMovement('Sale', '1', 'Save sale');
  await tap('Products');

  expect(getControl('Fig candle')).toHaveTextContent(/Low stock/);
});
