import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { InitialsTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { useFormatter } from '@/context/settings-context';
import type { ProductStock } from '@/db/repos/stock';
import { getTotalStock, needsRestocking } from '@/lib/product-list';
import { joinParts } from '@/lib/text';

export function ProductRow({ product }: { product: ProductStock }) {
  const { t } = useTranslation();
  const { formatMoney, formatQuantity, formatInteger } = useFormatter();
  return (
    <ListRow
      leading={<InitialsTile id={product.id} name={product.name} />}
      title={product.name}
      titleBadge={needsRestocking(product) ? { label: t('products.lowStock'), tone: 'amber' } : undefined}
      subtitle={joinParts([product.sku, formatMoney(product.sellPrice)])}
      value={formatQuantity(getTotalStock(product), product.unit)}
      detail={t('products.atShops', { quantity: formatInteger(product.unitsAtShops) })}
      onPress={() => router.navigate(`/products/${product.id}`)}
    />
  );
}
