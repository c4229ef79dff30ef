import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ImportButton } from '@/components/forms/import-button';
import { ShopRow } from '@/components/shops/shop-row';
import { Button } from '@/components/ui/button';
import { Chip, ChipRow } from '@/components/ui/chip';
import { EmptyState } from '@/components/ui/empty-state';
import { GroupedList } from '@/components/ui/grouped-list';
import { NoResults } from '@/components/ui/no-results';
import { QueryFallback } from '@/components/ui/query-fallback';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { useOpenNewRecord } from '@/hooks/use-open-new-record';
import { useShopListQuery } from '@/hooks/use-shops';
import { sumBy } from '@/lib/collections';
import { filterBySearch, joinParts, toSearchKey } from '@/lib/text';

export default function ShopsScreen() {
  const { t } = useTranslation();
  const query = useShopListQuery();
  const openNewShop = useOpenNewRecord('shops');
  const [searchText, setSearchText] = useState('');
  const [showsArchived, setShowsArchived] = useState(false);
  const allShops = query.isSuccess ? query.data : [];
  const shops = allShops.filter((shop) => shop.archived === showsArchived);
  const matches = filterBySearch(shops, searchText, (shop) =>
    toSearchKey(joinParts([shop.name, shop.city, shop.contactName], ' ')),
  );
  const hasShops = allShops.length > 0;
  const summary = joinParts([
    t('shops.count', { count: shops.length }),
    t('common.units', { count: sumBy(shops, (shop) => shop.unitCount) }),
  ]);

  function renderEmptyState() {
    if (!query.isSuccess) return <QueryFallback query={query} />;
    if (shops.length > 0) return <NoResults />;
    if (hasShops && showsArchived) {
      return (
        <EmptyState
          icon="archive-outline"
          tone="neutral"
          title={t('shops.noArchivedTitle')}
          message={t('shops.noArchivedMessage')}
        />
      );
    }
    return (
      <EmptyState icon="storefront-outline" title={t('shops.emptyTitle')} message={t('shops.emptyMessage')}>
        <Button label={t('shops.add')} icon="add" onPress={openNewShop} />
        <ImportButton kind="shops" />
      </EmptyState>
    );
  }

  return (
    <Screen
      title={t('common.tabs.shops')}
      subtitle={hasShops ? summary : undefined}
      action={{ label: t('shops.new'), icon: 'add', onPress: openNewShop }}
      toolbar={
        hasShops && (
          <>
            <SearchField label={t('shops.search')} value={searchText} onChangeText={setSearchText} />
            <ChipRow>
              <Chip
                label={t('common.record.active')}
                isSelected={!showsArchived}
                onPress={() => setShowsArchived(false)}
              />
              <Chip
                label={t('common.record.archived')}
                isSelected={showsArchived}
                onPress={() => setShowsArchived(true)}
              />
            </ChipRow>
          </>
        )
      }
    >
      <GroupedList
        items={matches}
        resetKey={`${showsArchived}:${searchText}`}
        getKey={(shop) => shop.id}
        renderRow={(shop) => <ShopRow shop={shop} />}
        empty={renderEmptyState()}
      />
    </Screen>
  );
}
