import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MovementHistory } from '@/components/movements/movement-history';
import { NoMovements } from '@/components/movements/no-movements';
import { ProductOverview } from '@/components/products/product-overview';
import { ShelfRow } from '@/components/shops/shelf-row';
import { ButtonRow } from '@/components/ui/button-row';
import { EmptyState } from '@/components/ui/empty-state';
import { GroupedList } from '@/components/ui/grouped-list';
import { QueryFallbackScreen } from '@/components/ui/query-fallback';
import { Screen } from '@/components/ui/screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useProductDetailQuery } from '@/hooks/use-products';
import type { MovementType } from '@/lib/model';
import { joinParts } from '@/lib/text';

const VIEWS = ['stock', 'history'] as const;

export default function ProductDetailScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useProductDetailQuery(id);
  const [view, setView] = useState<(typeof VIEWS)[number]>('stock');

  if (!query.isSuccess)
    return <QueryFallbackScreen title={t('movements.filters.productId')} leading="back" query={query} />;
  const { product, shelves } = query.data;
  const openMovementForm = (type: MovementType) =>
    router.navigate({ pathname: '/movements/new', params: { productId: id, type } });
  const header = (
    <>
      <ProductOverview detail={query.data} />
      <SegmentedControl
        label={t('common.view.label')}
        options={VIEWS.map((value) => ({ value, label: t(`common.view.${value}`) }))}
        value={view}
        onChange={setView}
      />
    </>
  );

  return (
    <Screen
      title={product.name}
      subtitle={joinParts([product.archived && t('common.record.archived'), product.sku])}
      leading="back"
      action={{
        label: t('products.edit'),
        icon: 'create-outline',
        onPress: () => router.navigate(`/products/${id}/edit`),
      }}
      footer={
        !product.archived && (
          <ButtonRow
            buttons={[
              {
                label: t('movements.typeOptions.adjust'),
                variant: 'secondary',
                onPress: () => openMovementForm('adjust'),
              },
              { label: t('movements.typeOptions.restock'), onPress: () => openMovementForm('restock') },
            ]}
          />
        )
      }
    >
      {view === 'history' ? (
        <MovementHistory filter={{ productId: id }} header={header} empty={<NoMovements />} />
      ) : (
        <GroupedList
          items={shelves}
          getKey={(shelf) => shelf.shopId}
          getGroupTitle={() => t('common.atShops')}
          renderRow={(shelf) => (
            <ShelfRow
              shelf={shelf}
              subject="shop"
              onPress={() => router.navigate(`/shops/${shelf.shopId}`)}
            />
          )}
          header={header}
          empty={
            <EmptyState
              icon="storefront-outline"
              title={t('products.notPlacedTitle')}
              message={t('products.notPlacedMessage')}
            />
          }
        />
      )}
    </Screen>
  );
}
