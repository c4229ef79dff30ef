import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MovementHistory } from '@/components/movements/movement-history';
import { NoMovements } from '@/components/movements/no-movements';
import { ContactActions } from '@/components/shops/contact-actions';
import { ShopStockList } from '@/components/shops/shop-stock-list';
import { Button } from '@/components/ui/button';
import { QueryFallbackScreen } from '@/components/ui/query-fallback';
import { Screen } from '@/components/ui/screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useFormatter } from '@/context/settings-context';
import { useShopDetailQuery } from '@/hooks/use-shop-detail';
import { joinParts } from '@/lib/text';

const VIEWS = ['stock', 'history'] as const;

export default function ShopDetailScreen() {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useShopDetailQuery(id);
  const [view, setView] = useState<(typeof VIEWS)[number]>('stock');

  if (!query.isSuccess)
    return <QueryFallbackScreen title={t('movements.filters.shopId')} leading="back" query={query} />;
  const { shop, stock } = query.data;
  const header = (
    <>
      <ContactActions shop={shop} />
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
      title={shop.name}
      subtitle={joinParts([
        shop.archived && t('common.record.archived'),
        shop.city,
        t('shops.commissionRate', { percent: formatPercent(shop.commissionBasisPoints) }),
      ])}
      leading="back"
      action={{
        label: t('shops.edit'),
        icon: 'create-outline',
        onPress: () => router.navigate(`/shops/${id}/edit`),
      }}
      footer={
        !shop.archived && (
          <Button
            label={t('shops.recordHere')}
            onPress={() => router.navigate({ pathname: '/movements/new', params: { shopId: id } })}
          />
        )
      }
    >
      {view === 'stock' && <ShopStockList shop={shop} stock={stock} header={header} />}
      {view === 'history' && (
        <MovementHistory filter={{ shopId: id }} header={header} empty={<NoMovements />} />
      )}
    </Screen>
  );
}
