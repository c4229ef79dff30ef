import { MAX_CURRENCY_DECIMALS } from '@/constants/limits';
import { type Language, LANGUAGES } from '@/locales';

import type { DecimalSeparator } from './decimal';
import type { Currency, LanguageSetting } from './settings';

export interface DeviceLocale {
  /** In the user's order of preference. */
  languageCodes: (string | null)[];
  regionCode: string | null;
  regionSeparator: DecimalSeparator;
  currencyCode: string | null;
  currencySymbol: string | null;
}

const FALLBACK_CURRENCY: Currency = { currencySymbol: '$', currencyDecimals: 2 };

function isSupportedLanguage(code: string | null): code is Language {
  return LANGUAGES.some((language) => language === code);
}

export function resolveLanguage(setting: LanguageSetting, locale: DeviceLocale): Language {
  return setting === 'system' ? (locale.languageCodes.find(isSupportedLanguage) ?? 'en') : setting;
}

/** Returns the currency of the device's region, which a first run starts with. */
export function getRegionCurrency({ currencyCode, currencySymbol }: DeviceLocale): Currency {
  if (currencyCode === null) return FALLBACK_CURRENCY;
  const format = new Intl.NumberFormat('en', { style: 'currency', currency: currencyCode });
  const decimals = format.resolvedOptions().maximumFractionDigits ?? FALLBACK_CURRENCY.currencyDecimals;
  return {
    currencySymbol: currencySymbol ?? currencyCode,
    currencyDecimals: Math.min(decimals, MAX_CURRENCY_DECIMALS),
  };
}
