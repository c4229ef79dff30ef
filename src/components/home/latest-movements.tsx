import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { MovementRow } from '@/components/movements/movement-row';
import { NoMovements } from '@/components/movements/no-movements';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import type { MovementEntry } from '@/db/repos/movement-history';

export function LatestMovements({ movements }: { movements: readonly MovementEntry[] }) {
  const { t } = useTranslation();
  if (movements.length === 0) return <NoMovements />;
  return (
    <Section
      title={t('home.latestMovements')}
      action={{ label: t('common.seeAll'), onPress: () => router.navigate('/movements') }}
    >
      <RowGroup>
        {movements.map((movement) => (
          <MovementRow key={movement.id} movement={movement} showsDate />
        ))}
      </RowGroup>
    </Section>
  );
}
