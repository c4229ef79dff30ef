import { readFileSync, writeFileSync } from 'node:fs';

import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { readBackup } from '@/db/backup/read-backup';
import { getSettings, updateSettings } from '@/db/repos/settings';
import { listShops } from '@/db/repos/shops';

import { openNodeDriver } from '../../dev/node/sqlite-driver';
import { createBackupFile, editTableWithChecksums } from '../support/export-files';
import { getControl, navigateTo, queryControls, settleApp, tap } from '../support/interactions';
import { createTemporaryPath } from '../support/temporary-files';
import { createTestApp } from '../support/test-app';
import { addShop, addStockedShelf, dumpDatabase, openTestDatabase } from '../support/test-database';

const BACKUP_SHOP_NAMES = ['Backup 1', 'Backup 2', 'Backup 3'];

let app;
let backupFile;

beforeEach(async () => {
  const source = await openTestDatabase();
  await updateSettings(source, { currencySymbol: '¥', currencyDecimals: 0 });
  for (const name of BACKUP_SHOP_NAMES) await addStockedShelf(source, { shop: { name } });
  backupFile = await createBackupFile(source);
});

async function createAppWithShop(options) {
  app = await createTestApp(options);
  await addShop(app.database, { name: 'On the phone' });
}

async function launchDataScreen(options) {
  await createAppWithShop(options);
  await app.launch('/data');
}

async function chooseFile(bytes, buttonLabel = 'Choose a backup file') {
  app.services.files.queuePickedFile('backup.zip', bytes);
  await tap(buttonLabel);
}

async function listShopNames() {
  return (await listShops(app.database)).map((shop) => shop.name);
}

describe('backing up', () => {
  test('shares a backup of the records', async () => {
    await launchDataScreen({ isPremium: true });

    await tap('Back up now');

    const [{ name, bytes }] = app.services.files.sharedFiles;
    expect(name).toBe('Tallyshelf_Backup_2027-01-28.zip');
    expect((await readBackup(bytes)).tables.shops.rowCount).toBe(1);
  });

  test('shows the date of the backup, and that nothing has changed since', async () => {
    await launchDataScreen({ isPremium: true });

    await tap('Back up now');

    expect(screen.getByText('Last backup: Today')).toBeOnTheScreen();
    expect(screen.getByText('Nothing has changed since')).toBeOnTheScreen();
  });

  test('does not count a backup that could not be shared', async () => {
    await launchDataScreen({ isPremium: true });
    app.services.files.setMode('failing');

    await tap('Back up now');

    expect(await getSettings(app.database)).toMatchObject({ lastBackupAt: null });
  });

  test('opens the Paywall on the free plan', async () => {
    await launchDataScreen();

    await tap('Back up now');

    expect(app.getPathname()).toBe('/paywall');
  });

  test('is disabled when there are no records', async () => {
    app = await createTestApp({ isPremium: true });

    await app.launch('/data');

    expect(screen.getByLabelText('Back up now')).toBeDisabled();
  });
});

