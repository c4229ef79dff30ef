import { RecordNotFoundError } from '@/lib/errors';
import type { Id, Shop, ShopInput } from '@/lib/model';
import { parseRecord } from '@/lib/schemas/fields';
import { shopSchema } from '@/lib/schemas/shop';
import { toSearchKey, toSortKey } from '@/lib/text';

import type { SqlExecutor, Transaction } from '../connection';
import { type ArchivableRow, type ColumnValues, decodeArchived, insertRows, updateRow } from '../sql';
import type { WriteContext } from '../write';
import { assertWithinFreeLimit } from './free-limits';
import { deleteUnusedRecords } from './record-history';

const SELECT_SHOPS = `
  SELECT CAST(id AS TEXT) AS id, name, contact_name AS contactName, phone, email,
    address_line_1 AS addressLine1, address_line_2 AS addressLine2, city,
    commission_basis_points AS commissionBasisPoints, sales_source AS salesSource, notes, archived,
    created_at AS createdAt, updated_at AS updatedAt
  FROM shops`;

function toColumnValues(input: ShopInput, context: WriteContext): ColumnValues {
  const shop = parseRecord(shopSchema, input);
  return {
    name: shop.name,
    name_key: toSearchKey(shop.name),
    sort_key: toSortKey(shop.name),
    contact_name: shop.contactName,
    phone: shop.phone,
    email: shop.email,
    address_line_1: shop.addressLine1,
    address_line_2: shop.addressLine2,
    city: shop.city,
    commission_basis_points: shop.commissionBasisPoints,
    sales_source: shop.salesSource,
    notes: shop.notes,
    archived: Number(shop.archived),
    updated_at: context.timestamp,
  };
}

/** Lists every shop, archived ones included, by name. */
export async function listShops(executor: SqlExecutor): Promise<Shop[]> {
  const rows = await executor.getAll<ArchivableRow<Shop>>(`${SELECT_SHOPS} ORDER BY sort_key, shops.id`);
  return rows.map(decodeArchived);
}

/** Throws RecordNotFoundError for an unknown `id`. */
export async function getShop(executor: SqlExecutor, id: Id): Promise<Shop> {
  const row = await executor.getFirst<ArchivableRow<Shop>>(`${SELECT_SHOPS} WHERE shops.id = ?`, [id]);
  if (!row) throw new RecordNotFoundError('shops', id);
  return decodeArchived(row);
}

export async function createShops(
  transaction: Transaction,
  inputs: readonly ShopInput[],
  context: WriteContext,
): Promise<Id[]> {
  const rows = inputs.map((input) => ({ ...toColumnValues(input, context), created_at: context.timestamp }));
  const ids = await insertRows(transaction, 'shops', rows);
  if (inputs.some((input) => !input.archived)) await assertWithinFreeLimit(transaction, 'shops', context);
  return ids;
}

export async function createShop(
  transaction: Transaction,
  input: ShopInput,
  context: WriteContext,
): Promise<Id> {
  const [id] = await createShops(transaction, [input], context);
  return id as Id;
}

export async function updateShop(
  transaction: Transaction,
  id: Id,
  changes: Partial<ShopInput>,
  context: WriteContext,
): Promise<void> {
  const previous = await getShop(transaction, id);
  const shop = { ...previous, ...changes };
  await updateRow(transaction, 'shops', id, toColumnValues(shop, context));
  if (previous.archived && !shop.archived) await assertWithinFreeLimit(transaction, 'shops', context);
}

/** Throws RecordNotFoundError for an unknown `id`. */
export async function deleteShop(transaction: Transaction, id: Id): Promise<void> {
  await getShop(transaction, id);
  await deleteUnusedRecords(transaction, 'shops', [id]);
}
