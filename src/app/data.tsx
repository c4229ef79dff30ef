import { useTranslation } from 'react-i18next';

import { BackupSection } from '@/components/backup/backup-section';
import { RestorePreview } from '@/components/backup/restore-preview';
import { RestoreSection } from '@/components/backup/restore-section';
import { SpreadsheetRow } from '@/components/files/spreadsheet-row';
import { QueryFallbackScreen } from '@/components/ui/query-fallback';
import { RowGroup } from '@/components/ui/row-group';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Section } from '@/components/ui/section';
import { hasRecords } from '@/db/backup/table-info';
import { useRestore, useStoredDataQuery } from '@/hooks/use-backup';

export default function DataScreen() {
  const { t } = useTranslation();
  const query = useStoredDataQuery();
  const restoreFlow = useRestore();
  const header = { title: t('backup.title'), subtitle: t('backup.subtitle'), leading: 'back' as const };

  if (!query.isSuccess) return <QueryFallbackScreen query={query} {...header} />;
  const { rowCounts, preRestoreBackup } = query.data;
  if (restoreFlow.preview) {
    return <RestorePreview flow={restoreFlow} preview={restoreFlow.preview} currentRowCounts={rowCounts} />;
  }

  return (
    <Screen {...header}>
      <ScrollContent>
        <BackupSection hasRecords={hasRecords(rowCounts)} />
        <RestoreSection flow={restoreFlow} preRestoreBackup={preRestoreBackup} />
        <Section title={t('backup.spreadsheets.title')}>
          <RowGroup>
            <SpreadsheetRow screen="import" />
            <SpreadsheetRow screen="export" />
          </RowGroup>
        </Section>
      </ScrollContent>
    </Screen>
  );
}
