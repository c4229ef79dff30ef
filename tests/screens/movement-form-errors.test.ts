import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { getInput, getVisibleText, pressAndroidBackButton, tap } from '../support/interactions';
import { addLine, openFormWithLine, SALE_FORM } from '../support/movement-steps';
import { createTestApp } from '../support/test-app';
import { addStockedShelf, dumpDatabase } from '../support/test-database';

let app;

beforeEach(async () => {
  app = await createTestApp();
  await addStockedShelf(app.database, { quantity: 12, date: '2027-01-10' });
});

test.each(['-3', '1.5', 'abc'])('the quantity %s gets a message and stays as typed', async (quantity) => {
  await openFormWithLine(app, SALE_FORM, quantity);

  await tap('Save sale');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a whole number, like 3');
  expect(getInput('Quantity of Fig candle')).toHaveDisplayValue(quantity);
});

test('a field error is announced', async () => {
  await app.launch(SALE_FORM);

  await tap('Save sale');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Add at least one product');
});

test('a missing shop gets a message', async () => {
  await app.launch('/movements/new?type=restock&shopId=99');
  await addLine('Fig candle', '1');

  await tap('Save restock');

  expect(screen.getByRole('alert')).toHaveTextContent('Choose a shop');
});

test('a failed write says so, changes nothing and keeps the form filled', async () => {
  await openFormWithLine(app, SALE_FORM, '3');
  const before = await dumpDatabase(app.database);
  app.services.sqlite.setMode('failWrites');

  await tap('Save sale');

  expect(getVisibleText()).toContain('Your phone is out of storage, so nothing was changed.');
  expect(getInput('Quantity of Fig candle')).toHaveDisplayValue('3');
  expect(await dumpDatabase(app.database)).toEqual(before);
});

test('closing a changed form asks first', async () => {
  await openFormWithLine(app, SALE_FORM, '3');

  await tap('Close');
  await tap('Keep editing');

  expect(getInput('Quantity of Fig candle')).toHaveDisplayValue('3');
});

test('the back button on Android dismisses the question and keeps the form', async () => {
  await openFormWithLine(app, SALE_FORM, '3');
  await tap('Close');

  await (Platform.OS === 'android' ? pressAndroidBackButton() : tap('Keep editing'));

  expect(getInput('Quantity of Fig candle')).toHaveDisplayValue('3');
});

test('Discard leaves the form', async () => {
  await openFormWithLine(app, SALE_FORM, '3');

  await tap('Close');
  await tap('Discard');

  expect(app.getPathname()).toBe('/');
});
