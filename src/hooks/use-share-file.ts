import { useServices } from '@/context/services-context';
import type { PremiumReason } from '@/lib/entitlement';
import { type ChunkSink, createFileName, type FileExtension, MIME_TYPES } from '@/lib/files';
import type { ProgressCallback } from '@/lib/progress';

import { useActionRunner } from './use-action-runner';
import { usePremium } from './use-premium';
import { ignoreCancellation, useProgress } from './use-progress';

interface ShareRequest {
  /** What the file holds and for which dates. The app's name is put before them. */
  nameParts: readonly string[];
  extension: FileExtension;
  /** Null for a file that holds none of the seller's data, which is free. */
  premiumReason: PremiumReason | null;
  writeContent(write: ChunkSink, onProgress: ProgressCallback): void | Promise<void>;
  onShared?(): Promise<unknown>;
}

/** Opens the Paywall if it must, writes a file and opens the share sheet. A failure shows in a dialog. */
export function useShareFile() {
  const { files } = useServices();
  const { requirePremium } = usePremium();
  const { runAction, isRunning } = useActionRunner();
  const { progress, runWithProgress, cancelOperation } = useProgress();

  async function writeAndShare({
    nameParts,
    extension,
    premiumReason,
    writeContent,
    onShared,
  }: ShareRequest) {
    if (premiumReason !== null && !(await requirePremium(premiumReason))) return;
    await files.shareFile({
      name: createFileName(nameParts, extension),
      mimeType: MIME_TYPES[extension],
      writeContent: (write) => runWithProgress(async (onProgress) => writeContent(write, onProgress)),
    });
    await onShared?.();
  }

  return {
    shareFile: (request: ShareRequest) => runAction(() => writeAndShare(request).catch(ignoreCancellation)),
    isSharing: isRunning,
    /** From 0 to 1 while the file is being written, and null otherwise. */
    progress,
    cancelOperation,
  };
}
