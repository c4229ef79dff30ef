import { type BillingService, createBillingService } from './billing';
import { type Clock, createClock } from './clock';
import { type ConnectivityService, createConnectivityService } from './connectivity';
import { createDatePickerService, type DatePickerService } from './date-picker';
import { createDeviceLocaleService, type DeviceLocaleService } from './device-locale';
import { createFileService, type FileService } from './files';
import { createHapticsService, type HapticsService } from './haptics';
import { createLinkService, type LinkService } from './links';
import { createPreferenceStore, type PreferenceStore } from './preference-store';
import { createSqliteService, type SqliteService } from './sqlite';
import { createUpdateService, type UpdateService } from './updates';

/** Everything that the app needs from the device. An entry point supplies it. */
export interface Services {
  billing: BillingService;
  clock: Clock;
  connectivity: ConnectivityService;
  datePicker: DatePickerService;
  deviceLocale: DeviceLocaleService;
  files: FileService;
  haptics: HapticsService;
  links: LinkService;
  preferenceStore: PreferenceStore;
  sqlite: SqliteService;
  updates: UpdateService;
}

export function createDeviceServices(): Services {
  return {
    billing: createBillingService(),
    clock: createClock(),
    connectivity: createConnectivityService(),
    datePicker: createDatePickerService(),
    deviceLocale: createDeviceLocaleService(),
    files: createFileService(),
    haptics: createHapticsService(),
    links: createLinkService(),
    preferenceStore: createPreferenceStore(),
    sqlite: createSqliteService(),
    updates: createUpdateService(),
  };
}
