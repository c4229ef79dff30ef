import { MAX_PAYMENT_AMOUNT, MAX_PRICE } from '@/constants/limits';

export interface AmountTable {
  table: string;
  /** The columns that hold money in minor units. */
  columns: readonly string[];
  /** The largest magnitude that the columns accept. */
  maximum: number;
  /** A SQL expression that names a row to the seller. */
  nameSql: string;
  dateSql: 'date' | 'NULL';
}

const SHOP_NAME = '(SELECT name FROM shops WHERE shops.id = shop_id)';
const PRODUCT_NAME = '(SELECT name FROM products WHERE products.id = product_id)';
const PRODUCT_AND_SHOP_NAME = `concat_ws(' · ', ${PRODUCT_NAME}, ${SHOP_NAME})`;

/** Every amount that the seller entered. A change of currency decimals must keep each one's value. */
export const AMOUNT_TABLES: readonly AmountTable[] = [
  {
    table: 'products',
    columns: ['cost_price', 'sell_price'],
    maximum: MAX_PRICE,
    nameSql: 'name',
    dateSql: 'NULL',
  },
  {
    table: 'shop_prices',
    columns: ['sell_price'],
    maximum: MAX_PRICE,
    nameSql: PRODUCT_AND_SHOP_NAME,
    dateSql: 'NULL',
  },
  {
    table: 'movements',
    columns: ['unit_price', 'unit_cost'],
    maximum: MAX_PRICE,
    nameSql: PRODUCT_AND_SHOP_NAME,
    dateSql: 'date',
  },
  {
    table: 'payments',
    columns: ['amount'],
    maximum: MAX_PAYMENT_AMOUNT,
    nameSql: SHOP_NAME,
    dateSql: 'date',
  },
  {
    table: 'sale_corrections',
    columns: ['unit_price', 'unit_cost'],
    maximum: MAX_PRICE,
    nameSql: PRODUCT_NAME,
    dateSql: 'date',
  },
  {
    table: 'visit_draft_entries',
    columns: ['unit_price'],
    maximum: MAX_PRICE,
    nameSql: PRODUCT_AND_SHOP_NAME,
    dateSql: 'NULL',
  },
];

/** Amounts that only identify duplicate import rows, and so may be rounded. */
export const ROUNDABLE_AMOUNT_COLUMNS = [{ table: 'reported_sales', column: 'row_amount' }] as const;
