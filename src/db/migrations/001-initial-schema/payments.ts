export const PAYMENTS_SCHEMA = `
-- A payment lowers a shop's receivable balance. An adjustment is signed and is added to it.
CREATE TABLE payments (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  batch_id INTEGER REFERENCES batches (id) ON DELETE CASCADE,
  shop_id INTEGER NOT NULL REFERENCES shops (id),
  kind TEXT NOT NULL CHECK (kind IN ('payment', 'adjustment')),
  amount INTEGER NOT NULL CHECK (abs(amount) BETWEEN 1 AND 999999999999999),
  date TEXT NOT NULL CHECK (date IS date(date)),
  note TEXT,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  CHECK (kind = 'adjustment' OR amount > 0)
) STRICT;

CREATE INDEX payments_by_shop ON payments (shop_id, date, id, kind, amount);
CREATE INDEX payments_by_batch ON payments (batch_id);
`;
