import { splitIntoChunks } from '@/lib/collections';
import type { ReportedSale } from '@/lib/import/plan';
import type { RecordedSales, ReportedUnits, RecordedUnits } from '@/lib/import/stored-records';
import type { DateRange, Id, IsoDate } from '@/lib/model';
import type { ProgressCallback } from '@/lib/progress';

import type { SqlExecutor, Transaction } from '../connection';
import { insertRows, ROWS_PER_INSERT } from '../sql';

const SELECT_UNREPORTED_UNITS = `
  SELECT CAST(movements.id AS TEXT) AS movementId, type, CAST(product_id AS TEXT) AS productId,
    quantity - (SELECT coalesce(sum(unit_count), 0) FROM reported_sales
      WHERE movement_id = movements.id AND parent_id IS NULL) AS availableUnits
  FROM movements CROSS JOIN batches ON batches.id = movements.batch_id
  WHERE shop_id = ? AND +type IN ('sale', 'refund') AND date BETWEEN ? AND ?
    AND (date <= ? OR batches.source IN ('visit', 'variance')) AND availableUnits > 0
  ORDER BY date, movements.id`;

const SELECT_REPORTED_UNITS = `
  SELECT CAST(id AS TEXT) AS id, CAST(movement_id AS TEXT) AS movementId, type,
    CAST(product_id AS TEXT) AS productId, from_date AS "from", to_date AS "to",
    row_quantity AS rowQuantity, row_amount AS rowAmount, unit_count AS unitCount,
    unit_count - (SELECT coalesce(sum(unit_count), 0) FROM reported_sales AS children
      WHERE children.parent_id = reported_sales.id) AS availableUnits
  FROM reported_sales
  WHERE shop_id = ? AND (to_date, reported_sales.id) > (?, ?) AND from_date <= ?
  ORDER BY to_date, reported_sales.id LIMIT ?`;

export const REPORTED_UNITS_PAGE_SIZE = 5000;

async function listReportedUnits(
  executor: SqlExecutor,
  shopId: Id,
  { from, to }: DateRange,
  onProgress: ProgressCallback,
): Promise<ReportedUnits[]> {
  const reportedUnits: ReportedUnits[] = [];
  for (;;) {
    const cursor = reportedUnits.at(-1) ?? { to: from, id: '0' };
    const parameters = [shopId, cursor.to, cursor.id, to, REPORTED_UNITS_PAGE_SIZE];
    const page = await executor.getAll<ReportedUnits>(SELECT_REPORTED_UNITS, parameters);
    reportedUnits.push(...page);
    if (page.length < REPORTED_UNITS_PAGE_SIZE) return reportedUnits;
    // The row count is unknown, so this call only yields.
    await onProgress(0);
  }
}

export async function getRecordedSales(
  executor: SqlExecutor,
  shopId: Id,
  { from, to }: DateRange,
  onProgress: ProgressCallback,
): Promise<RecordedSales> {
  // The first visit after a period books the sales of the period's last days.
  const { nextVisitDate } = await executor.getOne<{ nextVisitDate: IsoDate | null }>(
    'SELECT min(date) AS nextVisitDate FROM visits WHERE shop_id = ? AND date > ?',
    [shopId, to],
  );
  return {
    unreported: await executor.getAll<RecordedUnits>(SELECT_UNREPORTED_UNITS, [
      shopId,
      from,
      nextVisitDate ?? to,
      to,
    ]),
    reported: await listReportedUnits(executor, shopId, { from, to }, onProgress),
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
