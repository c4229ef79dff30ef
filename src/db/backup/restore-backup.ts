import { strFromU8 } from 'fflate';

import { getTableFileName, MANIFEST_FILE_NAME } from '@/lib/backup/manifest';
import { BackupError } from '@/lib/errors';
import { type ProgressCallback, scaleProgress } from '@/lib/progress';

import type { Database, Transaction } from '../connection';
import { updateSettings } from '../repos/settings';
import { ON_HAND_QUANTITY } from '../repos/stock';
import { RECORD_TABLES, type RecordTable } from '../tables';
import { getBackupRowCounts, readTableFiles, trackFileProgress, type VerifiedBackup } from './read-backup';
import { countRows, hasRecords, listColumns, type RowCounts } from './table-info';
import { parseTableRows } from './table-rows';

/** The share of a restore's time that inserting takes. Building the indexes takes the rest. */
const INSERT_PROGRESS_SHARE = 0.7;

const SELECT_PRODUCT_WITH_INVALID_STOCK = `
  SELECT name FROM products
  WHERE ${ON_HAND_QUANTITY} < 0
    OR id IN (
      SELECT product_id FROM movement_effects GROUP BY shop_id, product_id
      HAVING sum(shop_stock_change) < 0 OR sum(units_sold) < 0
    )
  LIMIT 1`;

/** Restoring an empty backup over records would only erase them. */
export function isRestorable(backup: VerifiedBackup, currentRowCounts: RowCounts): boolean {
  return hasRecords(getBackupRowCounts(backup)) || !hasRecords(currentRowCounts);
}

/** Attributes a constraint failure to `file`. Any other error, such as a full disk, is rethrown unchanged. */
function rethrowForFile(file: string) {
  return (cause: unknown): never => {
    if (!String(cause).includes('constraint failed')) throw cause;
    throw new BackupError('invalidRecords', { file }, { cause });
  };
}

/** Returns the statements that create the indexes again, which is faster than updating them row by row. */
async function dropMovementIndexes(transaction: Transaction): Promise<string[]> {
  const indexes = await transaction.getAll<{ name: string; sql: string }>(
    "SELECT name, sql FROM sqlite_schema WHERE type = 'index' AND tbl_name = 'movements' AND sql IS NOT NULL",
  );
  await transaction.execute(indexes.map(({ name }) => `DROP INDEX ${name};`).join('\n'));
  return indexes.map(({ sql }) => sql);
}

async function insertTable(
  transaction: Transaction,
  backup: VerifiedBackup,
  table: RecordTable,
  reportFileDone: () => Promise<void>,
): Promise<void> {
  const columns = await listColumns(transaction, table);
  const insertSql = `INSERT INTO ${table} (${columns.map(({ name }) => name).join(', ')})
    SELECT ${columns.map((_, index) => `value ->> ${index}`).join(', ')} FROM json_each(?)`;
  let rowCount = 0;
  for (const { name, bytes } of readTableFiles(backup, table)) {
    const rows = parseTableRows(table, columns, { name, text: strFromU8(bytes) });
    await transaction.run(insertSql, [JSON.stringify(rows)]).catch(rethrowForFile(name));
    rowCount += rows.length;
    await reportFileDone();
  }
  if (rowCount !== backup.tables[table].rowCount) {
    throw new BackupError('damagedFile', { file: getTableFileName(table, 0) });
  }
}

/** Without its counter a table would give the id of a deleted row to a new one. */
async function restoreIdCounters(transaction: Transaction, backup: VerifiedBackup): Promise<void> {
  const counters = Object.fromEntries(RECORD_TABLES.map((table) => [table, backup.tables[table].lastId]));
  await transaction.execute('DELETE FROM sqlite_sequence');
  await transaction.run(
    'INSERT INTO sqlite_sequence (name, seq) SELECT key, value FROM json_each(?) WHERE value IS NOT NULL',
    [JSON.stringify(counters)],
  );
}

/** Replaces every record in one transaction. The free plan's limits do not apply. */
export function restoreBackup(
  database: Database,
  backup: VerifiedBackup,
  onProgress?: ProgressCallback,
): Promise<void> {
  const reportFileDone = trackFileProgress(backup, scaleProgress(onProgress, 0, INSERT_PROGRESS_SHARE));
  const reportIndexProgress = scaleProgress(onProgress, INSERT_PROGRESS_SHARE, 1);

  return database.transaction(async (transaction) => {
    if (!isRestorable(backup, await countRows(transaction))) throw new BackupError('emptyBackup');
    const indexStatements = await dropMovementIndexes(transaction);
    await transaction.execute(
      RECORD_TABLES.toReversed()
        .map((table) => `DELETE FROM ${table};`)
        .join('\n'),
    );
    for (const table of RECORD_TABLES) await insertTable(transaction, backup, table, reportFileDone);
    await restoreIdCounters(transaction, backup);
    await updateSettings(transaction, backup.settings).catch(rethrowForFile(MANIFEST_FILE_NAME));

    for (const [index, statement] of indexStatements.entries()) {
      await transaction.execute(statement);
      await reportIndexProgress((index + 1) / indexStatements.length);
    }
    const product = await transaction.getFirst<{ name: string }>(SELECT_PRODUCT_WITH_INVALID_STOCK);
    if (product) throw new BackupError('invalidStock', { product: product.name });
  });
}
