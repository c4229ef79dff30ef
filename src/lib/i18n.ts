import { createInstance, type i18n } from 'i18next';

import { type Language, LANGUAGES, translations } from '@/locales';

/** Returns a ready instance. The translations are bundled, so initialization is synchronous. */
export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    resources: Object.fromEntries(LANGUAGES.map((code) => [code, { translation: translations[code] }])),
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return instance;
}
