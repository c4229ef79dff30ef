export const VISITS_SCHEMA = `
CREATE TABLE visits (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  batch_id INTEGER NOT NULL UNIQUE REFERENCES batches (id) ON DELETE CASCADE,
  shop_id INTEGER NOT NULL REFERENCES shops (id) ON DELETE CASCADE,
  date TEXT NOT NULL CHECK (date IS date(date)),
  created_at TEXT NOT NULL
) STRICT;

CREATE INDEX visits_by_shop ON visits (shop_id, date);
`;
