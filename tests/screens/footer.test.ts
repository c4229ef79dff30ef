import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';

import { getInput, navigateTo, queryControls, settleApp, tap, typeInto } from '../support/interactions';
import { createTestApp } from '../support/test-app';
import { addStockedShelf } from '../support/test-database';

let app;
beforeEach(async () => {
  app = await createTestApp();
  await addStockedShelf(app.database);
});

async function setFooterHeight(height) {
  fireEvent(screen.getByTestId('screen-footer'), 'layout', { nativeEvent: { layout: { height } } });
  await settleApp();
}

function getSnackbarBottom() {
  return StyleSheet.flatten(screen.getByTestId('snackbar').props.style).bottom;
}

function isFooterSticky() {
  return screen.UNSAFE_root.find(({ props }) => props.offset?.opened !== undefined).props.enabled;
}

describe('the snackbar', () => {
  beforeEach(async () => {
    await app.launch('/shops');
    await navigateTo('/shops/1/edit');
    await tap('Save shop');
    await navigateTo('/shops/1/visit');
    await setFooterHeight(150);
  });

  test('stays above a tall footer', () => {
    expect(getSnackbarBottom()).toBe(162);
  });

  test('returns to the tab bar when the screen with the footer closes', async () => {
    await tap('Close');

    expect(getSnackbarBottom()).toBe(70);
  });
});

test("a new form removes the previous save's Undo", async () => {
  await app.launch('/movements/new?type=sale&productId=1');
  await tap('Save sale');
  expect(queryControls('Undo')).toHaveLength(1);

  await tap('Record');

  expect(queryControls('Undo')).toHaveLength(0);
});

describe("a form's notice", () => {
  test('clears when the marked field is corrected', async () => {
    await app.launch('/shops/new');
    await tap('Save shop');
    expect(screen.getByText('Check the marked fields')).toBeOnTheScreen();

    await typeInto('Shop name', 'Shop B');

    expect(screen.queryByText('Check the marked fields')).toBeNull();
  });

  test('stays when the focus leaves an unchanged field', async () => {
    await app.launch('/shops/new');
    await tap('Save shop');

    fireEvent(getInput('Shop name'), 'blur', { nativeEvent: {} });
    await settleApp();

    expect(screen.getByText('Check the marked fields')).toBeOnTheScreen();
  });

  test('about a refused save clears when the quantity is corrected', async () => {
    await app.launch('/movements/1');
    await typeInto('Quantity of Fig candle', '999');
    await tap('Save restock');
    expect(screen.getByText(/short on hand/)).toBeOnTheScreen();

    await typeInto('Quantity of Fig candle', '9');

    expect(screen.queryByText(/short on hand/)).toBeNull();
  });
});

describe('the keyboard', () => {
  test.each([
    ['lifts a footer of usual height', 0.1, true],
    ['covers a footer that would leave no room for the input', 0.4, false],
  ])('%s', async (_, windowFraction, expectedIsSticky) => {
    await app.launch('/shops/1/visit');

    await setFooterHeight(Dimensions.get('window').height * windowFraction);

    expect(isFooterSticky()).toBe(expectedIsSticky);
  });

  test("has a button in the app's language above a number pad", async () => {
    app = await createTestApp({ locale: { languageCodes: ['th'] } });

    await app.launch('/products/new');

    expect(getInput('ราคาขาย').props.inputAccessoryViewButtonLabel).toBe('ถัดไป');
  });
});
