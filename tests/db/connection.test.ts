import { readFileSync } from 'node:fs';

import { SCHEMA_VERSION } from '@/db/migrations';
import { listShops } from '@/db/repos/shops';
import { NewerDatabaseError } from '@/lib/errors';

import { openNodeDriver } from '../../dev/node/sqlite-driver';
import { createTemporaryPath } from '../support/temporary-files';
import { addShop, openTestDatabase } from '../support/test-database';

test.each([
  ['journal_mode', 'wal'],
  ['synchronous', 2],
  ['foreign_keys', 1],
  ['user_version', SCHEMA_VERSION],
])('opening sets %s to %s', async (pragma, value) => {
  const database = await openTestDatabase(openNodeDriver(createTemporaryPath()));

  expect(await database.getOne(`PRAGMA ${pragma}`)).toEqual({ [pragma]: value });
});

test('every table is strict', async () => {
  const database = await openTestDatabase();

  const sql =
    "SELECT name FROM pragma_table_list WHERE type = 'table' AND NOT strict AND name NOT LIKE 'sqlite%'";
  expect(await database.getAll(sql)).toEqual([]);
});

test('a newer database is refused and its file is unchanged', async () => {
  const path = createTemporaryPath();
  const driver = openNodeDriver(path);
  await driver.execute(`CREATE TABLE future (id); PRAGMA user_version = ${SCHEMA_VERSION + 1}`);
  await driver.close();
  const originalBytes = readFileSync(path);

  await expect(openTestDatabase(openNodeDriver(path))).rejects.toThrow(NewerDatabaseError);

  expect(readFileSync(path).equals(originalBytes)).toBe(true);
});

test('a write that starts during a failing transaction is not rolled back with it', async () => {
  const database = await openTestDatabase();
  let concurrentWrite;

  const failingTransaction = database.transaction(async (transaction) => {
    concurrentWrite = addShop(database);
    await transaction.run('INSERT INTO missing_table VALUES (1)');
  });

  await expect(failingTransaction).rejects.toThrow('missing_table');
  await concurrentWrite;
  expect(await listShops(database)).toHaveLength(1);
});
