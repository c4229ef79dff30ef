import { useTranslation } from 'react-i18next';

import { AlertRow, getAlertKey } from '@/components/alerts/alert-row';
import { EmptyState } from '@/components/ui/empty-state';
import { GroupedList } from '@/components/ui/grouped-list';
import { QueryFallbackScreen } from '@/components/ui/query-fallback';
import { Screen } from '@/components/ui/screen';
import { useAlertOverviewQuery } from '@/hooks/use-alerts';

export default function AlertListScreen() {
  const { t } = useTranslation();
  const query = useAlertOverviewQuery();
  const header = { leading: 'back', title: t('alerts.title') } as const;
  if (!query.isSuccess) return <QueryFallbackScreen query={query} {...header} />;
  return (
    <Screen {...header}>
      <GroupedList
        items={query.data.alerts}
        getKey={getAlertKey}
        renderRow={(alert) => <AlertRow alert={alert} />}
        empty={
          <EmptyState
            icon="checkmark-done"
            tone="green"
            title={t('alerts.emptyTitle')}
            message={t('alerts.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
