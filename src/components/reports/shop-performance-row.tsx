import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { NO_FIGURE } from '@/components/ui/no-figure';
import { useFormatter } from '@/context/settings-context';
import type { MinorUnits } from '@/lib/model';
import type { ShopPerformance } from '@/lib/report';

import { RankedRow } from './ranked-row';

interface ShopPerformanceRowProps {
  shop: ShopPerformance;
  rank: number;
  topRevenue: MinorUnits;
}

export function ShopPerformanceRow({ shop, rank, topRevenue }: ShopPerformanceRowProps) {
  const { t } = useTranslation();
  const { formatInteger, formatMoney } = useFormatter();
  const percent = shop.sellThroughPercent === null ? NO_FIGURE : `${formatInteger(shop.sellThroughPercent)}%`;
  return (
    <RankedRow
      rank={rank}
      name={shop.name}
      badge={shop.archived ? { label: t('columns.archived'), tone: 'neutral' } : undefined}
      revenue={shop.revenue}
      topRevenue={topRevenue}
      caption={t('reports.sellThrough', { percent })}
      trailingCaption={t('reports.shopProfit', { amount: formatMoney(shop.profit) })}
      onPress={() => router.navigate(`/shops/${shop.shopId}`)}
    />
  );
}
