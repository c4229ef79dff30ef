import { getLocales } from 'expo-localization';

import type { DeviceLocale } from '@/lib/device-locale';

export interface DeviceLocaleService {
  getLocale(): DeviceLocale;
}

export function createDeviceLocaleService(): DeviceLocaleService {
  return {
    getLocale() {
      const locales = getLocales();
      const [{ regionCode, decimalSeparator, currencyCode, currencySymbol }] = locales;
      return {
        languageCodes: locales.map((locale) => locale.languageCode),
        regionCode,
        regionSeparator: decimalSeparator === ',' ? ',' : '.',
        currencyCode,
        currencySymbol,
      };
    },
  };
}
