import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { HeroMessage } from '@/components/ui/hero-message';
import { IconTile } from '@/components/ui/icon-tile';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useServices } from '@/context/services-context';
import { useOpenWebPage } from '@/hooks/use-open-web-page';

const TOPICS = [
  { name: 'storage', icon: 'phone-portrait-outline', tone: 'accent' },
  { name: 'sharing', icon: 'share-outline', tone: 'blue' },
  { name: 'phoneBackups', icon: 'cloud-outline', tone: 'violet' },
  { name: 'purchases', icon: 'card-outline', tone: 'green' },
  { name: 'updates', icon: 'cloud-download-outline', tone: 'amber' },
] as const;

export default function PrivacyScreen() {
  const { t } = useTranslation();
  const { billing, updates } = useServices();
  const { legalUrls } = billing;
  const openWebPage = useOpenWebPage();
  const topics = TOPICS.filter(({ name }) => name !== 'updates' || updates.isEnabled());

  return (
    <Screen title={t('privacy.title')} leading="back">
      <ScrollContent>
        <HeroMessage icon="shield-checkmark" title={t('privacy.headline')} message={t('privacy.summary')} />
        {topics.map(({ name, icon, tone }) => (
          <Card key={name}>
            <Row gap="md">
              <IconTile icon={icon} tone={tone} />
              <Text variant="subheading" role="heading" style={styles.title}>
                {t(`privacy.topics.${name}.title`)}
              </Text>
            </Row>
            <Text color="secondaryText">{t(`privacy.topics.${name}.body`)}</Text>
          </Card>
        ))}
        {legalUrls && (
          <Button
            label={t('privacy.policy')}
            icon="open-outline"
            variant="secondary"
            onPress={() => openWebPage(legalUrls.privacy)}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
