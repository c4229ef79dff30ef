import { useTranslation } from 'react-i18next';

import type { BadgeProps } from '@/components/ui/badge';
import { Select } from '@/components/ui/select';
import { Column } from '@/components/ui/stack';
import { useToday } from '@/context/settings-context';
import { PERIOD_PRESETS } from '@/lib/dates';
import { changePeriodKind, type Period, type PeriodKind } from '@/lib/period';

import { DateRangeFields } from './date-range-fields';

interface PeriodPickerProps {
  period: Period;
  onChange(period: Period): void;
  kinds?: readonly PeriodKind[];
  /** Marks an option, such as one that needs Premium. */
  getBadge?(kind: PeriodKind): BadgeProps | undefined;
}

const DEFAULT_KINDS: readonly PeriodKind[] = [...PERIOD_PRESETS, 'custom'];

export function PeriodPicker({ period, onChange, kinds = DEFAULT_KINDS, getBadge }: PeriodPickerProps) {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <Column gap="sm">
      <Select
        label={t('common.period.label')}
        isLabelHidden
        icon="calendar-outline"
        options={kinds.map((kind) => ({
          value: kind,
          label: t(`common.period.${kind}`),
          badge: getBadge?.(kind),
        }))}
        value={period.kind}
        onChange={(kind) => onChange(changePeriodKind(period, kind, today))}
      />
      {period.kind === 'custom' && (
        <DateRangeFields range={period.range} onChange={(range) => onChange({ kind: 'custom', range })} />
      )}
    </Column>
  );
}
