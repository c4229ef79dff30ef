import { useTranslation } from 'react-i18next';

import { ProductChecklist } from '@/components/products/product-checklist';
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

/** Offers the products that the form's type and shop allow. */
export function ProductPicker({ context, excludedIds, onClose }: ProductPickerProps) {
  const { t } = useTranslation();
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

  return <ProductChecklist options={options} emptyMessage={getEmptyMessage()} onClose={onClose} />;
}
