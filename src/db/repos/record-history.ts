import { RecordInUseError } from '@/lib/errors';
import type { Id } from '@/lib/model';

import type { SqlExecutor, Transaction } from '../connection';
import { ID_LIST, toIdList } from '../sql';

const HAS_HISTORY = {
  products: 'EXISTS (SELECT 1 FROM movements WHERE product_id = products.id)',
  shops: `EXISTS (SELECT 1 FROM movements WHERE shop_id = shops.id)
    OR EXISTS (SELECT 1 FROM payments WHERE shop_id = shops.id)`,
};
type CatalogTable = keyof typeof HAS_HISTORY;

function findRecordWithHistory(executor: SqlExecutor, table: CatalogTable, ids: readonly Id[]) {
  return executor.getFirst<{ name: string }>(
    `SELECT name FROM ${table} WHERE id IN (${ID_LIST}) AND (${HAS_HISTORY[table]}) LIMIT 1`,
    [toIdList(ids)],
  );
}

export async function hasHistory(executor: SqlExecutor, table: CatalogTable, id: Id): Promise<boolean> {
  return (await findRecordWithHistory(executor, table, [id])) !== null;
}

/** Throws RecordInUseError if one of the records has history. */
export async function deleteUnusedRecords(
  transaction: Transaction,
  table: CatalogTable,
  ids: readonly Id[],
): Promise<void> {
  const usedRecord = await findRecordWithHistory(transaction, table, ids);
  if (usedRecord) throw new RecordInUseError(usedRecord.name);
  await transaction.run(`DELETE FROM ${table} WHERE id IN (${ID_LIST})`, [toIdList(ids)]);
}
