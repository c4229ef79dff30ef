import { indexBy, uniqueBy } from '@/lib/collections';
import { InsufficientStockError, RefundExceedsSalesError } from '@/lib/errors';
import { type Id, serializeStockKey, type StockKey } from '@/lib/model';

import type { SqlExecutor, Transaction } from '../connection';
import { ID_LIST, STOCK_KEY_LIST, toIdList, toStockKeyList } from '../sql';
import { ON_HAND_QUANTITY } from './stock';

interface StockLevel {
  shopId: Id | null;
  shopName: string | null;
  productId: Id;
  productName: string;
  quantity: number;
  unitsSold: number;
}

/** Each key yields the product's stock at its shop, if it has one, and the product's on-hand stock. */
const SELECT_STOCK_LEVELS = `
  SELECT CAST(shops.id AS TEXT) AS shopId, shops.name AS shopName,
    CAST(products.id AS TEXT) AS productId, products.name AS productName,
    sum(shop_stock_change) AS quantity, sum(units_sold) AS unitsSold
  FROM (${STOCK_KEY_LIST}) AS keys
  CROSS JOIN shops ON shops.id = keys.shop_id
  CROSS JOIN products ON products.id = keys.product_id
  CROSS JOIN movement_effects AS effects ON effects.shop_id = shops.id AND effects.product_id = products.id
  GROUP BY shops.id, products.id
  UNION ALL
  SELECT NULL, NULL, CAST(id AS TEXT), name, ${ON_HAND_QUANTITY}, 0
  FROM products WHERE id IN (${ID_LIST})`;

export function listStockLevels(executor: SqlExecutor, keys: readonly StockKey[]): Promise<StockLevel[]> {
  return executor.getAll(SELECT_STOCK_LEVELS, [
    toStockKeyList(uniqueBy(keys, serializeStockKey)),
    toIdList(keys.map((key) => key.productId)),
  ]);
}

interface StockChange {
  /** Every shop and product that the change touches, before or after it. */
  keys: readonly StockKey[];
  isInsertOnly: boolean;
}

/** Applies a whole change, then throws if a stock is negative or refunds exceed sales. */
export async function withStockValidation<Result>(
  transaction: Transaction,
  { keys, isInsertOnly }: StockChange,
  applyChange: () => Promise<Result>,
): Promise<Result> {
  await transaction.execute('SAVEPOINT stock_change');
  const result = await applyChange();
  const levels = await listStockLevels(transaction, keys);
  const violations = levels.filter((level) => level.quantity < 0 || level.unitsSold < 0);
  const [firstViolation] = violations;
  if (!firstViolation) {
    await transaction.execute('RELEASE stock_change');
    return result;
  }

  // The error reports the stock as it was before the change.
  await transaction.execute('ROLLBACK TO stock_change');
  const previousLevels = indexBy(await listStockLevels(transaction, violations), serializeStockKey);
  const [firstShortage, ...otherShortages] = violations
    .filter((level) => level.quantity < 0)
    .map((level) => ({
      productId: level.productId,
      productName: level.productName,
      shopName: level.shopName,
      availableQuantity: previousLevels.get(serializeStockKey(level))?.quantity ?? 0,
      missingQuantity: -level.quantity,
    }));
  if (firstShortage) throw new InsufficientStockError([firstShortage, ...otherShortages], isInsertOnly);
  const { productId, productName, shopName } = firstViolation;
  throw new RefundExceedsSalesError(productId, productName, shopName ?? '');
}
