import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useAndroidBackButton } from '@/hooks/use-android-back-button';
import { useStartupRestore } from '@/hooks/use-backup';
import type { RestoreFlow, RestorePreviewData } from '@/hooks/use-restore-flow';

import { BackupSummary } from './backup-summary';
import { RestoreAction } from './restore-action';

function StartupRestorePreview({ flow, preview }: { flow: RestoreFlow; preview: RestorePreviewData }) {
  const { t } = useTranslation();
  useAndroidBackButton(flow.closePreview);

  return (
    <>
      <BackupSummary preview={preview} />
      <Notice kind="warning" message={t('backup.startup.warning')} />
      <RestoreAction flow={flow} label={t('backup.preview.restore')} onPress={flow.confirmRestore} />
      {flow.progress === null && (
        <Button label={t('common.cancel')} variant="plain" onPress={flow.closePreview} />
      )}
    </>
  );
}

/** Restores a backup when the database cannot be opened. Its children, the other ways out, hide while it works. */
export function StartupRestore({ onRestored, children }: PropsWithChildren<{ onRestored(): void }>) {
  const { t } = useTranslation();
  const flow = useStartupRestore(onRestored);

  if (flow.preview) return <StartupRestorePreview flow={flow} preview={flow.preview} />;
  return (
    <>
      {flow.progress === null && children}
      <RestoreAction
        flow={flow}
        label={t('backup.startup.action')}
        icon="folder-open-outline"
        variant="secondary"
        onPress={flow.chooseFile}
      />
    </>
  );
}
