import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ShopPriceSheet } from '@/components/shop-prices/shop-price-sheet';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { GroupedList } from '@/components/ui/grouped-list';
import { InitialsTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { NoResults } from '@/components/ui/no-results';
import { Notice } from '@/components/ui/notice';
import { QueryFallbackScreen } from '@/components/ui/query-fallback';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { useFormatter } from '@/context/settings-context';
import type { ShopPrice } from '@/db/repos/shop-prices';
import { useShopPriceListQuery } from '@/hooks/use-shop-prices';
import { filterBySearch } from '@/lib/text';

export default function ShopPricesScreen() {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useShopPriceListQuery(id);
  const [searchText, setSearchText] = useState('');
  const [editedPrice, setEditedPrice] = useState<ShopPrice | null>(null);
  const header = { leading: 'back', title: t('payments.prices.title') } as const;
  if (!query.isSuccess) return <QueryFallbackScreen query={query} {...header} />;
  const { shop, prices } = query.data;
  const hasProducts = prices.length > 0;

  return (
    <Screen
      {...header}
      subtitle={shop.name}
      toolbar={
        hasProducts && (
          <SearchField label={t('products.search')} value={searchText} onChangeText={setSearchText} />
        )
      }
    >
      <GroupedList
        items={filterBySearch(prices, searchText, (price) => price.searchKey)}
        resetKey={searchText}
        getKey={(price) => price.productId}
        header={
          hasProducts &&
          searchText === '' && <Notice kind="info" message={t('payments.prices.explanation')} />
        }
        renderRow={(price) => (
          <ListRow
            leading={<InitialsTile id={price.productId} name={price.productName} />}
            title={price.productName}
            subtitle={
              price.shopPrice === null
                ? undefined
                : t('payments.prices.standard', { price: formatMoney(price.standardPrice) })
            }
            value={formatMoney(price.shopPrice ?? price.standardPrice)}
            valueColor={price.shopPrice === null ? 'text' : 'accent'}
            hasChevron
            onPress={() => setEditedPrice(price)}
          />
        )}
        empty={
          hasProducts ? (
            <NoResults />
          ) : (
            <EmptyState
              icon="pricetags-outline"
              title={t('products.emptyTitle')}
              message={t('payments.prices.emptyMessage')}
            >
              <Button label={t('products.add')} icon="add" onPress={() => router.navigate('/products/new')} />
            </EmptyState>
          )
        }
      />
      {editedPrice && <ShopPriceSheet shopId={id} price={editedPrice} onClose={() => setEditedPrice(null)} />}
    </Screen>
  );
}
