import { readFileSync } from 'node:fs';
import { after, before } from 'node:test';

import { launchChromium } from '../../dev/browser/chromium';
import { openPreviewApp } from '../../dev/browser/preview-app';
import { startPreviewServer } from '../../dev/browser/preview-server';

/** Runs the preview and a browser for the calling test file. Returns a function that opens a fresh install. */
export function setUpBrowser() {
  let server;
  let browser;

  before(async () => {
    server = await startPreviewServer();
    browser = await launchChromium();
  });

  after(async () => {
    await browser?.close();
    server?.stop();
  });

  return (language = undefined) => openPreviewApp(browser, server.url, language);
}

/** Returns the value of the figure labelled `label`, once it has one. */
export async function readFigure(app, label) {
  const figure = app.page
    .getByLabel(new RegExp(`^${label.replace(/[()]/g, '\\$&')}: .*\\d`))
    .filter({ visible: true })
    .last();
  return (await figure.getAttribute('aria-label')).slice(label.length + 2);
}

/** Taps a control that shares a file, which the preview downloads. */
export async function downloadFile(app, controlName) {
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.tap(controlName)]);
  return { name: download.suggestedFilename(), content: readFileSync(await download.path()) };
}
