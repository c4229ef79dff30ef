import { useTranslation } from 'react-i18next';

import { ProductChecklist } from '@/components/products/product-checklist';
import { useListedProducts } from '@/hooks/use-visit-store';
import type { Id } from '@/lib/model';
import type { VisitStore } from '@/lib/visits/store';

export function AddProductsSheet({ store, onClose }: { store: VisitStore; onClose(): void }) {
  const { t } = useTranslation();
  const listedProducts = new Set(useListedProducts(store));
  const options = store.sheet.products
    .filter((product) => !product.archived && !listedProducts.has(product))
    .map(({ productId, name, searchKey, onHandQuantity }) => ({
      value: productId,
      label: name,
      searchKey,
      description: t('movements.available.onHand', { count: onHandQuantity }),
    }));

  function addProducts(productIds: Id[]): void {
    store.addProducts(productIds);
    onClose();
  }

  return (
    <ProductChecklist options={options} emptyMessage={t('visits.noOtherProducts')} onClose={addProducts} />
  );
}
