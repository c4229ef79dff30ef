import { screen } from '@testing-library/react-native';

import { countActiveRecords } from '@/db/repos/free-limits';

import { navigateTo, openSettings, tap, typeInto } from '../support/interactions';
import { createTestApp } from '../support/test-app';
import { addStockedShelf } from '../support/test-database';

let app;

beforeEach(async () => {
  app = await createTestApp({ isPremium: true });

  await addStockedShelf(app.database);
  await openSettings(app);
  await tap('Erase all data');
});

async function confirmErase() {
  await typeInto('Type ERASE to confirm', 'erase ');
  await tap('Erase everything');
}

test('does nothing until the word is typed', async () => {
  await typeInto('Type ERASE to confirm', 'ERAS');

  await tap('Erase everything');

  expect(await countActiveRecords(app.database, 'shops')).toBe(1);
});

test('returns to an empty Home', async () => {
  await confirmErase();

  expect(screen.getByText('Add your first shop and product')).toBeOnTheScreen();
});

test('keeps Premium', async () => {
  await confirmErase();
  await navigateTo('/settings');

  expect(screen.getByText('Premium, yearly')).toBeOnTheScreen();
});

test('deletes the safety copy', async () => {
  const { files } = app.services;
  await files.stagePreRestoreBackup(async (write) => write('backup'));
  await files.commitPreRestoreBackup();

  await confirmErase();

  expect(await files.getPreRestoreBackup()).toBeNull();
});

test('reports a failure', async () => {
  app.services.sqlite.setMode('failWrites');

  await confirmErase();

  expect(screen.getByText(/Erasing did not finish/)).toBeOnTheScreen();
});
