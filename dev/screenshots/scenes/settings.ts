import type { PreviewApp } from '../../browser/preview-app';
import type { Scene } from '../scene';

const SETTINGS_HEIGHT = 1320;
const DAY_MS = 24 * 60 * 60 * 1000;

function expireYesterday(app: PreviewApp) {
  return app.callControl('updateSettings', { premiumExpiresAt: new Date(Date.now() - DAY_MS).toISOString() });
}

function createUpdateScene(mode: string): Scene {
  return {
    name: `settings-update-${mode}`,
    url: '/settings',
    data: 'empty',
    modes: { updates: mode },
    prepare: (app) => app.tap(app.t('updates.check')),
  };
}

export default [
  { name: 'settings', url: '/settings', data: 'empty', height: SETTINGS_HEIGHT },
  { name: 'settings-free', url: '/settings', data: 'empty', plan: 'free' },
  {
    name: 'settings-lapsed',
    url: '/settings',
    data: 'empty',
    prepare: (app) => app.callControl('updateSettings', { premiumActive: false }),
  },
  { name: 'settings-grace', url: '/settings', data: 'empty', prepare: expireYesterday },
  {
    name: 'settings-offline',
    url: '/settings',
    data: 'empty',
    modes: { connectivity: 'offline' },
    prepare: (app) => app.tap(app.t('premium.refresh')),
  },
  {
    name: 'settings-language',
    url: '/settings',
    data: 'empty',
    prepare: (app) => app.tap(app.t('settings.language')),
  },
  ...['available', 'upToDate', 'failing', 'unresponsive'].map(createUpdateScene),
  { name: 'settings-currency', url: '/settings/currency', data: 'empty' },
  {
    name: 'settings-currency-invalid',
    url: '/settings/currency',
    data: 'empty',
    async prepare(app) {
      await app.typeInto(app.t('currency.symbol'), 'dollars');
      await app.tap(app.t('common.save'));
    },
  },
  {
    name: 'settings-currency-refused',
    url: '/settings/currency',
    async prepare(app) {
      await app.tap('0');
      await app.tap(app.t('common.save'));
    },
  },
  { name: 'settings-erase', url: '/settings/erase', data: 'empty' },
  {
    name: 'settings-erase-confirmed',
    url: '/settings/erase',
    data: 'empty',
    prepare(app) {
      const word = app.t('settings.erase.word');
      return app.typeInto(app.t('settings.erase.prompt', { word }), word);
    },
  },
  { name: 'settings-privacy', url: '/settings/privacy', data: 'empty', height: SETTINGS_HEIGHT },
] satisfies Scene[];
