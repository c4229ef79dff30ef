import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { NO_FIGURE } from '@/components/ui/no-figure';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/context/appearance-context';

const CHART_HEIGHT = 190;

/** The outline of the revenue card while the first report loads. */
export function ReportSkeleton() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Skeleton
      header={
        <Card>
          <View>
            <Text variant="caption" color="secondaryText">
              {t('reports.revenue')}
            </Text>
            <Text variant="display">{NO_FIGURE}</Text>
          </View>
          <View style={[styles.chart, { backgroundColor: colors.inset }]} />
        </Card>
      }
    />
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT, borderRadius: RADIUS.control },
});
