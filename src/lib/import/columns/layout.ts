import { colToLetter } from 'hucre/xlsx';

import { findMaxBy } from '../../collections';
import type { ImportAnswers, ImportKind, ImportProfile } from '../answers';
import { parseMovementType } from '../cells/keywords';
import { type Cell, type ImportFile, isFilledCell, type Sheet } from '../files/sheet';
import { HEADER_SEARCH_ROWS } from '../limits';
import type { ColumnMapping, Field } from './fields';
import { isBeforeDiscount, isNetQuantity } from './header-aliases';
import { toHeaderKey } from './header-key';
import { getMappedHeaderKey, recognizeColumns, type RecognizedColumns } from './recognize-columns';

/** Where a file's table is, and what its columns mean. */
export interface TableLayout extends RecognizedColumns {
  sheetIndex: number;
  /** -1 when the sheet has no header row. */
  headerRowIndex: number;
  /** One per column. A column without a header has an empty one. */
  headers: string[];
  headerKeys: string[];
  /** The shop's profile, if this file has the columns that it names. */
  profile: ImportProfile | null;
}

function resolveProfileColumns(profile: ImportProfile | null, headerKeys: string[]): ColumnMapping | null {
  if (!profile) return null;
  const entries = Object.entries(profile.headerKeys).map(
    ([field, keys]) => [field, keys.map((key) => headerKeys.indexOf(key))] as const,
  );
  const isResolved = entries.every(([, indexes]) => !indexes.includes(-1));
  return isResolved && entries.length > 0 ? Object.fromEntries(entries) : null;
}

/** Recognized columns decide, and among rows that have none, the number of text cells. */
function scoreHeaderRow(kind: ImportKind, row: readonly Cell[], profile: ImportProfile | null): number {
  const headerKeys = row.map(toHeaderKey);
  const { mapping, ambiguousFields } = recognizeColumns(kind, headerKeys);
  const fieldCount =
    Object.keys({ ...mapping, ...resolveProfileColumns(profile, headerKeys) }).length +
    ambiguousFields.length;
  if (fieldCount > 0) return fieldCount;
  const textCellCount = row.filter((cell) => isFilledCell(cell) && !/\d/.test(String(cell))).length;
  return row.some(isFilledCell) ? textCellCount / (textCellCount + 1) : -1;
}

function findHeaderRow(kind: ImportKind, { rows }: Sheet, profile: ImportProfile | null) {
  const firstIndex = rows.findIndex((row) => row.some(isFilledCell));
  const candidates = rows
    .slice(firstIndex, firstIndex + HEADER_SEARCH_ROWS)
    .map((row, offset) => ({ index: firstIndex + offset, score: scoreHeaderRow(kind, row, profile) }));
  return findMaxBy(candidates, ({ score }) => score) ?? { index: 0, score: 0 };
}

/** In a shop's report, a column named Type may hold product categories instead. */
function hasMovementTypes(rows: readonly Cell[][], mapping: ColumnMapping): boolean {
  const values = new Set(rows.map((row) => row[mapping.type?.[0] ?? -1] ?? ''));
  return [...values].some((value) => parseMovementType(value) !== null);
}

/** Applies `overrides`, without subtracting discounts or refunds from a figure that is net of them. */
function overrideMapping(
  mapping: ColumnMapping,
  overrides: ColumnMapping,
  headerKeys: string[],
): ColumnMapping {
  const merged = { ...mapping, ...overrides };
  if (!isBeforeDiscount(getMappedHeaderKey(headerKeys, merged, 'amount'))) delete merged.discount;
  if (isNetQuantity(getMappedHeaderKey(headerKeys, merged, 'quantity'))) delete merged.refundedQuantity;
  return { ...merged, ...overrides };
}

/** The seller's answers take precedence over the shop's profile, and the profile over the headers. */
export function detectLayout(
  kind: ImportKind,
  { sheets }: ImportFile,
  answers: ImportAnswers,
  shopProfile: ImportProfile | null,
): TableLayout {
  const candidates = sheets.map((sheet, index) => ({
    index,
    rows: sheet.rows,
    header: findHeaderRow(kind, sheet, shopProfile),
  }));
  const sheet = candidates[answers.sheetIndex ?? -1] ?? findMaxBy(candidates, ({ header }) => header.score);
  if (!sheet) throw new Error('Parameter "sheets" is empty');

  const headerRowIndex = answers.headerRowIndex ?? sheet.header.index;
  const firstRows = sheet.rows.slice(0, HEADER_SEARCH_ROWS);
  const headerRow =
    sheet.rows[headerRowIndex] ?? findMaxBy(firstRows, (row) => row.length)?.map(() => '') ?? [];
  const headerKeys = headerRow.map(toHeaderKey);
  const { mapping, format, ambiguousFields } = recognizeColumns(kind, headerKeys);
  if (kind === 'sales' && !hasMovementTypes(sheet.rows, mapping)) delete mapping.type;

  const profileColumns = resolveProfileColumns(shopProfile, headerKeys);
  // A remembered discount column belongs to the remembered amount column.
  if (answers.columns?.amount) delete profileColumns?.discount;
  const chosenColumns = { ...profileColumns, ...answers.columns };
  return {
    sheetIndex: sheet.index,
    headerRowIndex,
    headers: headerRow.map(String),
    headerKeys,
    format,
    mapping: overrideMapping(mapping, chosenColumns, headerKeys),
    ambiguousFields: ambiguousFields.filter((field) => !(field in chosenColumns)),
    profile: profileColumns ? shopProfile : null,
  };
}

/** Returns the mapping by header key, or an empty one if a mapped column has no header of its own. */
export function toProfileHeaderKeys({ mapping, headerKeys }: TableLayout): ImportProfile['headerKeys'] {
  const entries = Object.entries(mapping) as [Field, readonly number[]][];
  const hasOwnHeader = (index: number) =>
    headerKeys[index] !== '' && headerKeys.filter((key) => key === headerKeys[index]).length === 1;
  if (!entries.every(([, indexes]) => indexes.every(hasOwnHeader))) return {};
  return Object.fromEntries(
    entries.map(([field, indexes]) => [field, indexes.map((index) => headerKeys[index] ?? '')]),
  );
}

/** Returns a column's header or, if it has none, its spreadsheet letters. */
export function getColumnName({ headers }: TableLayout, index: number): string {
  return headers[index] || colToLetter(index);
}

/** Names the columns of `field`, or returns null when it is unmapped. */
export function getMappedHeader(layout: TableLayout, field: Field): string | null {
  return layout.mapping[field]?.map((index) => getColumnName(layout, index)).join(', ') || null;
}

export function listIgnoredHeaders({ headers, mapping }: TableLayout): string[] {
  const mappedIndexes = Object.values(mapping).flat();
  return headers.filter((header, index) => header !== '' && !mappedIndexes.includes(index));
}
