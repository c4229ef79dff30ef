import { copyFileSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { countRows } from '@/db/backup/table-info';
import { getReceivableBalances, sumReceivableBalances } from '@/db/repos/receivable-balances';
import { getReport } from '@/db/repos/reports';
import { getStockTotals } from '@/db/repos/stock';
import { ALL_TIME } from '@/lib/dates';

import { openNodeDriver } from '../../dev/node/sqlite-driver';
import { restoreBackupFile } from '../support/export-files';
import { createTemporaryPath } from '../support/temporary-files';
import { openTestDatabase } from '../support/test-database';

const FIXTURE_DIRECTORY = path.join(__dirname, '..', 'fixtures', 'format-1');

function openStoredDatabase() {
  const copyPath = createTemporaryPath();
  copyFileSync(path.join(FIXTURE_DIRECTORY, 'tallyshelf.db'), copyPath);
  return openTestDatabase(openNodeDriver(copyPath));
}

async function restoreStoredBackup() {
  const database = await openTestDatabase();
  await restoreBackupFile(database, new Uint8Array(readFileSync(path.join(FIXTURE_DIRECTORY, 'backup.zip'))));
  return database;
}

const readSchema = (database) => database.getAll('SELECT name, sql FROM sqlite_schema ORDER BY name');

describe.each([
  ['database', openStoredDatabase],
  ['backup', restoreStoredBackup],
])('a version 1 %s', (_name, openFixture) => {
  let database;
  beforeAll(async () => {
    database = await openFixture();
  });

  test('has all of its records', async () => {
    expect(await countRows(database)).toMatchObject({ shops: 7, products: 25, movements: 1895, visits: 6 });
  });

  test('has its stock', async () => {
    expect(await getStockTotals(database)).toEqual({ unitsOnHand: 488, unitsAtShops: 670 });
  });

  test('has its sales', async () => {
    expect((await getReport(database, ALL_TIME)).totals).toMatchObject({
      revenue: 2_673_250,
      costOfGoodsSold: 875_530,
      commission: 814_881,
    });
  });

  test('has its receivable balance', async () => {
    expect(sumReceivableBalances(await getReceivableBalances(database))).toBe(234_189);
  });

  test('ends with the same schema as a new database', async () => {
    expect(await readSchema(database)).toEqual(await readSchema(await openTestDatabase()));
  });
});
