import type { Id, MinorUnits, Product } from '@/lib/model';

import type { SqlExecutor } from '../connection';
import { type ArchivableRow, decodeArchived, PRODUCT_SEARCH_KEY } from '../sql';
import { SHOP_SELL_PRICE } from './price-defaults';

/**
 * The on-hand stock of the `products` row in scope. No priced movement changes it, and leaving those out
 * selects an index that is a fraction of the size.
 */
export const ON_HAND_QUANTITY = `(products.opening_on_hand + (
  SELECT coalesce(sum(on_hand_change), 0) FROM movement_effects
  WHERE product_id = products.id AND unit_price IS NULL))`;

/** The stock at all shops of the `products` row in scope. */
export const AT_SHOPS_QUANTITY =
  '(SELECT coalesce(sum(shop_stock_change), 0) FROM movement_effects WHERE product_id = products.id)';

export interface StockTotals {
  unitsOnHand: number;
  unitsAtShops: number;
}

export interface ProductStock
  extends
    Pick<Product, 'id' | 'name' | 'sku' | 'unit' | 'sellPrice' | 'lowStockThreshold' | 'archived'>,
    StockTotals {
  /** The search keys of the name and the SKU. */
  searchKey: string;
}

export interface ShopStockTotal {
  shopId: Id;
  unitCount: number;
  /** At the shop's selling prices. */
  stockValue: MinorUnits;
}

/** One product's lifetime figures at one shop. */
export interface ShelfStock {
  shopId: Id;
  shopName: string;
  productId: Id;
  productName: string;
  unit: string;
  /** The shop price if there is one, otherwise the product's selling price. */
  sellPrice: MinorUnits;
  quantity: number;
  deliveredQuantity: number;
  /** Net of refunds. */
  soldQuantity: number;
  returnedQuantity: number;
  lostQuantity: number;
}

export function getStockTotals(executor: SqlExecutor): Promise<StockTotals> {
  // The two partial indexes together are smaller than any index of all movements.
  return executor.getOne(
    `SELECT (SELECT coalesce(sum(${ON_HAND_QUANTITY}), 0) FROM products) AS unitsOnHand,
       (SELECT coalesce(sum(shop_stock_change), 0) FROM movement_effects WHERE unit_price IS NULL) +
       (SELECT coalesce(sum(shop_stock_change), 0) FROM movement_effects WHERE unit_price IS NOT NULL) AS unitsAtShops`,
  );
}

export function getProductStockTotals(executor: SqlExecutor, productId: Id): Promise<StockTotals> {
  return executor.getOne(
    `SELECT ${ON_HAND_QUANTITY} AS unitsOnHand, ${AT_SHOPS_QUANTITY} AS unitsAtShops FROM products WHERE id = ?`,
    [productId],
  );
}

/** Returns the on-hand stock of every product, by product id. */
export async function getOnHandQuantities(executor: SqlExecutor): Promise<Map<Id, number>> {
  const rows = await executor.getAll<{ id: Id; quantity: number }>(
    `SELECT CAST(id AS TEXT) AS id, ${ON_HAND_QUANTITY} AS quantity FROM products`,
  );
  return new Map(rows.map(({ id, quantity }) => [id, quantity]));
}

/** Lists every product, archived ones included, by name. */
export async function listProductStock(executor: SqlExecutor): Promise<ProductStock[]> {
  const rows = await executor.getAll<ArchivableRow<ProductStock>>(
    `SELECT CAST(id AS TEXT) AS id, name, sku, unit, sell_price AS sellPrice,
       low_stock_threshold AS lowStockThreshold, archived,
       ${PRODUCT_SEARCH_KEY} AS searchKey,
       ${ON_HAND_QUANTITY} AS unitsOnHand, ${AT_SHOPS_QUANTITY} AS unitsAtShops
     FROM products ORDER BY sort_key, products.id`,
  );
  return rows.map(decodeArchived);
}

/** Omits shops that hold nothing. */
export function listShopStockTotals(executor: SqlExecutor): Promise<ShopStockTotal[]> {
  return executor.getAll(
    `SELECT CAST(shop_id AS TEXT) AS shopId, sum(quantity) AS unitCount, sum(quantity * ${SHOP_SELL_PRICE}) AS stockValue
     FROM (
       SELECT shop_id, product_id, sum(shop_stock_change) AS quantity
       FROM movement_effects GROUP BY shop_id, product_id HAVING sum(shop_stock_change) <> 0
     ) AS stock
     CROSS JOIN products ON products.id = stock.product_id
     LEFT JOIN shop_prices USING (shop_id, product_id)
     GROUP BY shop_id`,
  );
}

function listShelfStock(
  executor: SqlExecutor,
  column: 'shop_id' | 'product_id',
  id: Id,
): Promise<ShelfStock[]> {
  return executor.getAll(
    `SELECT CAST(shop_id AS TEXT) AS shopId, shops.name AS shopName,
       CAST(product_id AS TEXT) AS productId, products.name AS productName, products.unit,
       ${SHOP_SELL_PRICE} AS sellPrice, quantity, deliveredQuantity, soldQuantity, returnedQuantity, lostQuantity
     FROM (
       SELECT shop_id, product_id, sum(shop_stock_change) AS quantity, sum(units_sold) AS soldQuantity,
         sum(iif(type = 'restock', quantity, 0)) AS deliveredQuantity,
         sum(iif(type = 'return', quantity, 0)) AS returnedQuantity,
         sum(iif(type = 'loss', quantity, 0)) AS lostQuantity
       FROM movement_effects WHERE ${column} = ? GROUP BY shop_id, product_id
     ) AS stock
     CROSS JOIN products ON products.id = stock.product_id
     CROSS JOIN shops ON shops.id = stock.shop_id
     LEFT JOIN shop_prices USING (shop_id, product_id)
     ORDER BY products.sort_key, shops.sort_key`,
    [id],
  );
}

/** Lists every product that the shop has ever held, by name. */
export function listStockAtShop(executor: SqlExecutor, shopId: Id): Promise<ShelfStock[]> {
  return listShelfStock(executor, 'shop_id', shopId);
}

/** Lists every shop that has ever held the product, by name. */
export function listStockOfProduct(executor: SqlExecutor, productId: Id): Promise<ShelfStock[]> {
  return listShelfStock(executor, 'product_id', productId);
}
