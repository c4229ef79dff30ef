import type { ValidationCode } from '../errors';
import type { NumberFormat } from '../schemas/typed-fields';
import { createVisitQuantityField } from '../schemas/visit';
import { createEmptyEntry, type VisitEntry, type VisitProduct } from './model';

export type VisitCell = 'count' | 'refill';

/** A cell's text as typed. While it is invalid, the entry treats the cell as empty. */
interface CellState {
  text: string;
  errorCode: ValidationCode | null;
  /** Whether "Refill what sold" filled the cell, and so may fill it again. */
  isSuggested?: boolean;
}

export interface VisitRow extends Record<VisitCell, CellState> {
  product: VisitProduct;
  entry: VisitEntry;
}

function formatCell(quantity: number | null): CellState {
  return { text: quantity === null ? '' : String(quantity), errorCode: null };
}

export function createVisitRow(product: VisitProduct, entry = createEmptyEntry(product)): VisitRow {
  return {
    product,
    entry,
    count: formatCell(entry.countedQuantity),
    refill: formatCell(entry.refillQuantity || null),
  };
}

export function withSuggestedRefill(row: VisitRow, refillQuantity: number): VisitRow {
  return {
    ...row,
    entry: { ...row.entry, refillQuantity },
    refill: { ...formatCell(refillQuantity || null), isSuggested: true },
  };
}

export function withCellText(
  row: VisitRow,
  cell: VisitCell,
  text: string,
  numberFormat: NumberFormat,
): VisitRow {
  const result = createVisitQuantityField(numberFormat).safeParse(text);
  const quantity = result.success && text.trim() !== '' ? result.data : null;
  const errorCode = result.success ? null : (result.error.issues[0]?.message as ValidationCode);
  // A new count is made against the current stock, so it is no longer stale.
  const changes =
    cell === 'count'
      ? { countedQuantity: quantity, expectedQuantity: row.product.expectedQuantity }
      : { refillQuantity: quantity ?? 0 };
  return { ...row, entry: { ...row.entry, ...changes }, [cell]: { text, errorCode } };
}
