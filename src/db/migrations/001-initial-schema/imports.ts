export const IMPORTS_SCHEMA = `
-- How a shop's last sales report was read.
CREATE TABLE import_profiles (
  shop_id INTEGER PRIMARY KEY REFERENCES shops (id) ON DELETE CASCADE,
  -- A JSON object of field names and their header names.
  column_mapping TEXT NOT NULL CHECK (json_valid(column_mapping)),
  amount_type TEXT NOT NULL CHECK (amount_type IN ('unit-price', 'line-total', 'payout')),
  date_order TEXT CHECK (date_order IN ('dmy', 'mdy', 'ymd')),
  decimal_separator TEXT CHECK (decimal_separator IN ('.', ',')),
  encoding TEXT
) STRICT;

-- The products that the seller chose for a shop's own item names.
CREATE TABLE import_product_matches (
  shop_id INTEGER NOT NULL REFERENCES shops (id) ON DELETE CASCADE,
  item_key TEXT NOT NULL,
  product_id INTEGER NOT NULL REFERENCES products (id) ON DELETE CASCADE,
  PRIMARY KEY (shop_id, item_key)
) STRICT;

-- Links the units of a sales report's row to the movement that records them, whether the import wrote
-- that movement or found it. Deleting the movement makes those units importable again.
CREATE TABLE reported_sales (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  batch_id INTEGER NOT NULL REFERENCES batches (id) ON DELETE CASCADE,
  movement_id INTEGER NOT NULL REFERENCES movements (id) ON DELETE CASCADE,
  -- Set when an earlier, less precisely dated report already listed these units.
  parent_id INTEGER REFERENCES reported_sales (id) ON DELETE CASCADE,
  type TEXT NOT NULL CHECK (type IN ('sale', 'refund')),
  shop_id INTEGER NOT NULL REFERENCES shops (id) ON DELETE CASCADE,
  product_id INTEGER NOT NULL REFERENCES products (id) ON DELETE CASCADE,
  from_date TEXT NOT NULL CHECK (from_date IS date(from_date)),
  to_date TEXT NOT NULL CHECK (to_date IS date(to_date)),
  -- A dated row's quantity and amount, which identify its duplicates. Null for an undated row.
  row_quantity INTEGER CHECK (row_quantity > 0),
  row_amount INTEGER CHECK (row_amount >= 0),
  unit_count INTEGER NOT NULL CHECK (unit_count > 0)
) STRICT;

CREATE INDEX reported_sales_by_shop ON reported_sales (shop_id, to_date);
CREATE INDEX reported_sales_by_product ON reported_sales (product_id);
CREATE INDEX reported_sales_by_batch ON reported_sales (batch_id);
CREATE INDEX reported_sales_by_movement ON reported_sales (movement_id);
CREATE INDEX reported_sales_by_parent ON reported_sales (parent_id) WHERE parent_id IS NOT NULL;
`;
