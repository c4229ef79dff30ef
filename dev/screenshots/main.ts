import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { groupBy } from '@/lib/collections';

import { launchChromium } from '../browser/chromium';
import { startPreviewServer } from '../browser/preview-server';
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
  const variantsByLanguage = [...groupBy(variants, ([, variant]) => variant.language)];
  const requests = scenes.flatMap((scene) =>
    variantsByLanguage.map(([language, sharedVariants]) => ({
      scene,
      language,
      variants: sharedVariants,
      outputDirectory: OUTPUT_DIRECTORY,
    })),
  );

  const server = await startPreviewServer({ isOptimized: true });
  const browser = await launchChromium();
  async function runWorker(): Promise<void> {
    for (let request = requests.shift(); request; request = requests.shift()) {
      for (const error of await captureScene(browser, server.url, request)) {
        console.error(`${request.scene.name} (${request.language}): ${error}`);
        process.exitCode = 1;
      }
    }
  }
  await Promise.all(Array.from({ length: Number(values.jobs) }, runWorker));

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
