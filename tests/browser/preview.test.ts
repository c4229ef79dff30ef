import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { afterEach, beforeEach, test } from 'node:test';

import { readFigure, setUpBrowser } from './support';

// The page evaluates this. It lists the visible controls that are smaller than 44 points in either direction.
const LIST_SMALL_CONTROLS = `
  [...document.querySelectorAll('[role=button], [role=tab], [role=radio], [role=checkbox], input, textarea')]
    .filter((control) => control.offsetWidth > 0 && !control.closest('[aria-hidden=true]'))
    .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < 44)
    .map((control) => control.ariaLabel)`;

const openApp = setUpBrowser();
let app;

beforeEach(async () => {
  app = await openApp();
  await app.launch();
  await app.callControl('updateSettings', { currencySymbol: '$', currencyDecimals: 2 });
});

afterEach(async () => {
  await app.close();
  assert.deepEqual(app.consoleErrors, []);
});

/** Derives a URL from each route file, with 1 for its id. */
function listRouteUrls() {
  return readdirSync('src/app', { recursive: true })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => `/${file.replace(/\(tabs\)\/|\/?index|\.tsx/g, '').replace('[id]', '1')}`);
}

async function recordMovement(typeLabel, quantity, saveLabel) {
  await app.tap('Record');
  await app.chooseOption('Type', typeLabel);
  for (const name of ['Add products', 'Fig candle', 'Add 1 product']) await app.tap(name);
  await app.typeInto('Quantity of Fig candle', quantity);
  await app.tap(saveLabel);
  await app.findControl(saveLabel).waitFor({ state: 'detached' });
}

test('stock and money are right after setting up, recording and reloading', async () => {
  await app.tap('Add shop');
  await app.typeInto('Shop name', 'Shop A');
  await app.typeInto('Commission', '20');
  await app.tap('Save shop');
  await app.tap('Add product');
  await app.typeInto('Product name', 'Fig candle');
  await app.typeInto('Cost price', '50');
  await app.typeInto('Selling price', '100');
  await app.typeInto('Starting quantity on hand', '20');
  await app.tap('Save product');
  await recordMovement('Restock to shop', '12', 'Save restock');
  await recordMovement('Sale', '3', 'Save sale');
  await recordMovement('Return to seller', '2', 'Save return');

  await app.launch();

  const labels = ['Sales this month', 'Profit', 'Shops owe you', 'On hand', 'At shops'];
  assert.deepEqual(await Promise.all(labels.map((label) => readFigure(app, label))), [
    '$300.00',
    '$90.00',
    '$240.00',
    '10',
    '7',
  ]);
});

test('the dev panel loads the sample data', async () => {
  await app.tap('Dev panel');
  await app.tap('Load sample data');
  await app.waitForText('Latest movements');

  assert.notEqual(await readFigure(app, 'At shops'), '0');
});

test('every route opens with sample data, and its controls are large enough to tap', async () => {
  await app.callControl('loadData', 'sample');
  await app.callControl('setPlan', 'premium');
  await app.callControl('hidePanel');

  const smallControls = [];
  for (const url of listRouteUrls()) {
    await app.callControl('navigate', url);
    await app.waitUntilLoaded();
    smallControls.push(...(await app.page.evaluate(LIST_SMALL_CONTROLS)).map((name) => `${url}: ${name}`));
    await app.callControl('navigate', '/');
  }

  assert.deepEqual(smallControls, []);
});
