import { indexBy } from '../collections';
import type { Id } from '../model';
import { findEntryProblem, suggestRefillQuantity } from './lines';
import { isEmptyEntry, type VisitEntry, type VisitProduct, type VisitSheet } from './model';
import { createVisitRow, type VisitRow, withSuggestedRefill } from './rows';

export type VisitStore = ReturnType<typeof createVisitStore>;

/**
 * The visit being edited. It lives outside React so that each row subscribes to its own state, and typing
 * in one row renders no other. Every getter returns the same object until its value changes.
 */
export function createVisitStore(sheet: VisitSheet) {
  const { shop, products } = sheet;
  const listeners = new Set<() => void>();
  const listedIds = new Set(sheet.listedProductIds);
  const draftEntries = indexBy(sheet.draftEntries, (entry) => entry.productId);
  const rowsById = new Map<Id, VisitRow>();

  function getRow(product: VisitProduct): VisitRow {
    const row =
      rowsById.get(product.productId) ?? createVisitRow(product, draftEntries.get(product.productId));
    rowsById.set(product.productId, row);
    return row;
  }

  const findListedProducts = () => products.filter((product) => listedIds.has(product.productId));
  let listedProducts = findListedProducts();
  let listedRows = listedProducts.map(getRow);

  /** A product that was not on the sheet joins it. */
  function setRows(rows: readonly VisitRow[]): void {
    for (const row of rows) {
      rowsById.set(row.product.productId, row);
      listedIds.add(row.product.productId);
    }
    if (listedIds.size !== listedProducts.length) listedProducts = findListedProducts();
    listedRows = listedProducts.map(getRow);
    listeners.forEach((listener) => listener());
  }

  return {
    sheet,
    getRow,
    getListedProducts: () => listedProducts,
    getListedRows: () => listedRows,

    subscribe(listener: () => void): () => void {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    updateRow(product: VisitProduct, transformRow: (row: VisitRow) => VisitRow): void {
      setRows([transformRow(getRow(product))]);
    },

    addProducts(productIds: readonly Id[]): void {
      setRows(products.filter((product) => productIds.includes(product.productId)).map(getRow));
    },

    /** A typed refill stays as it is. */
    refillSoldUnits(): void {
      const rows = listedRows.filter(
        (row) => row.refill.isSuggested || (row.refill.text === '' && row.entry.countedQuantity !== null),
      );
      setRows(
        rows.map((row) => withSuggestedRefill(row, suggestRefillQuantity(shop, row.product, row.entry))),
      );
    },

    listDraftEntries(): VisitEntry[] {
      return listedRows
        .map((row) => row.entry)
        .filter((entry) => !isEmptyEntry(entry) || entry.unitPrice !== null);
    },

    /** Returns -1 when every listed row can be saved. */
    findInvalidRowIndex(): number {
      return listedRows.findIndex(
        ({ product, entry, count, refill }) =>
          count.errorCode ?? refill.errorCode ?? findEntryProblem(shop, product, entry),
      );
    },
  };
}
