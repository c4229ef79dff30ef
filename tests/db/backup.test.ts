import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';

import { markBackedUp, ROWS_PER_FILE, writeBackup, writePreRestoreBackup } from '@/db/backup/write-backup';
import { deleteMovement } from '@/db/repos/movements';
import { createPayment } from '@/db/repos/payments';
import { listProducts } from '@/db/repos/products';
import { getSettings, updateSettings } from '@/db/repos/settings';
import { deleteShop, listShops } from '@/db/repos/shops';
import { RECORD_TABLES } from '@/db/tables';
import { FileError } from '@/lib/errors';
import { collectBytes } from '@/lib/files';
import { normalizeText } from '@/lib/text';

import { openNodeDriver } from '../../dev/node/sqlite-driver';
import { BACKUP_TIMESTAMP, createBackupFile, editArchive, restoreBackupFile } from '../support/export-files';
import {
  addMovements,
  addProduct,
  addShop,
  addStockedShelf,
  dumpDatabase,
  openTestDatabase,
  runWrite,
  TODAY,
  WRITE_CONTEXT,
} from '../support/test-database';

const HOSTILE_FRAGMENTS = [
  '"',
  "'",
  ',',
  ';',
  '\t',
  '\r',
  '\n',
  '\r\n',
  ' ',
  '=',
  '+',
  '-',
  '@',
  '＝',
  '0',
  '17',
  '1e5',
  '\\',
  '\uFEFF',
  '\u2028',
  '😀',
  'น้ำ',
  '商品',
  'null',
  '[1]',
];
const hostileText = fc.oneof(
  fc.string({ unit: fc.constantFrom(...HOSTILE_FRAGMENTS), maxLength: 6 }),
  fc.string({ unit: 'binary', maxLength: 20 }),
);

let source;
let target;
beforeEach(async () => {
  source = await openTestDatabase();
  target = await openTestDatabase();
});

async function copySourceToTarget() {
  await restoreBackupFile(target, await createBackupFile(source));
  await markBackedUp(source, BACKUP_TIMESTAMP);
}

async function dumpSorted(database) {
  const dump = await dumpDatabase(database);
  dump.sqlite_sequence.sort((first, second) => first.name.localeCompare(second.name));
  return dump;
}

async function expectEqualDatabases() {
  expect(await dumpSorted(target)).toEqual(await dumpSorted(source));
}

test.each(['integer', 'real'])('preserves any records, with numbers bound as %s', async (numberBinding) => {
  const shelfArbitrary = fc.record({
    name: hostileText.filter((text) => normalizeText(text) !== ''),
    note: fc.option(hostileText),
    price: fc.integer({ min: 0, max: 99_999_999 }),
    adjustment: fc.integer({ min: -999_999_999_999_999, max: -1 }),
  });
  target = await openTestDatabase(openNodeDriver(':memory:', numberBinding));

  await fc.assert(
    fc.asyncProperty(
      fc.array(shelfArbitrary, { minLength: 1, maxLength: 4 }),
      hostileText,
      async (shelves, currencySymbol) => {
        source = await openTestDatabase(openNodeDriver(':memory:', numberBinding));
        await updateSettings(source, { currencySymbol });
        for (const { name, note, price, adjustment } of shelves) {
          const shelf = await addStockedShelf(source, {
            shop: { name, phone: note },
            product: { name, sellPrice: price },
          });
          await addMovements(source, { type: 'sale', ...shelf, quantity: 1 });
          // Written directly, so that the text is not normalized and may be empty.
          await source.run('UPDATE movements SET note = ? WHERE shop_id = ?', [note, shelf.shopId]);
          const payment = {
            shopId: shelf.shopId,
            kind: 'adjustment',
            amount: adjustment,
            date: TODAY,
            note: name,
          };
          await runWrite(source, (transaction, context) => createPayment(transaction, payment, context));
        }

        await copySourceToTarget();

        await expectEqualDatabases();
      },
    ),
    { seed: 20270128, numRuns: 100 },
  );
});

test('preserves a row of every table', async () => {
  const shelf = await addStockedShelf(source);
  await addMovements(source, { type: 'sale', ...shelf, quantity: 1 });
  await source.execute(`
    INSERT INTO shop_prices VALUES (1, 1, 900);
    INSERT INTO payments VALUES (1, 2, 1, 'payment', 500, '${TODAY}', NULL, '${BACKUP_TIMESTAMP}', '${BACKUP_TIMESTAMP}');
    INSERT INTO visits VALUES (1, 2, 1, '${TODAY}', 2, '${BACKUP_TIMESTAMP}');
    INSERT INTO stock_counts VALUES (1, 1, 12, 11);
    INSERT INTO sale_corrections VALUES (1, 1, 1, 1, 900, 500, 2000, '${TODAY}');
    INSERT INTO visit_draft_entries (shop_id, product_id, expected_quantity, refill_quantity, returned_quantity, lost_quantity)
      VALUES (1, 1, 11, 3, 0, 0);
    INSERT INTO import_profiles (shop_id, column_mapping, amount_type) VALUES (1, '{"product":"Item"}', 'payout');
    INSERT INTO import_product_matches VALUES (1, '0017', 1);
    INSERT INTO reported_sales (batch_id, movement_id, parent_id, type, shop_id, product_id, from_date, to_date, unit_count)
      VALUES (2, 2, NULL, 'sale', 1, 1, '${TODAY}', '${TODAY}', 1), (2, 2, 1, 'sale', 1, 1, '${TODAY}', '${TODAY}', 1);`);

  await copySourceToTarget();

  const dump = await dumpDatabase(target);
  expect(RECORD_TABLES.filter((table) => dump[table].length === 0)).toEqual([]);
  await expectEqualDatabases();
});

