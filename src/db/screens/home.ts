import { getPeriodRange } from '@/lib/dates';
import type { IsoDate } from '@/lib/model';
import { calculateSalesTotals } from '@/lib/money';

import type { SqlExecutor } from '../connection';
import { getMovementPage } from '../repos/movement-history';
import { listSalesSubtotals } from '../repos/sales';
import { getStockTotals } from '../repos/stock';

const LATEST_MOVEMENT_COUNT = 5;

/** The part of Home that shows first. */
export async function getHomeSummary(executor: SqlExecutor, today: IsoDate) {
  const recordCounts = await executor.getOne<{ shopCount: number; productCount: number }>(
    'SELECT (SELECT count(*) FROM shops) AS shopCount, (SELECT count(*) FROM products) AS productCount',
  );
  const stockTotals = await getStockTotals(executor);
  const monthTotals = calculateSalesTotals(
    await listSalesSubtotals(executor, getPeriodRange('thisMonth', today)),
  );
  const { entries: latestMovements } = await getMovementPage(executor, {}, null, LATEST_MOVEMENT_COUNT);
  return { ...recordCounts, ...stockTotals, monthTotals, latestMovements };
}
