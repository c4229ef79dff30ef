import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconTile } from '@/components/ui/icon-tile';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';

const BENEFITS = [
  { name: 'shops', icon: 'storefront' },
  { name: 'products', icon: 'cube' },
  { name: 'reports', icon: 'stats-chart' },
  { name: 'export', icon: 'share-outline' },
] as const;

export function BenefitList() {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      {BENEFITS.map(({ name, icon }) => (
        <Row key={name} gap="md">
          <IconTile icon={icon} />
          <Text variant="strong" style={styles.label}>
            {t(`premium.benefits.${name}`)}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
});
