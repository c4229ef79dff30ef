import { router, useNavigation } from 'expo-router';

import { useIsPremium } from '@/context/settings-context';
import type { PremiumReason } from '@/lib/entitlement';

import { useGetWriteContext } from './use-database-mutation';

export function usePremium() {
  const navigation = useNavigation();
  const getWriteContext = useGetWriteContext();

  /**
   * Opens the Paywall unless Premium is active. Resolves, when the calling screen is back in view, to
   * whether the caller may continue.
   */
  async function requirePremium(reason: PremiumReason): Promise<boolean> {
    if (getWriteContext().isPremium) return true;
    await new Promise<void>((resolve) => {
      const unsubscribe = navigation.addListener('focus', () => {
        unsubscribe();
        resolve();
      });
      router.push({ pathname: '/paywall', params: { reason } });
    });
    return getWriteContext().isPremium;
  }

  return { isPremium: useIsPremium(), requirePremium };
}
