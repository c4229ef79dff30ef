import { screen, within } from '@testing-library/react-native';

import * as homeScreen from '@/db/screens/home';
import * as shopScreens from '@/db/screens/shops';

import { getVisibleText, navigateTo, queryControls, settleApp, tap } from '../support/interactions';
import { createTestApp } from '../support/test-app';
import { addStockedShelf } from '../support/test-database';

const DATA_ROUTES = [
  '/shops',
  '/products',
  '/movements',
  '/shops/1',
  '/products/1',
  '/shops/1/edit',
  '/products/1/edit',
  '/movements/new',
  '/movements/1',
];
let app;

beforeEach(async () => {
  app = await createTestApp();
});

describe.each(DATA_ROUTES)('%s', (url) => {
  async function openRouteInMode(mode) {
    await addStockedShelf(app.database);
    await app.launch();
    app.services.sqlite.setMode(mode);
    await navigateTo(url);
  }

  test('shows a skeleton while it loads', async () => {
    await openRouteInMode('stallReads');

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  test('shows a load error, and recovers on Retry', async () => {
    await openRouteInMode('failReads');
    expect(screen.getByText('This could not be loaded')).toBeOnTheScreen();

    app.services.sqlite.setMode('normal');
    await tap('Retry');

    expect(getVisibleText()).toMatch(/Shop A|Fig candle|Save/);
  });
});

test.each([
  ['/shops', 'No shops yet', 'Add shop'],
  ['/products', 'No products yet', 'Add product'],
  ['/movements', 'Nothing recorded yet', 'Record a movement'],
])('%s has an empty message and an add button', async (url, message, buttonLabel) => {
  await app.launch(url);

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(queryControls(buttonLabel)).toHaveLength(1);
});

test.each(['/shops/9', '/products/9', '/movements/9'])(
  '%s says that the record no longer exists',
  async (url) => {
    await app.launch(url);

    expect(screen.getByText('This record no longer exists')).toBeOnTheScreen();
  },
);

test('Home keeps its layout, with no figures, while it loads', async () => {
  const getSummary = jest.spyOn(homeScreen, 'getHomeSummary').mockReturnValue(new Promise(() => undefined));

  await app.launch();

  const skeleton = within(screen.getByLabelText('Loading'));
  expect(skeleton.getByLabelText('Sales this month: —', { includeHiddenElements: true })).toBeOnTheScreen();
  getSummary.mockRestore();
});

test('an empty Home leads to restoring a backup', async () => {
  await app.launch();

  await tap('Restore a backup');

  expect(app.getPathname()).toBe('/data');
});

test('an unknown route leads Home', async () => {
  await app.launch('/missing');

  await tap('Go to Home');

  expect(app.getPathname()).toBe('/');
});

test('the splash shows an open failure, and Retry opens the app', async () => {
  app.services.sqlite.setMode('failOpen');
  await app.launch();
  expect(screen.getByText('Your records could not be opened')).toBeOnTheScreen();

  app.services.sqlite.setMode('normal');
  await tap('Retry');

  expect(screen.getByText('Add your first shop and product')).toBeOnTheScreen();
});

test('a first run takes its currency and language from the device', async () => {
  const locale = { languageCodes: ['zh'], currencyCode: 'JPY', currencySymbol: '¥' };
  app = await createTestApp({ isFreshInstall: true, locale });

  await app.launch();

  expect(screen.getByLabelText('本月销售额: ¥0')).toBeOnTheScreen();
});

test('a render error shows a recovery screen', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  // A row with no name cannot be drawn.
  const listShops = jest
    .spyOn(shopScreens, 'listShopSummaries')
    .mockResolvedValue([{ id: '1', archived: false }]);
  await app.launch('/shops');
  expect(screen.getByText('This screen stopped working')).toBeOnTheScreen();

  listShops.mockRestore();
  await tap('Retry');
  await settleApp();

  expect(queryControls('Home')).toHaveLength(1);
  consoleError.mockRestore();
});
