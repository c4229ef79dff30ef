import { sumBy } from '@/lib/collections';
import type { Id } from '@/lib/model';

import type { SqlExecutor } from '../connection';
import { getOldestUnpaidDates } from '../repos/oldest-unpaid';
import { getReceivableBalances } from '../repos/receivable-balances';
import { getShop } from '../repos/shops';
import { listStockAtShop } from '../repos/stock';
import { hasVisitDraft } from '../repos/visits/drafts';
import { listStockVariances } from '../repos/visits/stock-variances';

export type ShopDetail = Awaited<ReturnType<typeof getShopDetail>>;

export async function getShopDetail(executor: SqlExecutor, id: Id) {
  const shop = await getShop(executor, id);
  const balances = await getReceivableBalances(executor, id);
  const variances = shop.salesSource === 'reports' ? await listStockVariances(executor, id) : [];
  return {
    shop,
    stock: await listStockAtShop(executor, id),
    receivableBalance: balances.get(id) ?? 0,
    oldestUnpaidDate: (await getOldestUnpaidDates(executor, balances)).get(id) ?? null,
    varianceQuantity: sumBy(variances, (variance) => variance.quantity),
    hasDraft: await hasVisitDraft(executor, id),
  };
}
