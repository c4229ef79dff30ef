import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Select } from '@/components/ui/select';
import { type Field, FIELDS_BY_KIND } from '@/lib/import/columns/fields';
import { getColumnName } from '@/lib/import/columns/layout';
import { type Cell, isFilledCell } from '@/lib/import/files/sheet';
import { HEADER_SEARCH_ROWS } from '@/lib/import/limits';
import { translateField } from '@/lib/import/messages';

import { usePreview } from './preview-context';

const NONE = '-1';
const SAMPLE_CELL_COUNT = 3;
const SAMPLE_CELL_LENGTH = 24;

function formatSample(cells: readonly (Cell | undefined)[]): string {
  return [...new Set(cells.filter(isFilledCell))]
    .slice(0, SAMPLE_CELL_COUNT)
    .map((cell) => Array.from(String(cell).replace(/\s+/g, ' ')).slice(0, SAMPLE_CELL_LENGTH).join(''))
    .join(' · ');
}

export function ColumnMapper() {
  const { t } = useTranslation();
  const { plan, file, answers, applyAnswers } = usePreview();
  const { layout } = plan;
  const rows = file.sheets[layout.sheetIndex]?.rows ?? [];
  const sampleRows = rows.slice(layout.headerRowIndex + 1, layout.headerRowIndex + 1 + HEADER_SEARCH_ROWS);

  const headerRowOptions = rows
    .slice(0, Math.max(HEADER_SEARCH_ROWS, layout.headerRowIndex + 1))
    .map((row, index) => ({
      value: String(index),
      label: t('import.rowNumbers', { count: 1, rows: index + 1 }),
      description: formatSample(row),
    }))
    .filter((option) => option.description !== '');
  const columnOptions = layout.headers.map((_, index) => ({
    value: String(index),
    label: getColumnName(layout, index),
    description: formatSample(sampleRows.map((row) => row[index])),
  }));

  function mapField(field: Field, value: string): void {
    const columns = { ...answers.columns, [field]: value === NONE ? [] : [Number(value)] };
    // The seller's answer about the previous amount column does not describe the new one.
    applyAnswers({ columns, ...(field === 'amount' && { amountType: undefined }) });
  }

  const resetAnswers = {
    columns: undefined,
    amountType: undefined,
    dateOrder: undefined,
    decimalSeparator: undefined,
  };
  return (
    <ScrollContent>
      <Card>
        {file.sheets.length > 1 && (
          <Select
            label={t('import.mapping.sheet')}
            options={file.sheets.map((sheet, index) => ({ value: String(index), label: sheet.name ?? '' }))}
            value={String(layout.sheetIndex)}
            onChange={(value) =>
              applyAnswers({ ...resetAnswers, headerRowIndex: undefined, sheetIndex: Number(value) })
            }
          />
        )}
        <Select
          label={t('import.mapping.headerRow')}
          options={[{ value: NONE, label: t('import.mapping.noHeaderRow') }, ...headerRowOptions]}
          value={String(layout.headerRowIndex)}
          onChange={(value) => applyAnswers({ ...resetAnswers, headerRowIndex: Number(value) })}
        />
      </Card>
      <Card>
        {FIELDS_BY_KIND[plan.kind].map((field) => {
          const isAsked = plan.questions.some(
            (question) => question.type === 'column' && question.field === field,
          );
          return (
            <Select
              key={field}
              label={translateField(field, t)}
              placeholder={t('import.mapping.chooseColumn')}
              error={isAsked ? t('import.mapping.columnNeeded') : undefined}
              options={[{ value: NONE, label: t('import.mapping.notInFile') }, ...columnOptions]}
              value={isAsked ? null : String(layout.mapping[field]?.[0] ?? NONE)}
              onChange={(value) => mapField(field, value)}
            />
          );
        })}
      </Card>
    </ScrollContent>
  );
}
