import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { RowGroup } from '@/components/ui/row-group';
import { ValueRow } from '@/components/ui/value-row';
import { useFormatter } from '@/context/settings-context';
import type { SalesSource } from '@/lib/model';
import type { VisitTotals } from '@/lib/visits/totals';

export function VisitTotalsCard({ totals, salesSource }: { totals: VisitTotals; salesSource: SalesSource }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  if (salesSource === 'reports' && totals.revenue === 0)
    return <Notice kind="info" message={t('visits.noSalesWritten')} />;
  return (
    <RowGroup>
      <ValueRow label={t('statements.rows.sales')} value={formatMoney(totals.revenue)} />
      <ValueRow label={t('statements.rows.commission')} value={formatMoney(-totals.commission)} />
      <ValueRow
        label={t('visits.totals.sellerShare')}
        value={formatMoney(totals.sellerShare)}
        valueColor="accent"
        isTotal
      />
    </RowGroup>
  );
}
