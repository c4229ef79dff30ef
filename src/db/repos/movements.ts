import type { Id, MovementInput } from '@/lib/model';

import type { Transaction } from '../connection';
import type { WriteContext } from '../write';
import { applyMovementChange, createBatch, type MovementUpdate } from './movement-changes';
import { getMovement } from './movement-history';
import { findDayMadeNegative, type NegativeStockDay } from './negative-stock-days';
import { updateSettings } from './settings';

export interface MovementSaveResult {
  batchId: Id;
  /** Set when the save is valid but leaves an earlier day with negative stock. */
  negativeStockDay: NegativeStockDay | null;
}

/** Saves the Movement form as one batch, and remembers the last line's type and shop for the next one. */
export async function recordMovements(
  transaction: Transaction,
  movements: readonly MovementInput[],
  context: WriteContext,
): Promise<MovementSaveResult> {
  const batchId = await createBatch(transaction, 'form', context);
  const insertMovements = () => applyMovementChange(transaction, { insert: { batchId, movements } }, context);

  // Today's closing stock is the current stock, which the write path validates.
  let negativeStockDay = null;
  if (movements.some((movement) => movement.date < context.today)) {
    const productIds = movements.map((movement) => movement.productId);
    negativeStockDay = await findDayMadeNegative(transaction, productIds, insertMovements);
  } else {
    await insertMovements();
  }

  const lastMovement = movements.at(-1);
  if (lastMovement) {
    const { type, shopId } = lastMovement;
    await updateSettings(transaction, {
      lastMovementType: type,
      ...(shopId !== null && { lastShopId: shopId }),
    });
  }
  return { batchId, negativeStockDay };
}

export async function updateMovement(
  transaction: Transaction,
  update: MovementUpdate,
  context: WriteContext,
): Promise<MovementSaveResult> {
  const { batchId, productId } = await getMovement(transaction, update.id);
  const productIds = [productId, update.changes.productId ?? productId];
  const negativeStockDay = await findDayMadeNegative(transaction, productIds, () =>
    applyMovementChange(transaction, { updates: [update] }, context),
  );
  return { batchId, negativeStockDay };
}

export async function deleteMovement(transaction: Transaction, id: Id, context: WriteContext): Promise<void> {
  await applyMovementChange(transaction, { deletedIds: [id] }, context);
}
