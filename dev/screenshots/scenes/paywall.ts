import { PREMIUM_REASONS } from '@/lib/entitlement';

import type { Scene } from '../scene';

const PAYWALL = { url: '/paywall?reason=shops', data: 'empty', plan: 'free' } as const;

function createPurchaseScene(name: string, billingMode: string): Scene {
  return {
    ...PAYWALL,
    name,
    async prepare(app) {
      await app.callControl('setMode', 'billing', billingMode);
      await app.tap(app.t('premium.plans.yearly.buy', { price: '$29.99' }));
    },
  };
}

export default [
  ...PREMIUM_REASONS.map((reason) => ({
    ...PAYWALL,
    name: `paywall-${reason}`,
    url: `/paywall?reason=${reason}`,
  })),
  { ...PAYWALL, name: 'paywall-loading', modes: { billing: 'slow' } },
  { ...PAYWALL, name: 'paywall-unreachable', modes: { billing: 'unreachable' } },
  { ...PAYWALL, name: 'paywall-unavailable', modes: { billing: 'unavailable' } },
  createPurchaseScene('paywall-purchasing', 'slow'),
  createPurchaseScene('paywall-declined', 'declined'),
  createPurchaseScene('paywall-pending', 'pending'),
  { ...PAYWALL, name: 'paywall-nothing-to-restore', prepare: (app) => app.tap(app.t('premium.restore')) },
  { ...PAYWALL, name: 'paywall-success', plan: 'premium' },
] satisfies Scene[];
