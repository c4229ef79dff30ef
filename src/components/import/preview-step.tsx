import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/screen';
import type { Catalog } from '@/db/screens/movement-form';
import { useConfirm } from '@/hooks/use-confirm';
import type { ImportFlow, ImportPreview } from '@/hooks/use-import-flow';
import { joinParts } from '@/lib/text';

import { AnswerSheet } from './answer-sheet';
import { CommitAction } from './commit-action';
import { FlowFooter } from './flow-footer';
import { type AnswerSheetRequest, PreviewContext, type PreviewPage } from './preview-context';
import { PreviewOverview } from './preview-overview';
import { PageActions, PageContent } from './preview-pages';

/** A smaller file is planned and imported at once. */
const MIN_ROWS_FOR_PROGRESS = 1000;

interface PreviewStepProps {
  flow: ImportFlow;
  catalog: Catalog;
  preview: ImportPreview;
}

export function PreviewStep({ flow, catalog, preview }: PreviewStepProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const [page, setPage] = useState<PreviewPage | null>(null);
  const [sheetRequest, setSheetRequest] = useState<AnswerSheetRequest | null>(null);
  const { plan, fileName } = preview;
  const { file, answers } = preview.request;
  const { applyAnswers } = flow;

  // The seller may come back from adding a product or from buying Premium.
  const refreshPlan = useEffectEvent(() => applyAnswers({}));
  useEffect(() => navigation.addListener('focus', () => refreshPlan()), [navigation]);

  async function leavePageOrStep(): Promise<void> {
    if (page) return setPage(null);
    const hasManualAnswers = [answers.productMatches, answers.shopMatches, answers.columns].some(Boolean);
    const mayLeave =
      !hasManualAnswers ||
      (await confirm({
        title: t('import.leave.title'),
        message: t('import.leave.message'),
        confirmLabel: t('common.discard.confirm'),
        dismissLabel: t('common.discard.cancel'),
        isDestructive: true,
      }));
    if (mayLeave) flow.restartFlow();
  }
  usePreventRemove(true, leavePageOrStep);

  function getTitle(): string {
    if (!page) return t('import.previewTitle');
    return page.name === 'skippedRows'
      ? t(`import.skipReasons.${page.reason}`)
      : t(`import.pages.${page.name}`);
  }

  const rowCount = file.sheets[plan.layout.sheetIndex]?.rows.length ?? 0;
  const shopName = catalog.shops.find((shop) => shop.id === plan.shopId)?.name;
  return (
    <PreviewContext
      value={{ plan, file, answers, catalog, applyAnswers, openPage: setPage, openSheet: setSheetRequest }}
    >
      <Screen
        title={getTitle()}
        subtitle={joinParts([shopName, fileName])}
        leading="back"
        onLeadingPress={leavePageOrStep}
        footer={
          <FlowFooter flow={flow} showsProgress={rowCount >= MIN_ROWS_FOR_PROGRESS}>
            {page ? (
              <PageActions page={page} onClose={() => setPage(null)} />
            ) : (
              <CommitAction isCommitting={flow.isCommitting} onCommit={flow.commitPreview} />
            )}
          </FlowFooter>
        }
      >
        {page ? <PageContent page={page} /> : <PreviewOverview />}
        {sheetRequest && <AnswerSheet request={sheetRequest} onClose={() => setSheetRequest(null)} />}
      </Screen>
    </PreviewContext>
  );
}
