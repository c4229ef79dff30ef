import { useRef, useState } from 'react';

import { useServices } from '@/context/services-context';
import { FreeLimitError } from '@/lib/errors';

import { useShowErrorDialog } from './use-error-dialog';
import { usePremium } from './use-premium';

type Action = () => Promise<unknown>;

/**
 * Runs what a tap asks for, one action at a time, so that a double tap acts once. An action that meets a
 * free limit opens the Paywall and runs again after a purchase. Any other error goes to `onError`, or
 * else to a dialog.
 */
export function useActionRunner(onError?: (error: unknown) => void) {
  const { haptics } = useServices();
  const showErrorDialog = useShowErrorDialog();
  const { requirePremium } = usePremium();
  // State changes only at the next render, which can come after the second tap.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function retryAfterPurchase(action: Action, error: unknown): Promise<void> {
    if (!(error instanceof FreeLimitError)) throw error;
    if (await requirePremium(error.table)) await action();
  }

  function reportError(error: unknown): void {
    haptics.signalError();
    if (onError) onError(error);
    else showErrorDialog(error);
  }

  async function runAction(action: Action): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    await action()
      .catch((error: unknown) => retryAfterPurchase(action, error))
      .catch(reportError);
    isRunningRef.current = false;
    setIsRunning(false);
  }

  return { runAction, isRunning };
}
