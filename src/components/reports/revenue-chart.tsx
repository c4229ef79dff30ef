import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/context/settings-context';
import { formatMoney as formatMoneyIn } from '@/lib/format-number';
import {
  calculateRevenueAxis,
  findPeakPoint,
  type RevenuePoint,
  type RevenueSeries,
  selectLabelPoints,
} from '@/lib/revenue-series';
import { joinParts } from '@/lib/text';

import { PLOT_HEIGHT, RevenuePlot } from './revenue-plot';

const TICK_LABEL_HEIGHT = 22;
const MAX_LABEL_FONT_SCALE = 1.2;

function AxisLabel({ children }: { children: string }) {
  return (
    <View style={styles.axisLabel}>
      <Text variant="caption" color="secondaryText" isTabular maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
        {children}
      </Text>
    </View>
  );
}

/** The revenue line with its axes. A screen reader gets a summary instead. */
export function RevenueChart({ series: { interval, points } }: { series: RevenueSeries }) {
  const { t } = useTranslation();
  const { currencySymbol, numberFormat, formatMoney, formatDate, formatDateRange } = useFormatter();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const selectedPoint = selectedIndex === null ? undefined : points[selectedIndex];
  const majorUnit = 10 ** numberFormat.currencyDecimals;
  const axis = calculateRevenueAxis(points, majorUnit);
  const peakPoint = findPeakPoint(points);
  const title = t(`reports.chart.${interval}`);

  const formatTick = (tick: number) =>
    formatMoneyIn(tick / majorUnit, { currencySymbol, currencyDecimals: 0 });
  const describePoint = (point: RevenuePoint) =>
    joinParts([formatDateRange(point), formatMoney(point.revenue)], ' · ');
  const summary = peakPoint
    ? t('reports.chart.summary', {
        title,
        date: formatDateRange(peakPoint),
        amount: formatMoney(peakPoint.revenue),
      })
    : t('reports.chart.emptySummary', { title });

  return (
    <View accessible role="img" aria-label={summary} style={styles.chart}>
      <Text
        variant={selectedPoint ? 'label' : 'caption'}
        color={selectedPoint ? 'accent' : 'secondaryText'}
        isTabular
      >
        {selectedPoint ? describePoint(selectedPoint) : title}
      </Text>
      <View style={styles.body}>
        <View style={styles.amountAxis}>
          {axis.ticks.map((tick) => (
            <AxisLabel key={tick}>{formatTick(tick)}</AxisLabel>
          ))}
        </View>
        <View style={styles.plotColumn}>
          <RevenuePlot
            points={points}
            axis={axis}
            selectedIndex={selectedIndex}
            onSelect={setSelectedIndex}
          />
          <View style={[styles.dateAxis, points.length === 1 && styles.centered]}>
            {selectLabelPoints(points).map(({ from }) => (
              <AxisLabel key={from}>
                {formatDate(from, interval === 'day' ? 'short' : 'shortMonth')}
              </AxisLabel>
            ))}
          </View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.sm },
  body: { flexDirection: 'row', gap: SPACING.sm },
  // Half a label taller than the plot at each end, which centers every label on its rule.
  amountAxis: {
    height: PLOT_HEIGHT + TICK_LABEL_HEIGHT,
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  plotColumn: { flex: 1, paddingTop: TICK_LABEL_HEIGHT / 2, gap: SPACING.xs },
  dateAxis: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.xs,
  },
  centered: { justifyContent: 'center' },
  axisLabel: { minHeight: TICK_LABEL_HEIGHT, justifyContent: 'center' },
});
