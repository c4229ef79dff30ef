import { Platform } from 'react-native';

import type { BillingService } from '@/lib/billing';
import { BillingError } from '@/lib/errors';

import { loadStoreBillingModule } from '../../modules/store-billing';
import { getReleaseConfig } from './release-config';
import { createStoreBilling } from './store-billing';

export type { BillingService };

const APP_STORE_SUBSCRIPTIONS_URL = 'https://apps.apple.com/account/subscriptions';
const PLAY_SUBSCRIPTIONS_URL = 'https://play.google.com/store/account/subscriptions';

function rejectAsUnavailable(): Promise<never> {
  return Promise.reject(new BillingError('unavailable'));
}

const UNAVAILABLE_STORE = {
  getOffers: rejectAsUnavailable,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  getStatus: rejectAsUnavailable,
  addStatusListener: () => () => undefined,
};

/** A build with no store products, or without the native module, never grants Premium. */
export function createBillingService(): BillingService {
  const { store, androidPackage } = getReleaseConfig();
  const nativeModule = loadStoreBillingModule();
  const isAppStore = Platform.OS === 'ios';

  return {
    ...(store && nativeModule ? createStoreBilling(nativeModule, store) : UNAVAILABLE_STORE),
    reportsExpiry: isAppStore,
    legalUrls: store?.legalUrls ?? null,
    getManagementUrl(plan) {
      if (isAppStore) return APP_STORE_SUBSCRIPTIONS_URL;
      if (!store || plan === null) return PLAY_SUBSCRIPTIONS_URL;
      return `${PLAY_SUBSCRIPTIONS_URL}?sku=${store.productIds[plan]}&package=${androidPackage}`;
    },
  };
}
