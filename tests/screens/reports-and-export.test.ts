import { fireEvent, screen } from '@testing-library/react-native';
import { LineChart } from 'react-native-gifted-charts';

import { parseCsv } from '../support/export-files';
import {
  chooseOption,
  getControl,
  pickDate,
  queryControls,
  returnToForeground,
  settleApp,
  tap,
} from '../support/interactions';
import { createTestApp } from '../support/test-app';
import { addMovements, addStockedShelf } from '../support/test-database';

const PLOT_WIDTH = 270;

let app;
let shelf;

/** Sells 1 unit in December and 3 on 10 January, at 100.00 each. */
async function launchWithSales(url, { isPremium = true } = {}) {
  app = await createTestApp({ isPremium });
  shelf = await addStockedShelf(app.database, { date: '2026-12-01' });
  await addMovements(
    app.database,
    { type: 'sale', ...shelf, quantity: 1, date: '2026-12-15' },
    { type: 'sale', ...shelf, quantity: 3, date: '2027-01-10' },
  );
  await app.launch(url);
}

function layOutPlot() {
  const plot = screen.getByTestId('revenue-plot');
  fireEvent(plot, 'layout', { nativeEvent: { layout: { width: PLOT_WIDTH } } });
  return plot;
}

function getSharedNames() {
  return app.services.files.sharedFiles.map((file) => file.name);
}

describe('Reports', () => {
  test.each([
    ['Last month', '$100.00'],
    ['This year', '$300.00'],
  ])('shows the revenue of %s', async (period, expectedRevenue) => {
    await launchWithSales('/reports');

    await chooseOption('Period', period);

    expect(screen.getByLabelText(`Revenue: ${expectedRevenue}`)).toBeOnTheScreen();
  });

  test('shows the revenue of a custom range', async () => {
    await launchWithSales('/reports');

    await chooseOption('Period', 'Custom');
    await pickDate('From', '2026-12-15');

    expect(screen.getByLabelText('Revenue: $400.00')).toBeOnTheScreen();
  });

  test.each(['Last month', 'This year', 'Custom'])(
    'opens the Paywall for %s on the free plan',
    async (period) => {
      await launchWithSales('/reports', { isPremium: false });

      await chooseOption('Period', period);

      expect(app.getPathname()).toBe('/paywall');
    },
  );

  test('continues to the chosen period after a purchase', async () => {
    await launchWithSales('/reports', { isPremium: false });
    await chooseOption('Period', 'Last month');

    await tap(/^Buy yearly/);

    expect(screen.getByLabelText('Revenue: $100.00')).toBeOnTheScreen();
  });

  test('returns to this month when Premium lapses', async () => {
    await launchWithSales('/reports');
    await chooseOption('Period', 'Last month');

    app.services.billing.setPlan(null);
    await returnToForeground();

    expect(screen.getByLabelText('Revenue: $300.00')).toBeOnTheScreen();
  });

  test('shows no loss figures when nothing was lost', async () => {
    await launchWithSales('/reports');

    expect(screen.queryByText('Profit after losses')).toBeNull();
  });

  test('shows lost stock and the profit after it', async () => {
    await launchWithSales('/');
    await addMovements(app.database, { type: 'loss', ...shelf, quantity: 2 });

    await tap('Reports');

    expect(screen.getByLabelText('Lost stock at cost: $100.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Profit after losses: −$10.00')).toBeOnTheScreen();
  });

  test('shows a dash for sell-through when nothing was restocked', async () => {
    await launchWithSales('/reports');

    expect(getControl('1. Shop A')).toHaveTextContent(/Sell-through —/);
  });

  test.each([
    ['1. Fig candle', '/products/1'],
    ['1. Shop A', '/shops/1'],
  ])('opens the row %s', async (row, expectedPathname) => {
    await launchWithSales('/reports');

    await tap(row);

    expect(app.getPathname()).toBe(expectedPathname);
  });

  test('plots every day of the period within the available width', async () => {
    await launchWithSales('/reports');

    layOutPlot();

    const { data, width, adjustToWidth } = screen.UNSAFE_getByType(LineChart).props;
    expect(data.map((point) => point.value)).toEqual(Array(28).fill(0).with(9, 30000));
    expect([width, adjustToWidth]).toEqual([PLOT_WIDTH, true]);
  });

  test('shows the value of the touched point', async () => {
    await launchWithSales('/reports');

    fireEvent(layOutPlot(), 'responderGrant', { nativeEvent: { locationX: 92 } });

    expect(screen.getByText('10 January 2027 · $300.00')).toBeOnTheScreen();
  });

  test('summarizes the chart for a screen reader', async () => {
    await launchWithSales('/reports');

    expect(
      screen.getByLabelText('Daily revenue, line chart. Highest: $300.00, 10 January 2027.'),
    ).toBeOnTheScreen();
  });

  test('leads from an empty report to the Movement form', async () => {
    app = await createTestApp();
    await app.launch('/reports');

    await tap('Record a sale');

    expect(app.getPathname()).toBe('/movements/new');
  });

  test('loads the report on Retry after a failure', async () => {
    await launchWithSales('/');
    app.services.sqlite.setMode('failReads');
    await tap('Reports');

    app.services.sqlite.setMode('normal');
    await tap('Retry');

    expect(screen.getByLabelText('Revenue: $300.00')).toBeOnTheScreen();
  });
});

describe('Export', () => {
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
});
