import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ImportButton } from '@/components/forms/import-button';
import { ProductRow } from '@/components/products/product-row';
import { Button } from '@/components/ui/button';
import { Chip, ChipRow } from '@/components/ui/chip';
import { EmptyState } from '@/components/ui/empty-state';
import { GroupedList } from '@/components/ui/grouped-list';
import { NoResults } from '@/components/ui/no-results';
import { QueryFallback } from '@/components/ui/query-fallback';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { Select } from '@/components/ui/select';
import { useOpenNewRecord } from '@/hooks/use-open-new-record';
import { useProductListQuery } from '@/hooks/use-products';
import { sumBy } from '@/lib/collections';
import {
  filterProducts,
  getTotalStock,
  PRODUCT_FILTERS,
  PRODUCT_SORTS,
  type ProductSort,
  sortProducts,
} from '@/lib/product-list';
import { filterBySearch, joinParts } from '@/lib/text';

export default function ProductsScreen() {
  const { t } = useTranslation();
  const query = useProductListQuery();
  const openNewProduct = useOpenNewRecord('products');
  // The filter is a route parameter, so that Home can link to the low products.
  const params = useLocalSearchParams<{ filter?: string }>();
  const filter = PRODUCT_FILTERS.find((name) => name === params.filter) ?? 'all';
  const [searchText, setSearchText] = useState('');
  const [sort, setSort] = useState<ProductSort>('name');
  const allProducts = query.isSuccess ? query.data : [];
  const products = sortProducts(filterProducts(allProducts, filter), sort);
  const matches = filterBySearch(products, searchText, (product) => product.searchKey);
  const lowCount = filterProducts(allProducts, 'low').length;
  const hasProducts = allProducts.length > 0;
  const summary = joinParts([
    t('products.count', { count: products.length }),
    t('common.units', { count: sumBy(products, getTotalStock) }),
  ]);

  function renderEmptyState() {
    if (!query.isSuccess) return <QueryFallback query={query} />;
    if (products.length > 0) return <NoResults />;
    if (hasProducts && filter !== 'all') {
      const icon = filter === 'low' ? 'checkmark-circle-outline' : 'archive-outline';
      return (
        <EmptyState
          icon={icon}
          tone="neutral"
          title={t(`products.none.${filter}.title`)}
          message={t(`products.none.${filter}.message`)}
        />
      );
    }
    return (
      <EmptyState icon="cube-outline" title={t('products.emptyTitle')} message={t('products.emptyMessage')}>
        <Button label={t('products.add')} icon="add" onPress={openNewProduct} />
        <ImportButton kind="products" />
      </EmptyState>
    );
  }

  const toolbar = (
    <>
      <SearchField label={t('products.search')} value={searchText} onChangeText={setSearchText} />
      <ChipRow>
        {PRODUCT_FILTERS.map((name) => (
          <Chip
            key={name}
            label={joinParts([
              t(`products.filters.${name}`),
              name === 'low' && lowCount > 0 && String(lowCount),
            ])}
            isSelected={name === filter}
            onPress={() => router.setParams({ filter: name })}
          />
        ))}
        <Select
          label={t('products.sortBy')}
          icon="swap-vertical"
          chip={{ isActive: false, showsValue: true }}
          options={PRODUCT_SORTS.map((value) => ({
            value,
            label: t(`products.sorts.${value}`),
            description: t(`products.sortHints.${value}`),
          }))}
          value={sort}
          onChange={setSort}
        />
      </ChipRow>
    </>
  );

  return (
    <Screen
      title={t('common.tabs.products')}
      subtitle={hasProducts ? summary : undefined}
      action={{ label: t('products.new'), icon: 'add', onPress: openNewProduct }}
      toolbar={hasProducts && toolbar}
    >
      <GroupedList
        items={matches}
        resetKey={joinParts([filter, sort, searchText])}
        getKey={(product) => product.id}
        renderRow={(product) => <ProductRow product={product} />}
        empty={renderEmptyState()}
      />
    </Screen>
  );
}
