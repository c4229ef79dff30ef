import { useTranslation } from 'react-i18next';

import { navigateBack } from '@/hooks/navigation';
import { useAnnouncement } from '@/hooks/use-accessibility';
import { useErrorMessages } from '@/hooks/use-error-messages';
import { RecordNotFoundError } from '@/lib/errors';

import { Button } from './button';
import { EmptyState } from './empty-state';
import type { HeaderProps } from './header';
import { Screen } from './screen';
import { ScrollContent } from './scroll-content';
import { Skeleton } from './skeleton';

interface QueryState {
  error: unknown;
  refetch(): unknown;
}

/** What stands in for a query's result until it succeeds: a skeleton, or the error with Retry. */
export function QueryFallback({ query }: { query: QueryState }) {
  const { t } = useTranslation();
  const { getErrorMessage } = useErrorMessages();
  useAnnouncement(query.error ? getErrorMessage(query.error) : null);

  if (!query.error) return <Skeleton />;
  if (query.error instanceof RecordNotFoundError) {
    return (
      <EmptyState icon="help" tone="neutral" title={getErrorMessage(query.error)}>
        <Button label={t('common.back')} variant="secondary" onPress={navigateBack} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="red"
      title={t('common.loadErrorTitle')}
      message={getErrorMessage(query.error)}
    >
      <Button label={t('common.retry')} icon="refresh" onPress={() => query.refetch()} />
    </EmptyState>
  );
}

/** A whole screen whose query has not succeeded. */
export function QueryFallbackScreen({ query, ...header }: HeaderProps & { query: QueryState }) {
  return (
    <Screen {...header}>
      <ScrollContent>
        <QueryFallback query={query} />
      </ScrollContent>
    </Screen>
  );
}
