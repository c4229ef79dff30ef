import { screen } from '@testing-library/react-native';

import { parseCsv } from '../support/export-files';
import { getControl, navigateTo, queryControls, tap } from '../support/interactions';
import { recordMovement } from '../support/movement-steps';
import { createTestApp } from '../support/test-app';
import { addMovements, addShop, addStockedShelf } from '../support/test-database';

test('check 4: a sale of 3 at 100.00, cost 50.00 and 20% shows in the report of this month', async () => {
  const app = await createTestApp();
  await addStockedShelf(app.database, {
    shop: { commissionBasisPoints: 2000 },
    product: { costPrice: 5000, sellPrice: 10000 },
  });
  await app.launch();

  await recordMovement('Sale', '3', 'Save sale');
  await tap('Reports');

  for (const card of [
    'Revenue: $300.00',
    'Cost of goods sold: $150.00',
    'Shop commission: $60.00',
    'Profit: $90.00',
    'Units sold: 3',
  ]) {
    expect(screen.getByLabelText(card)).toBeOnTheScreen();
  }
});

test('check 7: with Premium, exporting movements opens a CSV with a header row in the share sheet', async () => {
  const app = await createTestApp({ isPremium: true });
  await addStockedShelf(app.database);
  await app.launch('/reports');

  await tap('Export this report');
  await tap('Movements');
  await tap('Export CSV');

  const [file] = app.services.files.sharedFiles;
  expect(file).toMatchObject({
    name: 'Tallyshelf_Movements_2027-01-01_2027-01-28.csv',
    mimeType: 'text/csv',
  });
  expect(parseCsv(file.bytes)).toMatchObject([
    { Date: '2027-01-28', Type: 'Restock', Shop: 'Shop A', Product: 'Fig candle', Quantity: '12' },
  ]);
});

test('check 10: a shop with movements can only be archived, which hides it from pickers but not from reports', async () => {
  const app = await createTestApp();
  const shelf = await addStockedShelf(app.database, { quantity: 3 });
  await addMovements(app.database, { type: 'sale', ...shelf, quantity: 3 });
  await addShop(app.database, { name: 'Shop B' });
  await app.launch(`/shops/${shelf.shopId}/edit`);
  expect(queryControls(/^Delete/)).toEqual([]);

  await tap(/^Archive/);
  await tap(/^Archive/);

  await navigateTo('/movements/new');
  await tap('Shop');
  expect(getControl('Shop B')).toBeOnTheScreen();
  expect(queryControls('Shop A')).toEqual([]);
  await app.launch('/reports');
  expect(screen.getByLabelText('Revenue: $300.00')).toBeOnTheScreen();
  expect(getControl('1. Shop A')).toHaveTextContent(/\$300\.00.*Archived/);
});
