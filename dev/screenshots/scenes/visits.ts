import type { PreviewApp } from '../../browser/preview-app';
import type { Scene } from '../scene';

const VISIT = '/shops/1/visit';
const REPORTING_SHOP_VISIT = '/shops/4/visit';

/** Types into the sheet's cells in order, two to a row. */
async function fillCells({ page }: PreviewApp, texts: readonly string[]): Promise<void> {
  const cells = page.locator('input[inputmode=numeric]:visible');
  for (const [index, text] of texts.entries()) await cells.nth(index).fill(text);
}

async function countShelf(app: PreviewApp): Promise<void> {
  await fillCells(app, ['2', '', '1', '', '0', '', '1']);
  await app.tap(app.t('visits.refillSold'));
}

async function reviewVisit(app: PreviewApp, fillSheet = countShelf): Promise<void> {
  await fillSheet(app);
  await app.tap(app.t('visits.review.open'));
  await app.waitForText(app.t('visits.review.save'));
}

async function saveVisit(app: PreviewApp): Promise<void> {
  await reviewVisit(app);
  await app.page.getByRole('radio').nth(1).click();
  await app.tap(app.t('visits.review.save'));
  await app.waitForText(app.t('visits.saved'));
  await app.waitUntilLoaded();
}

const countLargestAmounts = (app: PreviewApp) => fillCells(app, ['100000', '1', '0']);
const openFirstMenu = (app: PreviewApp) => app.tap(app.t('visits.options.open', { product: 'Amber candle' }));

async function searchSheet({ t, tap, typeInto }: PreviewApp, text: string): Promise<void> {
  await tap(t('visits.search'));
  await typeInto(t('visits.searchPlaceholder'), text);
}

async function deliverAfterCounting(app: PreviewApp): Promise<void> {
  const { t, tap } = app;
  await countShelf(app);
  await app.callControl('navigate', '/movements/new?shopId=1&type=restock');
  await tap(t('movements.form.addProducts'));
  await tap('Amber candle');
  await tap(t('movements.picker.add', { count: 1 }));
  await tap(t('movements.save.restock'));
  await app.waitForText(t('visits.confirmCount'));
}

export default [
  { name: 'visit', url: VISIT, prepare: countShelf },
  { name: 'visit-loading', url: VISIT, modes: { sqlite: 'stallReads' } },
  { name: 'visit-empty', url: '/shops/7/visit' },
  { name: 'visit-extreme', url: VISIT, data: 'extreme', prepare: countLargestAmounts },
  {
    name: 'visit-reporting-shop',
    url: REPORTING_SHOP_VISIT,
    prepare: (app) => fillCells(app, ['0', '2', '1']),
  },
  {
    name: 'visit-problems',
    url: VISIT,
    prepare: (app) =>
      fillCells(app, ['30', '', '1.5', '', '', '500']).then(() => app.tap(app.t('visits.review.open'))),
  },
  { name: 'visit-draft-failed', url: VISIT, modes: { sqlite: 'failWrites' }, prepare: countShelf },
  { name: 'visit-stale', url: VISIT, prepare: deliverAfterCounting },
  { name: 'visit-row-menu', url: VISIT, prepare: openFirstMenu },
  {
    name: 'visit-surplus',
    url: VISIT,
    prepare: (app) => fillCells(app, ['30']).then(() => openFirstMenu(app)),
  },
  { name: 'visit-search', url: VISIT, prepare: (app) => searchSheet(app, 'soap') },
  { name: 'visit-no-results', url: VISIT, prepare: (app) => searchSheet(app, 'zzz') },
  {
    name: 'visit-add-products',
    url: '/shops/7/visit',
    prepare: (app) => app.tap(app.t('visits.addProducts')),
  },
  { name: 'visit-review', url: VISIT, prepare: (app) => reviewVisit(app) },
  {
    name: 'visit-review-extreme',
    url: VISIT,
    data: 'extreme',
    prepare: (app) => reviewVisit(app, countLargestAmounts),
  },
  {
    name: 'visit-review-errors',
    url: REPORTING_SHOP_VISIT,
    async prepare(app) {
      await reviewVisit(app, () => fillCells(app, ['0', '2']));
      await app.tap(app.t('visits.payment.other'));
      await app.tap(app.t('visits.review.save'));
    },
  },
  { name: 'visit-saved', url: VISIT, prepare: saveVisit },
  {
    name: 'visit-undo',
    url: VISIT,
    prepare: (app) => saveVisit(app).then(() => app.tap(app.t('visits.undo.open'))),
  },
  { name: 'visit-discard', url: VISIT, prepare: (app) => app.tap(app.t('visits.discard.open')) },
  { name: 'visit-list', url: '/shops/1/visits' },
  { name: 'visit-list-empty', url: '/shops/7/visits' },
  { name: 'visit-unaccounted', url: '/shops/4/unaccounted' },
  {
    name: 'visit-unaccounted-confirm',
    url: '/shops/4/unaccounted',
    prepare: (app) => app.tap(app.t('visits.variance.sale.open')),
  },
  { name: 'visit-unaccounted-empty', url: '/shops/1/unaccounted' },
] satisfies Scene[];
