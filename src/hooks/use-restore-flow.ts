import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppearance } from '@/context/appearance-context';
import { useServices } from '@/context/services-context';
import type { VerifiedBackup } from '@/db/backup/read-backup';
import { getRegionCurrency } from '@/lib/device-locale';
import { translateError } from '@/lib/error-messages';
import { OperationCancelledError } from '@/lib/errors';
import type { ProgressCallback } from '@/lib/progress';
import type { InputFile } from '@/services/files';
import { readBackupFile } from '@/services/restore';

import { useProgress } from './use-progress';

export type RestoreFlow = ReturnType<typeof useRestoreFlow>;

export interface RestorePreviewData {
  backup: VerifiedBackup;
  /** Null for the pre-restore backup, whose name means nothing to the seller. */
  fileName: string | null;
}

/** Choosing, checking, previewing and confirming a backup. It needs no open database. */
export function useRestoreFlow(
  applyBackup: (backup: VerifiedBackup, onProgress: ProgressCallback) => Promise<void>,
) {
  const { t } = useTranslation();
  const { files, haptics } = useServices();
  const currency = getRegionCurrency(useAppearance().deviceLocale);
  const { progress, runWithProgress, cancelOperation } = useProgress();
  const [preview, setPreview] = useState<RestorePreviewData | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  // A second restore from a double tap would overwrite the pre-restore backup with the restored records.
  const isRunningRef = useRef(false);

  async function runStep(step: () => Promise<void>): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setErrorMessage(null);
    await step().catch((error: unknown) => {
      if (error instanceof OperationCancelledError) return;
      haptics.signalError();
      setErrorMessage(translateError(error, t, currency));
    });
    isRunningRef.current = false;
  }

  async function openPreview(file: InputFile, fileName: string | null): Promise<void> {
    setPreview({ backup: await runWithProgress((onProgress) => readBackupFile(file, onProgress)), fileName });
  }

  async function previewPickedFile(): Promise<void> {
    const file = await files.pickFile();
    if (file) await openPreview(file, file.name);
  }

  async function applyPreview(): Promise<void> {
    if (!preview) return;
    await runWithProgress((onProgress) => applyBackup(preview.backup, onProgress));
    setPreview(null);
  }

  return {
    preview,
    progress,
    errorMessage,
    cancelOperation,
    chooseFile: () => runStep(previewPickedFile),
    choosePreRestoreBackup: (file: InputFile) => runStep(() => openPreview(file, null)),
    confirmRestore: () => runStep(applyPreview),
    closePreview(): void {
      cancelOperation();
      setErrorMessage(null);
      setPreview(null);
    },
  };
}
