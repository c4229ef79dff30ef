import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { getMovementPage } from '@/db/repos/movement-history';
import { setShopPrice } from '@/db/repos/shop-prices';
import { toLocalDate } from '@/lib/dates';

import {
  countInteractions,
  getControl,
  getInput,
  getVisibleText,
  pickDate,
  queryControls,
  returnToForeground,
  settleApp,
  tap,
  typeInto,
} from '../support/interactions';
import { openFormWithLine, SALE_FORM } from '../support/movement-steps';
import { createTestApp } from '../support/test-app';
import {
  addMovements,
  addProduct,
  addShop,
  addStockedShelf,
  getOnHandQuantity,
  getShelfQuantity,
  runWrite,
  TODAY,
} from '../support/test-database';

let app;
let shelf;

beforeEach(async () => {
  app = await createTestApp();
  shelf = await addStockedShelf(app.database, { quantity: 12, date: '2027-01-10' });
});

const listMovements = async (type) => (await getMovementPage(app.database, { type })).entries;

describe('recording', () => {
  test('a five-product sale from Home takes 9 taps', async () => {
    const names = ['Fig candle', 'Gift box', 'Lip balm', 'Oat soap', 'Wax melts'];
    for (const name of names.slice(1)) {
      await addMovements(app.database, {
        type: 'restock',
        ...shelf,
        productId: await addProduct(app.database, { name }),
        quantity: 5,
      });
    }
    await addMovements(app.database, { type: 'sale', ...shelf, quantity: 1 });
    await app.launch();

    const tapCount = await countInteractions(async () => {
      for (const name of ['Record', 'Add products', ...names, 'Add 5 products', 'Save sale']) await tap(name);
    });

    expect(tapCount).toBe(9);
    expect(await listMovements('sale')).toHaveLength(6);
  });

  test('starts from the last type and shop after a restart', async () => {
    const shopId = await addShop(app.database, { name: 'Shop B' });
    await addMovements(
      app.database,
      { type: 'restock', ...shelf, shopId, quantity: 2 },
      { type: 'return', ...shelf, shopId, quantity: 1 },
    );

    await app.launch('/movements/new');

    expect(getVisibleText()).toContain('Return to seller | Shop B');
  });

  test('the picker shows the available quantity', async () => {
    await app.launch(SALE_FORM);

    await tap('Add products');

    expect(getControl('Fig candle')).toHaveTextContent(/12 at this shop/);
  });

  test('the picker hides archived products', async () => {
    await addProduct(app.database, { name: 'Oat soap', archived: true });
    await app.launch('/movements/new?type=restock');

    await tap('Add products');

    expect(queryControls('Oat soap')).toEqual([]);
  });

  test('the total follows the stepper and the typed price', async () => {
    await openFormWithLine(app, SALE_FORM, '2');

    await tap('Increase Quantity of Fig candle');
    await typeInto('Unit price of Fig candle', '12,50');

    expect(getVisibleText()).toContain('3 units | $37.50 | Save sale');
  });

  test('a sale starts at the shop price', async () => {
    await runWrite(app.database, (transaction) => setShopPrice(transaction, { ...shelf, sellPrice: 12000 }));

    await openFormWithLine(app, SALE_FORM, '1');

    expect(getInput('Unit price of Fig candle')).toHaveDisplayValue('120.00');
  });

  test('a refund starts at the price of the latest sale', async () => {
    await addMovements(app.database, { type: 'sale', ...shelf, quantity: 2, unitPrice: 8000 });
    await openFormWithLine(app, '/movements/new?type=refund', '1');

    await tap('Save refund');

    expect(await listMovements('refund')).toMatchObject([{ revenue: -8000 }]);
  });

  test('a loss lowers shop stock', async () => {
    await openFormWithLine(app, '/movements/new?type=loss', '2');

    await tap('Save loss');

    expect(await getShelfQuantity(app.database, shelf)).toBe(10);
  });

  test('Remove makes an adjustment negative', async () => {
    await openFormWithLine(app, '/movements/new?type=adjust', '3');

    await tap('Remove');
    await tap('Save adjustment');

    expect(await getOnHandQuantity(app.database, shelf.productId)).toBe(5);
  });

  test('a restock beyond on-hand stock can add the missing units', async () => {
    await openFormWithLine(app, '/movements/new?type=restock', '11');

    await tap('Save restock');
    await tap('Add them and save');

    expect(await listMovements('adjust')).toMatchObject([{ quantity: 3 }]);
    expect(await getShelfQuantity(app.database, shelf)).toBe(23);
  });

  test('Undo removes the saved batch', async () => {
    await openFormWithLine(app, SALE_FORM, '3');
    await tap('Save sale');

    await tap('Undo');

    expect(screen.getByLabelText('At shops: 12')).toBeOnTheScreen();
  });

  test('a double tap on Save writes one batch', async () => {
    await openFormWithLine(app, SALE_FORM, '3');
    const saveButton = getControl('Save sale');

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await settleApp();

    expect(await listMovements('sale')).toHaveLength(1);
  });

  test('a save is announced and felt', async () => {
    await openFormWithLine(app, SALE_FORM, '3');

    await tap('Save sale');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Sale saved');
    expect(app.services.haptics.signalSuccess).toHaveBeenCalledTimes(1);
  });

  test('the type can be chosen with a screen reader running', async () => {
    jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(true);
    await app.launch(SALE_FORM);

    await tap('Type');

    const hasDropdown = screen.UNSAFE_queryAllByProps({ labelField: 'label' }).length > 0;
    expect(hasDropdown).toBe(Platform.OS === 'android');
    expect(getControl('Return to seller')).toHaveProp('role', 'radio');
  });
});

describe('dates', () => {
  test('the picker offers no day after today', async () => {
    await app.launch(SALE_FORM);

    const pickerProps = await pickDate('Date', '2027-01-20');

    expect(toLocalDate(pickerProps.maximumDate)).toBe(TODAY);
  });

  test('a sale dated before its delivery saves with a notice that names the day', async () => {
    await openFormWithLine(app, SALE_FORM, '3');
    await pickDate('Date', '2027-01-05');

    await tap('Save sale');

    expect(getVisibleText()).toContain('On 5 January, Shop A was 3 short of Fig candle.');
    expect(await listMovements('sale')).toMatchObject([{ date: '2027-01-05' }]);
  });

  test('today is read again when the app returns to the foreground', async () => {
    await app.launch();
    app.services.clock.setNow(new Date(2027, 1, 1, 6));

    await returnToForeground();

    expect(screen.getByText('Monday 1 February')).toBeOnTheScreen();
  });
});
