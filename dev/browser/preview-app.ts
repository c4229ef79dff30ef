import type { Browser, BrowserContext, BrowserContextOptions, Locator } from 'playwright-core';

import { createI18n } from '@/lib/i18n';
import type { Language } from '@/locales';

import type { DevControls } from '../panel/dev-controls';

/** The first load waits for the bundler. */
const LOAD_TIMEOUT_MS = 400_000;
const ACTION_TIMEOUT_MS = 30_000;
const BROWSER_LOCALES: Record<Language, string> = { en: 'en-GB', th: 'th-TH', zh: 'zh-CN' };

// The page evaluates this. It resolves, to the page's clock, once a frame has been drawn with no skeleton showing.
const WAIT_UNTIL_LOADED = `(async () => {
  const drawFrame = () => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
  const isShowing = (element) => element.offsetWidth > 0 && !element.closest('[aria-hidden=true]');
  do await drawFrame();
  while ([...document.querySelectorAll('[role=progressbar][aria-busy=true]')].some(isShowing));
  await drawFrame();
  return performance.now();
})()`;

export type PreviewApp = Awaited<ReturnType<typeof openPreviewPage>>;

export function getContextOptions(language: Language): BrowserContextOptions {
  return {
    locale: BROWSER_LOCALES[language],
    viewport: { width: 390, height: 844 },
    reducedMotion: 'reduce',
  };
}

/** Opens the app with its own empty storage. */
export async function openPreviewApp(
  browser: Browser,
  baseUrl: string,
  language: Language = 'en',
): Promise<PreviewApp> {
  return openPreviewPage(await browser.newContext(getContextOptions(language)), baseUrl, language);
}

/** Opens a page in `context`, and returns ways to drive the app in it as a seller would. */
export async function openPreviewPage(context: BrowserContext, baseUrl: string, language: Language) {
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const page = await context.newPage();
  const consoleErrors: string[] = [];
  page.on('console', (message) => message.type() === 'error' && consoleErrors.push(message.text()));
  page.on('pageerror', (error) => consoleErrors.push(String(error)));

  /** Finds the control named `name`, or the row whose name starts with it. The topmost layer comes last. */
  function findControl(name: string): Locator {
    const escapedName = name.replace(/[.*+?^${}()|[\]\\/]/g, '\\$&');
    const options = { name: new RegExp(`^${escapedName}(,|$)`) };
    const roles = ['tab', 'radio', 'checkbox', 'switch', 'link'] as const;
    return roles
      .reduce((locator, role) => locator.or(page.getByRole(role, options)), page.getByRole('button', options))
      .last();
  }

  async function callControl<Name extends keyof DevControls>(
    name: Name,
    ...args: Parameters<DevControls[Name]>
  ) {
    await page.waitForFunction('globalThis.devControls', null, { timeout: LOAD_TIMEOUT_MS });
    await page.evaluate(`devControls.${name}(...${JSON.stringify(args)})`);
  }

  const tap = (name: string) => findControl(name).click();
  return {
    page,
    consoleErrors,
    t: createI18n(language).t,
    callControl,
    findControl,
    tap,
    /** Loads the page, which restarts the app and keeps its storage. */
    launch: (url = '/') => page.goto(baseUrl + url, { timeout: LOAD_TIMEOUT_MS }),
    typeInto: (label: string, text: string) =>
      page
        .locator(':is(input, textarea):visible')
        .and(page.getByLabel(label, { exact: true }))
        .last()
        .fill(text),
    waitForText: (text: string | RegExp) => page.getByText(text).filter({ visible: true }).first().waitFor(),
    /** Runs `script` in the page first, if given. Resolves to the milliseconds from then until the screen has loaded. */
    waitUntilLoaded: (script = '') =>
      page.evaluate<number>(
        `(async () => { const start = performance.now(); ${script}; return (await ${WAIT_UNTIL_LOADED}) - start; })()`,
      ),
    async chooseOption(pickerLabel: string, optionLabel: string) {
      await tap(pickerLabel);
      await tap(optionLabel);
    },
    /** Taps a control that opens the file chooser, and answers it. */
    async pickFile(controlName: string, name: string, content: string | Uint8Array) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(controlName)]);
      await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
    },
    close: () => context.close(),
  };
}
