import { RecordNotFoundError, VisitError } from '@/lib/errors';
import type { Id, IsoDate } from '@/lib/model';

import type { SqlExecutor, Transaction } from '../../connection';
import type { WriteContext } from '../../write';
import { deleteBatch } from '../movement-changes';
import { listSaleCorrections, revertSaleCorrections } from './sale-corrections';

export interface Visit {
  id: Id;
  batchId: Id;
  shopId: Id;
  date: IsoDate;
  countedAfterMovementId: number;
  /** Whether the shop has no later visit. */
  isLatest: boolean;
}

export interface VisitListItem extends Pick<Visit, 'id' | 'date'> {
  countedProductCount: number;
}

/** Throws RecordNotFoundError for an unknown `id`. */
export async function getVisit(executor: SqlExecutor, id: Id): Promise<Visit> {
  const row = await executor.getFirst<Omit<Visit, 'isLatest'> & { latestId: Id }>(
    `SELECT CAST(id AS TEXT) AS id, CAST(batch_id AS TEXT) AS batchId, CAST(shop_id AS TEXT) AS shopId, date,
       counted_after_movement_id AS countedAfterMovementId,
       (SELECT CAST(max(id) AS TEXT) FROM visits AS others WHERE others.shop_id = visits.shop_id) AS latestId
     FROM visits WHERE visits.id = ?`,
    [id],
  );
  if (!row) throw new RecordNotFoundError('visits', id);
  const { latestId, ...visit } = row;
  return { ...visit, isLatest: latestId === visit.id };
}

export async function getLastVisitDate(executor: SqlExecutor, shopId: Id): Promise<IsoDate | null> {
  const { lastVisitDate } = await executor.getOne<{ lastVisitDate: IsoDate | null }>(
    'SELECT max(date) AS lastVisitDate FROM visits WHERE shop_id = ?',
    [shopId],
  );
  return lastVisitDate;
}

/** Lists a shop's visits, newest first. */
export function listVisits(executor: SqlExecutor, shopId: Id): Promise<VisitListItem[]> {
  return executor.getAll(
    `SELECT CAST(id AS TEXT) AS id, date,
       (SELECT count(*) FROM stock_counts WHERE visit_id = visits.id) AS countedProductCount
     FROM visits WHERE shop_id = ? ORDER BY visits.id DESC`,
    [shopId],
  );
}

/**
 * Deletes a visit with its movements, counts and payment, and reverts its corrections. Only a shop's
 * latest visit can be undone, since each visit's sales are derived from the one before.
 */
export async function undoVisit(transaction: Transaction, id: Id, context: WriteContext): Promise<void> {
  const visit = await getVisit(transaction, id);
  if (!visit.isLatest) throw new VisitError('laterVisitExists');
  const corrections = await listSaleCorrections(transaction, id, visit.shopId);
  await deleteBatch(transaction, visit.batchId);
  await revertSaleCorrections(transaction, visit.shopId, corrections, context);
}
