import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { navigateBack } from '@/hooks/navigation';

import { IconButton, type IconButtonProps } from './icon-button';
import { Text } from './text';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** A tab has no leading button. A form closes, and any other screen goes back. */
  leading?: 'back' | 'close';
  /** Replaces leaving the screen, for a flow with steps. */
  onLeadingPress?(): void;
  action?: IconButtonProps;
}

const LEADING_ICONS = { back: 'chevron-back', close: 'close' } as const;

export function Header({ title, subtitle, leading, onLeadingPress = navigateBack, action }: HeaderProps) {
  const { t } = useTranslation();
  return (
    <View style={[styles.header, leading && styles.headerWithLeading]}>
      {leading && (
        <IconButton
          label={t(`common.${leading}`)}
          icon={LEADING_ICONS[leading]}
          variant="plain"
          onPress={onLeadingPress}
        />
      )}
      <View style={styles.titles}>
        {title !== '' && (
          <Text variant={leading ? 'heading' : 'title'} role="heading" numberOfLines={2} isCompact>
            {title}
          </Text>
        )}
        {subtitle ? (
          <Text variant="caption" color="secondaryText" numberOfLines={2} isCompact>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {action && <IconButton {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 68,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  headerWithLeading: { paddingLeft: SPACING.xs },
  titles: { flex: 1, gap: 2 },
});
