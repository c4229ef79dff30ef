import assert from 'node:assert/strict';
import { test } from 'node:test';

import { downloadFile, readFigure, setUpBrowser } from './support';

const VISIT_TIME = new Date(2027, 0, 28, 12);
const NEXT_MONTH_TIME = new Date(2027, 1, 2, 12);

const SELLERS = [
  {
    language: 'en',
    symbol: '$',
    shops: ['Juniper & Co', 'Harbor Books'],
    products: ['Fig candle', 'Oat soap'],
  },
  { language: 'th', symbol: '฿', shops: ['ร้านริมน้ำ', 'บ้านหนังสือ'], products: ['เทียนหอมมะลิ', 'สบู่ขมิ้น'] },
];

const openApp = setUpBrowser();

async function launchAt(app, time) {
  await app.page.clock.setSystemTime(time);
  await app.launch();
  await app.callControl('hidePanel');
}

/** Taps the button that saves a form, and waits until the form has closed. */
async function saveForm(app, buttonName) {
  await app.tap(buttonName);
  await app.findControl(buttonName).waitFor({ state: 'detached' });
}

/** A screen reloads its figures as it comes back into view, so this waits for each expected value. */
async function assertFigures(app, expectedFigures) {
  for (const [key, expectedValue] of Object.entries(expectedFigures)) {
    const label = app.t(key);
    const figure = app.page.getByLabel(`${label}: ${expectedValue}`, { exact: true });
    await figure
      .filter({ visible: true })
      .waitFor()
      .catch(() => undefined);
    assert.equal(await readFigure(app, label), expectedValue);
  }
}

async function importFile(app, kind, columns, rows) {
  const { t } = app;
  const csv = [columns.map((column) => t(`columns.${column}`)), ...rows].join('\r\n');
  await app.pickFile(t('import.chooseFile'), `${kind}.csv`, csv);
  await app.tap(t(`import.kinds.${kind}.commit`, { count: rows.length }));
  await app.waitForText(t(`import.kinds.${kind}.done`, { count: rows.length }));
}

async function setUpFromSpreadsheets(app, { shops, products }) {
  const { t } = app;
  await app.tap(t('common.importSpreadsheet'));
  await importFile(
    app,
    'shops',
    ['name', 'commission'],
    [
      [shops[0], 30],
      [shops[1], 20],
    ],
  );
  await app.tap(t('import.result.importAnother'));
  await importFile(
    app,
    'products',
    ['name', 'costPrice', 'sellPrice', 'openingOnHand'],
    [
      [products[0], 50, 120, 40],
      [products[1], 20, 60, 30],
    ],
  );
  await app.tap(t('common.done'));
}

async function recordDelivery(app, shop, quantitiesByProduct) {
  const { t } = app;
  const lines = Object.entries(quantitiesByProduct);
  await app.tap(t('movements.record'));
  await app.chooseOption(t('movements.filters.shopId'), shop);
  await app.tap(t('movements.form.addProducts'));
  for (const [product] of lines) await app.tap(product);
  await app.tap(t('movements.picker.add', { count: lines.length }));
  for (const [product, quantity] of lines)
    await app.typeInto(t('movements.form.quantityOf', { product }), quantity);
  await saveForm(app, t('movements.save.restock'));
}

async function correctDelivery(app, shop, product, quantity) {
  const { t } = app;
  await app.tap(`${product}, ${t('movements.types.restock')} · ${shop}`);
  await app.typeInto(t('movements.form.quantityOf', { product }), quantity);
  await saveForm(app, t('movements.save.restock'));
}

async function visitShop(app, shop, countsByProduct, paidAmount) {
  const { t } = app;
  await app.tap(t('common.tabs.shops'));
  await app.tap(shop);
  await app.tap(t('visits.start'));
  for (const [product, count] of Object.entries(countsByProduct))
    await app.typeInto(t('visits.cellLabels.count', { product }), count);
  await app.tap(t('visits.refillSold'));
  await app.tap(t('visits.review.open'));
  await app.tap(t('visits.payment.other'));
  await app.typeInto(t('payments.amountReceived'), paidAmount);
  await saveForm(app, t('visits.review.save'));
  await app.tap(t('common.done'));
  await app.tap(t('common.back'));
  await app.tap(t('common.tabs.home'));
}

