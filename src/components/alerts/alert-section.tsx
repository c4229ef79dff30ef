import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import type { Alert } from '@/db/repos/alerts';

import { AlertRow, getAlertKey } from './alert-row';

const MAX_HOME_ALERT_COUNT = 3;

/** Home's most urgent alerts. It renders nothing when there are none. */
export function AlertSection({ alerts }: { alerts: readonly Alert[] }) {
  const { t } = useTranslation();
  if (alerts.length === 0) return null;
  const seeAll = {
    label: t('alerts.seeAll', { total: alerts.length }),
    onPress: () => router.navigate('/alerts'),
  };
  return (
    <Section title={t('alerts.title')} action={alerts.length > MAX_HOME_ALERT_COUNT ? seeAll : undefined}>
      <RowGroup>
        {alerts.slice(0, MAX_HOME_ALERT_COUNT).map((alert) => (
          <AlertRow key={getAlertKey(alert)} alert={alert} />
        ))}
      </RowGroup>
    </Section>
  );
}
