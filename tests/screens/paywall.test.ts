import { fireEvent, screen } from '@testing-library/react-native';

import { getSettings } from '@/db/repos/settings';

import { SLOW_BILLING_DELAY_MS } from '../../dev/fakeBilling';
import { advanceTime, getControl, navigateTo, settleApp, tap } from '../support/interactions';
import { addShops, emitPlan, isPremiumCached } from '../support/premium-steps';
import { createTestApp } from '../support/test-app';

const BUY_YEARLY = 'Buy yearly for $29.99';
const NETWORK_ERROR = /Check your internet connection/;

let app;

beforeEach(async () => {
  app = await createTestApp();
  await addShops(app.database, 2);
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

  expect(await isPremiumCached(app)).toBe(true);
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
  expect(await isPremiumCached(app)).toBe(false);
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
  expect(await isPremiumCached(app)).toBe(false);

  await emitPlan(app, 'yearly');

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
