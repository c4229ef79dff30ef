import { useTranslation } from 'react-i18next';

import { useAbandonDatabase } from '@/context/abandon-database-context';
import { useDatabase } from '@/context/database-context';
import { useServices } from '@/context/services-context';
import { countRows } from '@/db/backup/table-info';
import { markBackedUp, writeBackup } from '@/db/backup/write-backup';
import { isDamagedDatabaseError } from '@/lib/error-messages';
import type { IsoTimestamp } from '@/lib/model';
import { restoreIntoNewDatabase, restoreWithPreRestoreBackup } from '@/services/restore';

import { useConfirm } from './use-confirm';
import { useGetWriteContext } from './use-database-mutation';
import { useDatabaseQuery, useInvalidateQueries } from './use-database-query';
import { useNotifySaved } from './use-notify-saved';
import { useRestoreFlow } from './use-restore-flow';
import { useShareFile } from './use-share-file';

/** A damaged database can open and still fail later. Only the startup error can restore over it. */
function useRethrowCheckingDamage(): (error: unknown) => never {
  const abandonDatabase = useAbandonDatabase();
  return (error) => {
    if (isDamagedDatabaseError(error)) abandonDatabase(error);
    throw error;
  };
}

/** What is on the phone: the row counts, and the pre-restore backup if there is one. */
export function useStoredDataQuery() {
  const { files } = useServices();
  const rethrowCheckingDamage = useRethrowCheckingDamage();
  return useDatabaseQuery({
    key: ['storedData'],
    tables: ['shops', 'products', 'movements', 'payments'],
    read: async (executor) => ({
      rowCounts: await countRows(executor).catch(rethrowCheckingDamage),
      preRestoreBackup: await files.getPreRestoreBackup(),
    }),
  });
}

export function useBackup() {
  const { t } = useTranslation();
  const database = useDatabase();
  const getWriteContext = useGetWriteContext();
  const invalidateQueries = useInvalidateQueries();
  const confirm = useConfirm();
  const { shareFile, ...status } = useShareFile();

  /** The share sheet closes in the same way whether or not the file went anywhere. */
  async function recordBackupIfSaved(timestamp: IsoTimestamp): Promise<void> {
    const isSaved = await confirm({
      title: t('backup.create.saved.title'),
      message: t('backup.create.saved.message'),
      confirmLabel: t('backup.create.saved.confirm'),
      dismissLabel: t('backup.create.saved.dismiss'),
    });
    if (!isSaved) return;
    await markBackedUp(database, timestamp);
    await invalidateQueries(['settings']);
  }

  function shareBackup(): Promise<void> {
    const { timestamp, today } = getWriteContext();
    return shareFile({
      nameParts: [t('backup.fileName'), today],
      extension: 'zip',
      premiumReason: 'backup',
      writeContent: (write, onProgress) => writeBackup(database, { timestamp, write, onProgress }),
      onShared: () => recordBackupIfSaved(timestamp),
    });
  }

  return { shareBackup, ...status };
}

/** Restores into the open database, keeping a pre-restore backup. */
export function useRestore() {
  const { t } = useTranslation();
  const { files } = useServices();
  const database = useDatabase();
  const getWriteContext = useGetWriteContext();
  const invalidateQueries = useInvalidateQueries();
  const notifySaved = useNotifySaved();
  const rethrowCheckingDamage = useRethrowCheckingDamage();

  return useRestoreFlow(async (backup, onProgress) => {
    await restoreWithPreRestoreBackup(backup, {
      database,
      files,
      timestamp: getWriteContext().timestamp,
      onProgress,
    }).catch(rethrowCheckingDamage);
    await invalidateQueries('all');
    notifySaved(t('backup.restored'));
  });
}

/** Restores into a new database, when the current one cannot be opened. */
export function useStartupRestore(onRestored: () => void) {
  const { sqlite } = useServices();
  return useRestoreFlow(async (backup, onProgress) => {
    await restoreIntoNewDatabase(backup, sqlite, onProgress);
    onRestored();
  });
}
