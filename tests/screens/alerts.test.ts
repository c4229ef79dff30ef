import { getVisibleText, tap } from '../support/interactions';
import { addMovements, addProduct, addStockedShelf } from '../support/test-database';
import { createStockedApp } from '../support/visit-steps';

const addSale = (app, values) => addMovements(app.database, { type: 'sale', ...app.shelf, ...values });
const addLowProduct = (app) => addProduct(app.database, { name: 'Oat soap', openingOnHand: 0 });

it('hides "Needs attention" when there is nothing in it', async () => {
  await (await createStockedApp()).launch('/');
  expect(getVisibleText()).not.toContain('Needs attention');
});

it.each([
  ['Shop A has not paid', '/shops/1/statement', (app) => addSale(app, { quantity: 1, date: '2026-12-01' })],
  ['Sold out at Shop A', '/shops/1/visit', (app) => addSale(app, { quantity: 10 })],
  ['1 product is low', '/products', addLowProduct],
])('leads from "%s" to %s', async (title, expectedPathname, addCause) => {
  const app = await createStockedApp();
  await addCause(app);
  await app.launch('/');
  await tap(title);
  expect(app.getPathname()).toBe(expectedPathname);
});

it('leads from the backup reminder to the backup screen', async () => {
  const app = await createStockedApp({ isPremium: true });
  app.services.clock.setNow(new Date(2027, 2, 5, 12));
  await app.launch('/');
  await tap('Back up your records');
  expect(app.getPathname()).toBe('/data');
});

it('reaches the alerts that Home has no room for', async () => {
  const app = await createStockedApp();
  await addLowProduct(app);
  for (const name of ['Shop B', 'Shop C', 'Shop D']) {
    const shelf = await addStockedShelf(app.database, { date: '2026-11-01', shop: { name } });
    await addSale(app, { ...shelf, quantity: 1, date: '2026-12-01' });
  }
  await app.launch('/');
  await tap('See all 4');
  await tap('1 product is low');
  expect(getVisibleText()).toContain('Oat soap');
  expect(getVisibleText()).not.toContain('Fig candle');
});
