import { RECORD_TABLES } from '@/db/tables';

import { openTestDatabase } from '../support/test-database';

test('lists every table of the schema except settings', async () => {
  const database = await openTestDatabase();

  const tables = await database.getAll(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT IN ('settings', 'sqlite_sequence')",
  );

  expect([...RECORD_TABLES].sort()).toEqual(tables.map((table) => table.name).sort());
});

test.each(RECORD_TABLES)('lists %s after the tables that it references', async (table) => {
  const database = await openTestDatabase();

  const references = await database.getAll('SELECT "table" FROM pragma_foreign_key_list(?)', [table]);

  expect(RECORD_TABLES.slice(0, RECORD_TABLES.indexOf(table) + 1)).toEqual(
    expect.arrayContaining(references.map((reference) => reference.table)),
  );
});
