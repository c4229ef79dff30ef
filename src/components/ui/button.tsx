import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { CONTROL_HEIGHT, RADIUS, SPACING, type Theme } from '@/constants/theme';
import { useTheme } from '@/context/appearance-context';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

type ButtonVariant = 'primary' | 'secondary' | 'plain' | 'danger' | 'dangerSecondary';

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

function getButtonColors(variant: ButtonVariant | 'disabled', { colors, tones }: Theme) {
  return {
    primary: { background: colors.accent, foreground: colors.onAccent },
    secondary: { background: colors.accentTint, foreground: colors.accent },
    plain: { background: colors.inset, foreground: colors.text },
    danger: { background: colors.danger, foreground: colors.onAccent },
    dangerSecondary: { background: tones.red.tint, foreground: colors.danger },
    disabled: { background: colors.inset, foreground: colors.secondaryText },
  }[variant];
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled,
  isLoading,
  style,
}: ButtonProps) {
  const { background, foreground } = getButtonColors(isDisabled ? 'disabled' : variant, useTheme());
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      style={[styles.button, { backgroundColor: background }, style]}
    >
      {isLoading && <ActivityIndicator color={foreground} aria-hidden />}
      {!isLoading && icon && <Icon name={icon} color={foreground} size={18} />}
      <Text variant="strong" align="center" style={[styles.label, { color: foreground }]}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  label: { flexShrink: 1 },
});
