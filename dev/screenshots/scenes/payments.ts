import type { Scene } from '../scene';

export default [
  { name: 'shop-detail', url: '/shops/1', prepare: (app) => app.waitForText(app.t('visits.start')) },
  { name: 'shop-detail-history', url: '/shops/1', prepare: (app) => app.tap(app.t('common.view.history')) },
  { name: 'shop-detail-extreme', url: '/shops/1', data: 'extreme' },
  { name: 'shop-detail-archived', url: '/shops/7' },
  { name: 'payments', url: '/shops/1', prepare: (app) => app.tap(app.t('payments.title')) },
  {
    name: 'payments-empty',
    url: '/shops/1',
    data: 'extreme',
    prepare: (app) => app.tap(app.t('payments.title')),
  },
  { name: 'shop-detail-paid-up', url: '/shops/5' },
  { name: 'shop-detail-reporting', url: '/shops/4' },
  { name: 'payment-new', url: '/payments/new?shopId=1' },
  { name: 'payment-extreme', url: '/payments/new?shopId=1', data: 'extreme' },
  {
    name: 'payment-errors',
    url: '/payments/new?shopId=1&kind=adjustment',
    prepare: (app) => app.tap(app.t('common.save')),
  },
  { name: 'payment-edit', url: '/payments/1' },
  { name: 'statement', url: '/shops/1/statement', height: 1100 },
  { name: 'statement-extreme', url: '/shops/1/statement', data: 'extreme' },
  {
    name: 'statement-empty',
    url: '/shops/7/statement',
    prepare: ({ t, chooseOption }) => chooseOption(t('common.period.label'), t('common.period.custom')),
  },
  { name: 'shop-prices', url: '/shops/1/prices' },
  { name: 'shop-prices-edit', url: '/shops/1/prices', prepare: (app) => app.tap('Fig candle') },
  { name: 'alerts', url: '/alerts' },
  { name: 'alerts-extreme', url: '/alerts', data: 'extreme' },
  { name: 'alerts-empty', url: '/alerts', data: 'empty' },
] satisfies Scene[];
