import { memoize } from '../../memoize';
import type { Id } from '../../model';
import { toSearchKey } from '../../text';
import type { TableRow } from '../cells/table-rows';
import { isMapped } from '../columns/fields';
import type { UnmatchedItem } from '../plan';
import { createNameIndex, createProductIndex } from './catalog-index';
import { joinProductName, toNameKey } from './names';
import { addNotice, type PlanningContext, skipRow } from './planning-context';

type CellText = string | null;
type ItemIdentity = Pick<UnmatchedItem, 'recordType' | 'key' | 'label'>;

/** Text that a seller types in a cell that does not apply. */
const PLACEHOLDER = /^[-–—]$/;

/**
 * Matches rows to products by SKU and then by name, and to shops by name. A match is exact or chosen by
 * the seller. Each `match` function returns null after it has recorded the row as skipped.
 */
export function createRecordMatcher(context: PlanningContext) {
  const { records, answers, reader, layout } = context;
  const productIndex = createProductIndex(records.products);
  const findShops = memoize(createNameIndex(records.shops));
  const itemsByKey = new Map<string, UnmatchedItem>();

  function resolveItem(identity: ItemIdentity, candidates: readonly { id: Id }[]): Id | UnmatchedItem {
    const { recordType, key } = identity;
    const answer = (recordType === 'product' ? answers.productMatches : answers.shopMatches)?.[key];
    const chosenId = answer === undefined ? records.productMatches.get(key) : answer;
    const [candidate, otherCandidate] = candidates;
    if (chosenId === undefined && candidate && !otherCandidate) return candidate.id;

    const knownItem = itemsByKey.get(key);
    if (knownItem) return knownItem;
    const item = {
      ...identity,
      rowNumbers: [],
      isAmbiguous: otherCandidate !== undefined,
      recordId: chosenId ?? null,
      isSkipped: chosenId === null || (chosenId === undefined && answers.skipUnmatched === true),
    };
    itemsByKey.set(key, item);
    context.unmatchedItems.push(item);
    return item;
  }

  function resolveProduct(sku: CellText, title: CellText, variant: CellText) {
    const name = title === null ? null : joinProductName(title, variant);
    const key = `product:${toSearchKey(sku ?? '')}:${toNameKey(name ?? '')}`;
    const label = [name, sku].filter((part) => part !== null).join(' · ');
    const skuMatch = productIndex.findBySku(sku);
    const nameMatches = title === null ? [] : productIndex.findByTitle(title, variant);
    const match = resolveItem({ recordType: 'product', key, label }, skuMatch ? [skuMatch] : nameMatches);
    return {
      match,
      hasOtherName: title !== null && match === skuMatch?.id && !nameMatches.includes(skuMatch),
    };
  }

  const getProductMatch = memoize((sku: CellText) =>
    memoize((title: CellText) => memoize((variant: CellText) => resolveProduct(sku, title, variant))),
  );

  const resolveShop = memoize((name: string) =>
    resolveItem({ recordType: 'shop', key: `shop:${toNameKey(name)}`, label: name }, findShops(name)),
  );

  function applyMatch(row: TableRow, match: Id | UnmatchedItem): Id | null {
    if (typeof match === 'string') return match;
    match.rowNumbers.push(row.rowNumber);
    return match.recordId ?? skipRow(context, row, 'unmatched');
  }

  function readShopName(row: TableRow): string | null {
    const name = reader.readText(row, 'shop');
    return name !== null && PLACEHOLDER.test(name) && findShops(name).length === 0 ? null : name;
  }

  return {
    readShopName,

    matchProduct(row: TableRow): Id | null {
      const sku = reader.readText(row, 'sku');
      const title = reader.readText(row, 'product');
      reader.requireValue(row, isMapped(layout.mapping, 'product') ? 'product' : 'sku', title ?? sku);
      const { match, hasOtherName } = getProductMatch(sku)(title)(reader.readVariant(row));
      // Another seller's item in a shop's report can happen to have the same SKU.
      if (hasOtherName) addNotice(context, 'matchedBySkuOnly', row.rowNumber);
      return applyMatch(row, match);
    },

    /** A file with no shop column is about the request's shop. */
    matchShop(row: TableRow): Id | null {
      if (context.shopId !== undefined && !isMapped(layout.mapping, 'shop')) return context.shopId;
      const name = readShopName(row);
      if (name === null) throw reader.createError(row, 'shop', 'shopMissing');
      return applyMatch(row, resolveShop(name));
    },

    /** Whether the row names one of the seller's shops, and not the request's. */
    isForOtherShop(row: TableRow): boolean {
      const shops = findShops(readShopName(row) ?? '');
      return shops.length > 0 && shops.every((shop) => shop.id !== context.shopId);
    },
  };
}

export type RecordMatcher = ReturnType<typeof createRecordMatcher>;
