import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Browser } from 'playwright-core';

import { splitIntoChunks } from '@/lib/collections';

const IMAGES_PER_SHEET = 10;
const COLUMN_COUNT = 5;

function renderFigure(imagePath: string): string {
  const caption = path.join(path.basename(path.dirname(imagePath)), path.basename(imagePath, '.png'));
  const source = `data:image/png;base64,${readFileSync(imagePath, 'base64')}`;
  return `<figure style="margin:0"><figcaption>${caption}</figcaption><img src="${source}" style="max-width:390px"></figure>`;
}

/** Writes `<pathPrefix>-1.png` and so on, and returns their paths. */
export async function writeContactSheets(
  browser: Browser,
  imagePaths: string[],
  pathPrefix: string,
): Promise<string[]> {
  const page = await browser.newPage();
  const sheetPaths: string[] = [];
  for (const chunk of splitIntoChunks(imagePaths, IMAGES_PER_SHEET)) {
    const columns = `repeat(${Math.min(COLUMN_COUNT, chunk.length)}, auto)`;
    const style = `display:inline-grid;grid-template-columns:${columns};gap:12px;padding:12px;background:#94a3b8;font:16px sans-serif`;
    await page.setContent(`<main style="${style}">${chunk.map(renderFigure).join('')}</main>`);
    const sheetPath = `${pathPrefix}-${sheetPaths.length + 1}.png`;
    await page.locator('main').screenshot({ path: sheetPath });
    sheetPaths.push(sheetPath);
  }
  await page.close();
  return sheetPaths;
}
