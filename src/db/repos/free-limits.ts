import { FREE_RECORD_LIMITS } from '@/constants/limits';
import { FreeLimitError } from '@/lib/errors';

import type { SqlExecutor, Transaction } from '../connection';
import type { WriteContext } from '../write';

export type LimitedTable = keyof typeof FREE_RECORD_LIMITS;

export async function countActiveRecords(executor: SqlExecutor, table: LimitedTable): Promise<number> {
  const { activeCount } = await executor.getOne<{ activeCount: number }>(
    `SELECT count(*) AS activeCount FROM ${table} WHERE archived = 0`,
  );
  return activeCount;
}

/** Call after adding or unarchiving a record only, so that records over the limit stay editable. */
export async function assertWithinFreeLimit(
  transaction: Transaction,
  table: LimitedTable,
  context: WriteContext,
): Promise<void> {
  if (context.isPremium) return;
  if ((await countActiveRecords(transaction, table)) > FREE_RECORD_LIMITS[table])
    throw new FreeLimitError(table);
}
