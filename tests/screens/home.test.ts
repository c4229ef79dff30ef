import { screen } from '@testing-library/react-native';

import { getVisibleText, navigateTo, tap, typeInto } from '../support/interactions';
import { recordMovement } from '../support/movement-steps';
import { createTestApp } from '../support/test-app';
import { addMovements, addStockedShelf } from '../support/test-database';

let app;
beforeEach(async () => {
  app = await createTestApp();
});

test('Home shows the profit as a share of sales', async () => {
  const shelf = await addStockedShelf(app.database);
  await addMovements(app.database, { type: 'sale', ...shelf, quantity: 3 });

  await app.launch();

  expect(screen.getByText('30% of sales')).toBeOnTheScreen();
});

describe('after setting up, recording and restarting', () => {
  beforeEach(async () => {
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
  });

  test('Home shows the stock and the money', () => {
    for (const figure of [
      'Sales this month: $300.00',
      'Profit: $90.00',
      'Shops owe you: $240.00',
      'On hand: 10',
      'At shops: 7',
    ]) {
      expect(screen.getByLabelText(figure)).toBeOnTheScreen();
    }
  });

  test('the shop shows its shelf', async () => {
    await navigateTo('/shops/1');

    expect(getVisibleText()).toContain(
      '7 units · $700.00 at selling price | Fig candle | 12 delivered · 3 sold · 2 returned | 7',
    );
  });

  test('the product shows its stock, margin and units sold', async () => {
    await navigateTo('/shops/1');
    await tap('Fig candle');

    expect(getVisibleText()).toMatch(
      /On hand \| 10 \| At shops \| 7.*\$50.00 · 50% \| Sold to date \| 3 pcs/,
    );
  });
});
