import { memoize } from '../../memoize';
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

/** Returns a function, to call for each row in order, that says why a row is not data, or null when it is. */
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

  const getKey = memoize(toHeaderKey);
  // Joined exports and printed pages repeat the header row.
  const isRepeatedHeader = (cells: readonly Cell[]) =>
    headerKeys.length > 1 && headerKeys.every((key, index) => key === getKey(cells[index] ?? ''));

  const productKeys = new Set(productNames.map(toHeaderKey));
  const isLabel = memoize((cell: Cell) => isTotalLabel(cell) && !productKeys.has(toHeaderKey(cell)));
  const isFigure = (cell: Cell) => FIGURE_OR_SYMBOL.test(String(cell));
  // A totals row has a label and otherwise only figures. A record named Total has other text too.
  const isTotalsRow = (cells: readonly Cell[]) =>
    cells.every((cell) => isFigure(cell) || isLabel(cell)) && cells.some(isLabel);

  // A report's totals continue with lines such as its commission, which have no quantity, date or product.
  const itemIndexes = mapping.quantity && [...mapping.quantity, ...(mapping.date ?? [])];
  const isFooterRow = (cells: readonly Cell[]) =>
    itemIndexes?.every((index) => !/\d/.test(String(cells[index] ?? ''))) === true &&
    !cells.some((cell) => isFilledCell(cell) && productKeys.has(getKey(cell)));
  let isInTotals = false;

  return ({ rowNumber, cells }: TableRow): SkippedRow | null => {
    if (rowNumber <= headerRowIndex || isRepeatedHeader(cells)) return { rowNumber, reason: 'heading' };
    isInTotals = isTotalsRow(cells) || (isInTotals && isFooterRow(cells));
    if (isInTotals) return { rowNumber, reason: 'totals' };
    if (mappedIndexes.every((index) => EMPTY_OR_RULE.test(String(cells[index] ?? ''))))
      return { rowNumber, reason: 'noData' };
    // An unquoted delimiter, as in 1,250, shifts every later cell into the wrong column.
    if (cells.length > shortestFullLength || cells.slice(headerKeys.length).some(isFilledCell)) {
      return { rowNumber, reason: 'invalid', problem: { code: 'extraCells', header: '', value: '' } };
    }
    return null;
  };
}
