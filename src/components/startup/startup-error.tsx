import { useTranslation } from 'react-i18next';

import { StartupRestore } from '@/components/backup/startup-restore';
import { Button } from '@/components/ui/button';
import { useAppearance } from '@/context/appearance-context';
import { getRegionCurrency } from '@/lib/device-locale';
import { translateError } from '@/lib/error-messages';

import { FailureScreen } from './failure-screen';

export function StartupError({ error, onRetry }: { error: unknown; onRetry(): void }) {
  const { t } = useTranslation();
  const currency = getRegionCurrency(useAppearance().deviceLocale);
  return (
    <FailureScreen title={t('startup.openFailed')} message={translateError(error, t, currency)}>
      <StartupRestore onRestored={onRetry}>
        <Button label={t('common.retry')} icon="refresh" onPress={onRetry} />
      </StartupRestore>
    </FailureScreen>
  );
}
