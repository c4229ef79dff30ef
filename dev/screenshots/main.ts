import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { groupBy } from '@/lib/collections';

import { launchChromium } from '../browser/chromium';
import { startExportServer } from '../browser/export-server';
import { openPreviewApp } from '../browser/preview-app';
import { captureScene, VARIANTS } from './capture';
import { writeContactSheets } from './contact-sheet';
import type { Scene } from './scene';

const OUTPUT_DIRECTORY = path.join(__dirname, '..', '..', 'screenshots');
const SCENE_DIRECTORY = path.join(__dirname, 'scenes');

async function loadScenes(namePattern: RegExp): Promise<Scene[]> {
  const modules = await Promise.all(
    readdirSync(SCENE_DIRECTORY).map((file) => import(`./scenes/${file}`) as Promise<{ default: Scene[] }>),
  );
  return modules.flatMap((module) => module.default).filter((scene) => namePattern.test(scene.name));
}

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: {
      scenes: { type: 'string', default: '' },
      variants: { type: 'string', default: Object.keys(VARIANTS).join() },
      jobs: { type: 'string', default: '2' },
    },
  });
  const scenes = await loadScenes(new RegExp(values.scenes));
  const variants = Object.entries(VARIANTS).filter(([name]) => values.variants.split(',').includes(name));

  const server = await startExportServer();
  const browser = await launchChromium();
  for (const [language, sharedVariants] of groupBy(variants, ([, variant]) => variant.language)) {
    const pendingScenes = [...scenes];
    const runWorker = async () => {
      const app = await openPreviewApp(browser, server.url, language);
      for (let scene = pendingScenes.shift(); scene; scene = pendingScenes.shift()) {
        const request = { scene, language, variants: sharedVariants, outputDirectory: OUTPUT_DIRECTORY };
        for (const error of await captureScene(app, request)) {
          console.error(`${scene.name} (${language}): ${error}`);
          process.exitCode = 1;
        }
      }
      await app.close();
    };
    await Promise.all(Array.from({ length: Number(values.jobs) }, runWorker));
  }

  for (const [name] of variants) {
    const imagePaths = scenes.map((scene) => path.join(OUTPUT_DIRECTORY, name, `${scene.name}.png`));
    console.log(
      (await writeContactSheets(browser, imagePaths, path.join(OUTPUT_DIRECTORY, 'sheets', name))).join('\n'),
    );
  }
  await browser.close();
  server.stop();
}

void main();
