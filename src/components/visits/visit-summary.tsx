import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/row-group';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { ValueRow } from '@/components/ui/value-row';
import { useFormatter } from '@/context/settings-context';
import type { VisitSummary as Summary } from '@/db/repos/visits/summary';
import { navigateBack } from '@/hooks/navigation';
import { useActionRunner } from '@/hooks/use-action-runner';
import { useConfirm } from '@/hooks/use-confirm';
import { useNotifySaved } from '@/hooks/use-notify-saved';
import { useUndoVisitMutation } from '@/hooks/use-visits';

import { VisitLineList } from './visit-line-list';
import { VisitTotalsCard } from './visit-totals-card';

/** It shows no cost or profit, so that the seller can turn the screen to the shop. */
export function VisitSummary({ summary }: { summary: Summary }) {
  const { t } = useTranslation();
  const { formatMoney, formatDate } = useFormatter();
  const confirm = useConfirm();
  const notifySaved = useNotifySaved();
  const { runAction } = useActionRunner();
  const undoVisit = useUndoVisitMutation();
  const { visit, shop, lines, totals, paidAmount, receivableBalance } = summary;

  async function confirmAndUndo(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('visits.undo.title'),
      message: t('visits.undo.message'),
      confirmLabel: t('common.undo'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await undoVisit.mutateAsync(visit.id);
    notifySaved(t('visits.undo.done'));
    navigateBack();
  }

  return (
    <Screen
      leading="back"
      title={shop.name}
      subtitle={t('visits.visitOn', { date: formatDate(visit.date, 'longWithYear') })}
      footer={<Button label={t('common.done')} onPress={navigateBack} />}
    >
      <VisitLineList
        lines={lines}
        salesSource={shop.salesSource}
        header={
          <>
            <VisitTotalsCard totals={totals} salesSource={shop.salesSource} />
            <RowGroup>
              {paidAmount > 0 && (
                <ValueRow
                  label={t('visits.totals.paid')}
                  value={formatMoney(paidAmount)}
                  valueColor="success"
                />
              )}
              <ValueRow
                label={t(receivableBalance < 0 ? 'visits.totals.creditToday' : 'visits.totals.owedToday')}
                value={formatMoney(Math.abs(receivableBalance))}
              />
            </RowGroup>
          </>
        }
        footer={
          visit.isLatest ? (
            <Button
              label={t('visits.undo.open')}
              icon="arrow-undo-outline"
              variant="dangerSecondary"
              onPress={() => runAction(confirmAndUndo)}
            />
          ) : (
            <Text variant="caption" color="secondaryText" align="center">
              {t('visits.undo.onlyLatest')}
            </Text>
          )
        }
      />
    </Screen>
  );
}
