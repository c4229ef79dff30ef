import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useStartupRestore } from '@/hooks/use-backup';

import { BackupSummary } from './backup-summary';
import { RestoreAction } from './restore-action';

/** Restores a backup when the database cannot be opened. Its children, the other ways out, hide while it works. */
export function StartupRestore({ onRestored, children }: PropsWithChildren<{ onRestored(): void }>) {
  const { t } = useTranslation();
  const flow = useStartupRestore(onRestored);
  const isIdle = flow.progress === null;

  if (!flow.preview) {
    return (
      <>
        {isIdle && children}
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
  return (
    <>
      <BackupSummary preview={flow.preview} />
      <Notice kind="warning" message={t('backup.startup.warning')} />
      <RestoreAction flow={flow} label={t('backup.preview.restore')} onPress={flow.confirmRestore} />
      {isIdle && <Button label={t('common.cancel')} variant="plain" onPress={flow.closePreview} />}
    </>
  );
}
