import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { OptionSheet } from '@/components/ui/option-sheet';
import { useListedProducts } from '@/hooks/use-visit-store';
import type { Id } from '@/lib/model';
import type { VisitStore } from '@/lib/visits/store';

export function AddProductsSheet({ store, onClose }: { store: VisitStore; onClose(): void }) {
  const { t } = useTranslation();
  const listedProducts = new Set(useListedProducts(store));
  const [selectedIds, setSelectedIds] = useState<Id[]>([]);
  const options = store.sheet.products
    .filter((product) => !product.archived && !listedProducts.has(product))
    .map(({ productId, name, searchKey, onHandQuantity }) => ({
      value: productId,
      label: name,
      searchKey,
      description: t('visits.onHand', { quantity: onHandQuantity }),
    }));

  function toggleProduct(id: Id): void {
    setSelectedIds(
      selectedIds.includes(id) ? selectedIds.filter((selectedId) => selectedId !== id) : [...selectedIds, id],
    );
  }

  function addAndClose(): void {
    store.addProducts(selectedIds);
    onClose();
  }

  return (
    <OptionSheet
      title={t('visits.addProducts')}
      role="checkbox"
      options={options}
      selectedValues={selectedIds}
      emptyMessage={t('visits.noOtherProducts')}
      onPressOption={toggleProduct}
      onClose={addAndClose}
      footer={<Button label={t('common.done')} onPress={addAndClose} />}
    />
  );
}
