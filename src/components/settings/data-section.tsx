import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { SpreadsheetRow } from '@/components/files/spreadsheet-row';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { useFormatter, useSettings } from '@/context/settings-context';
import { toLocalDate } from '@/lib/dates';

import { SettingsRow } from './settings-row';

export function DataSection() {
  const { t } = useTranslation();
  const { lastBackupAt } = useSettings();
  const { formatRelativeDay } = useFormatter();
  const backupStatus =
    lastBackupAt === null
      ? t('backup.create.noBackup')
      : t('backup.create.lastBackup', { date: formatRelativeDay(toLocalDate(new Date(lastBackupAt))) });

  return (
    <Section title={t('settings.sections.data')}>
      <RowGroup>
        <SpreadsheetRow screen="import" />
        <SpreadsheetRow screen="export" />

        <SettingsRow
          icon="archive-outline"
          tone="amber"
          title={t('backup.title')}
          subtitle={backupStatus}
          hasChevron
          onPress={() => router.navigate('/data')}
        />
        <SettingsRow
          icon="trash-outline"
          tone="red"
          title={t('settings.erase.title')}
          titleColor="danger"
          hasChevron
          onPress={() => router.navigate('/settings/erase')}
        />
      </RowGroup>
    </Section>
  );
}
