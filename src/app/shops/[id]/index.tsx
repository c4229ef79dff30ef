import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MovementHistory } from '@/components/movements/movement-history';
import { NoMovements } from '@/components/movements/no-movements';
import { PaymentList } from '@/components/payments/payment-list';
import { ShopOverview } from '@/components/shops/shop-overview';
import { ShopStockList } from '@/components/shops/shop-stock-list';
import { SHOP_VIEWS, type ShopView, ShopViewLinks } from '@/components/shops/shop-view-links';
import { ButtonRow } from '@/components/ui/button-row';
import { QueryFallbackScreen } from '@/components/ui/query-fallback';
import { Screen } from '@/components/ui/screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useFormatter } from '@/context/settings-context';
import { useShopDetailQuery } from '@/hooks/use-shops';
import { joinParts } from '@/lib/text';

export default function ShopDetailScreen() {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useShopDetailQuery(id);
  const [view, setView] = useState<ShopView>('stock');

  if (!query.isSuccess)
    return <QueryFallbackScreen title={t('movements.filters.shopId')} leading="back" query={query} />;
  const { shop, stock, hasDraft } = query.data;
  const header = (
    <>
      <ShopOverview detail={query.data} />
      <SegmentedControl
        label={t('common.view.label')}
        options={SHOP_VIEWS.map((value) => ({
          value,
          label: t(value === 'payments' ? 'payments.title' : `common.view.${value}`),
        }))}
        value={view}
        onChange={setView}
      />
      <ShopViewLinks shop={shop} view={view} />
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
          <ButtonRow
            buttons={[
              {
                label: t('shops.recordHere'),
                variant: 'secondary',
                onPress: () => router.navigate({ pathname: '/movements/new', params: { shopId: id } }),
              },
              {
                label: t(hasDraft ? 'visits.resume' : 'visits.start'),
                icon: 'clipboard-outline',
                onPress: () => router.navigate(`/shops/${id}/visit`),
              },
            ]}
          />
        )
      }
    >
      {view === 'stock' && <ShopStockList shop={shop} stock={stock} header={header} />}
      {view === 'history' && (
        <MovementHistory filter={{ shopId: id }} header={header} empty={<NoMovements />} />
      )}
      {view === 'payments' && <PaymentList shopId={id} header={header} />}
    </Screen>
  );
}
