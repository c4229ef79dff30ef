import Constants from 'expo-constants';

import type { LegalUrls } from '@/lib/billing';
import type { PremiumPlan } from '@/lib/settings';

export interface StoreConfig {
  productIds: Record<PremiumPlan, string>;
  playPublicKey: string;
  legalUrls: LegalUrls;
}

/** The values that `app.config.ts` took from the build's environment. */
export interface ReleaseConfig {
  version: string;
  androidPackage: string;
  /** Undefined when the build sells no subscription. */
  store: StoreConfig | undefined;
}

export function getReleaseConfig(): ReleaseConfig {
  const config = Constants.expoConfig;
  return {
    version: config?.version ?? '',
    androidPackage: config?.android?.package ?? '',
    store: config?.extra?.store,
  };
}
