import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { navigateBack } from '@/hooks/navigation';
import { useAnnouncement } from '@/hooks/use-accessibility';

import { BenefitList } from './benefit-list';

const OUTCOME_APPEARANCES = {
  success: { icon: 'checkmark-circle', tone: 'green' },
  pending: { icon: 'hourglass-outline', tone: 'amber' },
} as const;

/** The Paywall after a purchase. */
export function OutcomeScreen({ outcome }: { outcome: keyof typeof OUTCOME_APPEARANCES }) {
  const { t } = useTranslation();
  const title = t(`premium.${outcome}Title`);
  useAnnouncement(title);
  return (
    <Screen
      title={t('premium.productName')}
      leading="close"
      footer={<Button label={t('premium.continue')} onPress={navigateBack} />}
    >
      <ScrollContent>
        <EmptyState
          {...OUTCOME_APPEARANCES[outcome]}
          title={title}
          message={t(`premium.${outcome}Message`)}
        />
        <Card>
          <BenefitList />
        </Card>
      </ScrollContent>
    </Screen>
  );
}
