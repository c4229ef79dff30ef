import type { ExpoConfig } from 'expo/config';

import type { StoreConfig } from './src/services/release-config';

const STORE_VARIABLES = [
  'TALLYSHELF_MONTHLY_PRODUCT_ID',
  'TALLYSHELF_YEARLY_PRODUCT_ID',
  'TALLYSHELF_PLAY_PUBLIC_KEY',
  'TALLYSHELF_TERMS_URL',
  'TALLYSHELF_PRIVACY_URL',
];

function readVariable(name: string): string {
  return process.env[name]?.trim() ?? '';
}

/** Returns an empty string when the variable is not set. */
function readUrlVariable(name: string): string {
  const url = readVariable(name);
  if (url !== '' && !(url.startsWith('https://') && URL.canParse(url))) {
    throw new Error(`${name} must be an https:// URL, but is "${url}".`);
  }
  return url;
}

/** Returns undefined when no store variable is set, and throws when only some are. */
function readStoreConfig(): StoreConfig | undefined {
  const missingNames = STORE_VARIABLES.filter((name) => readVariable(name) === '');
  if (missingNames.length === STORE_VARIABLES.length) return undefined;
  if (missingNames.length > 0) {
    throw new Error(`Store billing is partly configured. Set ${missingNames.join(', ')} (docs/release.md).`);
  }
  const monthly = readVariable('TALLYSHELF_MONTHLY_PRODUCT_ID');
  const yearly = readVariable('TALLYSHELF_YEARLY_PRODUCT_ID');
  if (monthly === yearly) {
    throw new Error(`The monthly and yearly product ids must differ, but both are "${monthly}".`);
  }
  return {
    productIds: { monthly, yearly },
    playPublicKey: readVariable('TALLYSHELF_PLAY_PUBLIC_KEY'),
    legalUrls: {
      terms: readUrlVariable('TALLYSHELF_TERMS_URL'),
      privacy: readUrlVariable('TALLYSHELF_PRIVACY_URL'),
    },
  };
}

const applicationId = readVariable('TALLYSHELF_APPLICATION_ID') || 'app.tallyshelf';
const updateUrl = readUrlVariable('TALLYSHELF_UPDATE_URL');
const store = readStoreConfig();

const config: ExpoConfig = {
  name: 'Tallyshelf',
  slug: 'tallyshelf',
  scheme: 'tallyshelf',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: applicationId,
    buildNumber: '1',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: applicationId,
    versionCode: 1,
    allowBackup: false,
    adaptiveIcon: {
      backgroundImage: './assets/images/android-icon-background.png',
      foregroundImage: './assets/images/android-icon-foreground.png',
      monochromeImage: './assets/images/android-icon-monochrome.png',
    },
    // The native template and the libraries request these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  web: { favicon: './assets/images/favicon.png' },
  runtimeVersion: { policy: 'fingerprint' },
  // The app makes its own daily check. The library's default would check at every launch.
  updates: updateUrl ? { url: updateUrl, checkAutomatically: 'ON_ERROR_RECOVERY' } : { enabled: false },
  plugins: [
    'expo-router',
    'expo-sqlite',
    '@react-native-community/datetimepicker',
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-mark.png',
        imageWidth: 112,
        backgroundColor: '#F5F7FB',
        dark: { image: './assets/images/splash-mark.png', backgroundColor: '#0B1120' },
      },
    ],
    // Android drops resources for unlisted locales, and libraries file their Chinese under zh-CN.
    [
      'expo-localization',
      { supportedLocales: { ios: ['en', 'th', 'zh-Hans'], android: ['en', 'th', 'zh-CN'] } },
    ],
    ...(store ? [] : ['./modules/store-billing/exclude-plugin.ts']),
  ],
  extra: { store },
  experiments: { typedRoutes: true, reactCompiler: true },
};

export default config;
