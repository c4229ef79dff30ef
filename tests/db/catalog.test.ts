import { deleteProduct, getProduct, listProducts, updateProduct } from '@/db/repos/products';
import { deleteShop, getShop, listShops } from '@/db/repos/shops';
import { DuplicateSkuError, RecordInUseError, RecordNotFoundError } from '@/lib/errors';

import { addProduct, addShop, addStockedShelf, openTestDatabase, runWrite } from '../support/test-database';

let database;
beforeEach(async () => {
  database = await openTestDatabase();
});

describe('products', () => {
  test('rejects a SKU that differs only in letter case', async () => {
    await addProduct(database, { sku: 'É1' });

    await expect(addProduct(database, { name: 'Oat soap', sku: 'é1' })).rejects.toThrow(DuplicateSkuError);
  });

  test('stores an empty SKU as null, so that many products can have none', async () => {
    await addProduct(database, { sku: '' });
    await addProduct(database, { sku: '  ' });

    expect((await listProducts(database)).map((product) => product.sku)).toEqual([null, null]);
  });

  test('keeps its own SKU through an edit', async () => {
    const id = await addProduct(database, { sku: '0017' });

    await runWrite(database, (transaction, context) =>
      updateProduct(transaction, id, { sellPrice: 1 }, context),
    );

    expect(await getProduct(database, id)).toMatchObject({ sku: '0017', sellPrice: 1 });
  });

  test.each([-1, 100_000_000, 1.5])('rejects the price %d', async (sellPrice) => {
    await expect(addProduct(database, { sellPrice })).rejects.toMatchObject({ code: 'priceOutOfRange' });
  });

  test('cannot be deleted once it has movements', async () => {
    const { productId } = await addStockedShelf(database);

    await expect(runWrite(database, (transaction) => deleteProduct(transaction, productId))).rejects.toThrow(
      RecordInUseError,
    );
  });
});

describe('shops', () => {
  test.each([
    [{ name: '  ' }, 'nameRequired'],
    [{ name: 'x'.repeat(81) }, 'nameTooLong'],
    [{ email: 'juniper@example' }, 'invalidEmail'],
    [{ commissionBasisPoints: 10_001 }, 'commissionOutOfRange'],
  ])('rejects %j as %s', async (overrides, code) => {
    await expect(addShop(database, overrides)).rejects.toMatchObject({ code });
  });

  test.each(['🕯'.repeat(80), "Robert'); DROP TABLE shops;--"])('stores the name %s as text', async (name) => {
    expect((await getShop(database, await addShop(database, { name }))).name).toBe(name);
  });

  test('are listed by name, ignoring case and accents', async () => {
    for (const name of ['zinnia', 'Éclair', 'Fig']) await addShop(database, { name });

    expect((await listShops(database)).map((shop) => shop.name)).toEqual(['Éclair', 'Fig', 'zinnia']);
  });

  test('cannot be deleted once it has movements', async () => {
    const { shopId } = await addStockedShelf(database);

    await expect(runWrite(database, (transaction) => deleteShop(transaction, shopId))).rejects.toThrow(
      RecordInUseError,
    );
  });
});

test.each([
  ['shop', deleteShop],
  ['product', deleteProduct],
])('rejects deleting a %s that does not exist', async (_name, deleteRecord) => {
  const deletion = runWrite(database, (transaction) => deleteRecord(transaction, '99'));

  await expect(deletion).rejects.toThrow(RecordNotFoundError);
});
