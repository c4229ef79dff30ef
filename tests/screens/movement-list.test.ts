import { FlashList } from '@shopify/flash-list';
import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  chooseOption,
  getControl,
  getVisibleText,
  pickDate,
  queryControls,
  settleApp,
  tap,
} from '../support/interactions';
import { createTestApp } from '../support/test-app';
import { addMovements, addStockedShelf, getShelfQuantity } from '../support/test-database';

const SALE_ROW = 'Fig candle, Sale · Shop A';
let app;
let shelf;

beforeEach(async () => {
  app = await createTestApp();
  shelf = await addStockedShelf(app.database, { quantity: 12, date: '2026-12-20' });
  await addStockedShelf(app.database, {
    date: '2027-01-05',
    shop: { name: 'Shop B' },
    product: { name: 'Oat soap' },
  });
  await addMovements(app.database, { type: 'sale', ...shelf, quantity: 3 });
});

const listRowNames = () =>
  queryControls(/^(Fig candle|Oat soap), /).map((row) => row.props.accessibilityLabel.split(' · ')[0]);

async function runAccessibilityAction(rowName, actionName) {
  fireEvent(getControl(rowName), 'accessibilityAction', { nativeEvent: { actionName } });
  await settleApp();
}

test('movements are grouped by day, newest first', async () => {
  await app.launch('/movements');

  expect(getVisibleText()).toMatch(/3 records.*Today.*Tuesday 5 January.*20 December 2026/);
});

test.each([
  ['Type', 'Sale', ['Fig candle, Sale']],
  ['Shop', 'Shop B', ['Oat soap, Restock']],
  ['Product', 'Fig candle', ['Fig candle, Sale', 'Fig candle, Restock']],
  ['Dates', 'Last month', ['Fig candle, Restock']],
])('the %s filter set to %s shows only its movements', async (filterLabel, optionLabel, expectedRows) => {
  await app.launch('/movements');

  await chooseOption(filterLabel, optionLabel);

  expect(listRowNames().sort()).toEqual(expectedRows.sort());
});

test('a custom range filters by date', async () => {
  await app.launch('/movements');

  await chooseOption('Dates', 'Custom');
  await pickDate('To', '2027-01-06');

  expect(listRowNames()).toEqual(['Oat soap, Restock']);
});

test('filters that match nothing can be cleared', async () => {
  await app.launch('/movements');
  await chooseOption('Type', 'Refund');

  await tap('Clear filters');

  expect(listRowNames()).toHaveLength(3);
});

test('the swipe action deletes after confirmation and reverses the stock effect', async () => {
  await app.launch('/movements');

  fireEvent.press(screen.getAllByLabelText('Delete', { includeHiddenElements: true })[0]);
  await settleApp();
  await tap('Delete');

  expect(queryControls(SALE_ROW)).toEqual([]);
  expect(await getShelfQuantity(app.database, shelf)).toBe(12);
});

test('cancelling the confirmation keeps the movement', async () => {
  await app.launch('/movements');

  await runAccessibilityAction(SALE_ROW, 'delete');
  await tap('Cancel');

  expect(queryControls(SALE_ROW)).toHaveLength(1);
});

test('the screen reader action opens the edit form', async () => {
  await app.launch('/movements');

  await runAccessibilityAction(SALE_ROW, 'edit');

  expect(app.getPathname()).toBe('/movements/3');
});

test('a tap leads to a form that can delete', async () => {
  await app.launch('/movements');

  for (const name of [SALE_ROW, 'Delete', 'Delete']) await tap(name);

  expect(screen.getByText('2 records')).toBeOnTheScreen();
});

test('deleting a restock whose units were sold is refused by name', async () => {
  await app.launch('/movements');

  await runAccessibilityAction('Fig candle, Restock · Shop A', 'delete');
  await tap('Delete');

  expect(screen.getByText('This would leave Fig candle 3 short at Shop A')).toBeOnTheScreen();
});

describe('with more movements than one page', () => {
  beforeEach(async () => {
    await addMovements(
      app.database,
      ...Array(70).fill({ type: 'adjust', productId: shelf.productId, quantity: 1 }),
    );
    await app.launch('/movements');
  });

  test('the count covers the pages that are not loaded', () => {
    expect(screen.getByText('73 records')).toBeOnTheScreen();
  });

  test('reaching the end loads the next page', async () => {
    await act(async () => screen.UNSAFE_getByType(FlashList.type).props.onEndReached());
    await settleApp();

    expect(screen.UNSAFE_getByType(FlashList.type).props.data).toHaveLength(73);
  });
});
