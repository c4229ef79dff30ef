import { indexBy, sumBy } from '@/lib/collections';
import type { Id, IsoDate, MinorUnits, Shop } from '@/lib/model';

import type { SqlExecutor } from '../connection';
import { getOldestUnpaidDates } from '../repos/oldest-unpaid';
import { getReceivableBalance, getReceivableBalances } from '../repos/receivable-balances';
import { hasHistory } from '../repos/record-history';
import { getShop, listShops } from '../repos/shops';
import { listShopStockTotals, listStockAtShop } from '../repos/stock';

export interface ShopSummary extends Shop {
  unitCount: number;
  stockValue: MinorUnits;
  receivableBalance: MinorUnits;
  oldestUnpaidDate: IsoDate | null;
}

export async function listShopSummaries(executor: SqlExecutor): Promise<ShopSummary[]> {
  const shops = await listShops(executor);
  const stockTotals = indexBy(await listShopStockTotals(executor), (total) => total.shopId);
  const balances = await getReceivableBalances(executor);
  const oldestUnpaidDates = await getOldestUnpaidDates(executor, balances);
  return shops.map((shop) => ({
    ...shop,
    unitCount: stockTotals.get(shop.id)?.unitCount ?? 0,
    stockValue: stockTotals.get(shop.id)?.stockValue ?? 0,
    receivableBalance: balances.get(shop.id) ?? 0,
    oldestUnpaidDate: oldestUnpaidDates.get(shop.id) ?? null,
  }));
}

export type EditableShop = Awaited<ReturnType<typeof getEditableShop>>;

/** The shop, and what decides whether it can be deleted or needs a question before archiving. */
export async function getEditableShop(executor: SqlExecutor, id: Id) {
  return {
    shop: await getShop(executor, id),
    hasHistory: await hasHistory(executor, 'shops', id),
    unitCount: sumBy(await listStockAtShop(executor, id), (stock) => stock.quantity),
    receivableBalance: await getReceivableBalance(executor, id),
  };
}
