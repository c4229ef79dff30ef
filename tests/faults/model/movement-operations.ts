import { deleteBatch } from '@/db/repos/movement-changes';
import { deleteMovement, recordMovements, updateMovement } from '@/db/repos/movements';

import { addBatch, removeBatch } from './batches';
import { generateMovement } from './generators';
import { applyDefaults } from './ledger';

// See catalog-operations.ts for what an operation returns.

export function recordLines(state) {
  const movements = Array.from({ length: state.random.nextInteger(1, 3) }, () => generateMovement(state));
  const batch = addBatch(state, movements);
  return {
    async write(transaction, context) {
      const { batchId } = await recordMovements(transaction, movements, context);
      batch.undo = (undoTransaction) => deleteBatch(undoTransaction, batchId);
    },
  };
}

export function editMovement(state) {
  const { random, ledger } = state;
  const movement = random.pickItem(ledger.movements);
  if (!movement) return null;
  const { type, shopId, productId, quantity, date } = generateMovement(state);
  const changes = random.pickItem([{ date }, { note: 'Edited' }, { productId }, { type, shopId, quantity }]);
  const edited = { ...movement, ...changes };
  if (edited.productId !== movement.productId) Object.assign(edited, { unitPrice: null, unitCost: null });
  if (edited.shopId !== movement.shopId) edited.commissionBasisPoints = null;
  Object.assign(movement, applyDefaults(ledger, edited));
  return {
    write: (transaction, context) => updateMovement(transaction, { id: movement.id, changes }, context),
  };
}

export function removeMovement({ random, ledger }) {
  const [movement] = ledger.movements.splice(random.nextInteger(0, ledger.movements.length), 1);
  return movement && { write: (transaction, context) => deleteMovement(transaction, movement.id, context) };
}

export function undoBatch({ random, ledger }) {
  const batch = random.pickItem(ledger.batches.slice(-4));
  if (!batch) return null;
  const laterBatches = ledger.batches.slice(ledger.batches.indexOf(batch) + 1);
  removeBatch(ledger, batch);
  const hasLaterVisit =
    batch.visitedShopId !== undefined &&
    laterBatches.some((later) => later.visitedShopId === batch.visitedShopId);
  return { isRefused: hasLaterVisit, write: batch.undo };
}
