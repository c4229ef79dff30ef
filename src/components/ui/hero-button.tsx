import { ActivityIndicator, StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/context/appearance-context';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface HeroButtonProps {
  label: string;
  icon?: IconName;
  isPrimary?: boolean;
  isLoading?: boolean;
  onPress(): void;
}

/** A pill for a HeroCard, whose gradient is dark in both color schemes. */
export function HeroButton({ label, icon, isPrimary, isLoading, onPress }: HeroButtonProps) {
  const { colors, heroGradient } = useTheme();
  const color = isPrimary ? heroGradient[0] : colors.onHero;
  return (
    <Touchable
      label={label}
      aria-busy={isLoading}
      onPress={() => onPress()}
      style={[styles.pill, { backgroundColor: isPrimary ? colors.onHero : colors.heroInset }]}
    >
      {isLoading ? (
        <ActivityIndicator color={color} aria-hidden />
      ) : (
        icon && <Icon name={icon} color={color} size={18} />
      )}
      <Text variant="strong" style={[styles.label, { color }]}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: MIN_TARGET_SIZE,
    maxWidth: '100%',
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.pill,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  label: { flexShrink: 1 },
});
