import { readFile } from 'node:fs/promises';

import { toLocalDate } from '@/lib/dates';

import type { PreviewApp } from '../../browser/preview-app';
import type { Scene } from '../scene';

const BACKUP_NAME = 'Tallyshelf_Backup.zip';

function choosePeriod({ t, chooseOption }: PreviewApp, kind: 'lastMonth' | 'thisYear' | 'custom') {
  return chooseOption(t('common.period.label'), t(`common.period.${kind}`));
}

async function showCustomRange(app: PreviewApp, dayCount: number): Promise<void> {
  const firstDay = new Date();
  firstDay.setDate(firstDay.getDate() - dayCount + 1);
  await choosePeriod(app, 'custom');
  await app.tap(app.t('common.from'));
  await app.page.locator('input[type=date]').fill(toLocalDate(firstDay));
  await app.tap(app.t('common.done'));
}

async function downloadBackup({ t, tap, page }: PreviewApp): Promise<Uint8Array> {
  const [download] = await Promise.all([page.waitForEvent('download'), tap(t('backup.create.action'))]);
  await tap(t('backup.create.saved.confirm'));
  return readFile(await download.path());
}

async function previewBackup(app: PreviewApp, backup: Uint8Array): Promise<void> {
  await app.pickFile(app.t('backup.restore.choose'), BACKUP_NAME, backup);
  await app.waitForText(app.t('backup.preview.title'));
}

async function previewOwnBackup(app: PreviewApp): Promise<void> {
  await previewBackup(app, await downloadBackup(app));
}

async function replaceRecords(app: PreviewApp, sqliteMode: string): Promise<void> {
  await previewOwnBackup(app);
  await app.callControl('setMode', 'sqlite', sqliteMode);
  await app.tap(app.t('backup.preview.replace'));
}

async function tapWithStalledReads(app: PreviewApp, label: string): Promise<void> {
  await app.callControl('setMode', 'sqlite', 'stallReads');
  await app.tap(label);
}

function chooseDataSet({ t, tap }: PreviewApp, dataSet: 'shops' | 'stock') {
  return tap(t(`export.dataSets.${dataSet}.title`));
}

export default [
  { name: 'reports', url: '/reports' },
  {
    name: 'reports-last-month',
    url: '/reports',
    height: 1900,
    async prepare(app) {
      const plot = app.page.getByTestId('revenue-plot');
      const previousPlot = await plot.elementHandle();
      await choosePeriod(app, 'lastMonth');
      await previousPlot?.waitForElementState('hidden');
      await plot.click();
    },
  },
  { name: 'reports-one-day', url: '/reports', data: 'extreme', prepare: (app) => showCustomRange(app, 1) },
  { name: 'reports-one-year', url: '/reports', prepare: (app) => showCustomRange(app, 365) },
  { name: 'reports-five-years', url: '/reports', prepare: (app) => showCustomRange(app, 5 * 365) },
  { name: 'reports-extreme', url: '/reports', data: 'extreme', height: 1300 },
  { name: 'reports-empty', url: '/reports', data: 'empty' },
  {
    name: 'reports-free',
    url: '/reports',
    plan: 'free',
    prepare: (app) => app.tap(app.t('common.period.label')),
  },
  { name: 'reports-loading', url: '/reports', modes: { sqlite: 'stallReads' } },
  { name: 'reports-error', url: '/reports', modes: { sqlite: 'failReads' } },

  { name: 'export', url: '/export' },
  { name: 'export-custom', url: '/export', prepare: (app) => choosePeriod(app, 'custom') },
  { name: 'export-stock', url: '/export', prepare: (app) => chooseDataSet(app, 'stock') },
  { name: 'export-free', url: '/export', plan: 'free', prepare: (app) => chooseDataSet(app, 'shops') },
  {
    name: 'export-progress',
    url: '/export',
    prepare: (app) => tapWithStalledReads(app, app.t('export.action')),
  },
  {
    name: 'export-failed',
    url: '/export',
    modes: { sharing: 'unavailable' },
    prepare: (app) => app.tap(app.t('export.action')),
  },

  { name: 'data', url: '/data' },
  { name: 'data-empty', url: '/data', data: 'empty', plan: 'free' },
  {
    name: 'data-progress',
    url: '/data',
    prepare: (app) => tapWithStalledReads(app, app.t('backup.create.action')),
  },
  {
    name: 'data-backup-shared',
    url: '/data',
    prepare: (app) =>
      app.tap(app.t('backup.create.action')).then(() => app.waitForText(app.t('backup.create.saved.title'))),
  },
  { name: 'data-error', url: '/data', modes: { sqlite: 'failReads' } },
  {
    name: 'data-wrong-file',
    url: '/data',
    prepare: (app) => app.pickFile(app.t('backup.restore.choose'), 'shops.csv', 'Name'),
  },
  {
    name: 'data-restored',
    url: '/data',
    prepare: (app) => replaceRecords(app, 'normal').then(() => app.waitForText(app.t('backup.restored'))),
  },
  {
    name: 'restore-preview',
    url: '/data',
    data: 'extreme',
    async prepare(app) {
      const backup = await downloadBackup(app);
      await app.callControl('loadData', 'sample');
      await previewBackup(app, backup);
    },
  },
  { name: 'restore-progress', url: '/data', prepare: (app) => replaceRecords(app, 'stallReads') },
  {
    name: 'restore-failed',
    url: '/data',
    prepare: (app) =>
      replaceRecords(app, 'failWrites').then(() => app.waitForText(app.t('errors.storageFull'))),
  },
  {
    name: 'restore-at-startup',
    url: '/data',
    async prepare(app) {
      const backup = await downloadBackup(app);
      await app.launch('/?sqlite=failOpen');
      await app.pickFile(app.t('backup.startup.action'), BACKUP_NAME, backup);
      await app.waitForText(BACKUP_NAME);
    },
  },
] satisfies Scene[];
