import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/icon';
import { OptionRow } from '@/components/ui/option-row';
import { RowGroup } from '@/components/ui/row-group';
import type { Tone } from '@/constants/theme';
import { EXPORT_DATA_SETS, type ExportDataSet } from '@/lib/export/data-sets';

const DATA_SET_ICONS: Record<ExportDataSet, { icon: IconName; tone: Tone }> = {
  shops: { icon: 'storefront', tone: 'accent' },
  products: { icon: 'cube', tone: 'violet' },
  movements: { icon: 'swap-vertical', tone: 'blue' },
  stock: { icon: 'layers', tone: 'amber' },
  report: { icon: 'stats-chart', tone: 'red' },
  payments: { icon: 'cash', tone: 'green' },
};

interface DataSetPickerProps {
  value: ExportDataSet;
  onChange(dataSet: ExportDataSet): void;
}

export function DataSetPicker({ value, onChange }: DataSetPickerProps) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {EXPORT_DATA_SETS.map((dataSet) => (
        <OptionRow
          key={dataSet}
          option={{
            value: dataSet,
            label: t(`export.dataSets.${dataSet}.title`),
            description: t(`export.dataSets.${dataSet}.description`),
            ...DATA_SET_ICONS[dataSet],
          }}
          isSelected={dataSet === value}
          onPress={() => onChange(dataSet)}
        />
      ))}
    </RowGroup>
  );
}
