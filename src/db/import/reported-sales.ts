import { splitIntoChunks } from '@/lib/collections';
import type { ReportedSale } from '@/lib/import/plan';
import type { RecordedSales, RecordedUnits, ReportedUnits } from '@/lib/import/stored-records';
import type { DateRange, Id } from '@/lib/model';
import type { ProgressCallback } from '@/lib/progress';

import type { SqlExecutor, Transaction } from '../connection';
import { insertRows, ROWS_PER_INSERT } from '../sql';

// The first visit after a period books the sales of the period's last days.
const SELECT_UNREPORTED_UNITS = `
  SELECT CAST(movements.id AS TEXT) AS movementId, type, CAST(product_id AS TEXT) AS productId,
    quantity - (SELECT coalesce(sum(unit_count), 0) FROM reported_sales
      WHERE movement_id = movements.id AND parent_id IS NULL) AS availableUnits
  FROM movements CROSS JOIN batches ON batches.id = movements.batch_id
  WHERE shop_id = ? AND +type IN ('sale', 'refund')
    AND date BETWEEN ? AND coalesce((SELECT min(date) FROM visits WHERE shop_id = ? AND date > ?), ?)
    AND (date <= ? OR batches.source IN ('visit', 'variance'))
    AND availableUnits > 0
  ORDER BY date, movements.id`;

const SELECT_REPORTED_UNITS = `
  SELECT CAST(id AS TEXT) AS id, CAST(movement_id AS TEXT) AS movementId, type,
    CAST(product_id AS TEXT) AS productId, from_date AS "from", to_date AS "to",
    row_quantity AS rowQuantity, row_amount AS rowAmount, unit_count AS unitCount,
    unit_count - (SELECT coalesce(sum(unit_count), 0) FROM reported_sales AS children
      WHERE children.parent_id = reported_sales.id) AS availableUnits
  FROM reported_sales
  WHERE shop_id = ? AND to_date >= ? AND from_date <= ?
  ORDER BY to_date, reported_sales.id`;

export async function getRecordedSales(
  executor: SqlExecutor,
  shopId: Id,
  { from, to }: DateRange,
): Promise<RecordedSales> {
  return {
    unreported: await executor.getAll<RecordedUnits>(SELECT_UNREPORTED_UNITS, [
      shopId,
      from,
      shopId,
      to,
      to,
      to,
    ]),
    reported: await executor.getAll<ReportedUnits>(SELECT_REPORTED_UNITS, [shopId, from, to]),
  };
}

interface ReportedSalesInsert {
  batchId: Id;
  shopId: Id;
  reportedSales: readonly ReportedSale[];
  /** The ids of the plan's movements. */
  movementIds: readonly Id[];
  onProgress?: ProgressCallback;
}

export async function insertReportedSales(
  transaction: Transaction,
  { batchId, shopId, reportedSales, movementIds, onProgress }: ReportedSalesInsert,
): Promise<void> {
  let insertedCount = 0;
  for (const chunk of splitIntoChunks(reportedSales, ROWS_PER_INSERT)) {
    const rows = chunk.map((sale) => ({
      batch_id: batchId,
      movement_id: 'id' in sale.movement ? sale.movement.id : (movementIds[sale.movement.index] as Id),
      parent_id: sale.parentId,
      type: sale.type,
      shop_id: shopId,
      product_id: sale.productId,
      from_date: sale.period.from,
      to_date: sale.period.to,
      row_quantity: sale.rowQuantity,
      row_amount: sale.rowAmount,
      unit_count: sale.unitCount,
    }));
    insertedCount += (await insertRows(transaction, 'reported_sales', rows)).length;
    await onProgress?.(insertedCount / reportedSales.length);
  }
}
