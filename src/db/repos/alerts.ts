import { groupBy, uniqueBy } from '@/lib/collections';
import { addDays, countDaysBetween, toLocalDate } from '@/lib/dates';
import { type Id, type IsoDate, type MinorUnits, serializeStockKey, type Shop } from '@/lib/model';

import type { SqlExecutor } from '../connection';
import type { WriteContext } from '../write';
import { getOldestUnpaidDates } from './oldest-unpaid';
import { getReceivableBalances, sumReceivableBalances } from './receivable-balances';
import { getSettings } from './settings';
import { listShops } from './shops';
import { AT_SHOPS_QUANTITY, ON_HAND_QUANTITY } from './stock';
import { listShelfEstimates } from './visits/stock-counts';

export const OVERDUE_AFTER_DAYS = 30;
const SOLD_OUT_ALERT_DAYS = 30;
const BACKUP_REMINDER_DAYS = 30;

interface ShopAlert {
  shopId: Id;
  shopName: string;
}

export type Alert =
  | ({ kind: 'unfinishedVisit'; countedProductCount: number } & ShopAlert)
  | ({ kind: 'overdueBalance'; balance: MinorUnits; unpaidDayCount: number } & ShopAlert)
  | ({ kind: 'soldOut'; productNames: string[] } & ShopAlert)
  | { kind: 'lowStock'; productNames: string[] }
  | { kind: 'backupDue'; dayCount: number };

export interface AlertOverview {
  /** The sum of all debts. Credit does not reduce it. */
  receivableTotal: MinorUnits;
  /** Across all shops. Null when nothing is owed. */
  oldestUnpaidDate: IsoDate | null;
  /** Most urgent first. */
  alerts: Alert[];
}

// The condition is `isLowStock`, applied in SQL so that only the matching rows leave the database.
// On-hand stock alone rules out most products, and costs far less to sum.
const SELECT_LOW_STOCK = `
  SELECT name FROM products
  WHERE archived = 0 AND ${ON_HAND_QUANTITY} <= low_stock_threshold
    AND ${ON_HAND_QUANTITY} + ${AT_SHOPS_QUANTITY} <= low_stock_threshold
  ORDER BY sort_key, id`;

/** Shelves that a recent sale emptied. Only shelves with a recent sale are summed. */
const SELECT_SOLD_OUT = `
  SELECT CAST(shop_id AS TEXT) AS shopId, CAST(product_id AS TEXT) AS productId, name AS productName
  FROM (SELECT DISTINCT shop_id, product_id FROM movements WHERE date >= ? AND +type = 'sale') AS shelves
  CROSS JOIN products ON products.id = shelves.product_id
  WHERE archived = 0
    AND (SELECT sum(shop_stock_change) FROM movement_effects
      WHERE shop_id = shelves.shop_id AND product_id = shelves.product_id) = 0
    AND (SELECT type FROM movements WHERE shop_id = shelves.shop_id AND product_id = shelves.product_id
      ORDER BY date DESC, id DESC LIMIT 1) = 'sale'
  ORDER BY sort_key, products.id`;

const SELECT_UNFINISHED_VISITS = `
  SELECT 'unfinishedVisit' AS kind, CAST(shop_id AS TEXT) AS shopId, name AS shopName,
    count(counted_quantity) AS countedProductCount
  FROM visit_draft_entries CROSS JOIN shops ON shops.id = shop_id
  WHERE archived = 0
  GROUP BY shop_id ORDER BY sort_key`;

interface SoldOutShelf {
  shopId: Id;
  productId: Id;
  productName: string;
}

async function listSoldOutAlerts(
  executor: SqlExecutor,
  shops: readonly Shop[],
  today: IsoDate,
): Promise<Alert[]> {
  const earliestDate = addDays(today, -SOLD_OUT_ALERT_DAYS);
  const soldShelves = await executor.getAll<SoldOutShelf>(SELECT_SOLD_OUT, [earliestDate]);
  // Where sales come from reports, a count finds the empty shelf before the book stock shows it.
  const countedShelves = await listEmptyCountedShelves(executor, earliestDate);
  const shelvesByShop = groupBy(
    uniqueBy([...soldShelves, ...countedShelves], serializeStockKey),
    (shelf) => shelf.shopId,
  );
  return shops.flatMap(({ id, name, archived }) => {
    const productNames = shelvesByShop.get(id)?.map((shelf) => shelf.productName);
    return productNames && !archived ? [{ kind: 'soldOut', shopId: id, shopName: name, productNames }] : [];
  });
}

async function listEmptyCountedShelves(
  executor: SqlExecutor,
  earliestDate: IsoDate,
): Promise<SoldOutShelf[]> {
  const estimates = await listShelfEstimates(executor, { earliestDate });
  return estimates.filter(
    (shelf) => shelf.countedQuantity === 0 && shelf.estimatedQuantity === 0 && shelf.bookQuantity > 0,
  );
}

async function listLowStockAlerts(executor: SqlExecutor): Promise<Alert[]> {
  const products = await executor.getAll<{ name: string }>(SELECT_LOW_STOCK);
  return products.length === 0 ? [] : [{ kind: 'lowStock', productNames: products.map(({ name }) => name) }];
}

async function listBackupAlerts(executor: SqlExecutor, today: IsoDate): Promise<Alert[]> {
  const { firstChangeSinceBackupAt } = await getSettings(executor);
  if (firstChangeSinceBackupAt === null) return [];
  const dayCount = countDaysBetween(toLocalDate(new Date(firstChangeSinceBackupAt)), today);
  return dayCount >= BACKUP_REMINDER_DAYS ? [{ kind: 'backupDue', dayCount }] : [];
}

/** Returns Home's amount owed together with its alerts, since both need every shop's balance. */
export async function getAlertOverview(
  executor: SqlExecutor,
  { today, isPremium }: Pick<WriteContext, 'today' | 'isPremium'>,
): Promise<AlertOverview> {
  const shops = await listShops(executor);
  const balances = await getReceivableBalances(executor);
  const oldestUnpaidDates = await getOldestUnpaidDates(executor, balances);
  const overdueAlerts = shops
    .map((shop) => ({
      kind: 'overdueBalance' as const,
      shopId: shop.id,
      shopName: shop.name,
      balance: balances.get(shop.id) ?? 0,
      unpaidDayCount: countDaysBetween(oldestUnpaidDates.get(shop.id) ?? today, today),
    }))
    .filter((alert) => alert.unpaidDayCount > OVERDUE_AFTER_DAYS)
    .sort((first, second) => second.unpaidDayCount - first.unpaidDayCount);

  return {
    receivableTotal: sumReceivableBalances(balances),
    oldestUnpaidDate: [...oldestUnpaidDates.values()].sort()[0] ?? null,
    alerts: [
      ...(await executor.getAll<Alert>(SELECT_UNFINISHED_VISITS)),
      ...overdueAlerts,
      ...(await listLowStockAlerts(executor)),
      // A backup is an export, so the free plan cannot act on the reminder.
      ...(isPremium ? await listBackupAlerts(executor, today) : []),
      ...(await listSoldOutAlerts(executor, shops, today)),
    ],
  };
}
