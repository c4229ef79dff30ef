import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { QueryFallbackScreen } from '@/components/ui/query-fallback';
import { StockVarianceList } from '@/components/visits/stock-variance-list';
import { useStockVarianceListQuery } from '@/hooks/use-visits';

export default function StockVarianceScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useStockVarianceListQuery(id);
  if (!query.isSuccess)
    return <QueryFallbackScreen query={query} leading="back" title={t('visits.variance.title')} />;
  return <StockVarianceList {...query.data} />;
}
