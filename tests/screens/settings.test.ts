import { screen } from '@testing-library/react-native';

import { countActiveRecords } from '@/db/repos/free-limits';
import { getSettings, updateSettings } from '@/db/repos/settings';

import {
  chooseOption,
  getControl,
  navigateTo,
  returnToForeground,
  tap,
  typeInto,
} from '../support/interactions';
import { createTestApp } from '../support/test-app';
import { addMovements, addProduct, addStockedShelf } from '../support/test-database';

const DAY_MS = 24 * 60 * 60 * 1000;

let app;

beforeEach(async () => {
  app = await createTestApp({ isPremium: true });
});

async function openSettings() {
  await app.launch();
  await tap('Settings');
}

describe('Settings', () => {
  test.each([
    ['Import', '/import'],
    ['Export', '/export'],
    ['Backup and restore', '/data'],
  ])('leads from %s to %s', async (label, expectedPathname) => {
    await openSettings();

    await tap(label);

    expect(app.getPathname()).toBe(expectedPathname);
  });

  test('shows the date of the last backup', async () => {
    await updateSettings(app.database, { lastBackupAt: new Date(2027, 0, 5, 23, 30).toISOString() });

    await openSettings();

    expect(screen.getByText('Last backup: 5 Jan')).toBeOnTheScreen();
  });

  test('returns to the language of the device', async () => {
    app = await createTestApp({ locale: { languageCodes: ['zh'] } });
    await updateSettings(app.database, { language: 'en' });
    await openSettings();

    await chooseOption('Language', 'Follow the device');

    expect(screen.getByText('设置')).toBeOnTheScreen();
  });

  test('shows dates in Buddhist years after a switch to Thai', async () => {
    await openSettings();

    await chooseOption('Language', 'ไทย');

    expect(screen.getByText(/28 มกราคม 2571/)).toBeOnTheScreen();
  });

  test('opens the subscription page of the store', async () => {
    await openSettings();

    await tap('Manage subscription');

    expect(app.services.links.openUrl).toHaveBeenCalledWith(app.services.billing.getManagementUrl('yearly'));
  });

  test('reports a page that cannot be opened', async () => {
    app.services.links.openUrl.mockRejectedValue(new Error('No handler'));
    await openSettings();

    await tap('Manage subscription');

    expect(screen.getByText('The page could not be opened')).toBeOnTheScreen();
  });

  test('restores a purchase', async () => {
    app = await createTestApp();
    await openSettings();
    app.services.billing.setPlan('monthly');

    await tap('Restore purchases');

    expect(screen.getByText('Premium, monthly')).toBeOnTheScreen();
  });

  test.each([
    ['upToDate', 1],
    ['disabled', 0],
  ])('with updates %s, describes update checks %i times on the privacy page', async (mode, expectedCount) => {
    app.services.updates.setMode(mode);
    await openSettings();

    await tap('Privacy');

    expect(screen.queryAllByText('Update checks')).toHaveLength(expectedCount);
  });
});

describe('currency', () => {
  test('shows a live example before saving', async () => {
    await app.launch('/settings/currency');

    await typeInto('Symbol', '฿');
    await tap('3');

    expect(screen.getByText('฿1,250.000')).toBeOnTheScreen();
  });

  test('saves a suggested symbol', async () => {
    await app.launch('/settings/currency');

    await tap('¥');
    await tap('Save');

    expect((await getSettings(app.database)).currencySymbol).toBe('¥');
  });

  test('keeps the value of sales on Home when the decimals change', async () => {
    const shelf = await addStockedShelf(app.database);
    await addMovements(app.database, { type: 'sale', ...shelf, quantity: 1 });
    await openSettings();
    await tap('Currency');

    await tap('0');
    await tap('Save');
    await tap('Back');

    expect(screen.getByLabelText('Sales this month: $100')).toBeOnTheScreen();
  });

  test('names the record that would lose digits', async () => {
    await addProduct(app.database, { sellPrice: 1250 });
    await app.launch('/settings/currency');

    await tap('0');
    await tap('Save');

    expect(screen.getByText(/“Fig candle” has an amount of \$12\.50/)).toBeOnTheScreen();
  });

  test.each([
    ['dollars', 'Use 5 characters or fewer'],
    ['$1', 'Leave out digits'],
  ])('explains why the symbol %s is refused', async (symbol, expectedMessage) => {
    await app.launch('/settings/currency');

    await typeInto('Symbol', symbol);
    await tap('Save');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe('Erase all data', () => {
  beforeEach(async () => {
    await addStockedShelf(app.database);
    await openSettings();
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
});

describe('updates', () => {
  async function relaunchAfter(elapsedMs) {
    app.services.clock.setNow(new Date(app.services.clock.now().getTime() + elapsedMs));
    await app.launch();
  }

  test('are checked at most once a day', async () => {
    await app.launch();

    await relaunchAfter(DAY_MS - 1);
    expect(app.services.updates.getCheckCount()).toBe(1);
    await relaunchAfter(1);
    expect(app.services.updates.getCheckCount()).toBe(2);
  });

  test('are not requested in a build with no update URL', async () => {
    app.services.updates.setMode('disabled');
    await openSettings();

    await tap('Check for updates');

    expect(app.services.updates.getCheckCount()).toBe(0);
  });

  test.each(['unresponsive', 'failing'])('leave Home usable when the server is %s', async (mode) => {
    app.services.updates.setMode(mode);

    await app.launch();

    expect(screen.getByText('Add your first shop and product')).toBeOnTheScreen();
  });

  test('are retried after a failure at the next launch only', async () => {
    app.services.updates.setMode('failing');
    await app.launch();

    await returnToForeground();
    expect(app.services.updates.getCheckCount()).toBe(1);
    await app.launch();
    expect(app.services.updates.getCheckCount()).toBe(2);
  });

  test('close the database before the restart', async () => {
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

  test('do not restart the app after Later', async () => {
    const reloadApp = jest.spyOn(app.services.updates, 'reloadApp');
    app.services.updates.setMode('available');
    await app.launch();

    await tap('Later');

    expect(reloadApp).not.toHaveBeenCalled();
    expect((await getSettings(app.database)).lastUpdateCheckAt).not.toBeNull();
  });

  test('say what to do when the restart fails', async () => {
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
  ])('report the outcome of a manual check in mode %s', async (mode, expectedText) => {
    await openSettings();
    app.services.updates.setMode(mode);

    await tap('Check for updates');

    expect(getControl('Check for updates')).toHaveTextContent(expectedText);
  });

  test('offer a restart when a manual check finds one', async () => {
    await openSettings();
    app.services.updates.setMode('available');

    await tap('Check for updates');

    expect(getControl('Restart')).toBeOnTheScreen();
  });
});
