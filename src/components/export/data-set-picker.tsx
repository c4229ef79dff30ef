import { useTranslation } from 'react-i18next';

import { OptionRow } from '@/components/ui/option-row';
import { RowGroup } from '@/components/ui/row-group';
import { EXPORT_DATA_SETS, type ExportDataSet } from '@/lib/export/data-sets';

import { DATA_SET_APPEARANCE } from './data-set-appearance';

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
            ...DATA_SET_APPEARANCE[dataSet],
          }}
          isSelected={dataSet === value}
          onPress={() => onChange(dataSet)}
        />
      ))}
    </RowGroup>
  );
}
