import { useQuery } from '@tanstack/react-query';
import { type PropsWithChildren, useEffect, useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { getSettings } from '@/db/repos/settings';
import { toLocalDate } from '@/lib/dates';
import { hasPremium } from '@/lib/entitlement';
import { createFormatter, type Formatter } from '@/lib/formatter';
import type { IsoDate } from '@/lib/model';
import type { Currency, Settings } from '@/lib/settings';

import { useAppearance } from './appearance-context';
import { useDatabase } from './database-context';
import { createRequiredContext } from './required-context';
import { useServices } from './services-context';

export const SETTINGS_QUERY_KEY = ['settings'];
const CLOCK_POLL_INTERVAL_MS = 60_000;

// Separate contexts, so that a component renders again only for the value that it reads.
const [SettingsContext, useSettings] = createRequiredContext<Settings>('settings');
const [TodayContext, useToday] = createRequiredContext<IsoDate>('today');
const [PremiumContext, useIsPremium] = createRequiredContext<boolean>('premium');
const [FormatterContext, useFormatter] = createRequiredContext<Formatter>('formatter');

export { useFormatter, useIsPremium, useSettings, useToday };

/** Follows the clock across midnight and a return to the foreground. */
function useCurrentTime(): Date {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.now());
  useEffect(() => {
    const readClock = () => setNow(clock.now());
    const interval = setInterval(readClock, CLOCK_POLL_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', readClock);
    return () => {
      clearInterval(interval);
      subscription.remove();
    };
  }, [clock]);
  return now;
}

function useSyncedPreferences({ language, themeColor }: Settings): void {
  const { preferenceStore } = useServices();
  const { setPreferences } = useAppearance();
  useLayoutEffect(() => {
    setPreferences({ language, themeColor });
    // A failed copy affects only the splash screen of the next launch.
    preferenceStore.save({ language, themeColor }).catch(() => undefined);
  }, [language, themeColor, preferenceStore, setPreferences]);
}

function FormatterProvider({ currencySymbol, currencyDecimals, children }: PropsWithChildren<Currency>) {
  const { t } = useTranslation();
  const { language, deviceLocale } = useAppearance();
  const { regionCode, regionSeparator } = deviceLocale;
  const today = useToday();
  const formatter = createFormatter({
    t,
    language,
    regionCode,
    regionSeparator,
    today,
    currencySymbol,
    currencyDecimals,
  });
  return <FormatterContext value={formatter}>{children}</FormatterContext>;
}

export function SettingsProvider({
  initialSettings,
  children,
}: PropsWithChildren<{ initialSettings: Settings }>) {
  const database = useDatabase();
  const now = useCurrentTime();
  const { data: settings } = useQuery({
    queryKey: SETTINGS_QUERY_KEY,
    queryFn: () => getSettings(database),
    initialData: initialSettings,
    meta: { tables: ['settings'] },
  });
  useSyncedPreferences(settings);

  return (
    <SettingsContext value={settings}>
      <TodayContext value={toLocalDate(now)}>
        <PremiumContext value={hasPremium(settings, now)}>
          <FormatterProvider
            currencySymbol={settings.currencySymbol}
            currencyDecimals={settings.currencyDecimals}
          >
            {children}
          </FormatterProvider>
        </PremiumContext>
      </TodayContext>
    </SettingsContext>
  );
}
