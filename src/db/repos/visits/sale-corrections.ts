import { groupBy } from '@/lib/collections';
import type { Id, MovementInput } from '@/lib/model';
import type { CountedSale } from '@/lib/visits/model';

import type { SqlExecutor, Transaction } from '../../connection';
import { insertRows } from '../../sql';
import type { WriteContext } from '../../write';
import { applyMovementChange, type MovementChange } from '../movement-changes';

/** Units to remove from an earlier visit's sale after a miscount. */
export interface SaleCorrection {
  productId: Id;
  quantity: number;
  sale: CountedSale;
}

/** The removed units, as a sale. */
interface StoredCorrection extends Omit<CountedSale, 'movementId'> {
  productId: Id;
  /** What is left of the corrected sale. Both are null when it was deleted or changed beyond its quantity. */
  remainingSaleId: Id | null;
  remainingQuantity: number | null;
}

export function toMovementChange(corrections: readonly SaleCorrection[]): MovementChange {
  return {
    updates: corrections
      .filter(({ quantity, sale }) => quantity < sale.quantity)
      .map(({ quantity, sale }) => ({
        id: sale.movementId,
        changes: { quantity: sale.quantity - quantity },
      })),
    deletedIds: corrections
      .filter(({ quantity, sale }) => quantity === sale.quantity)
      .map(({ sale }) => sale.movementId),
  };
}

export async function insertSaleCorrections(
  transaction: Transaction,
  visitId: Id,
  corrections: readonly SaleCorrection[],
): Promise<void> {
  const rows = corrections.map(({ productId, quantity, sale }) => ({
    visit_id: visitId,
    product_id: productId,
    sale_batch_id: sale.batchId,
    quantity,
    unit_price: sale.unitPrice,
    unit_cost: sale.unitCost,
    commission_basis_points: sale.commissionBasisPoints,
    date: sale.date,
  }));
  await insertRows(transaction, 'sale_corrections', rows);
}

export function listSaleCorrections(
  executor: SqlExecutor,
  visitId: Id,
  shopId: Id,
): Promise<StoredCorrection[]> {
  return executor.getAll(
    `SELECT CAST(corrections.product_id AS TEXT) AS productId,
       CAST(sale_batch_id AS TEXT) AS batchId, corrections.quantity, unit_price AS unitPrice,
       unit_cost AS unitCost, commission_basis_points AS commissionBasisPoints, date,
       CAST(sales.id AS TEXT) AS remainingSaleId, sales.quantity AS remainingQuantity
     FROM sale_corrections AS corrections
     LEFT JOIN (SELECT *, batch_id AS sale_batch_id FROM movements WHERE shop_id = ? AND +type = 'sale') AS sales
       USING (sale_batch_id, product_id, unit_price, unit_cost, commission_basis_points, date)
     WHERE visit_id = ?
     GROUP BY corrections.product_id`,
    [shopId, visitId],
  );
}

/** Adds the removed units back to their sales, and writes a deleted sale again into its own batch. */
export async function revertSaleCorrections(
  transaction: Transaction,
  shopId: Id,
  corrections: readonly StoredCorrection[],
  context: WriteContext,
): Promise<void> {
  for (const [batchId, batchCorrections] of groupBy(corrections, (correction) => correction.batchId)) {
    const updates = batchCorrections.flatMap(({ remainingSaleId, remainingQuantity, quantity }) =>
      remainingSaleId === null || remainingQuantity === null
        ? []
        : [{ id: remainingSaleId, changes: { quantity: remainingQuantity + quantity } }],
    );
    const movements = batchCorrections
      .filter((correction) => correction.remainingSaleId === null)
      .map((correction): MovementInput => ({ ...correction, type: 'sale', shopId }));
    await applyMovementChange(transaction, { updates, insert: { batchId, movements } }, context);
  }
}
