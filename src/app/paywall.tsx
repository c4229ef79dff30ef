import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OffersScreen } from '@/components/premium/offers-screen';
import { OutcomeScreen } from '@/components/premium/outcome-screen';
import { useIsPremium } from '@/context/settings-context';
import { navigateBack } from '@/hooks/navigation';
import { useNotifySaved } from '@/hooks/use-notify-saved';
import { PREMIUM_REASONS } from '@/lib/entitlement';

/** Returns to what the seller was doing once Premium starts, by purchase, restore or the store's event. */
function useLeaveOnActivation(isPremium: boolean): void {
  const { t } = useTranslation();
  const notifySaved = useNotifySaved();
  const isFocused = useIsFocused();
  const [wasPremiumOnOpen] = useState(isPremium);
  const leavePaywall = useEffectEvent(() => {
    notifySaved(t('premium.successTitle'));
    if (isFocused) navigateBack();
  });
  useEffect(() => {
    if (isPremium && !wasPremiumOnOpen) leavePaywall();
  }, [isPremium, wasPremiumOnOpen]);
}

export default function PaywallScreen() {
  const parameters = useLocalSearchParams<{ reason?: string }>();
  const reason = PREMIUM_REASONS.find((knownReason) => knownReason === parameters.reason) ?? 'upgrade';
  const isPremium = useIsPremium();
  const [isPending, setIsPending] = useState(false);
  useLeaveOnActivation(isPremium);

  if (isPremium) return <OutcomeScreen outcome="success" />;
  if (isPending) return <OutcomeScreen outcome="pending" />;
  return <OffersScreen reason={reason} onPurchasePending={() => setIsPending(true)} />;
}
