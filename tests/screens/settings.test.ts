import { screen } from '@testing-library/react-native';

import { updateSettings } from '@/db/repos/settings';

import { chooseOption, openSettings, tap } from '../support/interactions';
import { createTestApp } from '../support/test-app';

let app;

beforeEach(async () => {
  app = await createTestApp({ isPremium: true });
});

test.each([
  ['Import', '/import'],
  ['Export', '/export'],
  ['Backup and restore', '/data'],
])('leads from %s to %s', async (label, expectedPathname) => {
  await openSettings(app);

  await tap(label);

  expect(app.getPathname()).toBe(expectedPathname);
});

test('shows the date of the last backup', async () => {
  await updateSettings(app.database, { lastBackupAt: new Date(2027, 0, 5, 23, 30).toISOString() });

  await openSettings(app);

  expect(screen.getByText('Last backup: 5 Jan')).toBeOnTheScreen();
});

test('returns to the language of the device', async () => {
  app = await createTestApp({ locale: { languageCodes: ['zh'] } });
  await updateSettings(app.database, { language: 'en' });
  await openSettings(app);

  await chooseOption('Language', 'Follow the device');

  expect(screen.getByText('设置')).toBeOnTheScreen();
});

test('shows dates in Buddhist years after a switch to Thai', async () => {
  await openSettings(app);

  await chooseOption('Language', 'ไทย');

  expect(screen.getByText(/28 มกราคม 2571/)).toBeOnTheScreen();
});

test('opens the subscription page of the store', async () => {
  await openSettings(app);

  await tap('Manage subscription');

  expect(app.services.links.openUrl).toHaveBeenCalledWith(app.services.billing.getManagementUrl('yearly'));
});

test('reports a page that cannot be opened', async () => {
  app.services.links.openUrl.mockRejectedValue(new Error('No handler'));
  await openSettings(app);

  await tap('Manage subscription');

  expect(screen.getByText('The page could not be opened')).toBeOnTheScreen();
});

test('restores a purchase', async () => {
  app = await createTestApp();
  await openSettings(app);
  app.services.billing.setPlan('monthly');

  await tap('Restore purchases');

  expect(screen.getByText('Premium, monthly')).toBeOnTheScreen();
});

test.each([
  ['upToDate', 1],
  ['disabled', 0],
])('with updates %s, describes update checks %i times on the privacy page', async (mode, expectedCount) => {
  app.services.updates.setMode(mode);
  await openSettings(app);

  await tap('Privacy');

  expect(screen.queryAllByText('Update checks')).toHaveLength(expectedCount);
});
