import { screen } from '@testing-library/react-native';

import { parseCsv } from '../support/export-files';
import { chooseOption, getControl, pickDate, queryControls, settleApp, tap } from '../support/interactions';
import { createTestApp } from '../support/test-app';
import { addShelfWithSales } from '../support/test-database';

let app;

async function launchWithSales(url, { isPremium = true } = {}) {
  app = await createTestApp({ isPremium });
  await addShelfWithSales(app.database);
  await app.launch(url);
}

function getSharedNames() {
  return app.services.files.sharedFiles.map((file) => file.name);
}

test('starts from the report and the period that were showing', async () => {
  await launchWithSales('/reports');
  await chooseOption('Period', 'Custom');
  await pickDate('From', '2026-12-15');

  await tap('Export this report');
  await tap('Export CSV');

  expect(getSharedNames()).toEqual(['Tallyshelf_Report_2026-12-15_2027-01-28.csv']);
});

test('falls back to all movements when a link has invalid parameters', async () => {
  await launchWithSales('/export?dataSet=settings&from=2027-02-30&to=x');

  await tap('Export CSV');

  expect(getSharedNames()).toEqual(['Tallyshelf_Movements_2027-01-28.csv']);
});

test.each(['Shops', 'Products', 'Stock snapshot'])('hides the period for %s', async (dataSet) => {
  await launchWithSales('/export');

  await tap(dataSet);

  expect(queryControls('Period')).toEqual([]);
});

test('exports the stock of the chosen day', async () => {
  await launchWithSales('/export');
  await tap('Stock snapshot');
  await pickDate('Stock at the end of', '2026-12-31');

  await tap('Export CSV');

  expect(parseCsv(app.services.files.sharedFiles[0].bytes)).toMatchObject([
    { Date: '2026-12-31', Location: 'On hand', Quantity: '8' },
    { Date: '2026-12-31', Location: 'Shop A', Quantity: '11' },
  ]);
});

test('opens the Paywall and shares nothing on the free plan', async () => {
  await launchWithSales('/export', { isPremium: false });

  await tap('Export CSV');

  expect(app.getPathname()).toBe('/paywall');
  expect(getSharedNames()).toEqual([]);
});

test('continues the export after a purchase', async () => {
  await launchWithSales('/export', { isPremium: false });
  await tap('Export CSV');

  await tap(/^Buy yearly/);

  expect(getSharedNames()).toHaveLength(1);
});

test.each([
  ['unavailable', 'Sharing is not available on this device.'],
  ['failing', 'The file could not be shared. Please try again.'],
])('shows an error when sharing is %s', async (mode, expectedMessage) => {
  await launchWithSales('/export');
  app.services.files.setMode(mode);

  await tap('Export CSV');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('shares nothing after Cancel', async () => {
  await launchWithSales('/export');
  app.services.sqlite.setMode('stallReads');
  await tap('Export CSV');

  await tap('Cancel');
  app.services.sqlite.setMode('normal');
  await settleApp();

  expect(getSharedNames()).toEqual([]);
  expect(getControl('Export CSV')).toBeEnabled();
});
