import { useTranslation } from 'react-i18next';

import { EmptyState } from './empty-state';

export function NoResults() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search"
      tone="neutral"
      title={t('common.noResultsTitle')}
      message={t('common.noResultsMessage')}
    />
  );
}
