import { indexBy, splitIntoChunks } from '@/lib/collections';
import { RecordNotFoundError, ValidationError } from '@/lib/errors';
import type { Id, IsoDate, Movement, MovementInput, PriceSnapshot, StockKey } from '@/lib/model';
import type { ProgressCallback } from '@/lib/progress';
import { parseRecord } from '@/lib/schemas/fields';
import { movementSchema } from '@/lib/schemas/movement';

import type { Transaction } from '../connection';
import {
  type ColumnValues,
  ID_LIST,
  insertRow,
  insertRows,
  ROWS_PER_INSERT,
  toIdList,
  updateRow,
} from '../sql';
import type { WriteContext } from '../write';
import { listMovementsById } from './movement-history';
import { applyPriceDefaults } from './price-defaults';
import { withStockValidation } from './stock-validation';

export type BatchSource = 'form' | 'visit' | 'variance' | 'import';

export interface MovementUpdate {
  id: Id;
  changes: Partial<MovementInput>;
}

export interface MovementChange {
  insert?: { batchId: Id; movements: readonly MovementInput[]; onProgress?: ProgressCallback };
  updates?: readonly MovementUpdate[];
  deletedIds?: readonly Id[];
}

export function createBatch(
  transaction: Transaction,
  source: BatchSource,
  context: WriteContext,
): Promise<Id> {
  return insertRow(transaction, 'batches', { source, created_at: context.timestamp });
}

/** A stored date stays valid after travel to a time zone where it is still the day before. */
export function assertNotFutureDate(date: IsoDate, context: WriteContext, storedDate?: IsoDate): void {
  if (date > context.today && date !== storedDate) throw new ValidationError('date', 'futureDate');
}

function parseMovement(input: MovementInput, context: WriteContext, storedDate?: IsoDate): MovementInput {
  const movement = parseRecord(movementSchema, input);
  assertNotFutureDate(movement.date, context, storedDate);
  return movement;
}

function toColumnValues(movement: MovementInput & PriceSnapshot, context: WriteContext): ColumnValues {
  return {
    type: movement.type,
    shop_id: movement.shopId,
    product_id: movement.productId,
    quantity: movement.quantity,
    unit_price: movement.unitPrice,
    unit_cost: movement.unitCost,
    commission_basis_points: movement.commissionBasisPoints,
    date: movement.date,
    note: movement.note ?? null,
    updated_at: context.timestamp,
  };
}

/** Keeps the snapshots, except those that belonged to a replaced product or shop. */
function mergeChanges(stored: Movement, changes: Partial<MovementInput>): MovementInput {
  const { productId, shopId } = { ...stored, ...changes };
  return {
    ...stored,
    ...(productId !== stored.productId && { unitPrice: null, unitCost: null }),
    ...(shopId !== stored.shopId && { commissionBasisPoints: null }),
    ...changes,
  };
}

async function insertMovements(
  transaction: Transaction,
  { batchId, movements, onProgress }: NonNullable<MovementChange['insert']>,
  context: WriteContext,
): Promise<Id[]> {
  const ids: Id[] = [];
  for (const chunk of splitIntoChunks(movements, ROWS_PER_INSERT)) {
    const parsedMovements = chunk.map((movement) => parseMovement(movement, context));
    const rows = (await applyPriceDefaults(transaction, parsedMovements)).map((movement) => ({
      ...toColumnValues(movement, context),
      batch_id: batchId,
      created_at: context.timestamp,
    }));
    ids.push(...(await insertRows(transaction, 'movements', rows)));
    await onProgress?.(ids.length / movements.length);
  }
  return ids;
}

/**
 * The only path that inserts or edits movements. It applies the whole change and then validates the
 * resulting stock, so the order of the rows does not matter. Returns the ids of the inserted rows, in order.
 */
export async function applyMovementChange(
  transaction: Transaction,
  { insert, updates = [], deletedIds = [] }: MovementChange,
  context: WriteContext,
): Promise<Id[]> {
  const storedIds = [...updates.map((update) => update.id), ...deletedIds];
  const storedMovements = storedIds.length === 0 ? [] : await listMovementsById(transaction, storedIds);
  const storedById = indexBy(storedMovements, (movement) => movement.id);
  const missingId = storedIds.find((id) => !storedById.has(id));
  if (missingId !== undefined) throw new RecordNotFoundError('movements', missingId);

  const updatedMovements = updates.map(({ id, changes }) => {
    const stored = storedById.get(id) as Movement;
    return { ...parseMovement(mergeChanges(stored, changes), context, stored.date), id };
  });
  const keys: StockKey[] = [...storedMovements, ...updatedMovements, ...(insert?.movements ?? [])];

  return withStockValidation(transaction, { keys, isInsertOnly: storedIds.length === 0 }, async () => {
    for (const movement of await applyPriceDefaults(transaction, updatedMovements)) {
      await updateRow(transaction, 'movements', movement.id, toColumnValues(movement, context));
    }
    if (deletedIds.length > 0) {
      await transaction.run(`DELETE FROM movements WHERE id IN (${ID_LIST})`, [toIdList(deletedIds)]);
    }
    return insert ? insertMovements(transaction, insert, context) : [];
  });
}

/** Undoes a save: deletes the batch's movements, and every row that cascades from the batch. */
export async function deleteBatch(transaction: Transaction, batchId: Id): Promise<void> {
  // An import's batch can hold every movement, so only its distinct shelves are loaded.
  const keys = await transaction.getAll<StockKey>(
    `SELECT DISTINCT CAST(shop_id AS TEXT) AS shopId, CAST(product_id AS TEXT) AS productId
     FROM movements WHERE batch_id = ?`,
    [batchId],
  );
  await withStockValidation(transaction, { keys, isInsertOnly: false }, () =>
    transaction.run('DELETE FROM movements WHERE batch_id = ?', [batchId]),
  );
  await transaction.run('DELETE FROM batches WHERE id = ?', [batchId]);
}
