import { RecordInUseError } from '@/lib/errors';
import type { Id } from '@/lib/model';

import type { Transaction } from '../connection';
import { ID_LIST, toIdList } from '../sql';

const HAS_HISTORY = {
  products: 'EXISTS (SELECT 1 FROM movements WHERE product_id = products.id)',
  shops: `EXISTS (SELECT 1 FROM movements WHERE shop_id = shops.id)
    OR EXISTS (SELECT 1 FROM payments WHERE shop_id = shops.id)`,
};

/** Deletes any number of records in two statements. Throws RecordInUseError if one has history. */
export async function deleteUnusedRecords(
  transaction: Transaction,
  table: keyof typeof HAS_HISTORY,
  ids: readonly Id[],
): Promise<void> {
  const parameters = [toIdList(ids)];
  const usedRecord = await transaction.getFirst<{ name: string }>(
    `SELECT name FROM ${table} WHERE id IN (${ID_LIST}) AND (${HAS_HISTORY[table]}) LIMIT 1`,
    parameters,
  );
  if (usedRecord) throw new RecordInUseError(usedRecord.name);
  await transaction.run(`DELETE FROM ${table} WHERE id IN (${ID_LIST})`, parameters);
}
