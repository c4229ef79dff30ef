import { countMovements, getMovementPage } from '@/db/repos/movement-history';
import { addDays } from '@/lib/dates';

import { addMovements, addStockedShelf, openTestDatabase, TODAY } from '../support/test-database';

const SALE_COUNT = 120;
let database;
let shelf;

beforeAll(async () => {
  database = await openTestDatabase();
  shelf = await addStockedShelf(database, {
    quantity: 200,
    date: '2026-01-01',
    product: { openingOnHand: 200 },
  });
  await addStockedShelf(database, { shop: { name: 'Shop B' }, product: { name: 'Oat soap' } });
  // The dates cycle, so that id order differs from date order and pages end inside a day.
  const sales = Array.from({ length: SALE_COUNT }, (_, index) => ({
    type: 'sale',
    ...shelf,
    quantity: 1,
    date: addDays(TODAY, -(index % 4)),
  }));
  await addMovements(database, ...sales);
});

async function listAllPages(filter) {
  const entries = [];
  let cursor = null;
  do {
    const page = await getMovementPage(database, filter, cursor);
    entries.push(...page.entries);
    cursor = page.nextCursor;
  } while (cursor);
  return entries;
}

test('pages return every movement once, newest first', async () => {
  const expectedRows = await database.getAll('SELECT id FROM movements ORDER BY date DESC, id DESC');

  expect((await listAllPages({})).map((entry) => Number(entry.id))).toEqual(
    expectedRows.map((row) => row.id),
  );
});

test.each([
  [{ type: 'restock' }, 2],
  [{ shopId: '2' }, 1],
  [{ productId: '1', type: 'sale' }, SALE_COUNT],
  [{ shopId: '1', range: { from: '2027-01-26', to: '2027-01-27' } }, SALE_COUNT / 2],
])('the filter %j pages and counts %i movements', async (filter, expectedCount) => {
  expect(await listAllPages(filter)).toHaveLength(expectedCount);
  expect(await countMovements(database, filter)).toBe(expectedCount);
});
