import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { BadgeProps } from '@/components/ui/badge';
import { InitialsTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { useFormatter } from '@/context/settings-context';
import type { ShopSummary } from '@/db/screens/shops';
import { useUnpaidAge } from '@/hooks/use-unpaid-age';
import { joinParts } from '@/lib/text';

export function ShopRow({ shop }: { shop: ShopSummary }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const unpaidAge = useUnpaidAge(shop.oldestUnpaidDate);
  const description = joinParts([shop.city, t('common.units', { count: shop.unitCount })]);

  function getBalanceDetail(): string | BadgeProps {
    const amount = formatMoney(Math.abs(shop.receivableBalance));
    if (shop.receivableBalance > 0)
      return { label: t('shops.owes', { amount }), tone: unpaidAge?.isOverdue ? 'red' : 'amber' };
    if (shop.receivableBalance < 0) return { label: t('shops.credit', { amount }), tone: 'blue' };
    return t('shops.paidUp');
  }

  return (
    <ListRow
      leading={<InitialsTile id={shop.id} name={shop.name} />}
      title={shop.name}
      subtitle={joinParts([description, unpaidAge?.shortLabel], '\n')}
      value={formatMoney(shop.stockValue)}
      detail={getBalanceDetail()}
      onPress={() => router.navigate(`/shops/${shop.id}`)}
    />
  );
}
