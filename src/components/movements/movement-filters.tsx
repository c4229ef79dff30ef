import { useTranslation } from 'react-i18next';

import { DateRangeFields } from '@/components/forms/date-range-fields';
import { ChipRow } from '@/components/ui/chip';
import { Select } from '@/components/ui/select';
import { useToday } from '@/context/settings-context';
import { useCatalogQuery } from '@/hooks/use-movements';
import { PERIOD_PRESETS } from '@/lib/dates';
import { type Id, MOVEMENT_TYPES, type MovementType } from '@/lib/model';
import { changePeriodKind, type Period } from '@/lib/period';

import { toProductOption, toShopOption } from './catalog-options';
import { MOVEMENT_APPEARANCE } from './movement-appearance';

export interface FilterSelection {
  type?: MovementType;
  shopId?: Id;
  productId?: Id;
  period: Period;
}

export const NO_FILTERS: FilterSelection = { period: { kind: 'allTime' } };

const ALL = 'all';
const PERIOD_KINDS = ['allTime', ...PERIOD_PRESETS, 'custom'] as const;

interface MovementFiltersProps {
  selection: FilterSelection;
  onChange(selection: FilterSelection): void;
}

/** Archived shops and products are offered here, since their history stays viewable. */
export function MovementFilters({ selection, onChange }: MovementFiltersProps) {
  const { t } = useTranslation();
  const today = useToday();
  const { shops = [], products = [] } = useCatalogQuery('filters').data ?? {};
  const { period } = selection;
  const typeOptions = MOVEMENT_TYPES.map((type) => ({
    value: type,
    label: t(`movements.types.${type}`),
    ...MOVEMENT_APPEARANCE[type],
  }));
  const filters = [
    { field: 'type', options: typeOptions },
    { field: 'shopId', options: shops.map(toShopOption) },
    { field: 'productId', options: products.map(toProductOption) },
  ] as const;

  return (
    <>
      <ChipRow>
        {filters.map(({ field, options }) => (
          <Select<string>
            key={field}
            label={t(`movements.filters.${field}`)}
            chip={{ isActive: selection[field] !== undefined }}
            options={[{ value: ALL, label: t(`movements.filters.all.${field}`) }, ...options]}
            value={selection[field] ?? ALL}
            onChange={(value) => onChange({ ...selection, [field]: value === ALL ? undefined : value })}
          />
        ))}
        <Select
          label={t('movements.filters.dates')}
          chip={{ isActive: period.kind !== 'allTime' }}
          options={PERIOD_KINDS.map((kind) => ({ value: kind, label: t(`common.period.${kind}`) }))}
          value={period.kind}
          onChange={(kind) => onChange({ ...selection, period: changePeriodKind(period, kind, today) })}
        />
      </ChipRow>
      {period.kind === 'custom' && (
        <DateRangeFields
          range={period.range}
          onChange={(range) => onChange({ ...selection, period: { kind: 'custom', range } })}
        />
      )}
    </>
  );
}
