import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { QueryFallbackScreen } from '@/components/ui/query-fallback';
import { VisitSummary } from '@/components/visits/visit-summary';
import { useVisitSummaryQuery } from '@/hooks/use-visits';

export default function VisitSummaryScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useVisitSummaryQuery(id);
  // An undone visit fails to reload, and keeps its last summary while the screen closes.
  if (!query.data) return <QueryFallbackScreen query={query} leading="back" title={t('visits.visit')} />;
  return <VisitSummary summary={query.data} />;
}
