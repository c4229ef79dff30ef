import { THEME_COLORS } from '@/lib/settings';

import type { PreviewApp } from '../../browser/preview-app';
import type { Scene } from '../scene';

/** Makes Home load its figures again, under the fault that the scene has set. */
async function reloadHome(app: PreviewApp, mode: string): Promise<void> {
  await app.launch('/shops');
  await app.callControl('hidePanel');
  await app.callControl('setMode', 'sqlite', mode);
  await app.tap(app.t('common.tabs.home'));
}

export default [
  {
    name: 'splash',
    launchQuery: '?sqlite=stallReads',
    prepare: (app) => app.page.locator('img').first().waitFor({ state: 'attached' }),
  },
  {
    name: 'splash-error',
    launchQuery: '?sqlite=failOpen',
    prepare: (app) => app.waitForText(app.t('startup.openFailed')),
  },
  { name: 'not-found', url: '/missing' },
  { name: 'home' },
  { name: 'home-empty', data: 'empty', plan: 'free' },
  { name: 'home-extreme', data: 'extreme' },
  { name: 'home-loading', prepare: (app) => reloadHome(app, 'stallReads') },
  { name: 'home-error', prepare: (app) => reloadHome(app, 'failReads') },
  ...THEME_COLORS.map((themeColor): Scene => ({
    name: `accent-${themeColor}`,
    prepare: (app) => app.callControl('updateSettings', { themeColor }),
  })),
] satisfies Scene[];
