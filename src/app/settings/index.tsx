import { useTranslation } from 'react-i18next';

import { PremiumCard } from '@/components/premium/premium-card';
import { AboutSection } from '@/components/settings/about-section';
import { DataSection } from '@/components/settings/data-section';
import { PreferencesSection } from '@/components/settings/preferences-section';
import { SubscriptionSection } from '@/components/settings/subscription-section';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';

export default function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.title')} leading="back">
      <ScrollContent>
        <PremiumCard />
        <PreferencesSection />
        <DataSection />
        <SubscriptionSection />
        <AboutSection />
      </ScrollContent>
    </Screen>
  );
}
