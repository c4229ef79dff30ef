import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/row-group';
import { ValueRow } from '@/components/ui/value-row';
import { useFormatter } from '@/context/settings-context';
import type { ImportPlan } from '@/lib/import/plan';
import { hasUnitPrice } from '@/lib/model';

/** The records, units and money that a plan writes. */
export function PlanSummary({ plan }: { plan: ImportPlan }) {
  const { t } = useTranslation();
  const { formatMoney, formatInteger, formatDateRange } = useFormatter();
  const { kind, totals } = plan;
  const changes = kind === 'shops' || kind === 'products' ? plan[kind] : null;
  // The adjustment that accompanies opening stock only offsets its delivery.
  const types = totals.types.filter(({ type }) => kind !== 'opening-stock' || type === 'restock');
  const hasSales = types.some(({ type }) => hasUnitPrice(type));
  return (
    <RowGroup>
      {changes && (
        <ValueRow label={t('import.summary.new')} value={formatInteger(changes.additions.length)} />
      )}
      {changes && changes.updates.length > 0 && (
        <ValueRow label={t('import.summary.updated')} value={formatInteger(changes.updates.length)} />
      )}
      {totals.dateRange && kind !== 'opening-stock' && (
        <ValueRow label={t('import.reading.dateOrder')} value={formatDateRange(totals.dateRange)} />
      )}
      {types.map(({ type, unitCount }) => (
        <ValueRow
          key={type}
          label={kind === 'opening-stock' ? t('import.summary.onShelves') : t(`import.summary.types.${type}`)}
          value={t('common.units', { count: unitCount })}
        />
      ))}
      {hasSales && <ValueRow label={t('import.summary.revenue')} value={formatMoney(totals.revenue)} />}
      {hasSales && (
        <ValueRow label={t('import.summary.commission')} value={formatMoney(-totals.commission)} />
      )}
      {hasSales && (
        <ValueRow
          label={t('import.summary.sellerShare')}
          value={formatMoney(totals.sellerShare)}
          valueColor="accent"
          isTotal
        />
      )}
    </RowGroup>
  );
}
