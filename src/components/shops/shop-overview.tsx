import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { BalanceCard } from '@/components/payments/balance-card';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import type { ShopDetail } from '@/db/screens/shop-detail';

import { ContactActions } from './contact-actions';

/** The top of Shop detail, above its views. */
export function ShopOverview({ detail }: { detail: ShopDetail }) {
  const { t } = useTranslation();
  const { shop, receivableBalance, oldestUnpaidDate, varianceQuantity } = detail;
  return (
    <>
      <ContactActions shop={shop} />
      <BalanceCard
        shopId={shop.id}
        receivableBalance={receivableBalance}
        oldestUnpaidDate={oldestUnpaidDate}
      />
      {varianceQuantity > 0 && (
        <RowGroup>
          <ListRow
            leading={<IconTile icon="help-circle" tone="amber" />}
            title={t('visits.variance.summary', { units: t('common.units', { count: varianceQuantity }) })}
            subtitle={t('visits.variance.hint')}
            hasChevron
            onPress={() => router.navigate(`/shops/${shop.id}/unaccounted`)}
          />
        </RowGroup>
      )}
    </>
  );
}
