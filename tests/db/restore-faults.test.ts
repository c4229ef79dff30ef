import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';

import { readBackup } from '@/db/backup/read-backup';
import { restoreBackup } from '@/db/backup/restore-backup';
import { RECORD_TABLES } from '@/db/tables';
import { MAX_BACKUP_MEGABYTES } from '@/lib/backup/archive';
import { BackupError, OperationCancelledError } from '@/lib/errors';

import {
  createBackupFile,
  editArchive,
  editArchiveText,
  editTableWithChecksums,
  restoreBackupFile,
} from '../support/export-files';
import { addMovements, addStockedShelf, dumpDatabase, openTestDatabase } from '../support/test-database';

const FUZZ_OPTIONS = { seed: 20270128, numRuns: 400 };

let backupFile;
let database;
beforeEach(async () => {
  const source = await openTestDatabase();
  const shelf = await addStockedShelf(source, { shop: { email: 'hello@example.com' } });
  await addMovements(source, { type: 'sale', ...shelf, quantity: 3, note: 'ตลาด, "Sunday"' });
  backupFile = await createBackupFile(source);
  database = await openTestDatabase();
  await addStockedShelf(database, { shop: { name: 'On the phone' } });
});

/** Returns the error of a restore that fails, after checking that it changed nothing. */
async function getRestoreError(bytes) {
  const previousDump = await dumpDatabase(database);
  try {
    await restoreBackupFile(database, bytes);
    return null;
  } catch (error) {
    expect(error).toBeInstanceOf(BackupError);
    expect(await dumpDatabase(database)).toEqual(previousDump);
    return { reason: error.reason, ...error.details };
  }
}

describe('a file that is not an intact backup', () => {
  test.each([
    ['an empty file', new Uint8Array()],
    ['a CSV file', strToU8('Name,SKU\r\nFig candle,CND-01\r\n')],
    ['an unrelated ZIP file', zipSync({ 'xl/workbook.xml': strToU8('<workbook/>') })],
    ['a ZIP file with another manifest', zipSync({ 'manifest.csv': strToU8('Parcel,Weight\r\n1,2\r\n') })],
  ])('refuses %s', async (_, bytes) => {
    expect(await getRestoreError(bytes)).toEqual({ reason: 'notABackup' });
  });

  test.each([0.1, 0.5, 0.999])('refuses a backup truncated to %d of its length', async (fraction) => {
    const bytes = backupFile.slice(0, backupFile.length * fraction);

    expect(await getRestoreError(bytes)).toEqual({ reason: 'unreadableArchive' });
  });

  test.each(RECORD_TABLES)('names a missing %s table', async (table) => {
    const bytes = editArchive(backupFile, (entries) => delete entries[`${table}.csv`]);

    expect(await getRestoreError(bytes)).toEqual({ reason: 'missingFile', file: `${table}.csv` });
  });

  test('refuses a backup from a newer app', async () => {
    const bytes = editArchiveText(backupFile, 'manifest.csv', (text) =>
      text.replace(/formatVersion,\d+/, 'formatVersion,99'),
    );

    expect(await getRestoreError(bytes)).toEqual({ reason: 'newerVersion' });
  });

  test('names a table that was edited', async () => {
    const bytes = editArchiveText(backupFile, 'products.csv', (text) => text.replace('10000', '10001'));

    expect(await getRestoreError(bytes)).toEqual({ reason: 'damagedFile', file: 'products.csv' });
  });

  test('refuses a manifest whose currency decimals were edited', async () => {
    const bytes = editArchiveText(backupFile, 'manifest.csv', (text) =>
      text.replace('currencyDecimals,2', 'currencyDecimals,3'),
    );

    expect(await getRestoreError(bytes)).toEqual({ reason: 'damagedFile', file: 'manifest.csv' });
  });

  test('refuses a file past the size limit', async () => {
    const bytes = new Uint8Array(MAX_BACKUP_MEGABYTES * 1024 * 1024 + 1);

    expect(await getRestoreError(bytes)).toEqual({ reason: 'tooLarge', megabytes: MAX_BACKUP_MEGABYTES });
  });

  test('refuses an empty backup on a phone that has records', async () => {
    const bytes = await createBackupFile(await openTestDatabase());

    expect(await getRestoreError(bytes)).toEqual({ reason: 'emptyBackup' });
  });
});

