import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { GroupedList } from '@/components/ui/grouped-list';
import { useFormatter } from '@/context/settings-context';
import type { ShelfStock } from '@/db/repos/stock';
import { sumBy } from '@/lib/collections';
import type { Shop } from '@/lib/model';

import { ContactDetails } from './contact-details';
import { ShelfRow } from './shelf-row';

interface ShopStockListProps {
  shop: Shop;
  stock: ShelfStock[];
  header: ReactNode;
}

export function ShopStockList({ shop, stock, header }: ShopStockListProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const heldStock = stock.filter((shelf) => shelf.quantity > 0);
  const heldTitle = t('shops.stock.summary', {
    units: t('common.units', { count: sumBy(stock, (shelf) => shelf.quantity) }),
    value: formatMoney(sumBy(stock, (shelf) => shelf.quantity * shelf.sellPrice)),
  });
  return (
    <GroupedList
      items={[...heldStock, ...stock.filter((shelf) => shelf.quantity === 0)]}
      getKey={(shelf) => shelf.productId}
      getGroupTitle={(shelf) => (shelf.quantity > 0 ? heldTitle : t('shops.stock.noneLeft'))}
      renderRow={(shelf) => (
        <ShelfRow
          shelf={shelf}
          subject="product"
          onPress={() => router.navigate(`/products/${shelf.productId}`)}
        />
      )}
      header={header}
      footer={<ContactDetails shop={shop} />}
      empty={
        <EmptyState
          icon="cube-outline"
          title={t('shops.stock.emptyTitle')}
          message={t('shops.stock.emptyMessage')}
        >
          {!shop.archived && (
            <Button
              label={t('shops.stock.deliver')}
              icon="arrow-up"
              variant="secondary"
              onPress={() =>
                router.navigate({ pathname: '/movements/new', params: { shopId: shop.id, type: 'restock' } })
              }
            />
          )}
        </EmptyState>
      }
    />
  );
}
