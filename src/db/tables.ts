/**
 * Every table that holds the seller's records, which is all but `settings`. A table comes after the
 * tables that it references: insert in this order, and delete in reverse.
 */
export const RECORD_TABLES = [
  'shops',
  'products',
  'shop_prices',
  'batches',
  'movements',
  'payments',
  'visits',
  'stock_counts',
  'sale_corrections',
  'visit_draft_entries',
  'import_profiles',
  'import_product_matches',
  'reported_sales',
] as const;

export type RecordTable = (typeof RECORD_TABLES)[number];
