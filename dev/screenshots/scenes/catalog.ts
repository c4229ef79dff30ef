import type { Scene } from '../scene';

export default [
  { name: 'shops', url: '/shops' },
  { name: 'shops-empty', url: '/shops', data: 'empty' },
  { name: 'shops-extreme', url: '/shops', data: 'extreme' },
  { name: 'shops-loading', url: '/shops', modes: { sqlite: 'stallReads' } },
  { name: 'shops-error', url: '/shops', modes: { sqlite: 'failReads' } },
  { name: 'shops-no-results', url: '/shops', prepare: (app) => app.typeInto(app.t('shops.search'), 'zzz') },
  { name: 'shops-archived', url: '/shops', prepare: (app) => app.tap(app.t('common.record.archived')) },
  { name: 'shop-form-edit', url: '/shops/1/edit', height: 1400 },
  {
    name: 'shop-form-errors',
    url: '/shops/new',
    async prepare({ t, tap, typeInto }) {
      await typeInto(t('shops.fields.commission'), '120');
      await typeInto(t('shops.fields.email'), 'juniper');
      await tap(t('shops.save'));
    },
  },
  {
    name: 'shop-form-discard',
    url: '/shops/new',
    async prepare({ t, tap, typeInto }) {
      await typeInto(t('shops.fields.name'), 'Riverside Gifts');
      await tap(t('common.close'));
    },
  },
  {
    name: 'shop-form-archive',
    url: '/shops/1/edit',
    prepare: (app) => app.tap(app.t('common.record.archive')),
  },
  { name: 'products', url: '/products' },
  { name: 'products-empty', url: '/products', data: 'empty' },
  { name: 'products-extreme', url: '/products', data: 'extreme' },
  { name: 'products-loading', url: '/products', modes: { sqlite: 'stallReads' } },
  { name: 'products-error', url: '/products', modes: { sqlite: 'failReads' } },
  { name: 'products-low', url: '/products?filter=low' },
  {
    name: 'products-no-results',
    url: '/products',
    prepare: (app) => app.typeInto(app.t('products.search'), 'zzz'),
  },
  { name: 'products-sort', url: '/products', prepare: (app) => app.tap(app.t('products.sortBy')) },
  { name: 'product-detail', url: '/products/2' },
  {
    name: 'product-detail-history',
    url: '/products/2',
    prepare: (app) => app.tap(app.t('common.view.history')),
  },
  { name: 'product-detail-extreme', url: '/products/1', data: 'extreme' },
  { name: 'product-detail-missing', url: '/products/999' },
  { name: 'product-form-new', url: '/products/new' },
  {
    name: 'product-form-errors',
    url: '/products/2/edit',
    height: 1100,
    async prepare({ t, tap, typeInto }) {
      await typeInto(t('products.fields.sellPrice'), '1');
      await typeInto(t('products.fields.lowStockThreshold'), '1.5');
      await tap(t('products.save'));
    },
  },
] satisfies Scene[];
