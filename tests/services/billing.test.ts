import { Platform } from 'react-native';

import { createBillingService } from '@/services/billing';
import { getReleaseConfig } from '@/services/release-config';

import { loadStoreBillingModule } from '../../modules/store-billing';

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('@/services/release-config', () => ({ getReleaseConfig: jest.fn() }));
jest.mock('../../modules/store-billing', () => ({ loadStoreBillingModule: jest.fn() }));

const STORE_CONFIG = { productIds: { monthly: 'month', yearly: 'year' } };

function createBilling(platform, store, nativeModule) {
  Platform.OS = platform;
  getReleaseConfig.mockReturnValue({ androidPackage: 'app.tallyshelf', store });
  loadStoreBillingModule.mockReturnValue(nativeModule);
  return createBillingService();
}

describe.each([
  ['no store configuration', undefined, {}],
  ['no native module', STORE_CONFIG, null],
])('a build with %s', (_, store, nativeModule) => {
  test.each(['getOffers', 'purchase', 'restore', 'getStatus'])(
    'rejects %s as unavailable',
    async (method) => {
      await expect(createBilling('ios', store, nativeModule)[method]()).rejects.toMatchObject({
        reason: 'unavailable',
      });
    },
  );
});

test('queries the native module in a configured build', async () => {
  const purchase = { productId: 'year', state: 'purchased', isVerified: true, isAcknowledged: true };
  const billing = createBilling('android', STORE_CONFIG, { queryPurchases: async () => [purchase] });

  expect(await billing.getStatus()).toMatchObject({ active: true, plan: 'yearly' });
});

test.each([
  ['ios', 'https://apps.apple.com/account/subscriptions'],
  ['android', 'https://play.google.com/store/account/subscriptions?sku=year&package=app.tallyshelf'],
])('links to the subscription page on %s', (platform, expectedUrl) => {
  expect(createBilling(platform, STORE_CONFIG, {}).getManagementUrl('yearly')).toBe(expectedUrl);
});