describe('restoring', () => {
  test('shows what the backup holds beside what is on the phone', async () => {
    await launchDataScreen();

    await chooseFile(backupFile);

    expect(screen.getByLabelText('Shops, This phone 1, Backup 3')).toBeOnTheScreen();
    expect(screen.getByLabelText('Currency, This phone $1.00, Backup ¥1')).toBeOnTheScreen();
  });

  test('replaces the records on the free plan, past its limits', async () => {
    await launchDataScreen();
    await chooseFile(backupFile);

    await tap('Replace my records');

    expect(await listShopNames()).toEqual(BACKUP_SHOP_NAMES);
    expect(screen.getByText('Records restored')).toBeOnTheScreen();
  });

  test('shows the restored records and currency on a screen that was already open', async () => {
    await createAppWithShop();
    await app.launch('/products');
    await navigateTo('/data');
    await chooseFile(backupFile);
    await tap('Replace my records');

    await tap('Back');

    expect(getControl('Fig candle')).toHaveTextContent(/¥10,000/);
  });

  test('returns from the preview to the Data screen on the back key, unchanged', async () => {
    await launchDataScreen();
    await chooseFile(backupFile);

    act(() => router.back());
    await settleApp();

    expect(getControl('Choose a backup file')).toBeOnTheScreen();
    expect(await listShopNames()).toEqual(['On the phone']);
  });

  test('puts the safety copy back, even after a double tap on Replace', async () => {
    await launchDataScreen();
    await chooseFile(backupFile);
    const replaceButton = getControl('Replace my records');
    act(() => [replaceButton, replaceButton].forEach((button) => fireEvent.press(button)));
    await settleApp();

    await tap('Put the safety copy back');
    await tap('Replace my records');

    expect(await listShopNames()).toEqual(['On the phone']);
  });

  test('names the cause when the file is truncated', async () => {
    await launchDataScreen();

    await chooseFile(backupFile.slice(0, -100));

    expect(screen.getByText(/^This file is incomplete or damaged/)).toBeOnTheScreen();
  });

  test('does not offer to replace records with an empty backup', async () => {
    await launchDataScreen();

    await chooseFile(await createBackupFile(await openTestDatabase()));

    expect(screen.getByText(/^This backup is empty/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Replace my records')).toBeDisabled();
  });

  test('says that storage is full and keeps the records', async () => {
    await launchDataScreen();
    await chooseFile(backupFile);
    app.services.sqlite.setMode('failWrites');

    await tap('Replace my records');

    expect(screen.getByText(/^Your phone is out of storage/)).toBeOnTheScreen();
    expect(await listShopNames()).toEqual(['On the phone']);
  });

  test('keeps the records after Cancel', async () => {
    await launchDataScreen();
    await chooseFile(backupFile);
    app.services.sqlite.setMode('stallReads');
    await tap('Replace my records');

    await tap('Cancel');
    app.services.sqlite.setMode('normal');
    await settleApp();

    expect(await listShopNames()).toEqual(['On the phone']);
  });
});

describe('restoring when the database is from a newer app', () => {
  beforeEach(async () => {
    await createAppWithShop();
    await app.database.execute('PRAGMA user_version = 99');
    await app.launch('/shops');
  });

  test('opens the app on the restored records', async () => {
    await chooseFile(backupFile, 'Restore a backup');

    await tap('Restore these records');

    expect(getControl('Backup 1')).toBeOnTheScreen();
  });

  test('leaves the old database as it was', async () => {
    const previousDump = await dumpDatabase(app.database);
    await chooseFile(backupFile, 'Restore a backup');

    await tap('Restore these records');

    expect(await dumpDatabase(app.database)).toEqual(previousDump);
  });

  test('keeps the old database in place when the restore fails', async () => {
    const invalidFile = editTableWithChecksums(backupFile, 'movements', (text) =>
      text.replace('restock', 'gift'),
    );
    await chooseFile(invalidFile, 'Restore a backup');
    await tap('Restore these records');

    await tap('Cancel');
    await tap('Retry');

    expect(screen.getByText(/saved by a newer version/)).toBeOnTheScreen();
    expect(queryControls('Backup 1')).toEqual([]);
  });
});

describe('restoring when the database opens but is damaged', () => {
  /** Launches on a database file in which the first page of a table or index is overwritten. */
  async function launchWithDamagedPage(objectName) {
    const path = createTemporaryPath();
    const database = await openTestDatabase(openNodeDriver(path));
    await addStockedShelf(database);
    const { start, end } = await database.getOne(
      `SELECT (rootpage - 1) * page_size AS start, rootpage * page_size AS end
       FROM sqlite_schema, pragma_page_size WHERE name = ?`,
      [objectName],
    );
    await database.close();
    writeFileSync(path, readFileSync(path).fill(0xff, start, end));
    app = await createTestApp({ driver: openNodeDriver(path) });
    await app.launch('/data');
  }

  test('shows the startup error when the records cannot be counted', async () => {
    await launchWithDamagedPage('shops');

    expect(getControl('Restore a backup')).toBeOnTheScreen();
  });

  test('restores from the startup error after the pre-restore backup has met the damage', async () => {
    await launchWithDamagedPage('movements');
    await chooseFile(backupFile);
    await tap('Replace my records');

    await chooseFile(backupFile, 'Restore a backup');
    await tap('Restore these records');

    await navigateTo('/shops');
    expect(getControl('Backup 1')).toBeOnTheScreen();
  });
});
