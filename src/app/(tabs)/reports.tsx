import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PeriodPicker } from '@/components/forms/period-picker';
import { ReportList } from '@/components/reports/report-list';
import { ReportSkeleton } from '@/components/reports/report-skeleton';
import { QueryFallback } from '@/components/ui/query-fallback';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { useFormatter, useToday } from '@/context/settings-context';
import { usePremium } from '@/hooks/use-premium';
import { useReportQuery } from '@/hooks/use-report';
import { toExportParameters } from '@/lib/export/route-parameters';
import { type Period, resolvePeriod } from '@/lib/period';

const FREE_PERIOD: Period = { kind: 'thisMonth' };

export default function ReportsScreen() {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatter();
  const { isPremium, requirePremium } = usePremium();
  const [chosenPeriod, setChosenPeriod] = useState(FREE_PERIOD);
  // Premium can lapse while another period is showing.
  const period = isPremium ? chosenPeriod : FREE_PERIOD;
  const range = resolvePeriod(period, useToday());
  const query = useReportQuery(range);
  const premiumBadge = isPremium ? undefined : { label: t('premium.title'), tone: 'accent' as const };

  function changePeriod(nextPeriod: Period): void {
    if (isPremium || nextPeriod.kind === FREE_PERIOD.kind) setChosenPeriod(nextPeriod);
    else void requirePremium('reports').then((mayContinue) => mayContinue && setChosenPeriod(nextPeriod));
  }

  function openExport(): void {
    router.navigate({ pathname: '/export', params: toExportParameters({ dataSet: 'report', period }) });
  }

  return (
    <Screen
      title={t('common.tabs.reports')}
      subtitle={formatDateRange(range)}
      action={{ label: t('reports.export'), icon: 'share-outline', onPress: openExport }}
      toolbar={
        <PeriodPicker
          period={period}
          onChange={changePeriod}
          getBadge={(kind) => (kind === FREE_PERIOD.kind ? undefined : premiumBadge)}
        />
      }
    >
      {query.isSuccess ? (
        <ReportList {...query.data} />
      ) : (
        <ScrollContent>
          {query.isPending ? <ReportSkeleton /> : <QueryFallback query={query} />}
        </ScrollContent>
      )}
    </Screen>
  );
}