describe('a backup with matching checksums', () => {
  test.each([
    [
      'an unknown column',
      'shops',
      'name_key',
      'name); DROP TABLE shops',
      { reason: 'damagedFile', file: 'shops.csv' },
    ],
    ['a missing row', 'movements', /2,2,sale.*\r\n/, '', { reason: 'damagedFile', file: 'movements.csv' }],
    [
      'a fractional quantity',
      'movements',
      'sale,1,1,3',
      'sale,1,1,1.5',
      { reason: 'invalidRow', file: 'movements.csv', row: 3 },
    ],
    [
      'an impossible date',
      'movements',
      "'2027-01-28",
      "'2027-02-30",
      { reason: 'invalidRow', file: 'movements.csv', row: 2 },
    ],
    [
      'a malformed email',
      'shops',
      'hello@example.com',
      'hello',
      { reason: 'invalidRow', file: 'shops.csv', row: 2 },
    ],
    ['an unknown type', 'movements', 'sale', 'gift', { reason: 'invalidRecords', file: 'movements.csv' }],
    [
      'an unknown product',
      'movements',
      'sale,1,1',
      'sale,1,9',
      { reason: 'invalidRecords', file: 'movements.csv' },
    ],
    [
      'negative shop stock',
      'movements',
      'sale,1,1,3',
      'sale,1,1,13',
      { reason: 'invalidStock', product: 'Fig candle' },
    ],
    [
      'negative on-hand stock',
      'products',
      '10000,20',
      '10000,11',
      { reason: 'invalidStock', product: 'Fig candle' },
    ],
    [
      'a refund with no sale',
      'movements',
      'sale',
      'refund',
      { reason: 'invalidStock', product: 'Fig candle' },
    ],
  ])('is refused for %s', async (_, table, pattern, replacement, expectedError) => {
    const bytes = editTableWithChecksums(backupFile, table, (text) => text.replace(pattern, replacement));

    expect(await getRestoreError(bytes)).toEqual(expectedError);
  });
});

test('changes nothing when it is cancelled at its last step', async () => {
  const previousDump = await dumpDatabase(database);
  async function cancelAtEnd(completedFraction) {
    if (completedFraction === 1) throw new OperationCancelledError();
  }

  await expect(restoreBackup(database, await readBackup(backupFile), cancelAtEnd)).rejects.toThrow(
    OperationCancelledError,
  );

  expect(await dumpDatabase(database)).toEqual(previousDump);
});

describe('fuzzing', () => {
  test('a changed byte is either refused or has no effect on the records', async () => {
    await restoreBackupFile(database, backupFile);
    const expectedDump = await dumpDatabase(database);

    await fc.assert(
      fc.asyncProperty(
        fc.nat(backupFile.length - 1),
        fc.integer({ min: 1, max: 255 }),
        async (index, mask) => {
          await getRestoreError(backupFile.with(index, backupFile[index] ^ mask));

          expect(await dumpDatabase(database)).toEqual(expectedDump);
        },
      ),
      FUZZ_OPTIONS,
    );
  });

  test('arbitrary bytes after a ZIP signature are refused with a typed error', async () => {
    await fc.assert(
      fc.asyncProperty(fc.uint8Array({ maxLength: 200, size: 'max' }), async (bytes) => {
        expect(await getRestoreError(Uint8Array.of(0x50, 0x4b, 3, 4, ...bytes))).not.toBeNull();
      }),
      FUZZ_OPTIONS,
    );
  });

  test('edited table text with matching checksums yields a typed error or a consistent database', async () => {
    const edit = fc.record({
      table: fc.constantFrom('shops', 'products', 'batches', 'movements'),
      offsetFromEnd: fc.integer({ min: 1, max: 200 }),
      deletedCount: fc.nat(3),
      insertedText: fc.string({ unit: fc.constantFrom(...`"',-.09e\r\n😀`), maxLength: 3 }),
    });

    await fc.assert(
      fc.asyncProperty(edit, async ({ table, offsetFromEnd, deletedCount, insertedText }) => {
        const editText = (text) =>
          text.slice(0, -offsetFromEnd) + insertedText + text.slice(-offsetFromEnd).slice(deletedCount);

        await getRestoreError(editTableWithChecksums(backupFile, table, editText));

        expect(await database.getAll('PRAGMA foreign_key_check')).toEqual([]);
      }),
      FUZZ_OPTIONS,
    );
  });
});
