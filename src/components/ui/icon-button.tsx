import { StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE, RADIUS } from '@/constants/theme';
import { useTheme } from '@/context/appearance-context';

import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

export interface IconButtonProps {
  label: string;
  icon: IconName;
  onPress(): void;
  variant?: 'tinted' | 'plain' | 'accent' | 'muted';
}

const ICON_COLORS = { tinted: 'accent', plain: 'text', accent: 'accent', muted: 'secondaryText' } as const;

export function IconButton({ label, icon, onPress, variant = 'tinted' }: IconButtonProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      style={[styles.button, variant === 'tinted' && { backgroundColor: colors.accentTint }]}
    >
      <Icon name={icon} color={colors[ICON_COLORS[variant]]} size={variant === 'plain' ? 26 : 22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderRadius: RADIUS.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
