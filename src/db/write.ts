import type { IsoDate, IsoTimestamp } from '@/lib/model';

import type { Database, Transaction } from './connection';

/** What a write needs to know about the moment and the seller's plan. */
export interface WriteContext {
  timestamp: IsoTimestamp;
  today: IsoDate;
  /** False applies the free plan's limits. */
  isPremium: boolean;
}

/** Runs a change to the seller's records in one transaction, and notes that a backup is out of date. */
export function writeRecords<Result>(
  database: Database,
  context: WriteContext,
  task: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return database.transaction(async (transaction) => {
    const result = await task(transaction);
    await transaction.run(
      'UPDATE settings SET first_change_since_backup_at = ? WHERE first_change_since_backup_at IS NULL',
      [context.timestamp],
    );
    return result;
  });
}
