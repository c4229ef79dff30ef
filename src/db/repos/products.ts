import { DuplicateSkuError, RecordNotFoundError } from '@/lib/errors';
import type { Id, Product, ProductInput } from '@/lib/model';
import { parseRecord } from '@/lib/schemas/fields';
import { productSchema } from '@/lib/schemas/product';
import { toSearchKey, toSortKey } from '@/lib/text';

import type { SqlExecutor, Transaction } from '../connection';
import { type ArchivableRow, decodeArchived, insertRows, updateRow } from '../sql';
import type { WriteContext } from '../write';
import { assertWithinFreeLimit } from './free-limits';
import { deleteUnusedRecords } from './record-history';
import { withStockValidation } from './stock-validation';

const SELECT_PRODUCTS = `
  SELECT CAST(id AS TEXT) AS id, name, sku, unit, cost_price AS costPrice, sell_price AS sellPrice,
    opening_on_hand AS openingOnHand, low_stock_threshold AS lowStockThreshold, notes, archived,
    created_at AS createdAt, updated_at AS updatedAt
  FROM products`;

function toColumnValues(input: ProductInput, context: WriteContext) {
  const product = parseRecord(productSchema, input);
  return {
    name: product.name,
    name_key: toSearchKey(product.name),
    sort_key: toSortKey(product.name),
    sku: product.sku,
    sku_key: product.sku === null ? null : toSearchKey(product.sku),
    unit: product.unit,
    cost_price: product.costPrice,
    sell_price: product.sellPrice,
    opening_on_hand: product.openingOnHand,
    low_stock_threshold: product.lowStockThreshold,
    notes: product.notes,
    archived: Number(product.archived),
    updated_at: context.timestamp,
  };
}

/** Checks `rows` against each other and against every stored product except `ignoredId`. */
async function assertUniqueSkus(
  transaction: Transaction,
  rows: readonly ReturnType<typeof toColumnValues>[],
  ignoredId: Id | null,
): Promise<void> {
  const storedProducts = await transaction.getAll<{ skuKey: string; name: string }>(
    `SELECT sku_key AS skuKey, name FROM products
     WHERE sku_key IN (SELECT value FROM json_each(?)) AND id IS NOT ?`,
    [JSON.stringify(rows.map((row) => row.sku_key)), ignoredId],
  );
  const namesBySkuKey = new Map(storedProducts.map(({ skuKey, name }) => [skuKey, name]));
  for (const row of rows) {
    if (row.sku === null || row.sku_key === null) continue;
    const ownerName = namesBySkuKey.get(row.sku_key);
    if (ownerName !== undefined) throw new DuplicateSkuError(row.sku, ownerName);
    namesBySkuKey.set(row.sku_key, row.name);
  }
}

/** Lists every product, archived ones included, by name. */
export async function listProducts(executor: SqlExecutor): Promise<Product[]> {
  const rows = await executor.getAll<ArchivableRow<Product>>(
    `${SELECT_PRODUCTS} ORDER BY sort_key, products.id`,
  );
  return rows.map(decodeArchived);
}

/** Throws RecordNotFoundError for an unknown `id`. */
export async function getProduct(executor: SqlExecutor, id: Id): Promise<Product> {
  const row = await executor.getFirst<ArchivableRow<Product>>(`${SELECT_PRODUCTS} WHERE products.id = ?`, [
    id,
  ]);
  if (!row) throw new RecordNotFoundError('products', id);
  return decodeArchived(row);
}

export async function createProducts(
  transaction: Transaction,
  inputs: readonly ProductInput[],
  context: WriteContext,
): Promise<Id[]> {
  const rows = inputs.map((input) => ({
    ...toColumnValues(input, context),
    created_date: context.today,
    created_at: context.timestamp,
  }));
  await assertUniqueSkus(transaction, rows, null);
  const ids = await insertRows(transaction, 'products', rows);
  if (inputs.some((input) => !input.archived)) await assertWithinFreeLimit(transaction, 'products', context);
  return ids;
}

export async function createProduct(
  transaction: Transaction,
  input: ProductInput,
  context: WriteContext,
): Promise<Id> {
  const [id] = await createProducts(transaction, [input], context);
  return id as Id;
}

export async function updateProduct(
  transaction: Transaction,
  id: Id,
  changes: Partial<ProductInput>,
  context: WriteContext,
): Promise<void> {
  const previous = await getProduct(transaction, id);
  const product = { ...previous, ...changes };
  const row = toColumnValues(product, context);
  await assertUniqueSkus(transaction, [row], id);
  // A lower starting quantity can make on-hand stock negative.
  await withStockValidation(
    transaction,
    { keys: [{ shopId: null, productId: id }], isInsertOnly: false },
    () => updateRow(transaction, 'products', id, row),
  );
  if (previous.archived && !product.archived) await assertWithinFreeLimit(transaction, 'products', context);
}

/** Throws RecordNotFoundError for an unknown `id`. */
export async function deleteProduct(transaction: Transaction, id: Id): Promise<void> {
  await getProduct(transaction, id);
  await deleteUnusedRecords(transaction, 'products', [id]);
}
