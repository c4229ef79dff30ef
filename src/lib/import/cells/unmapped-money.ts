import { isCountOrIdentifierHeader, isMoneyHeader } from '../columns/header-meanings';
import type { TableLayout } from '../columns/layout';
import { type Cell, isFilledCell } from '../files/sheet';
import { isMoneyCell, isNumberCell } from './numbers';
import type { TableRow } from './table-rows';

const SAMPLE_CELL_COUNT = 100;

/** Whole numbers may be money too, as prices in baht usually are, unless their header rules that out. */
function mayHoldMoney(headerKey: string, cells: readonly Cell[]): boolean {
  if (isMoneyHeader(headerKey)) return cells.length > 0;
  return cells.some(isCountOrIdentifierHeader(headerKey) ? isMoneyCell : isNumberCell);
}

/** Current prices must not replace amounts whose header is not recognized. */
export function hasUnmappedMoney(rows: readonly TableRow[], { mapping, headerKeys }: TableLayout): boolean {
  const mappedIndexes = Object.values(mapping).flat();
  return headerKeys.some((headerKey, index) => {
    if (mappedIndexes.includes(index)) return false;
    const filledCells = rows.map(({ cells }) => cells[index]).filter(isFilledCell);
    return mayHoldMoney(headerKey, filledCells.slice(0, SAMPLE_CELL_COUNT));
  });
}
