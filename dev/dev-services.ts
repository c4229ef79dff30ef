import { DevSettings, Platform } from 'react-native';

import { createDeviceServices, type Services } from '@/services/services';

import { createFakeBilling, FAKE_BILLING_MODES, type FakeBilling } from './fakeBilling';
import { createBrowserDatePicker } from './fakes/browser-date-picker';
import { createBrowserFiles } from './fakes/browser-files';
import { createFakeConnectivity, FAKE_CONNECTIVITY_MODES } from './fakes/fake-connectivity';
import { createFakeUpdates, FAKE_UPDATE_MODES } from './fakes/fake-updates';
import { createFaultySqlite, FAKE_SQLITE_MODES } from './fakes/faulty-sqlite';
import { FAKE_SHARING_MODES } from './fakes/memory-files';

/** A fake whose behavior the dev panel and the browser tests can switch. */
export interface SwitchableFake {
  name: 'billing' | 'updates' | 'connectivity' | 'sharing' | 'sqlite';
  modes: readonly string[];
  fake: { getMode(): string; setMode(mode: string): void };
}

export interface DevEnvironment {
  services: Services;
  billing: FakeBilling;
  fakes: SwitchableFake[];
}

/** On a phone only the store and the update server are fakes. */
function createPhoneEnvironment(reloadApp: () => void): DevEnvironment {
  const deviceServices = createDeviceServices();
  const billing = createFakeBilling(deviceServices.clock);
  const updates = createFakeUpdates(reloadApp);
  return {
    services: { ...deviceServices, billing, updates },
    billing,
    fakes: [
      { name: 'billing', modes: FAKE_BILLING_MODES, fake: billing },
      { name: 'updates', modes: FAKE_UPDATE_MODES, fake: updates },
    ],
  };
}

/** The browser also gets fakes for what it lacks. A query such as `?sqlite=failOpen` sets a mode before launch. */
function createBrowserEnvironment(): DevEnvironment {
  const { services, billing, fakes: phoneFakes } = createPhoneEnvironment(() => location.reload());
  const connectivity = createFakeConnectivity();
  const files = createBrowserFiles();
  const sqlite = createFaultySqlite({
    ...services.sqlite,
    // The browser has no files to set aside, so it restores into the one database.
    replaceDatabase: async (populate) => populate(await services.sqlite.openDriver()),
  });
  const fakes: SwitchableFake[] = [
    ...phoneFakes,
    { name: 'connectivity', modes: FAKE_CONNECTIVITY_MODES, fake: connectivity },
    { name: 'sharing', modes: FAKE_SHARING_MODES, fake: files },
    { name: 'sqlite', modes: FAKE_SQLITE_MODES, fake: sqlite },
  ];

  const query = new URLSearchParams(location.search);
  for (const { name, fake } of fakes) fake.setMode(query.get(name) ?? fake.getMode());

  const haptics = { signalSuccess: () => undefined, signalError: () => undefined };
  const datePicker = createBrowserDatePicker();
  return { services: { ...services, connectivity, files, sqlite, haptics, datePicker }, billing, fakes };
}

export function createDevEnvironment(): DevEnvironment {
  return Platform.OS === 'web'
    ? createBrowserEnvironment()
    : createPhoneEnvironment(() => DevSettings.reload());
}
