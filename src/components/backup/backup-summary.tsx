import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { useAppearance } from '@/context/appearance-context';
import type { RowCounts } from '@/db/backup/table-info';
import type { RestorePreviewData } from '@/hooks/use-restore-flow';
import { toLocalDate } from '@/lib/dates';
import { formatDate, getDateLocale } from '@/lib/format-date';
import { formatInteger, formatMoney } from '@/lib/format-number';
import type { Currency } from '@/lib/settings';
import { joinParts } from '@/lib/text';

const COUNTED_TABLES = ['shops', 'products', 'movements', 'payments'] as const;

interface BackupSummaryProps {
  preview: RestorePreviewData;
  /** Absent when the phone's database cannot be read. */
  current?: { rowCounts: RowCounts; currency: Currency };
}

interface ComparisonRowProps {
  label: string;
  currentValue: string | undefined;
  backupValue: string;
  isDecrease?: boolean;
}

function formatCurrencyExample(currency: Currency): string {
  return formatMoney(10 ** currency.currencyDecimals, currency);
}

function ComparisonRow({ label, currentValue, backupValue, isDecrease }: ComparisonRowProps) {
  const { t } = useTranslation();
  const currentText = currentValue && `${t('backup.preview.onPhone')} ${currentValue}`;
  const spokenText = joinParts([label, currentText, `${t('backup.preview.inBackup')} ${backupValue}`], ', ');
  return (
    <View style={styles.row} accessible aria-label={spokenText}>
      <Text isCompact style={styles.label}>
        {label}
      </Text>
      {currentValue !== undefined && (
        <Text isCompact color="secondaryText" isTabular style={styles.value}>
          {currentValue}
        </Text>
      )}
      <Text isCompact variant="strong" color={isDecrease ? 'warning' : 'text'} isTabular style={styles.value}>
        {backupValue}
      </Text>
    </View>
  );
}

/** When a backup was made and what it holds, beside what is on the phone. */
export function BackupSummary({ preview: { backup, fileName }, current }: BackupSummaryProps) {
  const { t } = useTranslation();
  const { language, deviceLocale } = useAppearance();
  const createdAt = new Date(backup.createdAt);
  const date = formatDate(
    toLocalDate(createdAt),
    'longWithYear',
    getDateLocale(language, deviceLocale.regionCode),
  );

  return (
    <>
      <RowGroup>
        <ListRow
          title={t('backup.preview.createdAt', { date, time: dayjs(createdAt).format('HH:mm') })}
          subtitle={fileName ?? t('backup.preRestore.description')}
          leading={<IconTile icon="archive" />}
        />
      </RowGroup>
      <RowGroup>
        {current && (
          <View style={styles.row} aria-hidden>
            <View style={styles.label} />
            <Text isCompact variant="label" color="secondaryText" style={styles.value}>
              {t('backup.preview.onPhone')}
            </Text>
            <Text isCompact variant="label" color="secondaryText" style={styles.value}>
              {t('backup.preview.inBackup')}
            </Text>
          </View>
        )}
        {COUNTED_TABLES.map((table) => (
          <ComparisonRow
            key={table}
            label={t(`export.dataSets.${table}.title`)}
            currentValue={current && formatInteger(current.rowCounts[table])}
            backupValue={formatInteger(backup.tables[table].rowCount)}
            isDecrease={current && backup.tables[table].rowCount < current.rowCounts[table]}
          />
        ))}
        <ComparisonRow
          label={t('backup.preview.currency')}
          currentValue={current && formatCurrencyExample(current.currency)}
          backupValue={formatCurrencyExample(backup.settings)}
        />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: { padding: SPACING.md, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flex: 1.3 },
  value: { flex: 1, textAlign: 'right' },
});
