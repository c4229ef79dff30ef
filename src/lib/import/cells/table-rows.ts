import { memoize } from '../../memoize';
import type { Field } from '../columns/fields';
import { toHeaderKey } from '../columns/header-key';
import type { TableLayout } from '../columns/layout';
import { type Cell, isFilledCell } from '../files/sheet';
import type { SkippedRow } from '../plan';
import { isTotalLabel } from './keywords';

export interface TableRow {
  /** As a spreadsheet shows it. */
  rowNumber: number;
  cells: readonly Cell[];
}

/** An empty cell, or a line drawn with punctuation. */
const EMPTY_OR_RULE = /^[-=_*~`]*$/;
const FIGURE_OR_SYMBOL = /\d|^[^a-z\u0E01-\u0E2E\u4E00-\u9FFF]*$/i;

/** Joined exports and printed pages repeat the header row. */
function isRepeatedHeader(cells: readonly Cell[], headerKeys: readonly string[]): boolean {
  return headerKeys.length > 1 && headerKeys.every((key, index) => key === toHeaderKey(cells[index] ?? ''));
}

/** Returns a function that says why a row is not data, or null when it is. */
export function createRowClassifier(
  rows: readonly Cell[][],
  layout: TableLayout,
  productNames: readonly string[],
) {
  const { headerRowIndex, headerKeys, mapping } = layout;
  const mappedIndexes = Object.values(mapping).flat();
  // Some programs end every data row with a delimiter, so a row is too long only beside the others.
  const shortestFullLength = rows.reduce(
    (shortest, row, index) =>
      index > headerRowIndex && row.length >= headerKeys.length ? Math.min(shortest, row.length) : shortest,
    Infinity,
  );

  const productKeys = new Set(productNames.map(toHeaderKey));
  const isLabel = memoize((cell: Cell) => isTotalLabel(cell) && !productKeys.has(toHeaderKey(cell)));
  const isFigure = (cell: Cell) => FIGURE_OR_SYMBOL.test(String(cell));
  // A totals row has a label and otherwise only figures. A record named Total has other text too.
  const isTotalsRow = (cells: readonly Cell[]) =>
    cells.every((cell) => isFigure(cell) || isLabel(cell)) && cells.some(isLabel);

  return ({ rowNumber, cells }: TableRow): SkippedRow | null => {
    if (rowNumber <= headerRowIndex || isRepeatedHeader(cells, headerKeys))
      return { rowNumber, reason: 'heading' };
    if (isTotalsRow(cells)) return { rowNumber, reason: 'totals' };
    if (mappedIndexes.every((index) => EMPTY_OR_RULE.test(String(cells[index] ?? ''))))
      return { rowNumber, reason: 'noData' };
    // An unquoted delimiter, as in 1,250, shifts every later cell into the wrong column.
    if (cells.length > shortestFullLength || cells.slice(headerKeys.length).some(isFilledCell)) {
      return { rowNumber, reason: 'invalid', problem: { code: 'extraCells', header: '', value: '' } };
    }
    return null;
  };
}

/** Returns the distinct values in a field's columns. */
export function collectFieldValues(rows: readonly TableRow[], layout: TableLayout, field: Field): Set<Cell> {
  const values = new Set<Cell>();
  for (const index of layout.mapping[field] ?? []) {
    for (const { cells } of rows) values.add(cells[index] ?? '');
  }
  values.delete('');
  return values;
}
