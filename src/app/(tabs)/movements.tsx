import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ImportButton } from '@/components/forms/import-button';
import { MovementFilters, NO_FILTERS } from '@/components/movements/movement-filters';
import { MovementHistory } from '@/components/movements/movement-history';
import { NoMovements } from '@/components/movements/no-movements';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { useToday } from '@/context/settings-context';
import { useMovementCountQuery } from '@/hooks/use-movements';
import { resolvePeriod } from '@/lib/period';

function openNewMovement(): void {
  router.navigate('/movements/new');
}

export default function MovementsScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const [selection, setSelection] = useState(NO_FILTERS);
  const { period, ...recordFilter } = selection;
  const filter = {
    ...recordFilter,
    range: period.kind === 'allTime' ? undefined : resolvePeriod(period, today),
  };
  const isFiltered = Object.values(filter).some((value) => value !== undefined);
  const { data: count } = useMovementCountQuery(filter);
  const hasMovements = isFiltered || count !== 0;

  const empty = isFiltered ? (
    <EmptyState
      icon="funnel-outline"
      tone="neutral"
      title={t('common.noResultsTitle')}
      message={t('movements.filters.noMatches')}
    >
      <Button
        label={t('movements.filters.clear')}
        variant="secondary"
        onPress={() => setSelection(NO_FILTERS)}
      />
    </EmptyState>
  ) : (
    <NoMovements>
      <Button label={t('movements.recordFirst')} icon="add" onPress={openNewMovement} />
      <ImportButton kind="movements" />
    </NoMovements>
  );

  return (
    <Screen
      title={t('common.tabs.movements')}
      subtitle={count !== undefined && hasMovements ? t('movements.count', { count }) : undefined}
      action={{ label: t('movements.record'), icon: 'add', onPress: openNewMovement }}
      toolbar={hasMovements && <MovementFilters selection={selection} onChange={setSelection} />}
    >
      <MovementHistory filter={filter} empty={empty} />
    </Screen>
  );
}
