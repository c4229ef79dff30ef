import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import type { Option } from '@/components/ui/option-row';
import { OptionSheet } from '@/components/ui/option-sheet';
import type { Id } from '@/lib/model';

interface ProductChecklistProps {
  options: readonly Option<Id>[];
  emptyMessage: string;
  onClose(selectedIds: Id[]): void;
}

/** A sheet that selects several products at once. Closing it in any way keeps the selection. */
export function ProductChecklist({ options, emptyMessage, onClose }: ProductChecklistProps) {
  const { t } = useTranslation();
  const [selectedIds, setSelectedIds] = useState<Id[]>([]);
  const count = selectedIds.length;
  const closeSheet = () => onClose(selectedIds);

  function toggleProduct(id: Id): void {
    setSelectedIds(
      selectedIds.includes(id) ? selectedIds.filter((selectedId) => selectedId !== id) : [...selectedIds, id],
    );
  }

  return (
    <OptionSheet
      title={t('movements.picker.title')}
      role="checkbox"
      options={options}
      selectedValues={selectedIds}
      onPressOption={toggleProduct}
      onClose={closeSheet}
      emptyMessage={emptyMessage}
      footer={
        <Button
          label={count === 0 ? t('common.done') : t('movements.picker.add', { count })}
          onPress={closeSheet}
        />
      }
    />
  );
}
