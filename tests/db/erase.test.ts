import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { eraseRecords } from '@/db/erase';
import { getSettings, updateSettings } from '@/db/repos/settings';

import { openNodeDriver } from '../../dev/node/sqlite-driver';
import { addStockedShelf, dumpDatabase, openTestDatabase } from '../support/test-database';

let directory;
let database;

beforeEach(async () => {
  directory = mkdtempSync(path.join(tmpdir(), 'tallyshelf-erase-'));
  database = await openTestDatabase(openNodeDriver(path.join(directory, 'records.db')));
  await addStockedShelf(database, { shop: { name: 'Confidential shop' } });
});

afterEach(async () => {
  await database.close();
  rmSync(directory, { recursive: true });
});

function listFilesContaining(text) {
  return readdirSync(directory).filter((name) => readFileSync(path.join(directory, name)).includes(text));
}

test('leaves the database as on first run', async () => {
  await database.execute(`
    INSERT INTO visit_draft_entries (shop_id, product_id, expected_quantity, refill_quantity, returned_quantity, lost_quantity)
    VALUES (1, 1, 12, 0, 0, 0)`);
  await updateSettings(database, { lastShopId: '1', lastBackupAt: '2027-01-01T00:00:00.000Z' });

  await eraseRecords(database);

  const firstRunDump = await dumpDatabase(await openTestDatabase());
  expect(await dumpDatabase(database)).toEqual({ ...firstRunDump, sqlite_sequence: expect.any(Array) });
});

test('keeps Premium and the preferences', async () => {
  const keptSettings = { premiumActive: true, premiumExpiresAt: '2028-01-01T00:00:00.000Z', language: 'th' };
  await updateSettings(database, keptSettings);

  await eraseRecords(database);

  expect(await getSettings(database)).toMatchObject(keptSettings);
});

test('leaves no erased text in the database file or its log', async () => {
  expect(listFilesContaining('Confidential shop')).not.toEqual([]);

  await eraseRecords(database);

  expect(listFilesContaining('Confidential shop')).toEqual([]);
});
