import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { calculateFigureColumnWidth, Columns } from '@/components/ui/columns';
import { FittedText } from '@/components/ui/fitted-text';
import { Column } from '@/components/ui/stack';
import { StatTile } from '@/components/ui/stat-tile';
import { Text } from '@/components/ui/text';
import type { ColorName } from '@/constants/theme';
import { useFormatter } from '@/context/settings-context';
import type { DateRange, MinorUnits } from '@/lib/model';
import type { Report } from '@/lib/report';
import { buildRevenueSeries } from '@/lib/revenue-series';

import { RevenueChart } from './revenue-chart';

function getProfitColor(profit: MinorUnits): ColorName {
  if (profit === 0) return 'text';
  return profit > 0 ? 'success' : 'danger';
}

/** The revenue card with its chart, and the other totals as tiles. */
export function ReportFigures({ report: { totals, days }, range }: { report: Report; range: DateRange }) {
  const { t } = useTranslation();
  const { formatMoney, formatInteger } = useFormatter();
  const revenueText = formatMoney(totals.revenue);
  const minTileWidth = calculateFigureColumnWidth([revenueText, formatMoney(totals.profitAfterLosses)]);

  return (
    <Column gap="sm">
      <Card>
        <View accessible aria-label={`${t('reports.revenue')}: ${revenueText}`}>
          <Text variant="caption" color="secondaryText">
            {t('reports.revenue')}
          </Text>
          <FittedText variant="display">{revenueText}</FittedText>
        </View>
        {/* The key clears the selected point when the range changes. */}
        {days.length > 0 && (
          <RevenueChart key={range.from + range.to} series={buildRevenueSeries(days, range)} />
        )}
      </Card>
      <Columns minColumnWidth={minTileWidth}>
        <StatTile
          label={t('reports.profit')}
          value={formatMoney(totals.profit)}
          valueColor={getProfitColor(totals.profit)}
        />
        <StatTile label={t('reports.unitsSold')} value={formatInteger(totals.unitsSold)} />
      </Columns>
      <Columns minColumnWidth={minTileWidth}>
        <StatTile label={t('reports.costOfGoodsSold')} value={formatMoney(totals.costOfGoodsSold)} />
        <StatTile label={t('reports.commission')} value={formatMoney(totals.commission)} />
      </Columns>
      {totals.lostStockCost > 0 && (
        <Columns minColumnWidth={minTileWidth}>
          <StatTile
            label={t('reports.lostStockCost')}
            value={formatMoney(totals.lostStockCost)}
            valueColor="warning"
          />
          <StatTile
            label={t('reports.profitAfterLosses')}
            value={formatMoney(totals.profitAfterLosses)}
            valueColor={getProfitColor(totals.profitAfterLosses)}
          />
        </Columns>
      )}
    </Column>
  );
}
