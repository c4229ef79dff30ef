import type { Database } from './connection';
import { updateSettings } from './repos/settings';
import { RECORD_TABLES } from './tables';

/** Keeps Premium, the preferences and the currency. */
export async function eraseRecords(database: Database): Promise<void> {
  await database.transaction(async (transaction) => {
    for (const table of RECORD_TABLES.toReversed()) await transaction.run(`DELETE FROM ${table}`);
    await updateSettings(transaction, {
      lastMovementType: null,
      lastShopId: null,
      lastBackupAt: null,
      firstChangeSinceBackupAt: null,
    });
  });
  // Deleted rows stay readable in free pages and in the write-ahead log until these run.
  await database.execute('VACUUM; PRAGMA wal_checkpoint(TRUNCATE);');
}
