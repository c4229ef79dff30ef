import Papa from 'papaparse';

import { BYTE_ORDER_MARK, formatCsvRows, unescapeTextCell } from '../csv';

export type StoredValue = string | number | null;

// An empty cell is NULL. Empty text is therefore one apostrophe, and text of N apostrophes is N + 1.
const ONLY_APOSTROPHES = /^'*$/;

function encodeValue(value: StoredValue): StoredValue {
  return typeof value === 'string' && ONLY_APOSTROPHES.test(value) ? `'${value}` : value;
}

function decodeCell(cell: string): string | null {
  if (cell === '') return null;
  return ONLY_APOSTROPHES.test(cell) ? cell.slice(1) : unescapeTextCell(cell);
}

/** Returns a whole CSV file, from which `parseBackupCsv` recovers every text value and NULL exactly. */
export function formatBackupCsv(rows: readonly (readonly StoredValue[])[]): string {
  return BYTE_ORDER_MARK + formatCsvRows(rows.map((row) => row.map(encodeValue)));
}

export function parseBackupCsv(text: string): (string | null)[][] {
  const { data } = Papa.parse<string[]>(text, { delimiter: ',', newline: '\r\n', skipEmptyLines: true });
  return data.map((row) => row.map(decodeCell));
}
