import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { OptionSheet } from '@/components/ui/option-sheet';
import type { Id } from '@/lib/model';
import { joinParts } from '@/lib/text';

import { excludeArchived, toProductOption } from '../catalog-options';
import { describeAvailability, getAvailableQuantity, type LineContext } from './line-context';

interface ProductPickerProps {
  context: LineContext;
  /** The products that the form already has. */
  excludedIds: readonly Id[];
  onClose(pickedIds: Id[]): void;
}

/** Picks several products at once. Closing it any way keeps what was ticked. */
export function ProductPicker({ context, excludedIds, onClose }: ProductPickerProps) {
  const { t } = useTranslation();
  const [pickedIds, setPickedIds] = useState<Id[]>([]);
  // A restock or an adjustment can add stock, so it also offers products that have none.
  const offersEveryProduct = context.type === 'restock' || context.type === 'adjust';
  const offeredProducts = excludeArchived([...context.productsById.values()]).filter(
    (product) => offersEveryProduct || getAvailableQuantity(context, product.id) !== 0,
  );
  const options = offeredProducts
    .filter((product) => !excludedIds.includes(product.id))
    .map((product) => ({
      ...toProductOption(product),
      description: joinParts([describeAvailability(context, product.id, t), product.sku]),
    }));

  function getEmptyMessage(): string {
    if (offeredProducts.length > 0) return t('movements.picker.allAdded');
    return t(context.type === 'refund' ? 'movements.picker.nothingSold' : 'movements.picker.nothingHeld');
  }

  function toggleProduct(id: Id): void {
    setPickedIds(
      pickedIds.includes(id) ? pickedIds.filter((pickedId) => pickedId !== id) : [...pickedIds, id],
    );
  }

  const closePicker = () => onClose(pickedIds);
  const doneLabel =
    pickedIds.length === 0 ? t('common.done') : t('movements.picker.add', { count: pickedIds.length });
  return (
    <OptionSheet
      title={t('movements.picker.title')}
      role="checkbox"
      options={options}
      selectedValues={pickedIds}
      onPressOption={toggleProduct}
      onClose={closePicker}
      emptyMessage={getEmptyMessage()}
      footer={<Button label={doneLabel} onPress={closePicker} />}
    />
  );
}
