import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';

export default function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.appName')} leading="back">
      <ScrollContent>
        <EmptyState
          icon="compass-outline"
          title={t('startup.notFound')}
          message={t('startup.notFoundMessage')}
        >
          <Button label={t('startup.goHome')} icon="home-outline" onPress={() => router.dismissTo('/')} />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
