import { screen } from '@testing-library/react-native';

import { getSettings } from '@/db/repos/settings';

import { getControl, openSettings, returnToForeground, tap } from '../support/interactions';
import { createTestApp } from '../support/test-app';

const DAY_MS = 24 * 60 * 60 * 1000;

let app;

beforeEach(async () => {
  app = await createTestApp({ isPremium: true });
});

async function relaunchAfter(elapsedMs) {
  app.services.clock.setNow(new Date(app.services.clock.now().getTime() + elapsedMs));
  await app.launch();
}

test('updates are checked at most once a day', async () => {
  await app.launch();

  await relaunchAfter(DAY_MS - 1);
  expect(app.services.updates.getCheckCount()).toBe(1);
  await relaunchAfter(1);
  expect(app.services.updates.getCheckCount()).toBe(2);
});

test('updates are not requested in a build with no update URL', async () => {
  app.services.updates.setMode('disabled');
  await openSettings(app);

  await tap('Check for updates');

  expect(app.services.updates.getCheckCount()).toBe(0);
});

test.each(['unresponsive', 'failing'])('updates leave Home usable when the server is %s', async (mode) => {
  app.services.updates.setMode(mode);

  await app.launch();

  expect(screen.getByText('Add your first shop and product')).toBeOnTheScreen();
});

test('updates are retried after a failure at the next launch only', async () => {
  app.services.updates.setMode('failing');
  await app.launch();

  await returnToForeground();
  expect(app.services.updates.getCheckCount()).toBe(1);
  await app.launch();
  expect(app.services.updates.getCheckCount()).toBe(2);
});

test('updates close the database before the restart', async () => {
  const events = [];
  const { sqlite, updates } = app.services;
  const driver = await sqlite.openDriver();
  sqlite.openDriver = async () => ({ ...driver, close: async () => events.push('close') });
  updates.reloadApp = async () => events.push('reload');
  updates.setMode('available');
  await app.launch();

  await tap('Restart');

  expect(events).toEqual(['close', 'reload']);
});

test('updates do not restart the app after Later', async () => {
  const reloadApp = jest.spyOn(app.services.updates, 'reloadApp');
  app.services.updates.setMode('available');
  await app.launch();

  await tap('Later');

  expect(reloadApp).not.toHaveBeenCalled();
  expect((await getSettings(app.database)).lastUpdateCheckAt).not.toBeNull();
});

test('updates say what to do when the restart fails', async () => {
  jest.spyOn(app.services.updates, 'reloadApp').mockRejectedValue(new Error('Reload failed'));
  app.services.updates.setMode('available');
  await app.launch();

  await tap('Restart');

  expect(screen.getByText(/Close the app and open it again/)).toBeOnTheScreen();
});

test.each([
  ['upToDate', /You have the latest version/],
  ['failing', /The check failed/],
  ['unresponsive', /Checking…/],
  ['disabled', /updated through the app store/],
])('updates report the outcome of a manual check in mode %s', async (mode, expectedText) => {
  await openSettings(app);
  app.services.updates.setMode(mode);

  await tap('Check for updates');

  expect(getControl('Check for updates')).toHaveTextContent(expectedText);
});

test('updates offer a restart when a manual check finds one', async () => {
  await openSettings(app);
  app.services.updates.setMode('available');

  await tap('Check for updates');

  expect(getControl('Restart')).toBeOnTheScreen();
});
