import { colToLetter } from 'hucre/xlsx';

import { findMaxBy } from '../../collections';
import type { ImportAnswers, ImportKind, ImportProfile } from '../answers';
import type { ImportFile } from '../files/sheet';
import { HEADER_SEARCH_ROWS } from '../limits';
import { chooseAmountColumn } from './amount-column';
import type { Field } from './fields';
import { toHeaderKey } from './header-key';
import { findHeaderRow } from './header-row';
import { hasMovementTypes, overrideMapping, unmapEmptyColumns } from './mapping-rules';
import { resolveProfileColumns } from './profile-columns';
import { recognizeColumns, type RecognizedColumns } from './recognize-columns';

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
  if (mapping.amount && !format)
    mapping.amount = chooseAmountColumn(kind, headerKeys, mapping, answers.amountType);

  const profileColumns = resolveProfileColumns(shopProfile, headerKeys);
  // A remembered discount column belongs to the remembered amount column.
  if (answers.columns?.amount) delete profileColumns?.discount;
  const chosenColumns = { ...profileColumns, ...answers.columns };
  const dataRows = sheet.rows.slice(headerRowIndex + 1);
  return {
    sheetIndex: sheet.index,
    headerRowIndex,
    headers: headerRow.map(String),
    headerKeys,
    format,
    mapping: unmapEmptyColumns(kind, dataRows, overrideMapping(mapping, chosenColumns, headerKeys)),
    ambiguousFields: ambiguousFields.filter((field) => !(field in chosenColumns)),
    profile: profileColumns ? shopProfile : null,
  };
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
