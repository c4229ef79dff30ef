import { act, fireEvent, screen } from '@testing-library/react-native';

import { countActiveRecords } from '@/db/repos/free-limits';
import { getSettings } from '@/db/repos/settings';
import { INACTIVE_STATUS } from '@/lib/entitlement';

import { SLOW_BILLING_DELAY_MS } from '../../dev/fakeBilling';
import {
  advanceTime,
  getControl,
  navigateTo,
  returnToForeground,
  settleApp,
  tap,
  typeInto,
} from '../support/interactions';
import { createTestApp } from '../support/test-app';
import { addProduct, addShop } from '../support/test-database';

const BUY_YEARLY = 'Buy yearly for $29.99';
const NETWORK_ERROR = /Check your internet connection/;
const GRACE_PERIOD_MS = 3 * 24 * 60 * 60 * 1000;

let app;

const isPremiumCached = async () => (await getSettings(app.database)).premiumActive;

async function addShops(count) {
  for (let index = 1; index <= count; index += 1) await addShop(app.database, { name: `Shop ${index}` });
}

async function emitPlan(plan) {
  app.services.billing.setPlan(plan);
  act(() => app.services.billing.emitStatus());
  await settleApp();
}

describe('Paywall', () => {
  beforeEach(async () => {
    app = await createTestApp();
    await addShops(2);
    await app.launch('/shops');
  });

  async function openPaywall(billingMode = 'normal') {
    app.services.billing.setMode(billingMode);
    await tap('New shop');
  }

  test('continues to the shop form after a purchase', async () => {
    await openPaywall();

    await tap(BUY_YEARLY);

    expect(app.getPathname()).toBe('/shops/new');
    expect(screen.getByText('You have Premium')).toBeOnTheScreen();
  });

  test('buys the selected plan', async () => {
    await openPaywall();

    await tap('Monthly');
    await tap('Buy monthly for $3.99');

    expect(await getSettings(app.database)).toMatchObject({ premiumActive: true, premiumPlan: 'monthly' });
  });

  test('starts one purchase on a double tap', async () => {
    const purchase = jest.spyOn(app.services.billing, 'purchase');
    await openPaywall();

    fireEvent.press(getControl(BUY_YEARLY));
    fireEvent.press(getControl(/^(Buy yearly|Waiting)/));
    await settleApp();

    expect(purchase).toHaveBeenCalledTimes(1);
  });

  test('returns to the list when it is closed', async () => {
    await openPaywall();

    await tap('Close');

    expect(app.getPathname()).toBe('/shops');
  });

  test('shows a loading state until a slow store lists its offers', async () => {
    await openPaywall('slow');
    expect(screen.getByText('Getting prices from the app store…')).toBeOnTheScreen();

    await advanceTime(SLOW_BILLING_DELAY_MS);

    expect(getControl(BUY_YEARLY)).toBeEnabled();
  });

  test('keeps a slow purchase that completes after it was closed', async () => {
    await openPaywall();
    app.services.billing.setMode('slow');
    await tap(BUY_YEARLY);
    expect(getControl('Waiting for the app store…')).toBeBusy();
    await tap('Close');

    await advanceTime(SLOW_BILLING_DELAY_MS);

    expect(await isPremiumCached()).toBe(true);
    expect(app.getPathname()).toBe('/shops');
  });

  test('offers Retry when the store is unreachable', async () => {
    await openPaywall('unreachable');
    expect(screen.getByText(NETWORK_ERROR)).toBeOnTheScreen();

    app.services.billing.setMode('normal');
    await tap('Retry');

    expect(getControl(BUY_YEARLY)).toBeEnabled();
  });

  test('says so when purchases are unavailable', async () => {
    await openPaywall('unavailable');

    expect(screen.getByText(/Purchases are not available/)).toBeOnTheScreen();
    expect(getControl('Buy Premium')).toBeDisabled();
  });

  test('reports a declined purchase and grants nothing', async () => {
    await openPaywall('declined');

    await tap(BUY_YEARLY);

    expect(screen.getByText(/The app store declined/)).toBeOnTheScreen();
    expect(await isPremiumCached()).toBe(false);
  });

  test('changes nothing after a cancelled purchase', async () => {
    await openPaywall('cancelled');
    const settings = await getSettings(app.database);

    await tap(BUY_YEARLY);

    expect(await getSettings(app.database)).toEqual(settings);
    expect(getControl(BUY_YEARLY)).toBeEnabled();
    expect(app.services.haptics.signalError).not.toHaveBeenCalled();
  });

  test('grants a pending purchase only when the store reports it paid', async () => {
    await openPaywall('pending');
    await tap(BUY_YEARLY);
    expect(screen.getByText('Waiting for payment')).toBeOnTheScreen();
    expect(await isPremiumCached()).toBe(false);

    await emitPlan('yearly');

    expect(app.getPathname()).toBe('/shops/new');
  });

  test('continues after restoring a subscription', async () => {
    await openPaywall();
    app.services.billing.setPlan('monthly');

    await tap('Restore purchases');

    expect(app.getPathname()).toBe('/shops/new');
  });

  test('says so when there is nothing to restore', async () => {
    await openPaywall();

    await tap('Restore purchases');

    expect(screen.getByText('This app store account has no active subscription.')).toBeOnTheScreen();
  });

  test.each([
    ['Terms', 'terms'],
    ['Privacy', 'privacy'],
  ])('opens the %s page', async (label, page) => {
    await openPaywall();

    await tap(label);

    expect(app.services.links.openUrl).toHaveBeenCalledWith(app.services.billing.legalUrls[page]);
  });

  test('shows the general message for an unknown reason in a link', async () => {
    await navigateTo('/paywall?reason=unknown');

    expect(screen.getByText('Grow without limits')).toBeOnTheScreen();
  });
});

