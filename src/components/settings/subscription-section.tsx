import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { useServices } from '@/context/services-context';
import { useSettings } from '@/context/settings-context';
import { useShowSnackbar } from '@/context/snackbar-context';
import { useActionRunner } from '@/hooks/use-action-runner';
import { useBilling } from '@/hooks/use-billing';
import { useOpenWebPage } from '@/hooks/use-open-web-page';

import { SettingsRow } from './settings-row';

export function SubscriptionSection() {
  const { t } = useTranslation();
  const { billing } = useServices();
  const { premiumPlan } = useSettings();
  const { restorePurchases } = useBilling();
  const { runAction, isRunning } = useActionRunner();
  const showSnackbar = useShowSnackbar();
  const openWebPage = useOpenWebPage();

  async function restoreAndNotify(): Promise<void> {
    const status = await restorePurchases();
    if (status) showSnackbar({ message: t(status.active ? 'premium.restored' : 'premium.nothingToRestore') });
  }

  return (
    <Section title={t('settings.sections.subscription')}>
      <RowGroup>
        <SettingsRow
          icon="bag-check-outline"
          title={t('premium.restore')}
          isBusy={isRunning}
          onPress={() => runAction(restoreAndNotify)}
        />
        <SettingsRow
          icon="card-outline"
          title={t('premium.manage')}
          hasChevron
          onPress={() => openWebPage(billing.getManagementUrl(premiumPlan))}
        />
      </RowGroup>
    </Section>
  );
}
