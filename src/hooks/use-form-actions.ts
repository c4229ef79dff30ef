import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSnackbarControls } from '@/context/snackbar-context';

import { navigateBack } from './navigation';
import { useActionRunner } from './use-action-runner';
import { useConfirm } from './use-confirm';
import { useErrorMessages } from './use-error-messages';

interface FormActionOptions {
  hasChanges?: boolean;
  /** From `useForm`. With it, the next edit clears `errorMessage`. */
  subscribe?(options: { formState: { values: true }; callback(): void }): () => void;
}

/** Saving and leaving for a form screen. Leaving with `hasChanges` asks first, by button, gesture or back key. */
export function useFormActions({ hasChanges = false, subscribe }: FormActionOptions = {}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { getErrorMessage } = useErrorMessages();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const { runAction, isRunning } = useActionRunner((error) => setErrorMessage(getErrorMessage(error)));
  const hasLeftRef = useRef(false);
  const { dismissAction } = useSnackbarControls();

  // The previous save's Undo would sit just above this form's Save button.
  useEffect(() => dismissAction(), [dismissAction]);

  useEffect(
    () => subscribe?.({ formState: { values: true }, callback: () => setErrorMessage(null) }),
    [subscribe],
  );

  usePreventRemove(hasChanges, async ({ data }) => {
    const mayLeave =
      hasLeftRef.current ||
      (await confirm({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        dismissLabel: t('common.discard.cancel'),
        isDestructive: true,
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });

  return {
    isSaving: isRunning,
    /** The last failure that belongs to no field. The footer shows it. */
    errorMessage,
    /** Runs `action` as `useActionRunner` does. The form stays tappable while it slides away, so it ignores later taps. */
    async submitForm(action: () => Promise<unknown>): Promise<void> {
      if (hasLeftRef.current) return;
      setErrorMessage(null);
      await runAction(action);
    },
    /** The invalid field may be out of view, so the footer points to it. */
    reportInvalidFields: () => setErrorMessage(t('common.checkFields')),
    /** Leaves without asking, after a save. */
    leaveForm(navigate: () => void = navigateBack): void {
      hasLeftRef.current = true;
      navigate();
    },
  };
}
