import { useState } from 'react';

import { useDatabase } from '@/context/database-context';
import { useServices } from '@/context/services-context';
import { commitImport, type ImportResult, markImportPaid, undoImport } from '@/db/import/commit-import';
import { loadImportFile, planImport } from '@/db/import/plan-import';
import { ImportError } from '@/lib/errors';
import type { ImportAnswers } from '@/lib/import/answers';
import type { EncodingChoice } from '@/lib/import/files/decode-text';
import { assertImportFileSize } from '@/lib/import/files/read-file';
import type { ImportPlan, ImportRequest } from '@/lib/import/plan';
import { type ProgressCallback, scaleProgress } from '@/lib/progress';

import { useActionRunner } from './use-action-runner';
import { useDatabaseMutation, useGetWriteContext } from './use-database-mutation';
import { useErrorMessages } from './use-error-messages';
import { ignoreCancellation, useProgress } from './use-progress';

export type ImportTarget = Pick<ImportRequest, 'kind' | 'shopId'>;

interface PickedFile extends ImportTarget {
  fileName: string;
  bytes: Uint8Array;
}

export interface ImportPreview {
  fileName: string;
  request: ImportRequest;
  plan: ImportPlan;
}

type ImportStep =
  | { name: 'start' }
  | { name: 'encoding'; pickedFile: PickedFile; choices: EncodingChoice[] }
  | { name: 'preview'; preview: ImportPreview }
  | { name: 'result'; preview: ImportPreview; result: ImportResult };

const IMPORT_TABLES = ['shops', 'products', 'movements', 'payments', 'imports', 'visitDrafts'] as const;
const READING_PROGRESS_SHARE = 0.2;

export function useUndoImportMutation() {
  return useDatabaseMutation({ tables: IMPORT_TABLES, write: undoImport });
}

export function useMarkImportPaidMutation(note: string) {
  return useDatabaseMutation({
    tables: ['payments'],
    write: (transaction, result: ImportResult, context) => markImportPaid(transaction, result, note, context),
  });
}

export type ImportFlow = ReturnType<typeof useImportFlow>;

/** Leads from picking a file to its committed import. A failed or cancelled action keeps the current step. */
export function useImportFlow() {
  const database = useDatabase();
  const { files, haptics } = useServices();
  const getWriteContext = useGetWriteContext();
  const { getErrorMessage } = useErrorMessages();
  const { progress, runWithProgress, cancelOperation } = useProgress();
  const [step, setStep] = useState<ImportStep>({ name: 'start' });
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const { runAction } = useActionRunner((error) => setErrorMessage(getErrorMessage(error)));
  const commitMutation = useDatabaseMutation({
    tables: IMPORT_TABLES,
    write: (transaction, plan: ImportPlan, context) =>
      runWithProgress((onProgress) => commitImport(transaction, plan, context, onProgress)),
  });

  function runStepAction(action: () => Promise<unknown>): void {
    void runAction(async () => {
      setErrorMessage(null);
      await action().catch(ignoreCancellation);
    });
  }

  async function showPreview(fileName: string, request: ImportRequest, onProgress: ProgressCallback) {
    const plan = await database.read((executor) =>
      planImport(executor, request, getWriteContext(), onProgress),
    );
    setStep({ name: 'preview', preview: { fileName, request, plan } });
  }

  function updatePreview({ fileName, request }: ImportPreview, changes: ImportAnswers) {
    const answers = { ...request.answers, ...changes };
    return runWithProgress((onProgress) => showPreview(fileName, { ...request, answers }, onProgress));
  }

  function readFile(pickedFile: PickedFile, encoding?: string) {
    const { fileName, bytes, kind, shopId } = pickedFile;
    return runWithProgress(async (onProgress) => {
      // Lets the progress bar appear before a workbook is read, which is one long call.
      await onProgress(0);
      const options = { shopId, encoding, onProgress: scaleProgress(onProgress, 0, READING_PROGRESS_SHARE) };
      const result = await loadImportFile(database, bytes, options);
      if (result.status === 'needsEncoding') {
        if (encoding !== undefined) throw new ImportError('damagedText');
        return setStep({ name: 'encoding', pickedFile, choices: result.choices });
      }
      const request = { kind, shopId, file: result.file, answers: {} };
      await showPreview(fileName, request, scaleProgress(onProgress, READING_PROGRESS_SHARE, 1));
    });
  }

  async function pickFile(target: ImportTarget) {
    const file = await files.pickFile();
    if (!file) return;
    assertImportFileSize(file.size);
    await readFile({ ...target, fileName: file.name, bytes: await file.readBytes() });
  }

  async function commitPreview(preview: ImportPreview) {
    const result = await commitMutation.mutateAsync(preview.plan).catch(async (error: unknown) => {
      if (error instanceof ImportError && error.reason === 'recordsChanged') await updatePreview(preview, {});
      throw error;
    });
    haptics.signalSuccess();
    setStep({ name: 'result', preview, result });
  }

  return {
    step,
    errorMessage,
    isCommitting: commitMutation.isPending,
    progress,
    cancelOperation,
    pickFile: (target: ImportTarget) => runStepAction(() => pickFile(target)),
    chooseEncoding(encoding: string): void {
      if (step.name === 'encoding') runStepAction(() => readFile(step.pickedFile, encoding));
    },
    /** Plans again with `changes` merged into the answers. */
    applyAnswers(changes: ImportAnswers): void {
      if (step.name === 'preview') runStepAction(() => updatePreview(step.preview, changes));
    },
    commitPreview(): void {
      if (step.name === 'preview') runStepAction(() => commitPreview(step.preview));
    },
    restartFlow(): void {
      cancelOperation();
      setErrorMessage(null);
      setStep({ name: 'start' });
    },
  };
}
