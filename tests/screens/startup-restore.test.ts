import { readFileSync, writeFileSync } from 'node:fs';

import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { openNodeDriver } from '../../dev/node/sqlite-driver';
import { createThreeShopBackup, editTableWithChecksums } from '../support/export-files';
import {
  getControl,
  navigateTo,
  pickFile,
  pressAndroidBackButton,
  queryControls,
  tap,
} from '../support/interactions';
import { createTemporaryPath } from '../support/temporary-files';
import { createTestApp } from '../support/test-app';
import { addShop, addStockedShelf, dumpDatabase, openTestDatabase } from '../support/test-database';

let app;
let backupFile;

beforeEach(async () => {
  backupFile = await createThreeShopBackup();
});

describe('restoring when the database is from a newer app', () => {
  beforeEach(async () => {
    app = await createTestApp();
    await addShop(app.database, { name: 'On the phone' });
    await app.database.execute('PRAGMA user_version = 99');
    await app.launch('/shops');
  });

  test('opens the app on the restored records', async () => {
    await pickFile(app, 'Restore a backup', backupFile);

    await tap('Restore these records');

    expect(getControl('Backup 1')).toBeOnTheScreen();
  });

  test('returns from the preview to the error, by the back button on Android', async () => {
    await pickFile(app, 'Restore a backup', backupFile);

    await (Platform.OS === 'android' ? pressAndroidBackButton() : tap('Cancel'));

    expect(getControl('Retry')).toBeOnTheScreen();
  });

  test('leaves the old database as it was', async () => {
    const previousDump = await dumpDatabase(app.database);
    await pickFile(app, 'Restore a backup', backupFile);

    await tap('Restore these records');

    expect(await dumpDatabase(app.database)).toEqual(previousDump);
  });

  test('keeps the old database in place when the restore fails', async () => {
    const invalidFile = editTableWithChecksums(backupFile, 'movements', (text) =>
      text.replace('restock', 'gift'),
    );
    await pickFile(app, 'Restore a backup', invalidFile);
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
    await pickFile(app, 'Choose a backup file', backupFile);
    await tap('Replace my records');

    await pickFile(app, 'Restore a backup', backupFile);
    await tap('Restore these records');

    await navigateTo('/shops');
    expect(getControl('Backup 1')).toBeOnTheScreen();
  });
});
