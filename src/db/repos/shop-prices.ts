import type { Id, MinorUnits } from '@/lib/model';
import { parseRecord, priceField } from '@/lib/schemas/fields';

import type { SqlExecutor, Transaction } from '../connection';
import { PRODUCT_SEARCH_KEY } from '../sql';

export interface ShopPrice {
  productId: Id;
  productName: string;
  /** The search keys of the name and the SKU. */
  searchKey: string;
  standardPrice: MinorUnits;
  /** Null when the shop sells at `standardPrice`. */
  shopPrice: MinorUnits | null;
}

/** Lists the active products, and the archived ones that have a shop price, by name. */
export function listShopPrices(executor: SqlExecutor, shopId: Id): Promise<ShopPrice[]> {
  return executor.getAll(
    `SELECT CAST(products.id AS TEXT) AS productId, name AS productName,
       ${PRODUCT_SEARCH_KEY} AS searchKey,
       products.sell_price AS standardPrice, shop_prices.sell_price AS shopPrice
     FROM products
     LEFT JOIN shop_prices ON shop_prices.shop_id = ? AND shop_prices.product_id = products.id
     WHERE archived = 0 OR shop_prices.sell_price IS NOT NULL
     ORDER BY sort_key, products.id`,
    [shopId],
  );
}

/** A null `sellPrice` returns the shop to the product's own price. */
export async function setShopPrice(
  transaction: Transaction,
  { shopId, productId, sellPrice }: { shopId: Id; productId: Id; sellPrice: MinorUnits | null },
): Promise<void> {
  if (sellPrice === null) {
    await transaction.run('DELETE FROM shop_prices WHERE shop_id = ? AND product_id = ?', [
      shopId,
      productId,
    ]);
    return;
  }
  await transaction.run('REPLACE INTO shop_prices (shop_id, product_id, sell_price) VALUES (?, ?, ?)', [
    shopId,
    productId,
    parseRecord(priceField, sellPrice),
  ]);
}
