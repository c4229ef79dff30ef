import type { Id } from '@/lib/model';
import type { VisitEntry } from '@/lib/visits/model';

import type { SqlExecutor, Transaction } from '../../connection';
import { insertRows } from '../../sql';

export function listDraftEntries(executor: SqlExecutor, shopId: Id): Promise<VisitEntry[]> {
  return executor.getAll(
    `SELECT CAST(product_id AS TEXT) AS productId, expected_quantity AS expectedQuantity,
       counted_quantity AS countedQuantity, refill_quantity AS refillQuantity,
       returned_quantity AS returnedQuantity, lost_quantity AS lostQuantity, unit_price AS unitPrice,
       surplus_reason AS surplusReason
     FROM visit_draft_entries WHERE shop_id = ?`,
    [shopId],
  );
}

export async function hasVisitDraft(executor: SqlExecutor, shopId: Id): Promise<boolean> {
  const row = await executor.getFirst('SELECT 1 FROM visit_draft_entries WHERE shop_id = ? LIMIT 1', [
    shopId,
  ]);
  return row !== null;
}

/** Replaces the shop's draft. Empty `entries` delete it. */
export async function replaceVisitDraft(
  transaction: Transaction,
  shopId: Id,
  entries: readonly VisitEntry[],
): Promise<void> {
  await transaction.run('DELETE FROM visit_draft_entries WHERE shop_id = ?', [shopId]);
  const rows = entries.map((entry) => ({
    shop_id: shopId,
    product_id: entry.productId,
    expected_quantity: entry.expectedQuantity,
    counted_quantity: entry.countedQuantity,
    refill_quantity: entry.refillQuantity,
    returned_quantity: entry.returnedQuantity,
    lost_quantity: entry.lostQuantity,
    unit_price: entry.unitPrice,
    surplus_reason: entry.surplusReason,
  }));
  await insertRows(transaction, 'visit_draft_entries', rows);
}
