import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/ui/date-field';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { ValueRow } from '@/components/ui/value-row';
import { useFormatter, useToday } from '@/context/settings-context';
import { FIELDS_BY_KIND, isMapped } from '@/lib/import/columns/fields';
import { getMappedHeader, listIgnoredHeaders } from '@/lib/import/columns/layout';
import { translateField } from '@/lib/import/messages';
import { joinParts } from '@/lib/text';

import { SEPARATOR_NAMES } from './answer-sheet';
import { usePreview } from './preview-context';

export function ColumnsSection() {
  const { t } = useTranslation();
  const { plan, file, openPage } = usePreview();
  const { layout } = plan;
  const ignoredHeaders = listIgnoredHeaders(layout);
  return (
    <Section
      title={joinParts([t('import.pages.columns'), layout.format?.vendor])}
      action={{ label: t('import.actions.change'), onPress: () => openPage({ name: 'columns' }) }}
    >
      <RowGroup>
        {file.sheets.length > 1 && (
          <ValueRow label={t('import.mapping.sheet')} value={file.sheets[layout.sheetIndex]?.name ?? ''} />
        )}
        {FIELDS_BY_KIND[plan.kind].map((field) => {
          const header = getMappedHeader(layout, field);
          return header !== null && <ValueRow key={field} label={translateField(field, t)} value={header} />;
        })}
      </RowGroup>
      {ignoredHeaders.length > 0 && (
        <Text variant="caption" color="secondaryText" numberOfLines={3}>
          {t('import.mapping.ignored', { headers: ignoredHeaders.join(', ') })}
        </Text>
      )}
    </Section>
  );
}

/** Says how the cells are read, wherever that is settled, and lets the seller change it. */
export function ReadingSection() {
  const { t } = useTranslation();
  const today = useToday();
  const { formatDateRange } = useFormatter();
  const { plan, answers, applyAnswers, openSheet, openPage } = usePreview();
  const { dateOrder, decimalSeparator, amountType } = plan.cellFormat;
  const hasAmounts = plan.kind === 'sales' && isMapped(plan.layout.mapping, 'amount');
  const settledItemCount = plan.unmatchedItems.filter(
    (item) => item.isSkipped || item.recordId !== null,
  ).length;

  const values = {
    amountType: hasAmounts ? t(`import.amountTypes.${amountType}.title`) : null,
    dateOrder: dateOrder && t(`import.dateOrders.${dateOrder}`),
    decimalSeparator: decimalSeparator && t(`import.separators.${SEPARATOR_NAMES[decimalSeparator]}.title`),
  };
  const rows = [
    ...(['amountType', 'dateOrder', 'decimalSeparator'] as const)
      .filter((name) => !plan.questions.some((question) => question.type === name))
      .map((name) => ({
        title: t(`import.reading.${name}`),
        subtitle: values[name],
        onPress: () => openSheet({ name }),
      })),
    {
      title: t('common.period.label'),
      subtitle: answers.period && formatDateRange(answers.period),
      onPress: () => applyAnswers({ period: undefined }),
    },
    {
      title: t('import.pages.items'),
      subtitle: settledItemCount > 0 ? t('import.items.settled', { count: settledItemCount }) : null,
      onPress: () => openPage({ name: 'items' }),
    },
  ].filter((row) => row.subtitle);

  return (
    <>
      {plan.kind === 'opening-stock' && (
        <DateField
          label={t('import.reading.openingDate')}
          value={answers.openingDate ?? today}
          onChange={(openingDate) => applyAnswers({ openingDate })}
        />
      )}
      {rows.length > 0 && (
        <Section title={t('import.reading.title')}>
          <RowGroup>
            {rows.map(({ title, subtitle, onPress }) => (
              <ListRow
                key={title}
                title={title}
                subtitle={subtitle ?? undefined}
                hasChevron
                onPress={onPress}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
