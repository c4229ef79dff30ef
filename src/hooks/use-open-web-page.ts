import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/services-context';
import { useShowSnackbar } from '@/context/snackbar-context';

export function useOpenWebPage(): (url: string) => void {
  const { t } = useTranslation();
  const { links } = useServices();
  const showSnackbar = useShowSnackbar();
  return (url) => {
    links.openUrl(url).catch(() => showSnackbar({ message: t('settings.pageNotOpened') }));
  };
}
