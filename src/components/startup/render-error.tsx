import type { ErrorBoundaryProps } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';

import { FailureScreen } from './failure-screen';

export function RenderError({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  return (
    <FailureScreen title={t('startup.renderFailed')} message={t('startup.renderFailedMessage')}>
      <Button label={t('common.retry')} icon="refresh" onPress={retry} />
    </FailureScreen>
  );
}
