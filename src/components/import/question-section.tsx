import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { useFormatter } from '@/context/settings-context';
import { sumBy } from '@/lib/collections';
import { parseDateCell } from '@/lib/import/cells/dates';
import { getMappedHeader } from '@/lib/import/columns/layout';
import { translateField } from '@/lib/import/messages';
import type { ImportQuestion } from '@/lib/import/plan';
import { joinParts } from '@/lib/text';

import { FreeLimitCard, PeriodCard } from './question-cards';
import { usePreview } from './preview-context';
import { ItemRow, QuestionRow } from './question-row';
import { useRowNumberFormatter } from './skipped-rows';

const MAX_LISTED_ITEMS = 4;

type RowQuestion = Exclude<ImportQuestion, { type: 'period' | 'freeLimit' | 'unmatched' }>;

function isRowQuestion(question: ImportQuestion): question is RowQuestion {
  return question.type !== 'period' && question.type !== 'freeLimit' && question.type !== 'unmatched';
}

function FormatQuestionRow({ question }: { question: RowQuestion }) {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const formatRowNumbers = useRowNumberFormatter();
  const { plan, openPage, openSheet, applyAnswers } = usePreview();

  switch (question.type) {
    case 'column':
      return (
        <QuestionRow
          icon="grid-outline"
          title={t('import.questions.column', { field: translateField(question.field, t) })}
          subtitle={t(
            plan.layout.ambiguousFields.includes(question.field)
              ? 'import.questions.columnAmbiguous'
              : 'import.questions.columnUnknown',
          )}
          actionLabel={t('import.actions.choose')}
          onPress={() => openPage({ name: 'columns' })}
        />
      );
    case 'dateOrder': {
      const dates = question.orders.map((order) => parseDateCell(question.example, order));
      return (
        <QuestionRow
          icon="calendar-outline"
          title={t('import.questions.dateOrder', { example: question.example })}
          subtitle={joinParts(
            dates.map((date) => date && formatDay(date, 'long')),
            t('import.or'),
          )}
          actionLabel={t('import.actions.choose')}
          onPress={() => openSheet({ name: 'dateOrder' })}
        />
      );
    }
    case 'decimalSeparator':
      return (
        <QuestionRow
          icon="calculator-outline"
          title={t('import.questions.decimalSeparator', { example: question.example })}
          subtitle={t('import.questions.decimalSeparatorHint')}
          actionLabel={t('import.actions.choose')}
          onPress={() => openSheet({ name: 'decimalSeparator' })}
        />
      );
    case 'amountType': {
      const header = getMappedHeader(plan.layout, 'amount');
      return (
        <QuestionRow
          icon="cash-outline"
          title={
            header === null ? t('import.questions.noAmounts') : t('import.questions.amountType', { header })
          }
          subtitle={
            header === null
              ? t('import.questions.noAmountsHint')
              : t('import.questions.amountTypeHint', {
                  reading: t(`import.amountTypes.${plan.cellFormat.amountType}.title`),
                })
          }
          actionLabel={t(header === null ? 'common.ok' : 'import.actions.confirm')}
          onPress={() =>
            header === null ? applyAnswers({ amountType: 'from-header' }) : openSheet({ name: 'amountType' })
          }
        />
      );
    }
    case 'invalidRows':
      return (
        <QuestionRow
          icon="alert"
          title={t('import.questions.invalidRows', { count: question.rows.length })}
          subtitle={formatRowNumbers(question.rows.map((row) => row.rowNumber))}
          actionLabel={t('import.actions.review')}
          onPress={() => openPage({ name: 'skippedRows', reason: 'invalid' })}
        />
      );
    case 'missingStock': {
      const shopShortages = question.missingStock.filter((stock) => stock.shopId !== null);
      const shortages = shopShortages.length > 0 ? shopShortages : question.missingStock;
      return (
        <QuestionRow
          icon="arrow-up"
          title={t(
            shopShortages.length > 0 ? 'import.questions.missingAtShop' : 'import.questions.missingOnHand',
          )}
          subtitle={t('import.questions.missingUnits', {
            count: sumBy(shortages, (stock) => stock.quantity),
          })}
          actionLabel={t('import.actions.review')}
          onPress={() => openPage({ name: 'missingStock' })}
        />
      );
    }
  }
}

export function QuestionSection() {
  const { t } = useTranslation();
  const { plan, openPage, applyAnswers } = usePreview();
  const { questions } = plan;
  if (questions.length === 0) return null;

  const items = questions.flatMap((question) => (question.type === 'unmatched' ? [question.item] : []));
  const rowQuestions = questions.filter(isRowQuestion);
  const limitQuestion = questions.find((question) => question.type === 'freeLimit');
  const skipAction = {
    label: t('import.actions.skipUnmatched'),
    onPress: () => applyAnswers({ skipUnmatched: true }),
  };
  return (
    <Section title={t('import.toFix')} action={items.length > 0 ? skipAction : undefined}>
      {questions.some((question) => question.type === 'period') && <PeriodCard />}
      {limitQuestion && <FreeLimitCard {...limitQuestion} />}
      {items.length + rowQuestions.length > 0 && (
        <RowGroup>
          {items.slice(0, MAX_LISTED_ITEMS).map((item) => (
            <ItemRow key={item.key} item={item} />
          ))}
          {items.length > MAX_LISTED_ITEMS && (
            <ListRow
              title={t('import.items.more', { count: items.length - MAX_LISTED_ITEMS })}
              titleColor="accent"
              hasChevron
              onPress={() => openPage({ name: 'items' })}
            />
          )}
          {rowQuestions.map((question) => (
            <FormatQuestionRow
              key={question.type === 'column' ? question.field : question.type}
              question={question}
            />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}
