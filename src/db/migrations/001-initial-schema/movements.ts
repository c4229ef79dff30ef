export const MOVEMENTS_SCHEMA = `
-- All rows of one save share a batch, which is the unit of Undo.
CREATE TABLE batches (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  source TEXT NOT NULL CHECK (source IN ('form', 'visit', 'variance', 'import')),
  created_at TEXT NOT NULL
) STRICT;

CREATE TABLE movements (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  batch_id INTEGER NOT NULL REFERENCES batches (id),
  type TEXT NOT NULL CHECK (type IN ('restock', 'sale', 'return', 'adjust', 'loss', 'refund')),
  shop_id INTEGER REFERENCES shops (id),
  product_id INTEGER NOT NULL REFERENCES products (id),
  quantity INTEGER NOT NULL CHECK (abs(quantity) BETWEEN 1 AND 999999),
  unit_price INTEGER CHECK (unit_price BETWEEN 0 AND 99999999),
  unit_cost INTEGER NOT NULL CHECK (unit_cost BETWEEN 0 AND 99999999),
  commission_basis_points INTEGER CHECK (commission_basis_points BETWEEN 0 AND 10000),
  date TEXT NOT NULL CHECK (date IS date(date)),
  note TEXT,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  CHECK ((type = 'adjust') = (shop_id IS NULL)),
  CHECK (type = 'adjust' OR quantity > 0),
  CHECK ((type IN ('sale', 'refund')) = (unit_price IS NOT NULL)),
  CHECK ((unit_price IS NULL) = (commission_basis_points IS NULL))
) STRICT;

-- The only definition of what each movement type does to stock and money.
CREATE VIEW movement_effects AS
SELECT *, units_sold * unit_price AS revenue, units_sold * unit_cost AS cost_of_goods_sold
FROM (
  SELECT
    *,
    CASE type
      WHEN 'sale' THEN -quantity
      WHEN 'restock' THEN quantity
      WHEN 'return' THEN -quantity
      WHEN 'loss' THEN -quantity
      WHEN 'refund' THEN quantity
      ELSE 0
    END AS shop_stock_change,
    CASE type
      WHEN 'sale' THEN 0
      WHEN 'restock' THEN -quantity
      WHEN 'return' THEN quantity
      WHEN 'adjust' THEN quantity
      ELSE 0
    END AS on_hand_change,
    CASE type WHEN 'sale' THEN quantity WHEN 'refund' THEN -quantity ELSE 0 END AS units_sold
  FROM movements
);
`;
