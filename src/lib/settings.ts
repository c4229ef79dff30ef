import type { Language } from '@/locales';

import type { Id, IsoTimestamp, MovementType } from './model';

export type LanguageSetting = Language | 'system';

export const THEME_COLORS = ['teal', 'blue', 'indigo', 'rose', 'amber', 'green'] as const;
export type ThemeColor = (typeof THEME_COLORS)[number];

export type PremiumPlan = 'monthly' | 'yearly';

/** The settings that the first frame needs, before the database is open. */
export interface Preferences {
  language: LanguageSetting;
  themeColor: ThemeColor;
}

export interface Currency {
  currencySymbol: string;
  currencyDecimals: number;
}

export interface Settings extends Preferences, Currency {
  premiumActive: boolean;
  premiumPlan: PremiumPlan | null;
  premiumExpiresAt: IsoTimestamp | null;
  premiumCheckedAt: IsoTimestamp | null;
  lastUpdateCheckAt: IsoTimestamp | null;
  lastMovementType: MovementType | null;
  lastShopId: Id | null;
  lastBackupAt: IsoTimestamp | null;
  /** When records first changed after the last backup. Null when nothing has changed. */
  firstChangeSinceBackupAt: IsoTimestamp | null;
}

export const DEFAULT_PREFERENCES: Preferences = { language: 'system', themeColor: 'teal' };
