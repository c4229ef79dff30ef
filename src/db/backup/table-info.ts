import type { SqlExecutor } from '../connection';
import { RECORD_TABLES, type RecordTable } from '../tables';

export interface TableColumn {
  name: string;
  type: 'INTEGER' | 'TEXT';
}

export type RowCounts = Record<RecordTable, number>;

/** Backup and restore take column names from the schema, never from a file. */
export function listColumns(executor: SqlExecutor, table: RecordTable): Promise<TableColumn[]> {
  return executor.getAll('SELECT name, type FROM pragma_table_info(?) ORDER BY cid', [table]);
}

export function countRows(executor: SqlExecutor): Promise<RowCounts> {
  const counts = RECORD_TABLES.map((table) => `(SELECT count(*) FROM ${table}) AS ${table}`);
  return executor.getOne(`SELECT ${counts.join(', ')}`);
}

/** Every other record belongs to a shop or a product. */
export function hasRecords(rowCounts: RowCounts): boolean {
  return rowCounts.shops > 0 || rowCounts.products > 0;
}
