import { openNodeDriver } from '../../dev/node/sqlite-driver';
import { createFailingDriver } from '../support/failing-driver';
import { getVisibleText, tap, typeInto } from '../support/interactions';
import { addLine } from '../support/movement-steps';
import { createTestApp } from '../support/test-app';
import { addMovements, addStockedShelf, dumpDatabase } from '../support/test-database';

async function countShelf() {
  await typeInto('Fig candle on the shelf', '5');
  await tap('Review visit');
  await tap(/^Paid in full/);
}

test.each([
  ['Save shop', '/shops/1/edit', () => typeInto('City', 'Bend')],
  ['Save product', '/products/1/edit', () => typeInto('Selling price', '120')],
  ['Save sale', '/movements/new?type=sale', () => addLine('Fig candle', '2')],
  ['Save restock', '/movements/1', () => typeInto('Quantity of Fig candle', '11')],
  ['Save', '/payments/new?shopId=1', () => typeInto('Amount received', '10')],
  ['Save visit', '/shops/1/visit', countShelf],
])(
  'when any one statement of "%s" fails, the screen says so and the next tap can still save',
  async (saveLabel, url, fillForm) => {
    const driver = createFailingDriver(openNodeDriver(':memory:'));
    const app = await createTestApp({ driver });
    const shelf = await addStockedShelf(app.database);
    await addMovements(app.database, { type: 'sale', ...shelf, quantity: 3 });
    await app.launch(url);
    await fillForm();
    const formPathname = app.getPathname();
    const initialRows = await dumpDatabase(app.database);

    let failureCount = 0;
    for (; ; failureCount += 1) {
      driver.failStatement(failureCount);
      await tap(saveLabel);
      const hasFailed = driver.stopFailing();
      if (!hasFailed || app.getPathname() !== formPathname) break;
      expect(getVisibleText()).toContain('nothing was changed');
      expect(await dumpDatabase(app.database)).toEqual(initialRows);
    }

    expect(failureCount).toBeGreaterThan(3);
    expect(await dumpDatabase(app.database)).not.toEqual(initialRows);
  },
);
