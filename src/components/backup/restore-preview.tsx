import { usePreventRemove } from 'expo-router/react-navigation';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { useSettings } from '@/context/settings-context';
import { isRestorable } from '@/db/backup/restore-backup';
import { hasRecords, type RowCounts } from '@/db/backup/table-info';
import type { RestoreFlow, RestorePreviewData } from '@/hooks/use-restore-flow';

import { BackupSummary } from './backup-summary';
import { RestoreAction } from './restore-action';

interface RestorePreviewProps {
  flow: RestoreFlow;
  preview: RestorePreviewData;
  currentRowCounts: RowCounts;
}

/** The second step of the Data screen. The back key and gesture return to the first. */
export function RestorePreview({ flow, preview, currentRowCounts }: RestorePreviewProps) {
  const { t } = useTranslation();
  const settings = useSettings();
  const replacesRecords = hasRecords(currentRowCounts);
  const canRestore = isRestorable(preview.backup, currentRowCounts);
  usePreventRemove(true, flow.closePreview);

  const footer = (
    <RestoreAction
      flow={flow}
      label={t(replacesRecords ? 'backup.preview.replace' : 'backup.preview.restore')}
      variant={replacesRecords ? 'danger' : 'primary'}
      isDisabled={!canRestore}
      onPress={flow.confirmRestore}
    />
  );

  return (
    <Screen
      title={t('backup.preview.title')}
      leading="back"
      onLeadingPress={flow.closePreview}
      footer={footer}
    >
      <ScrollContent>
        {!canRestore && <Notice kind="error" message={t('backup.errors.emptyBackup')} />}
        {canRestore && replacesRecords && <Notice kind="warning" message={t('backup.preview.warning')} />}
        <BackupSummary preview={preview} current={{ rowCounts: currentRowCounts, currency: settings }} />
      </ScrollContent>
    </Screen>
  );
}
