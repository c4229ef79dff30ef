import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { QueryFallbackScreen } from '@/components/ui/query-fallback';
import { VisitReview } from '@/components/visits/visit-review';
import { useVisitReviewQuery } from '@/hooks/use-visits';

export default function VisitReviewScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useVisitReviewQuery(id);
  if (!query.isSuccess)
    return <QueryFallbackScreen query={query} leading="back" title={t('visits.review.title')} />;
  return <VisitReview sheet={query.data} />;
}
