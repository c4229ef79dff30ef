import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AlertSection } from '@/components/alerts/alert-section';
import { FirstSteps } from '@/components/home/first-steps';
import { HomeSkeleton } from '@/components/home/home-skeleton';
import { LatestMovements } from '@/components/home/latest-movements';
import { MonthHero } from '@/components/home/month-hero';
import { StockTiles } from '@/components/products/stock-tiles';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '@/components/ui/floating-button';
import { QueryFallback, QueryFallbackScreen } from '@/components/ui/query-fallback';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { useFormatter, useToday } from '@/context/settings-context';
import { useAlertOverviewQuery } from '@/hooks/use-alerts';
import { useHomeSummaryQuery } from '@/hooks/use-home';

export default function HomeScreen() {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const today = useToday();
  // The summary is requested first, so it shows while the slower query runs.
  const summaryQuery = useHomeSummaryQuery();
  const overviewQuery = useAlertOverviewQuery();
  const overview = overviewQuery.isSuccess ? overviewQuery.data : undefined;
  const header = {
    title: t('common.appName'),
    subtitle: formatDay(today, 'weekday'),
    action: {
      label: t('settings.title'),
      icon: 'settings-outline',
      onPress: () => router.navigate('/settings'),
    },
  } as const;

  if (summaryQuery.isPending) {
    return (
      <Screen {...header}>
        <ScrollContent>
          <HomeSkeleton />
        </ScrollContent>
      </Screen>
    );
  }
  if (summaryQuery.isError) return <QueryFallbackScreen {...header} query={summaryQuery} />;
  const { shopCount, productCount, unitsOnHand, unitsAtShops, monthTotals, latestMovements } =
    summaryQuery.data;
  const isSetUp = (shopCount > 0 && productCount > 0) || latestMovements.length > 0;
  return (
    <Screen {...header}>
      <ScrollContent endSpace={isSetUp ? FLOATING_BUTTON_CLEARANCE : 0}>
        <MonthHero
          monthTotals={monthTotals}
          totalReceivable={overview?.receivableTotal}
          oldestUnpaidDate={overview?.oldestUnpaidDate}
        />
        <StockTiles unitsOnHand={unitsOnHand} unitsAtShops={unitsAtShops} />
        {overviewQuery.isError && <QueryFallback query={overviewQuery} />}
        {overview && <AlertSection alerts={overview.alerts} />}
        {isSetUp ? (
          <LatestMovements movements={latestMovements} />
        ) : (
          <FirstSteps hasShop={shopCount > 0} hasProduct={productCount > 0} />
        )}
      </ScrollContent>
      {isSetUp && (
        <FloatingButton
          label={t('movements.record')}
          icon="add"
          onPress={() => router.navigate('/movements/new')}
        />
      )}
    </Screen>
  );
}
