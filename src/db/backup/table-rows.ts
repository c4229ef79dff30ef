import type { z } from 'zod/v3';

import { parseBackupCsv } from '@/lib/backup/backup-csv';
import { BackupError } from '@/lib/errors';
import { dateField, noteField, shortTextField } from '@/lib/schemas/fields';
import { productSchema } from '@/lib/schemas/product';
import { shopSchema } from '@/lib/schemas/shop';

import type { SqlValue } from '../connection';
import type { RecordTable } from '../tables';
import type { TableColumn } from './table-info';

// Fifteen digits always fit in a JavaScript number.
const INTEGER_PATTERN = /^-?\d{1,15}$/;
const FIRST_DATA_ROW_NUMBER = 2;

/** The forms' rules for the text columns that have no complete CHECK constraint. */
const TEXT_RULES: Partial<Record<RecordTable, Record<string, z.ZodType>>> = {
  shops: {
    name: shopSchema.shape.name,
    contact_name: shortTextField,
    phone: shortTextField,
    email: shopSchema.shape.email,
    address_line_1: shortTextField,
    address_line_2: shortTextField,
    city: shortTextField,
    notes: noteField,
  },
  products: { name: productSchema.shape.name, sku: shortTextField, unit: shortTextField, notes: noteField },
  movements: { date: dateField, note: noteField },
  payments: { date: dateField, note: noteField },
};

/** Returns a function that converts a cell to its stored value, or to undefined when it is invalid. */
function createCellParser(table: RecordTable, column: TableColumn): (cell: string) => SqlValue | undefined {
  if (column.type === 'INTEGER') return (cell) => (INTEGER_PATTERN.test(cell) ? Number(cell) : undefined);
  const rule = TEXT_RULES[table]?.[column.name];
  return (cell) => (!rule || rule.safeParse(cell).success ? cell : undefined);
}

/** Parses one CSV file of `table` into rows of values in the order of `columns`. */
export function parseTableRows(
  table: RecordTable,
  columns: readonly TableColumn[],
  file: { name: string; text: string },
): SqlValue[][] {
  const [header = [], ...rows] = parseBackupCsv(file.text);
  const hasExpectedHeader =
    header.length === columns.length && columns.every(({ name }, index) => header[index] === name);
  if (!hasExpectedHeader) throw new BackupError('damagedFile', { file: file.name });

  const cellParsers = columns.map((column) => createCellParser(table, column));
  return rows.map((cells, rowIndex) => {
    const values = cells.map((cell, index) => (cell === null ? null : cellParsers[index]?.(cell)));
    if (values.length === columns.length && values.every((value) => value !== undefined)) return values;
    throw new BackupError('invalidRow', { file: file.name, row: rowIndex + FIRST_DATA_ROW_NUMBER });
  });
}
