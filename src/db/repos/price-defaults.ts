import { indexBy, uniqueBy } from '@/lib/collections';
import { RecordNotFoundError } from '@/lib/errors';
import {
  type MinorUnits,
  type MovementInput,
  type PriceSnapshot,
  serializeStockKey,
  type StockKey,
} from '@/lib/model';
import { completeSnapshot, hasOmittedValue } from '@/lib/price-snapshot';

import type { SqlExecutor } from '../connection';
import { STOCK_KEY_LIST, toStockKeyList } from '../sql';

/** A product's selling price at a shop. It needs `products` and a left join of `shop_prices`. */
export const SHOP_SELL_PRICE = 'coalesce(shop_prices.sell_price, products.sell_price)';

interface PriceDefaults extends StockKey {
  unitPrice: MinorUnits;
  unitCost: MinorUnits;
  /** Null when the key has no shop. */
  commissionBasisPoints: number | null;
}

const SELECT_CURRENT_PRICES = `
  SELECT CAST(shops.id AS TEXT) AS shopId, CAST(products.id AS TEXT) AS productId,
    ${SHOP_SELL_PRICE} AS unitPrice, products.cost_price AS unitCost,
    shops.commission_basis_points AS commissionBasisPoints
  FROM (${STOCK_KEY_LIST}) AS keys
  CROSS JOIN products ON products.id = keys.product_id
  LEFT JOIN shops ON shops.id = keys.shop_id
  LEFT JOIN shop_prices ON shop_prices.shop_id = shops.id AND shop_prices.product_id = products.id`;

const SELECT_LATEST_SALE_PRICES = `
  SELECT CAST(movements.shop_id AS TEXT) AS shopId, CAST(movements.product_id AS TEXT) AS productId,
    unit_price AS unitPrice, unit_cost AS unitCost, commission_basis_points AS commissionBasisPoints
  FROM (${STOCK_KEY_LIST}) AS keys
  CROSS JOIN movements ON movements.id = (
    SELECT id FROM movements AS sales
    WHERE sales.shop_id = keys.shop_id AND sales.product_id = keys.product_id AND +sales.type = 'sale'
    ORDER BY date DESC, id DESC LIMIT 1)`;

async function getPriceDefaults(executor: SqlExecutor, sql: string, keys: readonly StockKey[]) {
  const uniqueKeys = uniqueBy(keys, serializeStockKey);
  const rows =
    keys.length === 0 ? [] : await executor.getAll<PriceDefaults>(sql, [toStockKeyList(uniqueKeys)]);
  return indexBy(rows, serializeStockKey);
}

/**
 * Fills each omitted snapshot value. A refund takes the values of the shop's latest stored sale of the
 * product. Anything else takes the current shop price, cost and commission.
 */
export async function applyPriceDefaults<Input extends Omit<MovementInput, 'quantity' | 'date'>>(
  executor: SqlExecutor,
  inputs: readonly Input[],
): Promise<(Input & PriceSnapshot)[]> {
  const incompleteInputs = inputs.filter(hasOmittedValue);
  const refunds = incompleteInputs.filter((input) => input.type === 'refund');
  const currentPrices = await getPriceDefaults(executor, SELECT_CURRENT_PRICES, incompleteInputs);
  const latestSalePrices = await getPriceDefaults(executor, SELECT_LATEST_SALE_PRICES, refunds);

  function getDefaults(input: Input): PriceDefaults {
    const key = serializeStockKey(input);
    const defaults = (input.type === 'refund' ? latestSalePrices.get(key) : null) ?? currentPrices.get(key);
    if (!defaults) throw new RecordNotFoundError('shops or products', key);
    return defaults;
  }

  return inputs.map((input) => ({ ...input, ...completeSnapshot(input, () => getDefaults(input)) }));
}
