import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/context/services-context';
import type { PremiumStatus } from '@/lib/entitlement';

import { useBilling } from './use-billing';

/** Keeps the cached status current: at launch, on foreground and on the store's event. Failures are silent. */
export function usePremiumSync(): void {
  const { billing } = useServices();
  const { refreshStatus, saveStatus } = useBilling();
  const refreshSilently = useEffectEvent(() => refreshStatus().catch(() => undefined));
  const saveSilently = useEffectEvent((status: PremiumStatus) => saveStatus(status).catch(() => undefined));

  useEffect(() => {
    void refreshSilently();
    const removeStatusListener = billing.addStatusListener((status) => void saveSilently(status));
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refreshSilently();
    });
    return () => {
      removeStatusListener();
      appStateSubscription.remove();
    };
  }, [billing]);
}
