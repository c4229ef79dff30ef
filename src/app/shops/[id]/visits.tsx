import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { GroupedList } from '@/components/ui/grouped-list';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { QueryFallbackScreen } from '@/components/ui/query-fallback';
import { Screen } from '@/components/ui/screen';
import { useFormatter } from '@/context/settings-context';
import { useVisitListQuery } from '@/hooks/use-visits';

export default function VisitListScreen() {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormatter();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useVisitListQuery(id);
  const header = { leading: 'back', title: t('visits.list.title') } as const;
  if (!query.isSuccess) return <QueryFallbackScreen query={query} {...header} />;

  return (
    <Screen {...header} subtitle={query.data.shop.name}>
      <GroupedList
        items={query.data.visits}
        getKey={(visit) => visit.id}
        renderRow={(visit) => (
          <ListRow
            leading={<IconTile icon="clipboard-outline" />}
            title={formatRelativeDay(visit.date, 'weekday')}
            subtitle={t('visits.countedProducts', { count: visit.countedProductCount })}
            hasChevron
            onPress={() => router.navigate(`/visits/${visit.id}`)}
          />
        )}
        empty={
          <EmptyState
            icon="clipboard-outline"
            title={t('visits.list.emptyTitle')}
            message={t('visits.list.emptyMessage')}
          >
            <Button label={t('visits.start')} onPress={() => router.navigate(`/shops/${id}/visit`)} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
