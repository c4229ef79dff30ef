import { screen } from '@testing-library/react-native';

import { countActiveRecords } from '@/db/repos/free-limits';

import { tap, typeInto } from '../support/interactions';
import { addShops } from '../support/premium-steps';
import { createTestApp } from '../support/test-app';
import { addProduct, addShop } from '../support/test-database';

const BUY_YEARLY = 'Buy yearly for $29.99';

let app;

beforeEach(async () => {
  app = await createTestApp();
  await addShops(app.database, 2);
});

async function saveShopThroughLink() {
  await app.launch('/shops/new');
  await typeInto('Shop name', 'Shop 3');
  await typeInto('Commission', '20');
  await tap('Save shop');
}

test('a free limit stops a shop that is added through a deep link', async () => {
  await saveShopThroughLink();

  expect(app.getPathname()).toBe('/paywall');
  expect(await countActiveRecords(app.database, 'shops')).toBe(2);
});

test('a free limit lets the typed shop save after a purchase', async () => {
  await saveShopThroughLink();

  await tap(BUY_YEARLY);

  expect(await countActiveRecords(app.database, 'shops')).toBe(3);
});

test('a free limit stops a shop from being unarchived', async () => {
  const shopId = await addShop(app.database, { archived: true });
  await app.launch(`/shops/${shopId}/edit`);

  await tap('Unarchive');

  expect(app.getPathname()).toBe('/paywall');
  expect(await countActiveRecords(app.database, 'shops')).toBe(2);
});

test('the Paywall names the product limit at 30 products', async () => {
  for (let index = 1; index <= 30; index += 1) await addProduct(app.database, { name: `Product ${index}` });
  await app.launch('/products');

  await tap('New product');

  expect(screen.getByText(/The free plan holds 30 active products/)).toBeOnTheScreen();
});
