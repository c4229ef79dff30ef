import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Button } from '@/components/ui/button';
import { HeroMessage } from '@/components/ui/hero-message';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Text } from '@/components/ui/text';
import { useActionRunner } from '@/hooks/use-action-runner';
import { useBilling, useOffersQuery } from '@/hooks/use-billing';
import { useErrorMessages } from '@/hooks/use-error-messages';
import type { Offer } from '@/lib/billing';
import type { PremiumReason } from '@/lib/entitlement';

import { BenefitList } from './benefit-list';
import { LIMIT_VALUES } from './limit-values';
import { OfferList } from './offer-list';
import { PaywallLinks } from './paywall-links';

/** Below this height, scaled by the text size, the plans come first, so that the footer hides neither plan. */
const MIN_TALL_WINDOW_HEIGHT = 800;

interface OffersScreenProps {
  reason: PremiumReason;
  onPurchasePending(): void;
}

/** The Paywall before a purchase. */
export function OffersScreen({ reason, onPurchasePending }: OffersScreenProps) {
  const { t } = useTranslation();
  const { getErrorMessage } = useErrorMessages();
  const { purchaseOffer, restorePurchases } = useBilling();
  const offersQuery = useOffersQuery();
  const [chosenOffer, setChosenOffer] = useState<Offer>();
  const [notice, setNotice] = useState<{ kind: 'warning' | 'error'; message: string } | null>(null);
  const { runAction, isRunning } = useActionRunner((error) =>
    setNotice({ kind: 'error', message: getErrorMessage(error) }),
  );
  const { height, fontScale } = useWindowDimensions();
  const isShortWindow = height < MIN_TALL_WINDOW_HEIGHT * fontScale;
  const offer = chosenOffer ?? offersQuery.data?.[0];

  async function buySelectedOffer(): Promise<void> {
    if (!offer) return;
    setNotice(null);
    const result = await purchaseOffer(offer.id);
    if (result?.pending) onPurchasePending();
  }

  async function restoreSubscription(): Promise<void> {
    setNotice(null);
    const status = await restorePurchases();
    if (status?.active === false) setNotice({ kind: 'warning', message: t('premium.nothingToRestore') });
  }

  const buyLabel = offer ? t(`premium.plans.${offer.period}.buy`, { price: offer.price }) : t('premium.buy');
  const footer = (
    <>
      {notice && <Notice {...notice} />}
      <Button
        label={isRunning ? t('premium.purchasing') : buyLabel}
        isDisabled={!offer}
        isLoading={isRunning}
        onPress={() => runAction(buySelectedOffer)}
      />
      <Text variant="caption" color="secondaryText" align="center">
        {t('premium.renewalSummary')}
      </Text>
      <PaywallLinks onRestore={() => runAction(restoreSubscription)} />
    </>
  );

  return (
    <Screen title={t('premium.productName')} leading="close" footer={footer}>
      <ScrollContent>
        <HeroMessage
          icon="sparkles"
          title={t(`premium.reasons.${reason}.title`)}
          message={t(`premium.reasons.${reason}.message`, LIMIT_VALUES)}
        />
        {!isShortWindow && <BenefitList />}
        <OfferList query={offersQuery} selectedOffer={offer} onSelect={setChosenOffer} />
        {isShortWindow && <BenefitList />}
        <Text variant="caption" color="secondaryText" align="center">
          {t('premium.renewalTerms')}
        </Text>
      </ScrollContent>
    </Screen>
  );
}