describe('free limits', () => {
  beforeEach(async () => {
    app = await createTestApp();
    await addShops(2);
  });

  async function saveShopThroughLink() {
    await app.launch('/shops/new');
    await typeInto('Shop name', 'Shop 3');
    await typeInto('Commission', '20');
    await tap('Save shop');
  }

  test('stop a shop that is added through a deep link', async () => {
    await saveShopThroughLink();

    expect(app.getPathname()).toBe('/paywall');
    expect(await countActiveRecords(app.database, 'shops')).toBe(2);
  });

  test('let the typed shop save after a purchase', async () => {
    await saveShopThroughLink();

    await tap(BUY_YEARLY);

    expect(await countActiveRecords(app.database, 'shops')).toBe(3);
  });

  test('stop a shop from being unarchived', async () => {
    const shopId = await addShop(app.database, { archived: true });
    await app.launch(`/shops/${shopId}/edit`);

    await tap('Unarchive');

    expect(app.getPathname()).toBe('/paywall');
    expect(await countActiveRecords(app.database, 'shops')).toBe(2);
  });

  test('name the product limit at 30 products', async () => {
    for (let index = 1; index <= 30; index += 1) await addProduct(app.database, { name: `Product ${index}` });
    await app.launch('/products');

    await tap('New product');

    expect(screen.getByText(/The free plan holds 30 active products/)).toBeOnTheScreen();
  });
});

describe('cached status', () => {
  beforeEach(async () => {
    app = await createTestApp({ isPremium: true });
    await addShops(3);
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

  test.each(['unreachable', 'unavailable'])('stays, with no message, when the store is %s', async (mode) => {
    app.services.billing.setMode(mode);

    await app.launch('/settings');

    expect(screen.getByText('Premium, yearly')).toBeOnTheScreen();
    expect(screen.queryByText(/could not|not available/)).toBeNull();
  });

  test('ignores a slow answer that a newer one has overtaken', async () => {
    let answerQuery;
    app.services.billing.getStatus = () => new Promise((resolve) => (answerQuery = resolve));
    await app.launch();
    app.services.clock.setNow(new Date(app.services.clock.now().getTime() + 1000));
    await emitPlan('monthly');

    answerQuery(INACTIVE_STATUS);
    await settleApp();

    expect(await isPremiumCached()).toBe(true);
  });

  test('leaves a shop over the limit editable after a lapse', async () => {
    app.services.billing.setPlan(null);
    await app.launch('/shops');
    await navigateTo('/shops/3/edit');
    expect(await isPremiumCached()).toBe(false);

    await typeInto('Shop name', 'Renamed shop');
    await tap('Save shop');

    expect(getControl('Renamed shop')).toBeOnTheScreen();
  });
});
