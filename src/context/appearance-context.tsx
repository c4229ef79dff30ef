import { type PropsWithChildren, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { AppState, useColorScheme } from 'react-native';

import { createTheme, type Theme } from '@/constants/theme';
import { type DeviceLocale, resolveLanguage } from '@/lib/device-locale';
import { createI18n } from '@/lib/i18n';
import { DEFAULT_PREFERENCES, type Preferences } from '@/lib/settings';
import type { Language } from '@/locales';

import { createRequiredContext } from './required-context';
import { useServices } from './services-context';

interface Appearance {
  preferences: Preferences;
  /** The language in use, with `system` resolved. */
  language: Language;
  deviceLocale: DeviceLocale;
  setPreferences(preferences: Preferences): void;
}

const [AppearanceContext, useAppearance] = createRequiredContext<Appearance>('appearance');
const [ThemeContext, useTheme] = createRequiredContext<Theme>('theme');

export { useAppearance, useTheme };

/** Android changes language and region without restarting the app, so they are read again on foreground. */
function useDeviceLocale(): DeviceLocale {
  const { deviceLocale } = useServices();
  const [locale, setLocale] = useState(() => deviceLocale.getLocale());
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') setLocale(deviceLocale.getLocale());
    });
    return () => subscription.remove();
  }, [deviceLocale]);
  return locale;
}

function LanguageProvider({ language, children }: PropsWithChildren<{ language: Language }>) {
  return <I18nextProvider i18n={createI18n(language)}>{children}</I18nextProvider>;
}

/** Renders nothing until the stored preferences are read, so that the first frame has the right language and color. */
export function AppearanceProvider({ children }: PropsWithChildren) {
  const { preferenceStore } = useServices();
  const deviceLocale = useDeviceLocale();
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [preferences, setPreferences] = useState<Preferences | null>(null);

  useEffect(() => {
    preferenceStore.load().then(setPreferences, () => setPreferences(DEFAULT_PREFERENCES));
  }, [preferenceStore]);

  if (preferences === null) return null;
  const language = resolveLanguage(preferences.language, deviceLocale);
  return (
    <AppearanceContext value={{ preferences, language, deviceLocale, setPreferences }}>
      <ThemeContext value={createTheme(scheme, preferences.themeColor)}>
        <LanguageProvider language={language}>{children}</LanguageProvider>
      </ThemeContext>
    </AppearanceContext>
  );
}
