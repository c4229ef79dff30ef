import { indexBy } from '@/lib/collections';
import { type Id, type IsoDate, serializeStockKey, type StockKey } from '@/lib/model';

import type { SqlExecutor, Transaction } from '../connection';
import { ID_LIST, toIdList } from '../sql';

/** A past day whose closing stock is negative, although the current stock is not. */
export interface NegativeStockDay extends StockKey {
  date: IsoDate;
  productName: string;
  /** Null for on-hand stock. */
  shopName: string | null;
  closingQuantity: number;
}

const SELECT_NEGATIVE_STOCK_DAYS = `
  WITH effects AS MATERIALIZED (
    SELECT shop_id, product_id, date, shop_stock_change, on_hand_change
    FROM movement_effects WHERE product_id IN (${ID_LIST})
  ),
  closing_stock AS (
    SELECT shop_id, product_id, date,
      sum(sum(shop_stock_change)) OVER (PARTITION BY shop_id, product_id ORDER BY date) AS net_change
    FROM effects WHERE shop_id IS NOT NULL GROUP BY shop_id, product_id, date
    UNION ALL
    SELECT NULL, product_id, date, sum(sum(on_hand_change)) OVER (PARTITION BY product_id ORDER BY date)
    FROM effects WHERE on_hand_change <> 0 GROUP BY product_id, date
  )
  SELECT CAST(shop_id AS TEXT) AS shopId, CAST(product_id AS TEXT) AS productId, date,
    products.name AS productName, shops.name AS shopName,
    net_change + iif(shop_id IS NULL, products.opening_on_hand, 0) AS closingQuantity
  FROM closing_stock
  CROSS JOIN products ON products.id = product_id
  LEFT JOIN shops ON shops.id = shop_id
  WHERE closingQuantity < 0
  ORDER BY date`;

function listNegativeStockDays(executor: SqlExecutor, productIds: readonly Id[]) {
  return executor.getAll<NegativeStockDay>(SELECT_NEGATIVE_STOCK_DAYS, [toIdList(productIds)]);
}

function serializeDayKey(day: NegativeStockDay): string {
  return `${serializeStockKey(day)}:${day.date}`;
}

/** Runs `applyChange` and returns the first day that it made negative, or more negative. */
export async function findDayMadeNegative(
  transaction: Transaction,
  productIds: readonly Id[],
  applyChange: () => Promise<unknown>,
): Promise<NegativeStockDay | null> {
  const previousDays = indexBy(await listNegativeStockDays(transaction, productIds), serializeDayKey);
  await applyChange();
  const days = await listNegativeStockDays(transaction, productIds);
  return (
    days.find(
      (day) => day.closingQuantity < (previousDays.get(serializeDayKey(day))?.closingQuantity ?? 0),
    ) ?? null
  );
}
