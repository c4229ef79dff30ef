import CRC32 from 'crc-32';
import { z } from 'zod/v3';

import { MAX_CURRENCY_DECIMALS } from '@/constants/limits';
import { LANGUAGES } from '@/locales';

import { BackupError } from '../errors';
import { type IsoTimestamp, MOVEMENT_TYPES } from '../model';
import { idField } from '../schemas/fields';
import { THEME_COLORS } from '../settings';
import { formatBackupCsv, parseBackupCsv, type StoredValue } from './backup-csv';

export const MANIFEST_FILE_NAME = 'manifest.csv';
const FORMAT_NAME = 'tallyshelf-backup';

const countField = z
  .string()
  .regex(/^\d{1,15}$/)
  .transform(Number);

/** The settings that move with the records. Premium status is not among them, so no file can grant it. */
const settingsSchema = z.object({
  currencySymbol: z.string(),
  currencyDecimals: countField.pipe(z.number().max(MAX_CURRENCY_DECIMALS)),
  language: z.enum([...LANGUAGES, 'system']),
  themeColor: z.enum(THEME_COLORS),
  lastMovementType: z.enum(MOVEMENT_TYPES).nullable(),
  lastShopId: idField.nullable(),
  lastBackupAt: z.string().datetime().nullable(),
  firstChangeSinceBackupAt: z.string().datetime().nullable(),
});

const tableSummarySchema = z.object({
  rowCount: countField,
  fileCount: countField.pipe(z.number().min(1)),
  /** Of the table's files, concatenated in order. */
  crc32: countField,
  /** The AUTOINCREMENT counter, which can be above the largest id. Null when the table has none. */
  lastId: countField.nullable(),
});

export type TableSummary = z.output<typeof tableSummarySchema>;

export interface BackupManifest<Table extends string> {
  formatVersion: number;
  createdAt: IsoTimestamp;
  settings: z.output<typeof settingsSchema>;
  tables: Record<Table, TableSummary>;
}

/** Returns the unsigned CRC-32 of `bytes`, continuing from `previousChecksum`. */
export function updateChecksum(previousChecksum: number, bytes: Uint8Array): number {
  return CRC32.buf(bytes, previousChecksum) >>> 0;
}

function calculateRowsChecksum(rows: readonly (readonly StoredValue[])[]): string {
  return String(updateChecksum(0, new TextEncoder().encode(formatBackupCsv(rows))));
}

/** The first file of a table is `movements.csv`, and the second `movements-2.csv`. */
export function getTableFileName(table: string, fileIndex: number): string {
  return fileIndex === 0 ? `${table}.csv` : `${table}-${fileIndex + 1}.csv`;
}

/** Writes rows of section, key and value. The last row is the checksum of those before it. */
export function formatManifest<Table extends string>(manifest: BackupManifest<Table>): string {
  const { formatVersion, createdAt, settings, tables } = manifest;
  const sections: Record<string, Record<string, StoredValue>> = {
    backup: { format: FORMAT_NAME, formatVersion, createdAt },
    settings: Object.fromEntries(settingsSchema.keyof().options.map((key) => [key, settings[key]])),
    ...tables,
  };
  const rows = Object.entries(sections).flatMap(([section, values]) =>
    Object.entries(values).map(([key, value]) => [section, key, value === null ? null : String(value)]),
  );
  const checkedRows = [['section', 'key', 'value'], ...rows];
  return formatBackupCsv([...checkedRows, ['manifest', 'crc32', calculateRowsChecksum(checkedRows)]]);
}

function parseValue<Schema extends z.ZodType>(schema: Schema, value: unknown): z.output<Schema> {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  throw new BackupError('damagedFile', { file: MANIFEST_FILE_NAME }, { cause: result.error });
}

export function parseManifest<Table extends string>(
  text: string,
  supportedVersion: number,
  tables: readonly Table[],
): BackupManifest<Table> {
  const rows = parseBackupCsv(text);
  function readSection(name: string): Record<string, unknown> {
    return Object.fromEntries(
      rows.filter(([section]) => section === name).map(([, key, value]) => [key, value]),
    );
  }

  const header = readSection('backup');
  if (header.format !== FORMAT_NAME) throw new BackupError('notABackup');
  // The version is checked first, because a newer format may calculate its checksum differently.
  const formatVersion = parseValue(countField, header.formatVersion);
  if (formatVersion > supportedVersion) throw new BackupError('newerVersion');
  parseValue(z.literal(calculateRowsChecksum(rows.slice(0, -1))), readSection('manifest').crc32);

  const summaries = tables.map((table) => {
    const section = readSection(table);
    if (section.rowCount === undefined)
      throw new BackupError('missingFile', { file: getTableFileName(table, 0) });
    return [table, parseValue(tableSummarySchema, section)];
  });
  return {
    formatVersion,
    createdAt: parseValue(z.string().datetime(), header.createdAt),
    settings: parseValue(settingsSchema, readSection('settings')),
    tables: Object.fromEntries(summaries),
  };
}
