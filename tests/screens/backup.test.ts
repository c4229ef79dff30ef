import { screen } from '@testing-library/react-native';

import { readBackup } from '@/db/backup/read-backup';
import { getSettings } from '@/db/repos/settings';

import { tap } from '../support/interactions';
import { createTestApp } from '../support/test-app';
import { addShop } from '../support/test-database';

let app;

async function launchWithShop(url, options) {
  app = await createTestApp(options);
  await addShop(app.database, { name: 'On the phone' });
  await app.launch(url);
}

test('shares a backup of the records', async () => {
  await launchWithShop('/data', { isPremium: true });

  await tap('Back up now');

  const [{ name, bytes }] = app.services.files.sharedFiles;
  expect(name).toBe('Tallyshelf_Backup_2027-01-28.zip');
  expect((await readBackup(bytes)).tables.shops.rowCount).toBe(1);
});

test('shows the date of the backup, and that nothing has changed since', async () => {
  await launchWithShop('/data', { isPremium: true });

  await tap('Back up now');
  await tap('Yes, it is saved');

  expect(screen.getByText('Last backup: Today')).toBeOnTheScreen();
  expect(screen.getByText('Nothing has changed since')).toBeOnTheScreen();
});

test('does not count a backup that the seller did not save', async () => {
  await launchWithShop('/data', { isPremium: true });

  await tap('Back up now');
  await tap('Not yet');

  expect(await getSettings(app.database)).toMatchObject({ lastBackupAt: null });
});

test('does not count a backup that could not be shared', async () => {
  await launchWithShop('/data', { isPremium: true });
  app.services.files.setMode('failing');

  await tap('Back up now');

  expect(await getSettings(app.database)).toMatchObject({ lastBackupAt: null });
});

test('opens the Paywall on the free plan', async () => {
  await launchWithShop('/data');

  await tap('Back up now');

  expect(app.getPathname()).toBe('/paywall');
});

test('is disabled when there are no records', async () => {
  app = await createTestApp({ isPremium: true });

  await app.launch('/data');

  expect(screen.getByLabelText('Back up now')).toBeDisabled();
});
