import { deleteBatch } from '@/db/repos/movement-changes';
import { getMovement, getMovementPage } from '@/db/repos/movement-history';
import { deleteMovement, updateMovement } from '@/db/repos/movements';
import { updateProduct } from '@/db/repos/products';
import { listSalesSubtotals } from '@/db/repos/sales';
import { ALL_TIME } from '@/lib/dates';
import { InsufficientStockError, RefundExceedsSalesError } from '@/lib/errors';
import { calculateSalesTotals } from '@/lib/money';

import { openNodeDriver } from '../../dev/node/sqlite-driver';
import {
  addMovements,
  addProduct,
  addShop,
  addStockedShelf,
  dumpDatabase,
  getOnHandQuantity,
  getShelfQuantity,
  openTestDatabase,
  runWrite,
  TODAY,
} from '../support/test-database';

describe.each(['integer', 'real'])('movements with numbers bound as %s', (numberBinding) => {
  let database;
  let shelf;

  beforeEach(async () => {
    database = await openTestDatabase(openNodeDriver(':memory:', numberBinding));
    shelf = await addStockedShelf(database, { quantity: 12, date: '2027-01-10' });
  });

  const getLatestMovement = async () => (await getMovementPage(database, {})).entries[0];
  const getSalesTotals = async () => calculateSalesTotals(await listSalesSubtotals(database, ALL_TIME));
  const addSale = (quantity, overrides) =>
    addMovements(database, { type: 'sale', ...shelf, quantity, ...overrides });
  const editMovement = (id, changes, contextOverrides) =>
    runWrite(
      database,
      (transaction, context) => updateMovement(transaction, { id, changes }, context),
      contextOverrides,
    );
  const editProduct = (changes) =>
    runWrite(database, (transaction, context) =>
      updateProduct(transaction, shelf.productId, changes, context),
    );

  test.each([
    ['restock', 15, 5],
    ['sale', 9, 8],
    ['return', 9, 11],
    ['loss', 9, 8],
  ])('a %s of 3 leaves %i at the shop and %i on hand', async (type, atShop, onHand) => {
    await addMovements(database, { type, ...shelf, quantity: 3 });

    expect(await getShelfQuantity(database, shelf)).toBe(atShop);
    expect(await getOnHandQuantity(database, shelf.productId)).toBe(onHand);
  });

  test('rejects a sale that exceeds shop stock', async () => {
    await expect(addSale(15)).rejects.toMatchObject({
      productName: 'Fig candle',
      shopName: 'Shop A',
      availableQuantity: 12,
    });
  });

  test('rejects a restock that exceeds on-hand stock', async () => {
    await expect(addMovements(database, { type: 'restock', ...shelf, quantity: 9 })).rejects.toMatchObject({
      shopName: null,
      availableQuantity: 8,
    });
  });

  test('rejects an adjustment that makes on-hand stock negative', async () => {
    const adjustment = { type: 'adjust', productId: shelf.productId, quantity: -9 };

    await expect(addMovements(database, adjustment)).rejects.toThrow(InsufficientStockError);
  });

  test('writes nothing when lines of 2 and 1 exceed a stock of 2', async () => {
    await addSale(10);
    const before = await dumpDatabase(database);

    const save = addMovements(
      database,
      { type: 'sale', ...shelf, quantity: 2 },
      { type: 'sale', ...shelf, quantity: 1 },
    );

    await expect(save).rejects.toThrow(InsufficientStockError);
    expect(await dumpDatabase(database)).toEqual(before);
  });

  test('accepts a restock listed before the adjustment that covers it', async () => {
    await addMovements(
      database,
      { type: 'restock', ...shelf, quantity: 10 },
      { type: 'adjust', productId: shelf.productId, quantity: 2 },
    );

    expect(await getOnHandQuantity(database, shelf.productId)).toBe(0);
  });

  test('rejects a future date', async () => {
    await expect(addSale(1, { date: '2027-01-29' })).rejects.toMatchObject({ code: 'futureDate' });
  });

  test('accepts an edit that keeps a date that is now in the future', async () => {
    await addSale(1);
    const { id } = await getLatestMovement();

    await editMovement(id, { quantity: 2 }, { today: '2027-01-27' });

    expect(await getMovement(database, id)).toMatchObject({ quantity: 2, date: TODAY });
  });

  test('names the day that a back-dated sale makes negative', async () => {
    const { negativeStockDay } = await addSale(3, { date: '2027-01-05' });

    expect(negativeStockDay).toMatchObject({ date: '2027-01-05', shopName: 'Shop A', closingQuantity: -3 });
  });

  test('does not report a day that was already negative', async () => {
    await addSale(3, { date: '2027-01-05' });

    expect((await addSale(1, { date: '2027-01-15' })).negativeStockDay).toBeNull();
  });

  test('rejects lowering the starting quantity below what was delivered', async () => {
    await expect(editProduct({ openingOnHand: 10 })).rejects.toThrow(InsufficientStockError);
  });

  test('keeps the cost snapshot when the note is edited', async () => {
    await addSale(3);
    await editProduct({ costPrice: 6000 });

    await editMovement((await getLatestMovement()).id, { note: 'Weekend market' });

    expect((await getSalesTotals()).profit).toBe(9000);
  });

  test('takes a new cost snapshot when the product is changed', async () => {
    const productId = await addProduct(database, { name: 'Oat soap', costPrice: 300 });
    const { id } = await getLatestMovement();

    await editMovement(id, { productId });

    expect((await getMovement(database, id)).unitCost).toBe(300);
  });

  test('takes a new commission snapshot when the shop is changed', async () => {
    const shopId = await addShop(database, { name: 'Shop B', commissionBasisPoints: 3500 });
    await addMovements(database, { type: 'restock', ...shelf, shopId, quantity: 3 });
    await addSale(3);
    const { id } = await getLatestMovement();

    await editMovement(id, { shopId });

    expect((await getMovement(database, id)).commissionBasisPoints).toBe(3500);
  });

  test('rejects moving a restock away from the shop that sold its units', async () => {
    const restock = await getLatestMovement();
    await addSale(3);
    const shopId = await addShop(database, { name: 'Shop B' });

    await expect(editMovement(restock.id, { shopId })).rejects.toMatchObject({ shopName: 'Shop A' });
  });

  test('rejects deleting a restock whose units were sold', async () => {
    const restock = await getLatestMovement();
    await addSale(3);

    const deletion = runWrite(database, (transaction, context) =>
      deleteMovement(transaction, restock.id, context),
    );

    await expect(deletion).rejects.toMatchObject({ productName: 'Fig candle', shopName: 'Shop A' });
  });

  test('undo removes every line of the batch', async () => {
    const { batchId } = await addMovements(
      database,
      { type: 'sale', ...shelf, quantity: 2 },
      { type: 'loss', ...shelf, quantity: 1 },
    );

    await runWrite(database, (transaction) => deleteBatch(transaction, batchId));

    expect(await getShelfQuantity(database, shelf)).toBe(12);
  });

  test('a refund reverses the latest sale at its own price and cost', async () => {
    await addSale(3, { unitPrice: 8000 });
    await editProduct({ costPrice: 6000 });

    await addMovements(database, { type: 'refund', ...shelf, quantity: 1 });

    expect(await getSalesTotals()).toEqual({
      unitsSold: 2,
      revenue: 16000,
      costOfGoodsSold: 10000,
      commission: 3200,
      profit: 2800,
    });
  });

  test('rejects refunding more units than were sold', async () => {
    await addSale(1);

    await expect(addMovements(database, { type: 'refund', ...shelf, quantity: 2 })).rejects.toThrow(
      RefundExceedsSalesError,
    );
  });

  test('rejects deleting a sale that has been refunded', async () => {
    await addSale(1);
    const sale = await getLatestMovement();
    await addMovements(database, { type: 'refund', ...shelf, quantity: 1 });

    const deletion = runWrite(database, (transaction, context) =>
      deleteMovement(transaction, sale.id, context),
    );

    await expect(deletion).rejects.toThrow(RefundExceedsSalesError);
  });
});
