import { useTranslation } from 'react-i18next';

import { useShowDialog } from '@/context/dialog-context';

import { useErrorMessages } from './use-error-messages';

export function useShowErrorDialog(): (error: unknown) => void {
  const { t } = useTranslation();
  const showDialog = useShowDialog();
  const { getErrorMessage } = useErrorMessages();
  return (error) =>
    void showDialog({ title: t('common.actionErrorTitle'), message: getErrorMessage(error), actions: [] });
}
