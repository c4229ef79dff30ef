import { useTranslation } from 'react-i18next';

import { Columns } from '@/components/ui/columns';
import { DateField } from '@/components/ui/date-field';
import type { DateRange } from '@/lib/model';

interface DateRangeFieldsProps {
  range: DateRange;
  onChange(range: DateRange): void;
}

/** Moving one bound past the other moves both, so the range is never inverted. */
export function DateRangeFields({ range, onChange }: DateRangeFieldsProps) {
  const { t } = useTranslation();
  const { from, to } = range;
  return (
    <Columns>
      <DateField
        isIconHidden
        label={t('common.from')}
        value={from}
        onChange={(date) => onChange({ from: date, to: date > to ? date : to })}
      />
      <DateField
        isIconHidden
        label={t('common.to')}
        value={to}
        onChange={(date) => onChange({ from: date < from ? date : from, to: date })}
      />
    </Columns>
  );
}
