import { useTranslation } from 'react-i18next';

import type { Option } from '@/components/ui/option-row';
import { OptionSheet } from '@/components/ui/option-sheet';
import { MAX_CURRENCY_DECIMALS } from '@/constants/limits';
import { useFormatter } from '@/context/settings-context';
import { type DecimalSeparator, formatScaledDecimal } from '@/lib/decimal';
import { AMOUNT_TYPES, DATE_ORDERS } from '@/lib/import/answers';
import { parseDateCell } from '@/lib/import/cells/dates';
import { parseNumberCell } from '@/lib/import/cells/numbers';
import { getMappedHeader } from '@/lib/import/columns/layout';

import { MatchSheet } from './match-sheet';
import { type AnswerSheetRequest, usePreview } from './preview-context';

export const SEPARATOR_NAMES = { '.': 'point', ',': 'comma' } as const;

/** Shows the number that `example` is under `separator`, with no grouping that could be misread in turn. */
function describeReading(example: string, separator: DecimalSeparator): string | null {
  const result = parseNumberCell(example, 'amount', MAX_CURRENCY_DECIMALS, separator);
  return result.ok
    ? `${example} → ${Number(formatScaledDecimal(result.value, MAX_CURRENCY_DECIMALS))}`
    : null;
}

export function AnswerSheet({ request, onClose }: { request: AnswerSheetRequest; onClose(): void }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { plan, applyAnswers } = usePreview();
  if (request.name === 'match') return <MatchSheet item={request.item} onClose={onClose} />;

  const { name } = request;
  const dateQuestion = plan.questions.find((question) => question.type === 'dateOrder');

  const separatorQuestion = plan.questions.find((question) => question.type === 'decimalSeparator');

  function listOptions(): Option<string>[] {
    switch (name) {
      case 'dateOrder':
        return (dateQuestion?.orders ?? DATE_ORDERS).map((value) => {
          const date = dateQuestion && parseDateCell(dateQuestion.example, value);
          const description = date
            ? `${dateQuestion.example} → ${formatDate(date, 'longWithYear')}`
            : undefined;
          return { value, label: t(`import.dateOrders.${value}`), description };
        });
      case 'decimalSeparator':
        return (['.', ','] as const).map((value) => ({
          value,
          label: t(`import.separators.${SEPARATOR_NAMES[value]}.title`),
          description:
            describeReading(separatorQuestion?.example ?? '', value) ??
            t(`import.separators.${SEPARATOR_NAMES[value]}.description`),
        }));
      case 'amountType':
        return AMOUNT_TYPES.map((value) => ({
          value,
          label: t(`import.amountTypes.${value}.title`),
          description: t(`import.amountTypes.${value}.description`),
        }));
    }
  }

  const selectedValue = plan.cellFormat[name];
  return (
    <OptionSheet
      title={
        name === 'amountType'
          ? t('import.questions.amountType', { header: getMappedHeader(plan.layout, 'amount') })
          : t(`import.reading.${name}`)
      }
      role="radio"
      options={listOptions()}
      selectedValues={selectedValue === null ? [] : [selectedValue]}
      onPressOption={(value) => {
        onClose();
        applyAnswers({ [name]: value });
      }}
      onClose={onClose}
    />
  );
}
