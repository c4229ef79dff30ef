import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';

export function NoMovements({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  return (
    <EmptyState icon="swap-vertical" title={t('movements.emptyTitle')} message={t('movements.emptyMessage')}>
      {children}
    </EmptyState>
  );
}
