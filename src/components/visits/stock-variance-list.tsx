import { useTranslation } from 'react-i18next';

import { ButtonRow } from '@/components/ui/button-row';
import { EmptyState } from '@/components/ui/empty-state';
import { GroupedList } from '@/components/ui/grouped-list';
import { InitialsTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { useFormatter } from '@/context/settings-context';
import type { StockVariance } from '@/db/repos/visits/stock-variances';
import { navigateBack } from '@/hooks/navigation';
import { useActionRunner } from '@/hooks/use-action-runner';
import { useConfirm } from '@/hooks/use-confirm';
import { useUndoMovementsMutation } from '@/hooks/use-movements';
import { useNotifySaved } from '@/hooks/use-notify-saved';
import { useSettleVariancesMutation } from '@/hooks/use-visits';
import { sumBy } from '@/lib/collections';
import type { Shop } from '@/lib/model';

export function StockVarianceList({ shop, variances }: { shop: Shop; variances: readonly StockVariance[] }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const confirm = useConfirm();
  const notifySaved = useNotifySaved();
  const { runAction } = useActionRunner();
  const settleVariances = useSettleVariancesMutation();
  const undoSettlement = useUndoMovementsMutation();
  const units = t('common.units', { count: sumBy(variances, ({ quantity }) => quantity) });
  const value = formatMoney(sumBy(variances, ({ quantity, sellPrice }) => quantity * sellPrice));
  const hasVariances = variances.length > 0;

  async function confirmAndSettle(type: 'sale' | 'loss'): Promise<void> {
    const isConfirmed = await confirm({
      title: t('visits.variance.confirmTitle'),
      message: t(`visits.variance.${type}.message`, { units, value }),
      confirmLabel: t(`visits.variance.${type}.confirm`),
    });
    if (!isConfirmed) return;
    const batchId = await settleVariances.mutateAsync({ shopId: shop.id, type });
    notifySaved(t(`visits.variance.${type}.done`, { units }), () => undoSettlement.mutateAsync(batchId));
    navigateBack();
  }

  const buttons = (['loss', 'sale'] as const).map((type) => ({
    label: t(`visits.variance.${type}.open`),
    variant: type === 'sale' ? ('primary' as const) : ('secondary' as const),
    onPress: () => runAction(() => confirmAndSettle(type)),
  }));

  return (
    <Screen
      leading="back"
      title={t('visits.variance.title')}
      subtitle={shop.name}
      footer={hasVariances && <ButtonRow buttons={buttons} />}
    >
      <GroupedList
        items={variances}
        getKey={(variance) => variance.productId}
        getGroupTitle={() => t('shops.stock.summary', { units, value })}
        header={hasVariances && <Notice kind="info" message={t('visits.variance.explanation')} />}
        empty={
          <EmptyState
            icon="checkmark-done"
            tone="green"
            title={t('visits.variance.emptyTitle')}
            message={t('visits.variance.emptyMessage')}
          />
        }
        renderRow={({ productId, productName, quantity, sellPrice, bookQuantity, estimatedQuantity }) => (
          <ListRow
            leading={<InitialsTile id={productId} name={productName} />}
            title={productName}
            subtitle={t('visits.variance.quantities', { book: bookQuantity, shelf: estimatedQuantity })}
            value={t('common.units', { count: quantity })}
            detail={formatMoney(quantity * sellPrice)}
          />
        )}
      />
    </Screen>
  );
}
