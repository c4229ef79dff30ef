import type { ImportKind } from '../answers';
import { isTotalLabel, parseMovementType } from '../cells/keywords';
import { type Cell, isFilledCell } from '../files/sheet';
import { type ColumnMapping, isMapped } from './fields';
import { isBeforeDiscount, isNetQuantity } from './header-meanings';
import { getMappedHeaderKey } from './recognize-columns';

/** In a shop's report, a column named Type may hold product categories instead. */
export function hasMovementTypes(rows: readonly Cell[][], mapping: ColumnMapping): boolean {
  const values = new Set(rows.map((row) => row[mapping.type?.[0] ?? -1] ?? ''));
  return [...values].some((value) => parseMovementType(value) !== null);
}

/** A template's date or shop column may be left empty, since the seller can give a period or a shop instead. */
export function unmapEmptyColumns(
  kind: ImportKind,
  dataRows: readonly Cell[][],
  mapping: ColumnMapping,
): ColumnMapping {
  const field = kind === 'sales' ? 'date' : 'shop';
  const isValue = (cell: Cell | undefined) => isFilledCell(cell) && !(field === 'date' && isTotalLabel(cell));
  const hasValues = dataRows.some((row) => mapping[field]?.some((index) => isValue(row[index])));
  const usedColumns = { ...mapping };
  if (!hasValues && dataRows.some((row) => row.some(isFilledCell))) delete usedColumns[field];
  return usedColumns;
}

/** Applies `overrides`, without subtracting discounts or refunds from a figure that is net of them. */
export function overrideMapping(
  mapping: ColumnMapping,
  overrides: ColumnMapping,
  headerKeys: string[],
): ColumnMapping {
  const merged = { ...mapping, ...overrides };
  const priceField = isMapped(merged, 'amount') ? 'amount' : 'unitPrice';
  if (!isBeforeDiscount(getMappedHeaderKey(headerKeys, merged, priceField))) delete merged.discount;
  if (isNetQuantity(getMappedHeaderKey(headerKeys, merged, 'quantity'))) delete merged.refundedQuantity;
  return { ...merged, ...overrides };
}
