import type { Currency, Preferences, Settings } from '@/lib/settings';

import type { SqlExecutor } from '../connection';
import { updateRow } from '../sql';

const SETTINGS_ID = '1';

const COLUMNS: Record<keyof Settings, string> = {
  language: 'language',
  themeColor: 'theme_color',
  currencySymbol: 'currency_symbol',
  currencyDecimals: 'currency_decimals',
  premiumActive: 'premium_active',
  premiumPlan: 'premium_plan',
  premiumExpiresAt: 'premium_expires_at',
  premiumCheckedAt: 'premium_checked_at',
  lastUpdateCheckAt: 'last_update_check_at',
  lastMovementType: 'last_movement_type',
  lastShopId: 'last_shop_id',
  lastBackupAt: 'last_backup_at',
  firstChangeSinceBackupAt: 'first_change_since_backup_at',
};

type SettingsRow = Omit<Settings, 'premiumActive' | 'lastShopId'> & {
  premiumActive: number;
  lastShopId: number | null;
};

/** Does nothing when the settings row exists. */
export async function insertInitialSettings(
  executor: SqlExecutor,
  settings: Preferences & Currency,
): Promise<void> {
  await executor.run(
    `INSERT INTO settings (id, language, theme_color, currency_symbol, currency_decimals)
     VALUES (1, ?, ?, ?, ?) ON CONFLICT DO NOTHING`,
    [settings.language, settings.themeColor, settings.currencySymbol, settings.currencyDecimals],
  );
}

export async function getSettings(executor: SqlExecutor): Promise<Settings> {
  const selections = Object.entries(COLUMNS).map(([field, column]) => `${column} AS ${field}`);
  const row = await executor.getOne<SettingsRow>(`SELECT ${selections.join(', ')} FROM settings`);
  return { ...row, premiumActive: row.premiumActive === 1, lastShopId: row.lastShopId?.toString() ?? null };
}

/** Stores values as given. A change of `currencyDecimals` must also rescale the stored amounts. */
export async function updateSettings(executor: SqlExecutor, changes: Partial<Settings>): Promise<void> {
  const row = Object.entries(changes).map(([field, value]) => [
    COLUMNS[field as keyof Settings],
    typeof value === 'boolean' ? Number(value) : value,
  ]);
  await updateRow(executor, 'settings', SETTINGS_ID, Object.fromEntries(row));
}
