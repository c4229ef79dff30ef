import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { commitImport } from '@/db/import/commit-import';
import { loadImportFile, planImport } from '@/db/import/plan-import';
import { getReceivableBalances, sumReceivableBalances } from '@/db/repos/receivable-balances';
import { listSalesSubtotals } from '@/db/repos/sales';
import { getStockTotals } from '@/db/repos/stock';
import { ALL_TIME } from '@/lib/dates';
import { encodeChunk } from '@/lib/files';
import { calculateSalesTotals } from '@/lib/money';

import { addStockedShelf, openTestDatabase, runWrite, WRITE_CONTEXT } from './test-database';

export const FIXTURE_DIRECTORY = join(__dirname, '../fixtures/import');
export const JANUARY = { from: '2027-01-01', to: '2027-01-27' };
export const DECEMBER = { from: '2026-12-01', to: '2026-12-31' };

export function readFixture(name) {
  return readFileSync(join(FIXTURE_DIRECTORY, name), 'utf8');
}

/** Plans the import of `content`, a string or bytes. Unlisted options are the seller's answers. */
export async function previewImport(
  database,
  kind,
  content,
  { shopId, encoding, isPremium = true, ...answers } = {},
) {
  const { file } = await loadImportFile(database, encodeChunk(content), { shopId, encoding });
  return planImport(database, { kind, file, shopId, answers }, { ...WRITE_CONTEXT, isPremium });
}

export function commitPlan(database, plan, onProgress) {
  return runWrite(database, (transaction, context) => commitImport(transaction, plan, context, onProgress));
}

/** Previews and commits. Returns the plan with the commit's `result`. */
export async function runImport(database, kind, content, options) {
  const plan = await previewImport(database, kind, content, options);
  expect(plan.questions).toEqual([]);
  return { ...plan, result: await commitPlan(database, plan) };
}

/** Opens a database with the shops and products fixtures. Harbor Books has id 1 and 30% commission. */
export async function openCatalogDatabase() {
  const database = await openTestDatabase();
  await runImport(database, 'shops', readFixture('shops.csv'));
  await runImport(database, 'products', readFixture('products.csv'));
  return database;
}

/** The catalog, with the opening stock fixture at Harbor Books. */
export async function openStockedDatabase() {
  const database = await openCatalogDatabase();
  await runImport(database, 'opening-stock', readFixture('opening-stock.csv'), { openingDate: '2018-01-01' });
  return database;
}

/** One shop at 30% that holds 50 of Fig candle, priced 100.00, with helpers for that shop's reports. */
export async function openReportDatabase({ quantity = 50 } = {}) {
  const database = await openTestDatabase();
  const shelf = await addStockedShelf(database, {
    quantity,
    date: '2018-01-01',
    shop: { commissionBasisPoints: 3000 },
    product: { openingOnHand: 60 },
  });
  const withDefaults = (options) => ({ shopId: shelf.shopId, amountType: 'from-header', ...options });
  return {
    database,
    shelf,
    previewReport: (content, options) => previewImport(database, 'sales', content, withDefaults(options)),
    importReport: (content, options) => runImport(database, 'sales', content, withDefaults(options)),
  };
}

/** Builds a dated report of Fig candle from `[date, quantity, amount]` rows. */
export function buildDatedReport(...rows) {
  const lines = rows.map(([date, quantity, amount]) => `${date},Fig candle,${quantity},"${amount}"`);
  return ['Date,Product,Quantity,Amount', ...lines].join('\n');
}

export function buildSummaryReport(quantity, amount) {
  return `Product,Quantity,Amount\nFig candle,${quantity},${amount}`;
}

export async function getTotals(database) {
  return {
    ...(await getStockTotals(database)),
    ...calculateSalesTotals(await listSalesSubtotals(database, ALL_TIME)),
    receivableBalance: sumReceivableBalances(await getReceivableBalances(database)),
  };
}

export function listSkipReasons(plan) {
  return plan.skippedRows.map(({ rowNumber, reason, problem }) => [rowNumber, problem?.code ?? reason]);
}
