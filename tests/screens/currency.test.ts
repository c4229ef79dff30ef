import { screen } from '@testing-library/react-native';

import { getSettings } from '@/db/repos/settings';

import { openSettings, tap, typeInto } from '../support/interactions';
import { createTestApp } from '../support/test-app';
import { addMovements, addProduct, addStockedShelf } from '../support/test-database';

let app;

beforeEach(async () => {
  app = await createTestApp({ isPremium: true });
});

test('shows a live example before saving', async () => {
  await app.launch('/settings/currency');

  await typeInto('Symbol', '฿');
  await tap('3');

  expect(screen.getByText('฿1,250.000')).toBeOnTheScreen();
});

test('saves a suggested symbol', async () => {
  await app.launch('/settings/currency');

  await tap('¥');
  await tap('Save');

  expect((await getSettings(app.database)).currencySymbol).toBe('¥');
});

test('keeps the value of sales on Home when the decimals change', async () => {
  const shelf = await addStockedShelf(app.database);
  await addMovements(app.database, { type: 'sale', ...shelf, quantity: 1 });
  await openSettings(app);
  await tap('Currency');

  await tap('0');
  await tap('Save');
  await tap('Back');

  expect(screen.getByLabelText('Sales this month: $100')).toBeOnTheScreen();
});

test('names the record that would lose digits', async () => {
  await addProduct(app.database, { sellPrice: 1250 });
  await app.launch('/settings/currency');

  await tap('0');
  await tap('Save');

  expect(screen.getByText(/“Fig candle” has an amount of \$12\.50/)).toBeOnTheScreen();
});

test.each([
  ['dollars', 'Use 5 characters or fewer'],
  ['$1', 'Leave out digits'],
])('explains why the symbol %s is refused', async (symbol, expectedMessage) => {
  await app.launch('/settings/currency');

  await typeInto('Symbol', symbol);
  await tap('Save');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});
