import { screen } from '@testing-library/react-native';

import { createTheme } from '@/constants/theme';

import { chooseOption, getControl, getVisibleText, tap } from '../support/interactions';
import { createTestApp } from '../support/test-app';
import { addMovements, addShop, addStockedShelf } from '../support/test-database';

test('check 6: adding a third shop on the free tier opens the Paywall', async () => {
  const app = await createTestApp();
  await addShop(app.database, { name: 'Shop A' });
  await addShop(app.database, { name: 'Shop B' });
  await app.launch('/shops');

  await tap('New shop');

  expect(app.getPathname()).toBe('/paywall');
  expect(screen.getByText(/The free plan holds 2 active shops/)).toBeOnTheScreen();
});

test('check 8: Thai applies at once and persists after a restart', async () => {
  const app = await createTestApp();
  await app.launch();
  await tap('Settings');

  await chooseOption('Language', 'ไทย');

  expect(screen.getByText('การตั้งค่า')).toBeOnTheScreen();
  expect(getVisibleText().replaceAll('Tallyshelf', '')).not.toMatch(/[A-Za-z]/);
  await tap('ย้อนกลับ');
  expect(getControl('ร้านค้า')).toBeOnTheScreen();
  await app.launch();
  expect(getControl('ร้านค้า')).toBeOnTheScreen();
});

test('check 9: the rose theme applies to other screens and persists after a restart', async () => {
  const roseBackground = { backgroundColor: createTheme('light', 'rose').colors.accent };
  const app = await createTestApp();
  await app.launch();
  expect(getControl('Add shop')).not.toHaveStyle(roseBackground);
  await tap('Settings');

  await tap('Rose');

  await tap('Back');
  expect(getControl('Add shop')).toHaveStyle(roseBackground);
  await app.launch();
  expect(getControl('Add shop')).toHaveStyle(roseBackground);
});

test('check 11: offline with Premium cached, last month shows and Refresh status reports a network error', async () => {
  const app = await createTestApp({ isPremium: true });
  const shelf = await addStockedShelf(app.database, { date: '2026-12-01' });
  await addMovements(app.database, { type: 'sale', ...shelf, quantity: 3, date: '2026-12-15' });
  app.services.connectivity.setMode('offline');
  await app.launch('/reports');

  await chooseOption('Period', 'Last month');
  expect(screen.getByLabelText('Revenue: $300.00')).toBeOnTheScreen();

  await tap('Home');
  await tap('Settings');
  await tap('Refresh status');
  expect(screen.getByText(/Check your internet connection/)).toBeOnTheScreen();
  expect(screen.getByText('Premium, yearly')).toBeOnTheScreen();
});
