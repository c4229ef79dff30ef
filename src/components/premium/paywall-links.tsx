import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TextButton } from '@/components/ui/text-button';
import { SPACING } from '@/constants/theme';
import { useServices } from '@/context/services-context';
import { useOpenWebPage } from '@/hooks/use-open-web-page';

export function PaywallLinks({ onRestore }: { onRestore(): void }) {
  const { t } = useTranslation();
  const { legalUrls } = useServices().billing;
  const openWebPage = useOpenWebPage();
  return (
    <View style={styles.links}>
      <TextButton label={t('premium.restore')} onPress={onRestore} />
      {legalUrls && <TextButton label={t('premium.terms')} onPress={() => openWebPage(legalUrls.terms)} />}
      {legalUrls && (
        <TextButton label={t('premium.privacy')} onPress={() => openWebPage(legalUrls.privacy)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The touch targets are taller than their text, so the row gives that space back.
  links: {
    marginVertical: -SPACING.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.lg,
  },
});
