import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { listShops } from '@/db/repos/shops';

import { BACKUP_SHOP_NAMES, createBackupFile, createThreeShopBackup } from '../support/export-files';
import { getControl, navigateTo, pickFile, settleApp, tap } from '../support/interactions';
import { createTestApp } from '../support/test-app';
import { addShop, openTestDatabase } from '../support/test-database';

let app;
let backupFile;

beforeEach(async () => {
  backupFile = await createThreeShopBackup();
});

async function launchWithShop(url) {
  app = await createTestApp();
  await addShop(app.database, { name: 'On the phone' });
  await app.launch(url);
}

async function listShopNames() {
  return (await listShops(app.database)).map((shop) => shop.name);
}

test('shows what the backup holds beside what is on the phone', async () => {
  await launchWithShop('/data');

  await pickFile(app, 'Choose a backup file', backupFile);

  expect(screen.getByLabelText('Shops, This phone 1, Backup 3')).toBeOnTheScreen();
  expect(screen.getByLabelText('Currency, This phone $1.00, Backup ¥1')).toBeOnTheScreen();
});

test('replaces the records on the free plan, past its limits', async () => {
  await launchWithShop('/data');
  await pickFile(app, 'Choose a backup file', backupFile);

  await tap('Replace my records');

  expect(await listShopNames()).toEqual(BACKUP_SHOP_NAMES);
  expect(screen.getByText('Records restored')).toBeOnTheScreen();
});

test('shows the restored records and currency on a screen that was already open', async () => {
  await launchWithShop('/products');
  await navigateTo('/data');
  await pickFile(app, 'Choose a backup file', backupFile);
  await tap('Replace my records');

  await tap('Back');

  expect(getControl('Fig candle')).toHaveTextContent(/¥10,000/);
});

test('returns from the preview to the Data screen on the back key, unchanged', async () => {
  await launchWithShop('/data');
  await pickFile(app, 'Choose a backup file', backupFile);

  act(() => router.back());
  await settleApp();

  expect(getControl('Choose a backup file')).toBeOnTheScreen();
  expect(await listShopNames()).toEqual(['On the phone']);
});

test('puts the safety copy back, even after a double tap on Replace', async () => {
  await launchWithShop('/data');
  await pickFile(app, 'Choose a backup file', backupFile);
  const replaceButton = getControl('Replace my records');
  act(() => [replaceButton, replaceButton].forEach((button) => fireEvent.press(button)));
  await settleApp();

  await tap('Put the safety copy back');
  await tap('Replace my records');

  expect(await listShopNames()).toEqual(['On the phone']);
});

test('names the cause when the file is truncated', async () => {
  await launchWithShop('/data');

  await pickFile(app, 'Choose a backup file', backupFile.slice(0, -100));

  expect(screen.getByText(/^This file is incomplete or damaged/)).toBeOnTheScreen();
});

test('does not offer to replace records with an empty backup', async () => {
  await launchWithShop('/data');

  await pickFile(app, 'Choose a backup file', await createBackupFile(await openTestDatabase()));

  expect(screen.getByText(/^This backup is empty/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Replace my records')).toBeDisabled();
});

test('says that storage is full and keeps the records', async () => {
  await launchWithShop('/data');
  await pickFile(app, 'Choose a backup file', backupFile);
  app.services.sqlite.setMode('failWrites');

  await tap('Replace my records');

  expect(screen.getByText(/^Your phone is out of storage/)).toBeOnTheScreen();
  expect(await listShopNames()).toEqual(['On the phone']);
});

test('keeps the records after Cancel', async () => {
  await launchWithShop('/data');
  await pickFile(app, 'Choose a backup file', backupFile);
  app.services.sqlite.setMode('stallReads');
  await tap('Replace my records');

  await tap('Cancel');
  app.services.sqlite.setMode('normal');
  await settleApp();

  expect(await listShopNames()).toEqual(['On the phone']);
});
