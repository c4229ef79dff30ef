import { screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { AppState, Platform } from 'react-native';

import { AppProviders } from '@/components/app-providers';
import { updateSettings } from '@/db/repos/settings';
import { toLocalNoon } from '@/lib/dates';
import { toCachedStatus } from '@/lib/entitlement';
import { DEFAULT_PREFERENCES } from '@/lib/settings';
import { createDatePickerService } from '@/services/date-picker';

import { createFakeBilling } from '../../dev/fakeBilling';
import { createFakeConnectivity } from '../../dev/fakes/fake-connectivity';
import { createFakeUpdates } from '../../dev/fakes/fake-updates';
import { createFaultySqlite } from '../../dev/fakes/faulty-sqlite';
import { createMemoryFiles } from '../../dev/fakes/memory-files';
import { openNodeDriver } from '../../dev/node/sqlite-driver';
import { settleApp } from './interactions';
import { createRecordingSqlite } from './recording-sqlite';
import { openTestDatabase, TODAY } from './test-database';

const NUMBER_BINDING = Platform.OS === 'ios' ? 'real' : 'integer';

const DEVICE_LOCALE = {
  languageCodes: ['en'],
  regionCode: 'GB',
  regionSeparator: '.',
  currencyCode: 'USD',
  currencySymbol: '$',
};

function createTestServices(sqlite, locale) {
  let now = toLocalNoon(TODAY);
  let preferences = DEFAULT_PREFERENCES;
  const clock = { now: () => now, setNow: (instant) => (now = instant) };
  return {
    clock,
    billing: createFakeBilling(clock),
    connectivity: createFakeConnectivity(),
    datePicker: createDatePickerService(),
    deviceLocale: { getLocale: () => ({ ...DEVICE_LOCALE, ...locale }) },
    files: createMemoryFiles(),
    haptics: { signalSuccess: jest.fn(), signalError: jest.fn() },
    links: { openUrl: jest.fn(async () => undefined) },
    preferenceStore: { load: async () => preferences, save: async (value) => void (preferences = value) },
    sqlite: createFaultySqlite(sqlite),
    updates: createFakeUpdates(),
  };
}

/**
 * Returns an app that has not launched yet. Seed `app.database` and set up `app.services`, then call
 * `app.launch(url)`. Launching again restarts the app on the same storage. With `isFreshInstall` the
 * database file is empty and `app.database` is null.
 */
export async function createTestApp({
  isPremium = false,
  isFreshInstall = false,
  locale = {},
  driver = openNodeDriver(':memory:', NUMBER_BINDING),
} = {}) {
  const sqlite = createRecordingSqlite(driver);
  const services = createTestServices(sqlite, locale);
  const database = isFreshInstall ? null : await openTestDatabase(driver);
  if (isPremium) {
    services.billing.setPlan('yearly');
    await updateSettings(database, toCachedStatus(await services.billing.getStatus(), services.clock.now()));
  }

  let rendered = null;
  function renderApp(url = '/') {
    if (rendered) screen.unmount();
    jest.mocked(AppState.addEventListener).mockClear();
    const wrapper = ({ children }) => <AppProviders services={services}>{children}</AppProviders>;
    rendered = renderRouter('./src/app', { initialUrl: url, wrapper });
  }

  return {
    database,
    services,
    /** Every statement that the app has run. Empty it to start counting. */
    statements: sqlite.statements,
    getPathname: () => rendered.getPathname(),
    async launch(url) {
      renderApp(url);
      await settleApp();
    },
  };
}
