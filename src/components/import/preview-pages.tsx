import { useTranslation } from 'react-i18next';

import { MOVEMENT_APPEARANCE } from '@/components/movements/movement-appearance';
import { Button } from '@/components/ui/button';
import { GroupedList } from '@/components/ui/grouped-list';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import type { ImportAnswers } from '@/lib/import/answers';
import { serializeStockKey } from '@/lib/model';

import { AdditionList } from './addition-lists';
import { ColumnMapper } from './column-mapper';
import { ComparisonList } from './comparison';
import { type PreviewPage, usePreview } from './preview-context';
import { ItemRow } from './question-row';
import { SkippedRowList } from './skipped-rows';

function ItemList() {
  const { unmatchedItems } = usePreview().plan;
  return (
    <GroupedList
      items={unmatchedItems}
      getKey={(item) => item.key}
      renderRow={(item) => <ItemRow item={item} />}
    />
  );
}

function MissingStockList() {
  const { t } = useTranslation();
  return (
    <GroupedList
      items={usePreview().plan.missingStock}
      getKey={(stock) => serializeStockKey(stock)}
      header={<Notice kind="info" message={t('import.missingStock.explanation')} />}
      renderRow={({ productName, shopName, quantity }) => (
        <ListRow
          leading={<IconTile {...MOVEMENT_APPEARANCE[shopName === null ? 'adjust' : 'restock']} />}
          title={productName}
          subtitle={
            shopName === null
              ? t('import.missingStock.onHand')
              : t('import.missingStock.delivery', { shop: shopName })
          }
          value={t('common.units', { count: quantity })}
        />
      )}
    />
  );
}

export function PageContent({ page }: { page: PreviewPage }) {
  switch (page.name) {
    case 'columns':
      return <ColumnMapper />;
    case 'items':
      return <ItemList />;
    case 'comparison':
      return <ComparisonList />;
    case 'missingStock':
      return <MissingStockList />;
    case 'additions':
      return <AdditionList />;
    case 'skippedRows':
      return <SkippedRowList reason={page.reason} />;
  }
}

/** The answer to the page's open question, or else Done. */
export function PageActions({ page, onClose }: { page: PreviewPage; onClose(): void }) {
  const { t } = useTranslation();
  const { plan, applyAnswers } = usePreview();

  function findAnswer(): { label: string; changes: ImportAnswers } | undefined {
    const invalidRows = plan.questions.find((question) => question.type === 'invalidRows')?.rows;
    if (page.name === 'skippedRows' && page.reason === 'invalid' && invalidRows) {
      return {
        label: t('import.actions.skipRows', { count: invalidRows.length }),
        changes: { skipInvalid: true },
      };
    }
    if (page.name === 'items' && plan.questions.some((question) => question.type === 'unmatched')) {
      return { label: t('import.actions.skipUnmatched'), changes: { skipUnmatched: true } };
    }
    if (page.name === 'missingStock')
      return { label: t('import.actions.addMissingStock'), changes: { addMissingStock: true } };
    return undefined;
  }

  const answer = findAnswer();
  function closePage(): void {
    if (answer) applyAnswers(answer.changes);
    onClose();
  }
  return <Button label={answer?.label ?? t('common.done')} onPress={closePage} />;
}
