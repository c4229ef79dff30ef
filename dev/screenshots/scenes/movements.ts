import type { PreviewApp } from '../../browser/preview-app';
import type { Scene } from '../scene';

const SALE_FORM = '/movements/new?shopId=1&type=sale';

async function tickProducts({ t, tap, page }: PreviewApp, count: number): Promise<void> {
  await tap(t('movements.form.addProducts'));
  for (let index = 0; index < count; index += 1) await page.getByRole('checkbox').nth(index).click();
}

async function addLines(app: PreviewApp, count: number, lastQuantity: string): Promise<void> {
  await tickProducts(app, count);
  await app.tap(app.t('movements.picker.add', { count }));
  await app.page.locator('input[inputmode=numeric]:visible').last().fill(lastQuantity);
}

/** Names the chip with its value, since in Thai and Chinese its label alone is also a tab's. */
function openFilter({ t, tap }: PreviewApp, field: 'shopId' | 'productId'): Promise<void> {
  return tap(`${t(`movements.filters.${field}`)}, ${t(`movements.filters.all.${field}`)}`);
}

/** Uses touch events, since a mouse drag in a browser ends in a click. */
async function swipeFirstRow({ page }: PreviewApp): Promise<void> {
  const session = await page.context().newCDPSession(page);
  for (const [index, x] of [330, 300, 250, 200, 150, 120].entries()) {
    await session.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x, y: 200 }],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

export default [
  { name: 'movements', url: '/movements' },
  { name: 'movements-empty', url: '/movements', data: 'empty' },
  { name: 'movements-loading', url: '/movements', modes: { sqlite: 'stallReads' } },
  { name: 'movements-error', url: '/movements', modes: { sqlite: 'failReads' } },
  { name: 'movements-extreme', url: '/movements', data: 'extreme' },
  { name: 'movements-swiped', url: '/movements', prepare: swipeFirstRow },
  {
    name: 'movements-product-filter',
    url: '/movements',
    prepare: (app) => openFilter(app, 'productId'),
  },
  {
    name: 'movements-no-results',
    url: '/movements',
    async prepare(app) {
      const { t, tap, chooseOption } = app;
      await chooseOption(t('movements.filters.type'), t('movements.types.adjust'));
      await openFilter(app, 'shopId');
      await tap('Juniper & Co');
      await chooseOption(t('movements.filters.dates'), t('common.period.custom'));
    },
  },
  {
    name: 'record-first-run',
    url: '/movements/new',
    data: 'empty',
    prepare: (app) => app.tap(app.t('movements.save.restock')),
  },
  { name: 'record-type-picker', url: SALE_FORM, prepare: (app) => app.tap(app.t('movements.filters.type')) },
  { name: 'record-date-picker', url: SALE_FORM, prepare: (app) => app.tap(app.t('common.date')) },
  { name: 'record-product-picker', url: SALE_FORM, prepare: (app) => tickProducts(app, 2) },
  { name: 'record-sale', url: SALE_FORM, prepare: (app) => addLines(app, 3, '99') },
  { name: 'record-extreme', url: SALE_FORM, data: 'extreme', prepare: (app) => addLines(app, 2, '166665') },
  {
    name: 'record-adjust',
    url: '/movements/new?type=adjust',
    prepare: (app) => addLines(app, 2, '1.5').then(() => app.tap(app.t('movements.save.adjust'))),
  },
  {
    name: 'record-missing-units',
    url: '/movements/new?shopId=1&type=restock',
    prepare: (app) => addLines(app, 2, '500').then(() => app.tap(app.t('movements.save.restock'))),
  },
  {
    name: 'record-failed',
    url: SALE_FORM,
    modes: { sqlite: 'failWrites' },
    prepare: (app) => addLines(app, 1, '1').then(() => app.tap(app.t('movements.save.sale'))),
  },
  {
    name: 'record-back-dated',
    url: SALE_FORM,
    async prepare(app) {
      await addLines(app, 1, '1');
      await app.tap(app.t('common.date'));
      await app.typeInto('Calendar', '2020-01-01');
      await app.tap(app.t('common.done'));
      await app.tap(app.t('movements.save.sale'));
      await app.waitForText(app.t('movements.negativeDay.title'));
    },
  },
  {
    name: 'record-saved',
    url: SALE_FORM,
    prepare: (app) => addLines(app, 1, '1').then(() => app.tap(app.t('movements.save.sale'))),
  },
  { name: 'movement-edit', url: '/movements/3', data: 'extreme' },
  { name: 'movement-delete', url: '/movements/900', prepare: (app) => app.tap(app.t('common.delete')) },
] satisfies Scene[];
