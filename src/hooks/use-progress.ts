import { useEffect, useRef, useState } from 'react';

import { OperationCancelledError } from '@/lib/errors';
import type { ProgressCallback } from '@/lib/progress';

/** Tracks one long operation at a time. Leaving the screen cancels it. */
export function useProgress() {
  /** From 0 to 1, or null when nothing runs. */
  const [progress, setProgress] = useState<number | null>(null);
  const isCancelledRef = useRef(false);

  useEffect(
    () => () => {
      isCancelledRef.current = true;
    },
    [],
  );

  const reportProgress: ProgressCallback = async (completedFraction) => {
    setProgress(completedFraction);
    // A timer, unlike a resolved promise, lets the screen draw and handle taps.
    await new Promise((resolve) => setTimeout(resolve, 0));
    if (isCancelledRef.current) throw new OperationCancelledError();
  };

  return {
    progress,
    /** Rejects with OperationCancelledError after `cancelOperation`. */
    runWithProgress<Result>(operation: (onProgress: ProgressCallback) => Promise<Result>): Promise<Result> {
      isCancelledRef.current = false;
      setProgress(0);
      return operation(reportProgress).finally(() => setProgress(null));
    },
    cancelOperation(): void {
      isCancelledRef.current = true;
    },
  };
}

/** Rethrows any error other than the rejection that `cancelOperation` causes. */
export function ignoreCancellation(error: unknown): void {
  if (!(error instanceof OperationCancelledError)) throw error;
}
