export const VISITS_SCHEMA = `
CREATE TABLE visits (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  batch_id INTEGER NOT NULL UNIQUE REFERENCES batches (id) ON DELETE CASCADE,
  shop_id INTEGER NOT NULL REFERENCES shops (id) ON DELETE CASCADE,
  date TEXT NOT NULL CHECK (date IS date(date)),
  -- Orders the count within its date: a movement with a higher id happened after it. Not a foreign key.
  counted_after_movement_id INTEGER NOT NULL CHECK (counted_after_movement_id >= 0),
  created_at TEXT NOT NULL
) STRICT;

CREATE INDEX visits_by_shop ON visits (shop_id);

-- counted_quantity is the shelf before the visit's returns and refills.
CREATE TABLE stock_counts (
  visit_id INTEGER NOT NULL REFERENCES visits (id) ON DELETE CASCADE,
  product_id INTEGER NOT NULL REFERENCES products (id) ON DELETE CASCADE,
  expected_quantity INTEGER NOT NULL CHECK (expected_quantity >= 0),
  counted_quantity INTEGER NOT NULL CHECK (counted_quantity BETWEEN 0 AND 999999),
  PRIMARY KEY (visit_id, product_id)
) STRICT;

-- Units that a visit removed from an earlier visit's sale after a miscount. A sale reduced to zero is
-- deleted, so the row copies what Undo needs to write it again.
CREATE TABLE sale_corrections (
  visit_id INTEGER NOT NULL REFERENCES visits (id) ON DELETE CASCADE,
  product_id INTEGER NOT NULL REFERENCES products (id) ON DELETE CASCADE,
  sale_batch_id INTEGER NOT NULL REFERENCES batches (id) ON DELETE CASCADE,
  quantity INTEGER NOT NULL CHECK (quantity BETWEEN 1 AND 999999),
  unit_price INTEGER NOT NULL CHECK (unit_price BETWEEN 0 AND 99999999),
  unit_cost INTEGER NOT NULL CHECK (unit_cost BETWEEN 0 AND 99999999),
  commission_basis_points INTEGER NOT NULL CHECK (commission_basis_points BETWEEN 0 AND 10000),
  date TEXT NOT NULL CHECK (date IS date(date)),
  PRIMARY KEY (visit_id, product_id)
) STRICT;

-- A shop's rows are its unfinished visit. expected_quantity is the value at the time of the count.
CREATE TABLE visit_draft_entries (
  shop_id INTEGER NOT NULL REFERENCES shops (id) ON DELETE CASCADE,
  product_id INTEGER NOT NULL REFERENCES products (id) ON DELETE CASCADE,
  expected_quantity INTEGER NOT NULL CHECK (expected_quantity >= 0),
  counted_quantity INTEGER CHECK (counted_quantity BETWEEN 0 AND 999999),
  refill_quantity INTEGER NOT NULL CHECK (refill_quantity BETWEEN 0 AND 999999),
  returned_quantity INTEGER NOT NULL CHECK (returned_quantity BETWEEN 0 AND 999999),
  lost_quantity INTEGER NOT NULL CHECK (lost_quantity BETWEEN 0 AND 999999),
  unit_price INTEGER CHECK (unit_price BETWEEN 0 AND 99999999),
  surplus_reason TEXT CHECK (surplus_reason IN ('miscount', 'delivery', 'refund')),
  PRIMARY KEY (shop_id, product_id)
) STRICT;
`;
