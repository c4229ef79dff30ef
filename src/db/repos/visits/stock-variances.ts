import type { Id } from '@/lib/model';

import type { SqlExecutor, Transaction } from '../../connection';
import type { WriteContext } from '../../write';
import { applyMovementChange, createBatch } from '../movement-changes';
import { listShelfEstimates, type ShelfEstimate } from './stock-counts';

export interface StockVariance extends ShelfEstimate {
  /** Book stock above the estimate: units that left the shelf and are in no report yet. */
  quantity: number;
}

export async function listStockVariances(executor: SqlExecutor, shopId: Id): Promise<StockVariance[]> {
  return (await listShelfEstimates(executor, { shopId }))
    .map((estimate) => ({ ...estimate, quantity: estimate.bookQuantity - estimate.estimatedQuantity }))
    .filter((variance) => variance.quantity > 0);
}

/** Writes every stock variance of the shop as a sale or a loss dated today. Returns the batch id. */
export async function settleStockVariances(
  transaction: Transaction,
  { shopId, type }: { shopId: Id; type: 'sale' | 'loss' },
  context: WriteContext,
): Promise<Id> {
  const variances = await listStockVariances(transaction, shopId);
  const batchId = await createBatch(transaction, 'variance', context);
  const movements = variances.map(({ productId, quantity }) => ({
    type,
    shopId,
    productId,
    quantity,
    date: context.today,
  }));
  await applyMovementChange(transaction, { insert: { batchId, movements } }, context);
  return batchId;
}