/** Returns the amounts of last month's statement, from the opening balance to the closing balance. */
async function readStatementAmounts(app, shop, symbol) {
  const { t, page } = app;
  await app.tap(t('common.tabs.shops'));
  await app.tap(shop);
  await app.tap(t('statements.title'));
  await app.chooseOption(t('common.period.label'), t('common.period.lastMonth'));
  await app.waitForText(t('payments.kinds.payment'));
  await app.waitForText(`${symbol}840.00`);
  const amounts = await page
    .getByText(new RegExp(`^.?\\${symbol}[\\d.]+$`))
    .filter({ visible: true })
    .allTextContents();
  await app.tap(t('common.back'));
  await app.tap(t('common.back'));
  return amounts.slice(0, 5);
}

async function openLastMonthReport(app) {
  const { t, page } = app;
  await app.tap(t('common.tabs.reports'));
  await app.chooseOption(t('common.period.label'), t('common.period.lastMonth'));
  await page.getByRole('button', { name: t('premium.plans.yearly.buy', { price: '' }).trim() }).click();
  await app.waitForText(t('reports.topProducts'));
}

async function createBackup(app) {
  const { t } = app;
  for (const key of ['common.tabs.home', 'settings.title', 'backup.title']) await app.tap(t(key));
  const file = await downloadFile(app, t('backup.create.action'));
  await app.tap(t('backup.create.saved.confirm'));
  return file;
}

async function restoreBackup(app, { name, content }) {
  const { t } = app;
  await app.tap(t('backup.startup.action'));
  await app.pickFile(t('backup.restore.choose'), name, content);
  await app.tap(t('backup.preview.restore'));
  await app.waitForText(t('backup.restored'));
  await app.tap(t('common.back'));
}

for (const seller of SELLERS) {
  const { language, symbol, shops, products } = seller;
  const [candle, soap] = products;

  test(`a new seller's first month keeps the right figures (${language})`, async () => {
    const app = await openApp(language);
    await launchAt(app, VISIT_TIME);
    await app.callControl('updateSettings', { currencySymbol: symbol, currencyDecimals: 2 });

    await setUpFromSpreadsheets(app, seller);
    await assertFigures(app, { 'common.onHand': '70', 'common.atShops': '0' });

    await recordDelivery(app, shops[0], { [candle]: '12', [soap]: '10' });
    await recordDelivery(app, shops[1], { [candle]: '18' });
    await assertFigures(app, { 'common.onHand': '30', 'common.atShops': '40' });

    await correctDelivery(app, shops[1], candle, '8');
    await assertFigures(app, { 'common.onHand': '40', 'common.atShops': '30' });

    // 5 candles at 120 and 4 soaps at 60 have sold, at 30% commission.
    await visitShop(app, shops[0], { [candle]: '7', [soap]: '6' }, '400');
    const balances = { 'home.shopsOweYou': `${symbol}188.00`, 'common.onHand': '31', 'common.atShops': '30' };
    await assertFigures(app, { ...balances, 'home.salesThisMonth': `${symbol}840.00` });

    await launchAt(app, NEXT_MONTH_TIME);
    assert.deepEqual(await readStatementAmounts(app, shops[0], symbol), [
      `${symbol}0.00`,
      `${symbol}840.00`,
      `−${symbol}252.00`,
      `−${symbol}400.00`,
      `${symbol}188.00`,
    ]);
    await openLastMonthReport(app);
    await assertFigures(app, {
      'reports.revenue': `${symbol}840.00`,
      'reports.costOfGoodsSold': `${symbol}330.00`,
      'reports.commission': `${symbol}252.00`,
      'reports.profit': `${symbol}258.00`,
    });

    const backup = await createBackup(app);
    await app.close();
    const newApp = await openApp(language);
    await launchAt(newApp, NEXT_MONTH_TIME);
    await restoreBackup(newApp, backup);
    await assertFigures(newApp, { ...balances, 'home.salesThisMonth': `${symbol}0.00` });

    await newApp.close();
    assert.deepEqual([...app.consoleErrors, ...newApp.consoleErrors], []);
  });
}
