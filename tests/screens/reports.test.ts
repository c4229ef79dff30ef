import { fireEvent, screen } from '@testing-library/react-native';
import { LineChart } from 'react-native-gifted-charts';

import { chooseOption, getControl, pickDate, returnToForeground, tap } from '../support/interactions';
import { createTestApp } from '../support/test-app';
import { addMovements, addShelfWithSales } from '../support/test-database';

const PLOT_WIDTH = 270;

let app;
let shelf;

async function launchWithSales(url, { isPremium = true } = {}) {
  app = await createTestApp({ isPremium });
  shelf = await addShelfWithSales(app.database);
  await app.launch(url);
}

function layOutPlot() {
  const plot = screen.getByTestId('revenue-plot');
  fireEvent(plot, 'layout', { nativeEvent: { layout: { width: PLOT_WIDTH } } });
  return plot;
}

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
