export const CATALOG_SCHEMA = `
CREATE TABLE shops (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 80),
  name_key TEXT NOT NULL,
  sort_key TEXT NOT NULL,
  contact_name TEXT,
  phone TEXT,
  email TEXT,
  address_line_1 TEXT,
  address_line_2 TEXT,
  city TEXT,
  commission_basis_points INTEGER NOT NULL CHECK (commission_basis_points BETWEEN 0 AND 10000),
  sales_source TEXT NOT NULL CHECK (sales_source IN ('counts', 'reports')),
  notes TEXT,
  archived INTEGER NOT NULL CHECK (archived IN (0, 1)),
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL
) STRICT;

CREATE TABLE products (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 80),
  name_key TEXT NOT NULL,
  sort_key TEXT NOT NULL,
  sku TEXT CHECK (sku <> ''),
  sku_key TEXT UNIQUE CHECK ((sku IS NULL) = (sku_key IS NULL)),
  unit TEXT NOT NULL CHECK (unit <> ''),
  cost_price INTEGER NOT NULL CHECK (cost_price BETWEEN 0 AND 99999999),
  sell_price INTEGER NOT NULL CHECK (sell_price BETWEEN 0 AND 99999999),
  opening_on_hand INTEGER NOT NULL CHECK (opening_on_hand BETWEEN 0 AND 999999),
  low_stock_threshold INTEGER NOT NULL CHECK (low_stock_threshold BETWEEN 0 AND 999999),
  notes TEXT,
  archived INTEGER NOT NULL CHECK (archived IN (0, 1)),
  -- The local calendar date of created_at. Dated stock snapshots need it.
  created_date TEXT NOT NULL CHECK (created_date IS date(created_date)),
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL
) STRICT;

CREATE TABLE shop_prices (
  shop_id INTEGER NOT NULL REFERENCES shops (id) ON DELETE CASCADE,
  product_id INTEGER NOT NULL REFERENCES products (id) ON DELETE CASCADE,
  sell_price INTEGER NOT NULL CHECK (sell_price BETWEEN 0 AND 99999999),
  PRIMARY KEY (shop_id, product_id)
) STRICT;
`;
