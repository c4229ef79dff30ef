import path from 'node:path';

import { DEFAULT_PREFERENCES } from '@/lib/settings';
import type { Language } from '@/locales';

import type { PreviewApp } from '../browser/preview-app';
import type { Scene } from './scene';

export interface Variant {
  language: Language;
  colorScheme: 'light' | 'dark';
  width: number;
  height: number;
}

export const VARIANTS: Record<string, Variant> = {
  light: { language: 'en', colorScheme: 'light', width: 390, height: 844 },
  dark: { language: 'en', colorScheme: 'dark', width: 390, height: 844 },
  narrow: { language: 'en', colorScheme: 'light', width: 320, height: 640 },
  tablet: { language: 'en', colorScheme: 'light', width: 820, height: 1180 },
  thai: { language: 'th', colorScheme: 'light', width: 390, height: 844 },
  'thai-narrow-dark': { language: 'th', colorScheme: 'dark', width: 320, height: 640 },
  chinese: { language: 'zh', colorScheme: 'light', width: 390, height: 844 },
};

const CURRENCY_SYMBOLS: Record<Language, string> = { en: '$', th: '฿', zh: '¥' };
const SET_UP_VIEWPORT = { width: 390, height: 844 };
// The page is reused, so each scene first reverts what an earlier one may have stored.
const INITIAL_SETTINGS = { ...DEFAULT_PREFERENCES, currencyDecimals: 2, lastUpdateCheckAt: null };
const LAYOUT_DELAY_MS = 350;

async function setUpScene(app: PreviewApp, scene: Scene, language: Language): Promise<void> {
  await app.page.setViewportSize(SET_UP_VIEWPORT);
  await app.launch(`/${scene.launchQuery ?? ''}`);
  if (scene.launchQuery === undefined) {
    await app.callControl('hidePanel');
    await app.callControl('updateSettings', {
      ...INITIAL_SETTINGS,
      currencySymbol: CURRENCY_SYMBOLS[language],
    });
    await app.callControl('loadData', scene.data ?? 'sample');
    await app.callControl('setPlan', scene.plan ?? 'premium');
    for (const [name, mode] of Object.entries(scene.modes ?? {})) {
      await app.callControl('setMode', name as keyof NonNullable<Scene['modes']>, mode);
    }
    if (scene.url) await app.callControl('navigate', scene.url);
    if (scene.modes?.sqlite !== 'stallReads' && scene.modes?.billing !== 'slow') await app.waitUntilLoaded();
  }
  await scene.prepare?.(app);
  await app.page.waitForTimeout(LAYOUT_DELAY_MS);
}

interface CaptureRequest {
  scene: Scene;
  language: Language;
  /** All in `language`. They share one run of the scene. */
  variants: [name: string, variant: Variant][];
  outputDirectory: string;
}

/** Writes `<variant>/<scene>.png` for each variant, and returns the page's errors. */
export async function captureScene(app: PreviewApp, request: CaptureRequest): Promise<string[]> {
  const { scene, language, variants, outputDirectory } = request;

  const errors = await setUpScene(app, scene, language).then(
    () => [],
    (error: unknown) => [String(error)],
  );
  for (const [name, { colorScheme, width, height }] of variants) {
    await app.page.emulateMedia({ colorScheme });
    await app.page.setViewportSize({ width, height: scene.height ?? height });
    await app.page.waitForTimeout(LAYOUT_DELAY_MS);
    await app.page.screenshot({ path: path.join(outputDirectory, name, `${scene.name}.png`) });
  }
  return [...errors, ...app.consoleErrors.splice(0)];
}
