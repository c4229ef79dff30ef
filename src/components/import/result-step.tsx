import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { useFormatter } from '@/context/settings-context';
import type { ImportResult } from '@/db/import/commit-import';
import { navigateBack } from '@/hooks/navigation';
import { useAnnouncement } from '@/hooks/use-accessibility';
import { useActionRunner } from '@/hooks/use-action-runner';
import { useConfirm } from '@/hooks/use-confirm';
import {
  type ImportPreview,
  useMarkImportPaidMutation,
  useUndoImportMutation,
} from '@/hooks/use-import-flow';
import { useNotifySaved } from '@/hooks/use-notify-saved';
import { sumBy } from '@/lib/collections';

import { PlanSummary } from './plan-summary';
import { QuestionCard } from './question-cards';

function PaymentOffer({ result }: { result: ImportResult }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { runAction, isRunning } = useActionRunner();
  const mutation = useMarkImportPaidMutation(t('import.result.paymentNote'));
  const amount = formatMoney(sumBy(result.importedBalances, (balance) => balance.amount));
  if (mutation.isSuccess)
    return <Notice kind="success" message={t('import.result.markedPaid', { amount })} />;
  return (
    <QuestionCard
      icon="cash-outline"
      tone="green"
      title={t('import.result.paidQuestion')}
      message={t('import.result.paidHint', { amount })}
    >
      <Button
        label={t('import.result.markPaid')}
        variant="secondary"
        isLoading={isRunning}
        onPress={() => runAction(() => mutation.mutateAsync(result))}
      />
    </QuestionCard>
  );
}

interface ResultStepProps {
  preview: ImportPreview;
  result: ImportResult;
  onUndone(): void;
  onImportAnother(): void;
}

export function ResultStep({
  preview: { plan, fileName },
  result,
  onUndone,
  onImportAnother,
}: ResultStepProps) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const notifySaved = useNotifySaved();
  const { runAction } = useActionRunner();
  const undoMutation = useUndoImportMutation();
  const count = plan.readyRowCount;
  const title = count > 0 ? t(`import.kinds.${plan.kind}.done`, { count }) : t('import.result.compared');
  const hasUpdates = plan.shops.updates.length + plan.products.updates.length > 0;
  const canUndo = result.batchId !== null || result.addedShopIds.length + result.addedProductIds.length > 0;
  useAnnouncement(title);

  async function confirmUndo(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('import.result.undoTitle'),
      message: t(hasUpdates ? 'import.result.undoMessageWithUpdates' : 'import.result.undoMessage'),
      confirmLabel: t('common.undo'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await undoMutation.mutateAsync(result);
    notifySaved(t('common.undone'));
    onUndone();
  }

  const undoButton = {
    label: t('import.result.undo'),
    icon: 'arrow-undo',
    variant: 'plain',
    isLoading: undoMutation.isPending,
    onPress: () => runAction(confirmUndo),
  } as const;
  const restartButton = {
    label: t('import.result.importAnother'),
    variant: 'secondary',
    onPress: onImportAnother,
  } as const;
  const skippedCount = plan.skippedRows.length;
  return (
    <Screen
      title={t('import.title')}
      subtitle={fileName}
      leading="close"
      footer={<Button label={t('common.done')} onPress={navigateBack} />}
    >
      <ScrollContent>
        <EmptyState
          icon="checkmark"
          tone="green"
          title={title}
          message={skippedCount > 0 ? t('import.result.skipped', { count: skippedCount }) : undefined}
        />
        {count > 0 && <PlanSummary plan={plan} />}
        {result.importedBalances.length > 0 && <PaymentOffer result={result} />}
        <ButtonRow buttons={canUndo ? [undoButton, restartButton] : [restartButton]} />
      </ScrollContent>
    </Screen>
  );
}
