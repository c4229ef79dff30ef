import { splitIntoChunks } from '@/lib/collections';
import { RecordNotFoundError } from '@/lib/errors';
import type { Id, StockKey } from '@/lib/model';

import type { SqlExecutor, SqlValue } from './connection';

/** Column names and their values. Table and column names always come from code, never from input. */
export type ColumnValues = Record<string, SqlValue>;

/** A record as SQLite returns it, with `archived` as 0 or 1. */
export type ArchivableRow<Entity> = Omit<Entity, 'archived'> & { archived: number };

/** Keeps one statement well below SQLite's limit of 32,766 parameters. */
export const ROWS_PER_INSERT = 500;

/** Expands a `toIdList` parameter: `WHERE id IN (${ID_LIST})`. */
export const ID_LIST = 'SELECT value FROM json_each(?)';

/** Expands a `toStockKeyList` parameter into rows of `shop_id` and `product_id`. */
export const STOCK_KEY_LIST = 'SELECT value ->> 0 AS shop_id, value ->> 1 AS product_id FROM json_each(?)';

/** What a search of the `products` row in scope compares: the keys of its name and its SKU. */
export const PRODUCT_SEARCH_KEY = "products.name_key || ' ' || coalesce(products.sku_key, '')";

export function toIdList(ids: Iterable<Id>): string {
  return JSON.stringify([...new Set(ids)].map(Number));
}

export function toStockKeyList(keys: readonly StockKey[]): string {
  return JSON.stringify(
    keys.map(({ shopId, productId }) => [shopId === null ? null : Number(shopId), Number(productId)]),
  );
}

export function decodeArchived<Row extends { archived: number }>(row: Row) {
  return { ...row, archived: row.archived === 1 } as Omit<Row, 'archived'> & { archived: boolean };
}

/** Inserts rows that all have the same columns in the same order, and returns their ids. */
export async function insertRows(
  executor: SqlExecutor,
  table: string,
  rows: readonly ColumnValues[],
): Promise<Id[]> {
  const columns = Object.keys(rows[0] ?? {});
  const placeholders = `(${columns.map(() => '?').join(', ')})`;
  const ids: Id[] = [];
  for (const chunk of splitIntoChunks(rows, ROWS_PER_INSERT)) {
    const { lastInsertRowId } = await executor.run(
      `INSERT INTO ${table} (${columns.join(', ')}) VALUES ${chunk.map(() => placeholders).join(', ')}`,
      chunk.flatMap((row) => Object.values(row)),
    );
    // One statement generates consecutive ids.
    const firstId = lastInsertRowId - chunk.length + 1;
    ids.push(...chunk.map((_, index) => String(firstId + index)));
  }
  return ids;
}

export async function insertRow(executor: SqlExecutor, table: string, row: ColumnValues): Promise<Id> {
  const [id] = await insertRows(executor, table, [row]);
  return id as Id;
}

export async function updateRow(
  executor: SqlExecutor,
  table: string,
  id: Id,
  row: ColumnValues,
): Promise<void> {
  const assignments = Object.keys(row).map((column) => `${column} = ?`);
  const { changes } = await executor.run(`UPDATE ${table} SET ${assignments.join(', ')} WHERE id = ?`, [
    ...Object.values(row),
    id,
  ]);
  if (changes === 0) throw new RecordNotFoundError(table, id);
}
