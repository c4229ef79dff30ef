import { z } from 'zod/v3';

import type { ImportProfile } from '@/lib/import/answers';
import type { Id } from '@/lib/model';

import type { SqlExecutor, Transaction } from '../connection';

/** A restored backup may hold any JSON in this column. */
const headerKeysSchema = z.record(z.string(), z.array(z.string())).catch({});

export async function getImportProfile(executor: SqlExecutor, shopId: Id): Promise<ImportProfile | null> {
  const row = await executor.getFirst<Omit<ImportProfile, 'headerKeys'> & { headerKeys: string }>(
    `SELECT column_mapping AS headerKeys, amount_type AS amountType, date_order AS dateOrder,
       decimal_separator AS decimalSeparator, encoding
     FROM import_profiles WHERE shop_id = ?`,
    [shopId],
  );
  return row && { ...row, headerKeys: headerKeysSchema.parse(JSON.parse(row.headerKeys)) };
}

export async function saveImportProfile(
  transaction: Transaction,
  shopId: Id,
  profile: ImportProfile,
): Promise<void> {
  const { headerKeys, amountType, dateOrder, decimalSeparator, encoding } = profile;
  await transaction.run(
    `INSERT OR REPLACE INTO import_profiles (shop_id, column_mapping, amount_type, date_order, decimal_separator, encoding)
     VALUES (?, ?, ?, ?, ?, ?)`,
    [shopId, JSON.stringify(headerKeys), amountType, dateOrder, decimalSeparator, encoding],
  );
}

export async function deleteImportProfile(transaction: Transaction, shopId: Id): Promise<void> {
  await transaction.run('DELETE FROM import_profiles WHERE shop_id = ?', [shopId]);
}

/** Returns product ids by item key. */
export async function getProductMatches(executor: SqlExecutor, shopId: Id): Promise<Map<string, Id>> {
  const rows = await executor.getAll<{ itemKey: string; productId: Id }>(
    'SELECT item_key AS itemKey, CAST(product_id AS TEXT) AS productId FROM import_product_matches WHERE shop_id = ?',
    [shopId],
  );
  return new Map(rows.map(({ itemKey, productId }) => [itemKey, productId]));
}

/** A null `recordId` deletes the item's match. */
export async function saveProductMatches(
  transaction: Transaction,
  shopId: Id,
  items: readonly { key: string; recordId: Id | null }[],
): Promise<void> {
  const parameters = [shopId, JSON.stringify(items.map(({ key, recordId }) => [key, recordId]))];
  await transaction.run(
    'DELETE FROM import_product_matches WHERE shop_id = ? AND item_key IN (SELECT value ->> 0 FROM json_each(?))',
    parameters,
  );
  await transaction.run(
    `INSERT INTO import_product_matches (shop_id, item_key, product_id)
     SELECT ?, value ->> 0, value ->> 1 FROM json_each(?) WHERE value ->> 1 IS NOT NULL`,
    parameters,
  );
}
