import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { listShops } from '@/db/repos/shops';

import { getControl, getVisibleText, queryControls, tap, typeInto } from '../support/interactions';
import { createTestApp } from '../support/test-app';
import { addShop, addStockedShelf } from '../support/test-database';

let app;
beforeEach(async () => {
  app = await createTestApp();
});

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
