import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/services-context';
import { useShowSnackbar } from '@/context/snackbar-context';

import { useShowErrorDialog } from './use-error-dialog';

/** Returns a function that confirms a save with a haptic and a snackbar, which offers Undo when `undo` is given. */
export function useNotifySaved(): (message: string, undo?: () => Promise<unknown>) => void {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const showSnackbar = useShowSnackbar();
  const showErrorDialog = useShowErrorDialog();

  function runUndo(undo: () => Promise<unknown>): void {
    undo().then(() => showSnackbar({ message: t('common.undone') }), showErrorDialog);
  }

  return (message, undo) => {
    haptics.signalSuccess();
    showSnackbar({ message, action: undo && { label: t('common.undo'), onPress: () => runUndo(undo) } });
  };
}
