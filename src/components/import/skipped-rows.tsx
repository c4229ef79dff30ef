import { useTranslation } from 'react-i18next';

import { GroupedList } from '@/components/ui/grouped-list';
import type { IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import type { Tone } from '@/constants/theme';
import { useSettings } from '@/context/settings-context';
import { groupBy } from '@/lib/collections';
import { formatInteger } from '@/lib/format-number';
import { isFilledCell } from '@/lib/import/files/sheet';
import { translateRowProblem } from '@/lib/import/messages';
import type { SkippedRow, SkipReason } from '@/lib/import/plan';

import { usePreview } from './preview-context';

const MAX_LISTED_ROW_NUMBERS = 5;

const REASON_APPEARANCE: Partial<Record<SkipReason, { icon: IconName; tone: Tone }>> = {
  duplicate: { icon: 'copy-outline', tone: 'blue' },
  repeated: { icon: 'copy-outline', tone: 'blue' },
  alreadyRecorded: { icon: 'checkmark-done', tone: 'blue' },
  alreadyStocked: { icon: 'checkmark-done', tone: 'blue' },
  exists: { icon: 'checkmark-done', tone: 'blue' },
  unmatched: { icon: 'help', tone: 'neutral' },
  invalid: { icon: 'alert', tone: 'red' },
  overLimit: { icon: 'lock-closed-outline', tone: 'amber' },
};
const DEFAULT_APPEARANCE = { icon: 'close', tone: 'violet' } as const;

export function useRowNumberFormatter(): (rowNumbers: readonly number[]) => string {
  const { t } = useTranslation();
  return (rowNumbers) => {
    const rows = rowNumbers.slice(0, MAX_LISTED_ROW_NUMBERS).join(', ');
    const count = rowNumbers.length;
    return t('import.rowNumbers', { count, rows: count > MAX_LISTED_ROW_NUMBERS ? `${rows}…` : rows });
  };
}

export function SkippedSection({ rows }: { rows: readonly SkippedRow[] }) {
  const { t } = useTranslation();
  const { openPage } = usePreview();
  const formatRowNumbers = useRowNumberFormatter();
  if (rows.length === 0) return null;
  return (
    <Section title={t('import.skipped')}>
      <RowGroup>
        {[...groupBy(rows, (row) => row.reason)].map(([reason, reasonRows]) => (
          <ListRow
            key={reason}
            title={t(`import.skipReasons.${reason}`)}
            subtitle={formatRowNumbers(reasonRows.map((row) => row.rowNumber))}
            value={formatInteger(reasonRows.length)}
            leading={<IconTile {...(REASON_APPEARANCE[reason] ?? DEFAULT_APPEARANCE)} />}
            hasChevron
            onPress={() => openPage({ name: 'skippedRows', reason })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

/** Lists each row with its problem or, if it has none, with the cells that the import reads. */
export function SkippedRowList({ reason }: { reason: SkipReason }) {
  const { t } = useTranslation();
  const currency = useSettings();
  const formatRowNumbers = useRowNumberFormatter();
  const { plan, file } = usePreview();
  const sheetRows = file.sheets[plan.layout.sheetIndex]?.rows ?? [];
  const mappedIndexes = Object.values(plan.layout.mapping).flat();

  function formatCells(rowNumber: number): string {
    const cells = sheetRows[rowNumber - 1] ?? [];
    const mappedCells = cells.filter((cell, index) => isFilledCell(cell) && mappedIndexes.includes(index));
    return (mappedCells.length > 0 ? mappedCells : cells.filter(isFilledCell)).join(' · ');
  }

  return (
    <GroupedList
      items={plan.skippedRows.filter((row) => row.reason === reason)}
      getKey={(row) => String(row.rowNumber)}
      renderRow={({ rowNumber, problem }) => (
        <ListRow
          title={formatRowNumbers([rowNumber])}
          subtitle={problem ? translateRowProblem(problem, t, currency) : formatCells(rowNumber)}
        />
      )}
    />
  );
}
