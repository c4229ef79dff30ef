import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { QueryFallbackScreen } from '@/components/ui/query-fallback';
import { VisitEditor } from '@/components/visits/visit-editor';
import { useVisitSheetQuery } from '@/hooks/use-visits';

export default function VisitScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useVisitSheetQuery(id);
  if (!query.isSuccess)
    return <QueryFallbackScreen query={query} leading="close" title={t('visits.visit')} />;
  // A reloaded sheet starts a new editor from the stored draft, which marks the counts that went stale.
  return <VisitEditor key={query.dataUpdatedAt} sheet={query.data} />;
}
