import { indexBy } from '@/lib/collections';
import { addDays } from '@/lib/dates';
import type { Id, IsoDate } from '@/lib/model';
import { toNetRevenue } from '@/lib/statement';
import type { SalePrice, VisitProduct, VisitSheet } from '@/lib/visits/model';

import type { SqlExecutor } from '../../connection';
import { type ArchivableRow, decodeArchived, ID_LIST, PRODUCT_SEARCH_KEY, toIdList } from '../../sql';
import { applyPriceDefaults, SHOP_SELL_PRICE } from '../price-defaults';
import { getReceivableBalance } from '../receivable-balances';
import { getShop } from '../shops';
import { listPeriodRevenues } from '../statements';
import { ON_HAND_QUANTITY } from '../stock';
import { listDraftEntries } from './drafts';
import { getLastVisitDate } from './records';
import { getCountedSales, listShelfEstimates } from './stock-counts';

/** How long a sold-out product stays on the sheet, ready for a refill. */
const SOLD_OUT_LISTING_DAYS = 90;

type StockRow = ArchivableRow<Omit<VisitProduct, 'expectedQuantity' | 'refundPrice' | 'countedSale'>>;

function listStockRows(executor: SqlExecutor, shopId: Id, productIds?: readonly Id[]): Promise<StockRow[]> {
  const shelfEffects = 'movement_effects WHERE shop_id = shops.id AND product_id = products.id';
  return executor.getAll(
    `SELECT CAST(products.id AS TEXT) AS productId, products.name, products.archived,
       ${PRODUCT_SEARCH_KEY} AS searchKey, ${SHOP_SELL_PRICE} AS sellPrice,
       (SELECT coalesce(sum(shop_stock_change), 0) FROM ${shelfEffects}) AS bookQuantity,
       (SELECT coalesce(sum(units_sold), 0) FROM ${shelfEffects}) AS unitsSold,
       (SELECT iif(type = 'sale', date, NULL) FROM ${shelfEffects} ORDER BY date DESC, id DESC LIMIT 1)
         AS finalSaleDate,
       ${ON_HAND_QUANTITY} AS onHandQuantity
     FROM shops
     CROSS JOIN products
     LEFT JOIN shop_prices ON shop_prices.shop_id = shops.id AND shop_prices.product_id = products.id
     WHERE shops.id = ? AND ${productIds ? `products.id IN (${ID_LIST})` : 'TRUE'}
     ORDER BY products.sort_key, products.id`,
    productIds ? [shopId, toIdList(productIds)] : [shopId],
  );
}

async function getRefundPrices(executor: SqlExecutor, shopId: Id, rows: readonly StockRow[]) {
  const refunds = rows
    .filter((row) => row.unitsSold > 0)
    .map(({ productId }) => ({ type: 'refund' as const, shopId, productId }));
  const prices = await applyPriceDefaults(executor, refunds);
  // A refund always has a price and a commission.
  return indexBy(prices, (price) => price.productId) as Map<Id, SalePrice>;
}

/** Lists the state of `productIds`, or of every product, at the shop, by name. */
export async function listVisitProducts(
  executor: SqlExecutor,
  shopId: Id,
  productIds?: readonly Id[],
): Promise<VisitProduct[]> {
  const rows = await listStockRows(executor, shopId, productIds);
  const estimates = indexBy(await listShelfEstimates(executor, { shopId }), (estimate) => estimate.productId);
  const refundPrices = await getRefundPrices(executor, shopId, rows);
  const countedSales = await getCountedSales(executor, shopId);
  return rows.map((row) => ({
    ...decodeArchived(row),
    expectedQuantity: Math.min(row.bookQuantity, estimates.get(row.productId)?.estimatedQuantity ?? Infinity),
    refundPrice: refundPrices.get(row.productId) ?? null,
    countedSale: countedSales.get(row.productId) ?? null,
  }));
}

/** `isDraftOnly` loads only the products in the draft, which is all that the review needs. */
export async function getVisitSheet(
  executor: SqlExecutor,
  shopId: Id,
  today: IsoDate,
  { isDraftOnly = false } = {},
): Promise<VisitSheet> {
  const shop = await getShop(executor, shopId);
  const draftEntries = await listDraftEntries(executor, shopId);
  const draftProductIds = new Set(draftEntries.map((entry) => entry.productId));
  const products = await listVisitProducts(executor, shopId, isDraftOnly ? [...draftProductIds] : undefined);

  const earliestSoldOutDate = addDays(today, -SOLD_OUT_LISTING_DAYS);
  const isListed = ({ productId, bookQuantity, archived, finalSaleDate }: VisitProduct) =>
    bookQuantity > 0 ||
    draftProductIds.has(productId) ||
    (!archived && finalSaleDate !== null && finalSaleDate >= earliestSoldOutDate);

  return {
    shop,
    products,
    listedProductIds: products.filter(isListed).map((product) => product.productId),
    draftEntries,
    lastVisitDate: await getLastVisitDate(executor, shopId),
    previousRevenues: (await listPeriodRevenues(executor, shopId)).map(toNetRevenue),
    receivableBalance: await getReceivableBalance(executor, shopId),
  };
}
