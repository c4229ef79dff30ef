import { screen } from '@testing-library/react-native';

import { openNodeDriver } from '../../dev/node/sqlite-driver';
import { seedDatabase } from '../../dev/bench/seed-data';
import { chooseOption, navigateTo, queryControls, tap, typeInto } from '../support/interactions';
import { createTestApp } from '../support/test-app';
import { openTestDatabase, WRITE_CONTEXT } from '../support/test-database';

// Every render of a form field calls useController, so its calls show which fields rendered.
const mockRenderedFields = [];
jest.mock('react-hook-form', () => {
  const original = jest.requireActual('react-hook-form');
  return {
    ...original,
    useController: (options) => {
      mockRenderedFields.push(options.name);
      return original.useController(options);
    },
  };
});

const SEED_TIMEOUT_MS = 900_000;
const MAX_MOUNTED_ROWS = 40;
const RESTOCK_FORM = '/movements/new?type=restock&shopId=1';
const SALE_FORM = '/movements/new?type=sale&shopId=1';
const driver = openNodeDriver(':memory:');
let app;

beforeAll(async () => {
  await seedDatabase(await openTestDatabase(driver), 'large', 1, WRITE_CONTEXT);
}, SEED_TIMEOUT_MS);

beforeEach(async () => {
  app = await createTestApp({ driver, isPremium: true });
  await app.launch('/settings/privacy');
  app.statements.length = 0;
});

/** Returns the query plan lines of the statements that the app has run on `movements`. */
async function listPlanLines(sqlPattern = /\bmovement(s|_effects)\b/) {
  const queries = app.statements.filter(({ sql }) => sqlPattern.test(sql));
  const plans = await Promise.all(
    queries.map(({ sql, parameters }) => driver.getAll(`EXPLAIN QUERY PLAN ${sql}`, parameters)),
  );
  expect(plans).not.toHaveLength(0);
  return plans.flat().map(({ detail }) => detail);
}

async function addLines(lineCount) {
  await tap('Add products');
  const names = screen
    .getAllByRole('checkbox')
    .slice(0, lineCount)
    .map((row) => row.props.accessibilityLabel.split(', ')[0]);
  for (const name of names) await tap(name);
  await tap(/^Add \d+ products?$/);
  return names;
}

describe('statements', () => {
  test.each([
    ['/', 13],
    ['/shops', 5],
    ['/products', 1],
    ['/movements', 4],
    ['/reports', 5],
    ['/shops/1', 6],
    ['/products/1', 3],
    [SALE_FORM, 4],
    ['/shops/1/visit', 12],
    ['/shops/1/statement', 5],
  ])('%s loads with at most %i statements', async (url, maxCount) => {
    await navigateTo(url);

    expect(app.statements.length).toBeLessThanOrEqual(maxCount);
  });

  test('a save runs as many statements for five lines as for one', async () => {
    const counts = [];
    for (const lineCount of [1, 5]) {
      await navigateTo(SALE_FORM);
      await addLines(lineCount);
      app.statements.length = 0;
      await tap('Save sale');
      counts.push(app.statements.length);
    }

    expect(counts).toEqual([11, 11]);
  });

  test('a save refetches nothing for the tabs that are not visible', async () => {
    for (const url of ['/', '/shops', '/products', '/reports', '/movements', '/settings/privacy', SALE_FORM])
      await navigateTo(url);
    await addLines(1);

    await tap('Save sale');

    const afterCommit = app.statements.slice(app.statements.findLastIndex(({ sql }) => sql === 'COMMIT') + 1);
    expect(afterCommit.map(({ sql }) => sql)).toEqual([expect.stringMatching(/FROM settings$/)]);
  });
});

describe('query plans', () => {
  test.each(['/', '/shops', '/products', '/reports'])(
    '%s sums movements from indexes, never from the table',
    async (url) => {
      await navigateTo(url);

      const scans = (await listPlanLines()).filter((line) => line.startsWith('SCAN movements'));
      // The latest movements are the one scan that reads rows, and it stops after five.
      expect(
        scans.filter((line) => !line.includes('COVERING INDEX') && !line.endsWith('INDEX movements_by_date')),
      ).toEqual([]);
    },
  );

  test.each(['/shops/1', '/products/1', '/shops/1/statement', '/shops/1/visit', SALE_FORM])(
    '%s never scans all movements',
    async (url) => {
      await navigateTo(url);

      expect((await listPlanLines()).filter((line) => line.startsWith('SCAN movements'))).toEqual([]);
    },
  );

  test('a save never scans all movements', async () => {
    await navigateTo(SALE_FORM);
    await addLines(2);

    await tap('Save sale');

    expect((await listPlanLines()).filter((line) => line.startsWith('SCAN movements'))).toEqual([]);
  });

  test('history pages come in index order under every filter', async () => {
    await navigateTo('/movements');

    await chooseOption('Dates', 'This year');
    await chooseOption('Type', 'Sale');
    for (const filterLabel of ['Product', 'Shop']) {
      await tap(filterLabel);
      await tap(screen.getAllByRole('radio')[1].props.accessibilityLabel);
    }

    expect(
      (await listPlanLines(/ORDER BY date DESC/)).filter((line) => line.includes('TEMP B-TREE')),
    ).toEqual([]);
  });
});

describe('rendering', () => {
  // Every seeded name ends in its number.
  const countRows = () => queryControls(/^\S+ \S+ \d+(,|$)/).length;

  test.each([
    ['the Shops list', '/shops', []],
    ['the Products list', '/products', []],
    ['the Movements list', '/movements', []],
    ['Shop detail', '/shops/1', []],
    ['the product picker', RESTOCK_FORM, ['Add products']],
    ['the shop picker', RESTOCK_FORM, ['Shop']],
    ['the product filter', '/movements', ['Product']],
  ])(`%s mounts at most ${MAX_MOUNTED_ROWS} rows`, async (_name, url, taps) => {
    await navigateTo(url);
    const coveredRowCount = taps.length > 0 ? countRows() : 0;

    for (const name of taps) await tap(name);

    expect(countRows() - coveredRowCount).toBeGreaterThan(5);
    expect(countRows() - coveredRowCount).toBeLessThanOrEqual(MAX_MOUNTED_ROWS);
  });

  test('typing in one line of the Movement form renders no other line', async () => {
    await navigateTo(SALE_FORM);
    const [, secondName] = await addLines(3);
    mockRenderedFields.length = 0;

    await typeInto(`Quantity of ${secondName}`, '2');
    await typeInto(`Unit price of ${secondName}`, '9.50');

    expect(new Set(mockRenderedFields)).toEqual(new Set(['lines.1.quantity', 'lines.1.unitPrice']));
  });
});
