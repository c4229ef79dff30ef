import { getAlertOverview } from '@/db/repos/alerts';
import { countMovements } from '@/db/repos/movement-history';
import { MOVEMENT_TYPES } from '@/lib/model';

import { loadSampleData } from '../../dev/sample-data';
import { dumpDatabase, openTestDatabase, WRITE_CONTEXT } from '../support/test-database';

async function openSampleDatabase(overrides = {}) {
  const database = await openTestDatabase();
  await loadSampleData(database, { ...WRITE_CONTEXT, ...overrides });
  return database;
}

it('writes the same rows every time', async () => {
  expect(await dumpDatabase(await openSampleDatabase())).toEqual(
    await dumpDatabase(await openSampleDatabase()),
  );
});

it('has every movement type', async () => {
  const database = await openSampleDatabase();
  for (const type of MOVEMENT_TYPES) expect(await countMovements(database, { type })).toBeGreaterThan(0);
});

it('has a sale this month on the first day of a month', async () => {
  const today = '2027-03-01';
  const database = await openSampleDatabase({ today });
  expect(await countMovements(database, { type: 'sale', range: { from: today, to: today } })).toBeGreaterThan(
    0,
  );
});

it('has an overdue shop, low stock and a sold-out shelf', async () => {
  const { alerts } = await getAlertOverview(await openSampleDatabase(), WRITE_CONTEXT);
  expect(new Set(alerts.map((alert) => alert.kind))).toEqual(
    new Set(['overdueBalance', 'lowStock', 'soldOut']),
  );
});
