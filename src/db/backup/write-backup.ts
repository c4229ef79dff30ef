import { type ArchiveWriter, createArchiveWriter } from '@/lib/backup/archive';
import { formatBackupCsv } from '@/lib/backup/backup-csv';
import {
  formatManifest,
  getTableFileName,
  MANIFEST_FILE_NAME,
  type TableSummary,
  updateChecksum,
} from '@/lib/backup/manifest';
import { sumBy } from '@/lib/collections';
import type { ChunkSink } from '@/lib/files';
import type { IsoTimestamp } from '@/lib/model';
import type { ProgressCallback } from '@/lib/progress';
import type { Settings } from '@/lib/settings';

import type { Database, SqlExecutor, SqlValue } from '../connection';
import { SCHEMA_VERSION } from '../migrations';
import { getSettings, updateSettings } from '../repos/settings';
import { RECORD_TABLES, type RecordTable } from '../tables';
import { countRows, listColumns } from './table-info';

/** A longer table is split, so that writing or reading one file is one short step. */
export const ROWS_PER_FILE = 2000;

export interface BackupOptions {
  timestamp: IsoTimestamp;
  write: ChunkSink;
  onProgress?: ProgressCallback;
}

/** One JSON value crosses the native bridge much faster than an object for each row. */
async function readPage(executor: SqlExecutor, table: RecordTable, columnList: string, afterRowId: number) {
  const { json, lastRowId } = await executor.getOne<{ json: string; lastRowId: number }>(
    `SELECT json_group_array(json_array(${columnList})) AS json, max(row_id) AS lastRowId
     FROM (SELECT rowid AS row_id, * FROM ${table} WHERE rowid > ? ORDER BY rowid LIMIT ?)`,
    [afterRowId, ROWS_PER_FILE],
  );
  return { rows: JSON.parse(json) as SqlValue[][], lastRowId };
}

async function writeTable(
  executor: SqlExecutor,
  archive: ArchiveWriter,
  { table, rowCount }: { table: RecordTable; rowCount: number },
  onRowsWritten: (rowCount: number) => Promise<void>,
): Promise<TableSummary> {
  const columnNames = (await listColumns(executor, table)).map((column) => column.name);
  const fileCount = Math.max(Math.ceil(rowCount / ROWS_PER_FILE), 1);
  let crc32 = 0;
  let afterRowId = 0;
  for (let fileIndex = 0; fileIndex < fileCount; fileIndex++) {
    const { rows, lastRowId } = await readPage(executor, table, columnNames.join(', '), afterRowId);
    const bytes = new TextEncoder().encode(formatBackupCsv([columnNames, ...rows]));
    crc32 = updateChecksum(crc32, bytes);
    afterRowId = lastRowId;
    archive.addEntry(getTableFileName(table, fileIndex), bytes);
    await onRowsWritten(rows.length);
  }
  const counter = await executor.getFirst<{ seq: number }>('SELECT seq FROM sqlite_sequence WHERE name = ?', [
    table,
  ]);
  return { rowCount, fileCount, crc32, lastId: counter?.seq ?? null };
}

function writeArchive(
  database: Database,
  { timestamp, write, onProgress }: BackupOptions,
  settingsOverrides: Partial<Settings>,
): Promise<void> {
  return database.read(async (executor) => {
    const rowCounts = await countRows(executor);
    const totalRowCount = sumBy(RECORD_TABLES, (table) => rowCounts[table]);
    let writtenRowCount = 0;
    async function reportRowsWritten(rowCount: number) {
      writtenRowCount += rowCount;
      if (rowCount > 0) await onProgress?.(writtenRowCount / totalRowCount);
    }

    const archive = createArchiveWriter(write);
    const tables: Record<string, TableSummary> = {};
    for (const table of RECORD_TABLES) {
      tables[table] = await writeTable(
        executor,
        archive,
        { table, rowCount: rowCounts[table] },
        reportRowsWritten,
      );
    }
    const settings = { ...(await getSettings(executor)), ...settingsOverrides };
    const manifest = formatManifest({
      formatVersion: SCHEMA_VERSION,
      createdAt: timestamp,
      settings,
      tables,
    });
    archive.addEntry(MANIFEST_FILE_NAME, new TextEncoder().encode(manifest));
    archive.close();
  });
}

function getBackedUpSettings(timestamp: IsoTimestamp): Partial<Settings> {
  return { lastBackupAt: timestamp, firstChangeSinceBackupAt: null };
}

/** Writes a backup for the seller. Call `markBackedUp` once the file has been handed over. */
export function writeBackup(database: Database, options: BackupOptions): Promise<void> {
  return writeArchive(database, options, getBackedUpSettings(options.timestamp));
}

/** This file stays on the phone, so records restored from it do not count as backed up. */
export function writePreRestoreBackup(database: Database, options: BackupOptions): Promise<void> {
  return writeArchive(database, options, {});
}

export function markBackedUp(database: Database, timestamp: IsoTimestamp): Promise<void> {
  return updateSettings(database, getBackedUpSettings(timestamp));
}
