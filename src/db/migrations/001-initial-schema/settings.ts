export const SETTINGS_SCHEMA = `
CREATE TABLE settings (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  language TEXT NOT NULL CHECK (language IN ('en', 'th', 'zh', 'system')),
  theme_color TEXT NOT NULL CHECK (theme_color IN ('teal', 'blue', 'indigo', 'rose', 'amber', 'green')),
  currency_symbol TEXT NOT NULL,
  currency_decimals INTEGER NOT NULL CHECK (currency_decimals BETWEEN 0 AND 3),
  premium_active INTEGER NOT NULL DEFAULT 0 CHECK (premium_active IN (0, 1)),
  premium_plan TEXT CHECK (premium_plan IN ('monthly', 'yearly')),
  premium_expires_at TEXT,
  premium_checked_at TEXT,
  last_update_check_at TEXT,
  last_movement_type TEXT,
  last_shop_id INTEGER REFERENCES shops (id) ON DELETE SET NULL,
  last_backup_at TEXT,
  first_change_since_backup_at TEXT
) STRICT;
`;
