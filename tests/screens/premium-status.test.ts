import { screen } from '@testing-library/react-native';

import { getSettings } from '@/db/repos/settings';
import { INACTIVE_STATUS } from '@/lib/entitlement';

import {
  getControl,
  navigateTo,
  returnToForeground,
  settleApp,
  tap,
  typeInto,
} from '../support/interactions';
import { addShops, emitPlan, isPremiumCached } from '../support/premium-steps';
import { createTestApp } from '../support/test-app';

const GRACE_PERIOD_MS = 3 * 24 * 60 * 60 * 1000;

let app;

beforeEach(async () => {
  app = await createTestApp({ isPremium: true });
  await addShops(app.database, 3);
});

async function setClockAfterExpiry(elapsedMs) {
  const { premiumExpiresAt } = await getSettings(app.database);
  app.services.clock.setNow(new Date(Date.parse(premiumExpiresAt) + elapsedMs));
}

test.each([
  [GRACE_PERIOD_MS, '/shops/new'],
  [GRACE_PERIOD_MS + 1, '/paywall'],
])('offline %i ms after expiry, leads from New shop to %s', async (elapsedMs, expectedPathname) => {
  await setClockAfterExpiry(elapsedMs);
  app.services.connectivity.setMode('offline');
  await app.launch('/shops');

  await tap('New shop');

  expect(app.getPathname()).toBe(expectedPathname);
});

test('shows the last day of the grace period', async () => {
  await setClockAfterExpiry(1);
  app.services.billing.setMode('unreachable');

  await app.launch('/settings');

  expect(screen.getByText(/Premium continues until 31 January 2028/)).toBeOnTheScreen();
});

test('shows the renewal date that the store gave', async () => {
  await app.launch('/settings');

  expect(screen.getByText('Renews or ends on 28 January 2028')).toBeOnTheScreen();
});

test('shows no renewal date for a store that gives none', async () => {
  app.services.billing.reportsExpiry = false;
  app.services.billing.setStatus({ active: true, plan: 'yearly', expiresAt: null });

  await app.launch('/settings');

  expect(screen.getByText('Active. Your app store account shows the renewal date.')).toBeOnTheScreen();
});

test('picks up a renewal at launch', async () => {
  await setClockAfterExpiry(2 * GRACE_PERIOD_MS);
  app.services.billing.setPlan('monthly');

  await app.launch('/settings');

  expect(screen.getByText('Premium, monthly')).toBeOnTheScreen();
});

test('picks up a refund on returning to the foreground', async () => {
  await app.launch('/settings');
  app.services.billing.setPlan(null);

  await returnToForeground();

  expect(screen.getByText('Premium has ended')).toBeOnTheScreen();
});

test.each(['unreachable', 'unavailable'])(
  'keeps the cached status, with no message, when the store is %s',
  async (mode) => {
    app.services.billing.setMode(mode);

    await app.launch('/settings');

    expect(screen.getByText('Premium, yearly')).toBeOnTheScreen();
    expect(screen.queryByText(/could not|not available/)).toBeNull();
  },
);

test('ignores a slow answer that a newer one has overtaken', async () => {
  let answerQuery;
  app.services.billing.getStatus = () => new Promise((resolve) => (answerQuery = resolve));
  await app.launch();
  app.services.clock.setNow(new Date(app.services.clock.now().getTime() + 1000));
  await emitPlan(app, 'monthly');

  answerQuery(INACTIVE_STATUS);
  await settleApp();

  expect(await isPremiumCached(app)).toBe(true);
});

test('leaves a shop over the limit editable after a lapse', async () => {
  app.services.billing.setPlan(null);
  await app.launch('/shops');
  await navigateTo('/shops/3/edit');
  expect(await isPremiumCached(app)).toBe(false);

  await typeInto('Shop name', 'Renamed shop');
  await tap('Save shop');

  expect(getControl('Renamed shop')).toBeOnTheScreen();
});
