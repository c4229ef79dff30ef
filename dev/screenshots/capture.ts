import path from 'node:path';

import type { Browser } from 'playwright-core';

import type { Language } from '@/locales';

import { openPreviewApp, type PreviewApp } from '../browser/preview-app';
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
const LAYOUT_DELAY_MS = 350;

async function setUpScene(app: PreviewApp, scene: Scene, language: Language): Promise<void> {
  await app.launch(`/${scene.launchQuery ?? ''}`);
  if (scene.launchQuery === undefined) {
    await app.callControl('hidePanel');
    await app.callControl('updateSettings', { currencySymbol: CURRENCY_SYMBOLS[language] });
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
export async function captureScene(
  browser: Browser,
  baseUrl: string,
  request: CaptureRequest,
): Promise<string[]> {
  const { scene, language, variants, outputDirectory } = request;
  const app = await openPreviewApp(browser, baseUrl, language);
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
  await app.close();
  return [...errors, ...app.consoleErrors];
}