test('preserves a table that spans several files', async () => {
  const productId = await addProduct(source);
  const movements = Array.from({ length: ROWS_PER_FILE * 2 + 2 }, (_, index) => ({
    type: 'adjust',
    productId,
    quantity: index + 1,
  }));
  await addMovements(source, ...movements);
  await runWrite(source, (transaction, context) => deleteMovement(transaction, '7', context));

  await copySourceToTarget();

  await expectEqualDatabases();
});

test('does not reuse the id of a row that was deleted before the backup', async () => {
  await addShop(source);
  const deletedId = await addShop(source);
  await runWrite(source, (transaction) => deleteShop(transaction, deletedId));

  await copySourceToTarget();

  expect(await addShop(target)).toBe('3');
});

test('replaces the records that were on the phone', async () => {
  await addShop(source, { name: 'From the backup' });
  await addStockedShelf(target);

  await copySourceToTarget();

  await expectEqualDatabases();
});

test('keeps the schema and its indexes', async () => {
  const selectSchema = 'SELECT name, sql FROM sqlite_schema ORDER BY name';

  await copySourceToTarget();

  expect(await target.getAll(selectSchema)).toEqual(await source.getAll(selectSchema));
});

test('restores the currency with the amounts, so 1500 at 0 decimals is not 15.00', async () => {
  await updateSettings(source, { currencySymbol: '¥', currencyDecimals: 0 });
  await addProduct(source, { sellPrice: 1500 });

  await copySourceToTarget();

  expect(await listProducts(target)).toMatchObject([{ sellPrice: 1500 }]);
  expect(await getSettings(target)).toMatchObject({ currencySymbol: '¥', currencyDecimals: 0 });
});

test.each([true, false])("keeps the phone's Premium status of %s", async (premiumActive) => {
  await updateSettings(source, { premiumActive: !premiumActive });
  await updateSettings(target, { premiumActive });

  await copySourceToTarget();

  expect(await getSettings(target)).toMatchObject({ premiumActive });
});

test('counts restored records as backed up on the date of the file', async () => {
  await addShop(source);
  await addShop(target);

  await copySourceToTarget();

  expect(await getSettings(target)).toMatchObject({
    lastBackupAt: BACKUP_TIMESTAMP,
    firstChangeSinceBackupAt: null,
  });
});

test('does not count records from a pre-restore backup as backed up', async () => {
  await addShop(source);
  const bytes = await collectBytes((write) =>
    writePreRestoreBackup(source, { timestamp: BACKUP_TIMESTAMP, write }),
  );

  await restoreBackupFile(target, bytes);

  expect(await getSettings(target)).toMatchObject({
    lastBackupAt: null,
    firstChangeSinceBackupAt: WRITE_CONTEXT.timestamp,
  });
});

test('restores a backup that was unpacked and zipped again inside a directory', async () => {
  await addShop(source);
  const bytes = editArchive(await createBackupFile(source), (entries) => {
    for (const [name, content] of Object.entries(entries)) {
      delete entries[name];
      entries[`Backup/${name}`] = content;
      entries[`__MACOSX/Backup/._${name}`] = new Uint8Array([0, 5, 22, 7]);
    }
  });

  await restoreBackupFile(target, bytes);

  expect(await listShops(target)).toHaveLength(1);
});

test('holds the manifest and one CSV file for each short table', async () => {
  const fileNames = Object.keys(unzipSync(await createBackupFile(source)));

  expect(fileNames).toEqual([...RECORD_TABLES, 'manifest'].map((name) => `${name}.csv`));
});

test('protects text from being read as a formula', async () => {
  await addShop(source, { name: '=1+1' });

  expect(strFromU8(unzipSync(await createBackupFile(source))['shops.csv'])).toContain(`1,"'=1+1",`);
});

test('rejects with the error of a failed write', async () => {
  const error = new FileError('writeFailed');
  const write = jest
    .fn()
    .mockImplementationOnce(() => undefined)
    .mockImplementationOnce(() => {
      throw error;
    });

  await expect(writeBackup(source, { timestamp: BACKUP_TIMESTAMP, write })).rejects.toBe(error);
});
