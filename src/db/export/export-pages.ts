import { splitIntoChunks } from '@/lib/collections';
import type { MovementExportRow, PaymentExportRow, StockExportRow } from '@/lib/export/record-columns';
import type { DateRange, IsoDate } from '@/lib/model';

import type { SqlExecutor } from '../connection';
import type { HistoryCursor } from '../repos/movement-history';
import { SHOP_SELL_PRICE } from '../repos/price-defaults';
import { listShops } from '../repos/shops';

export const EXPORT_PAGE_SIZE = 2000;

/** Receives the next rows of a data set, and the fraction of the data set that they complete. */
export type PageCallback<Row> = (rows: readonly Row[], completedFraction: number) => Promise<void>;

const SELECT_MOVEMENTS = `
  SELECT CAST(movements.id AS TEXT) AS id, date, type, shops.name AS shopName, products.name AS productName,
    sku, quantity, unit_price AS unitPrice, unit_cost AS unitCost,
    movements.commission_basis_points AS commissionBasisPoints, note
  FROM movements
  CROSS JOIN products ON products.id = product_id
  LEFT JOIN shops ON shops.id = shop_id`;

const SELECT_PAYMENTS = `
  SELECT CAST(payments.id AS TEXT) AS id, date, shops.name AS shopName,
    iif(kind = 'payment', amount, NULL) AS paymentAmount,
    iif(kind = 'adjustment', amount, NULL) AS adjustmentAmount, note
  FROM payments CROSS JOIN shops ON shops.id = shop_id`;

// The starting quantity counts from the product's creation or its first movement, whichever is earlier.
const SELECT_ON_HAND_STOCK = `
  SELECT NULL AS shopName, name AS productName, sku, unit, cost_price AS costPrice, sell_price AS sellPrice,
    opening_on_hand + coalesce(net_change, 0) AS quantity
  FROM products
  LEFT JOIN (
    SELECT product_id, sum(on_hand_change) AS net_change FROM movement_effects WHERE +date <= ? GROUP BY product_id
  ) AS changes ON changes.product_id = products.id
  WHERE (created_date <= ? OR net_change IS NOT NULL) AND quantity <> 0
  ORDER BY sort_key, products.id`;

const SELECT_SHOP_STOCK = `
  SELECT shops.name AS shopName, products.name AS productName, sku, unit, cost_price AS costPrice,
    ${SHOP_SELL_PRICE} AS sellPrice, quantity
  FROM (
    SELECT shop_id, product_id, sum(shop_stock_change) AS quantity
    FROM movement_effects WHERE shop_id = ? AND +date <= ? GROUP BY product_id
  ) AS stock
  CROSS JOIN products ON products.id = stock.product_id
  CROSS JOIN shops ON shops.id = stock.shop_id
  LEFT JOIN shop_prices USING (shop_id, product_id)
  WHERE quantity <> 0
  ORDER BY products.sort_key, products.id`;

export async function readListPages<Row>(rows: readonly Row[], onPage: PageCallback<Row>): Promise<void> {
  let readCount = 0;
  for (const page of splitIntoChunks(rows, EXPORT_PAGE_SIZE)) {
    readCount += page.length;
    await onPage(page, readCount / rows.length);
  }
}

/** Reads the rows of `table` that are dated in `range`, oldest first. */
async function readDatedPages<Row extends HistoryCursor>(
  executor: SqlExecutor,
  { table, select }: { table: string; select: string },
  range: DateRange,
  onPage: PageCallback<Row>,
): Promise<void> {
  const { rowCount } = await executor.getOne<{ rowCount: number }>(
    `SELECT count(*) AS rowCount FROM ${table} WHERE date BETWEEN ? AND ?`,
    [range.from, range.to],
  );
  let cursor: HistoryCursor = { date: range.from, id: '0' };
  for (let readCount = 0; readCount < rowCount; readCount += EXPORT_PAGE_SIZE) {
    const rows = await executor.getAll<Row>(
      `${select} WHERE (date, ${table}.id) > (?, ?) AND date <= ? ORDER BY date, ${table}.id LIMIT ?`,
      [cursor.date, cursor.id, range.to, EXPORT_PAGE_SIZE],
    );
    cursor = rows.at(-1) ?? cursor;
    await onPage(rows, (readCount + rows.length) / rowCount);
  }
}

export function readMovementPages(
  executor: SqlExecutor,
  range: DateRange,
  onPage: PageCallback<MovementExportRow>,
): Promise<void> {
  return readDatedPages(executor, { table: 'movements', select: SELECT_MOVEMENTS }, range, onPage);
}

export function readPaymentPages(
  executor: SqlExecutor,
  range: DateRange,
  onPage: PageCallback<PaymentExportRow>,
): Promise<void> {
  return readDatedPages(executor, { table: 'payments', select: SELECT_PAYMENTS }, range, onPage);
}

/** Reads the closing stock of `date`, one location a page: on hand first, then the shops by name. */
export async function readStockPages(
  executor: SqlExecutor,
  date: IsoDate,
  onPage: PageCallback<StockExportRow>,
): Promise<void> {
  const shops = await listShops(executor);
  const locationCount = shops.length + 1;
  await onPage(await executor.getAll(SELECT_ON_HAND_STOCK, [date, date]), 1 / locationCount);
  for (const [index, shop] of shops.entries()) {
    await onPage(await executor.getAll(SELECT_SHOP_STOCK, [shop.id, date]), (index + 2) / locationCount);
  }
}
