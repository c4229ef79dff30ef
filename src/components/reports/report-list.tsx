import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { GroupedList } from '@/components/ui/grouped-list';
import type { DateRange } from '@/lib/model';
import type { Report } from '@/lib/report';

import { ReportFigures } from './report-figures';
import { ShopPerformanceRow } from './shop-performance-row';
import { TopProducts } from './top-products';

function NoSales() {
  const { t } = useTranslation();
  const openSaleForm = () => router.navigate({ pathname: '/movements/new', params: { type: 'sale' } });
  return (
    <EmptyState
      icon="stats-chart-outline"
      title={t('reports.empty.title')}
      message={t('reports.empty.message')}
    >
      <Button label={t('reports.empty.action')} icon="add" onPress={openSaleForm} />
    </EmptyState>
  );
}

/** The whole report. The shops are the list's rows, because their number is unbounded. */
export function ReportList({ report, range }: { report: Report; range: DateRange }) {
  const { t } = useTranslation();
  const { shops, products } = report;
  return (
    <GroupedList
      header={
        <>
          <ReportFigures report={report} range={range} />
          {products.length > 0 ? <TopProducts products={products} /> : <NoSales />}
        </>
      }
      items={shops}
      getKey={(shop) => shop.shopId}
      getGroupTitle={() => t('reports.shops')}
      renderRow={(shop, index) => (
        <ShopPerformanceRow shop={shop} rank={index + 1} topRevenue={shops[0]?.revenue ?? 0} />
      )}
    />
  );
}
