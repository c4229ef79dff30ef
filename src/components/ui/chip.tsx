import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/context/appearance-context';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const MAX_CHIP_WIDTH = 240;

interface ChipProps {
  label: string;
  /** The visible text, when it is shorter than the spoken `label`. */
  text?: string;
  onPress(): void;
  isSelected?: boolean;
  icon?: IconName;
  hasMenu?: boolean;
}

export function Chip({ label, text = label, onPress, isSelected = false, icon, hasMenu }: ChipProps) {
  const { colors } = useTheme();
  const maxWidth = MAX_CHIP_WIDTH * useWindowDimensions().fontScale;
  const color = isSelected ? 'accent' : 'text';
  const surface = isSelected
    ? { backgroundColor: colors.accentTint, borderColor: colors.accentTint }
    : { backgroundColor: colors.card, borderColor: colors.border };
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      aria-selected={isSelected}
      style={[styles.chip, surface, { maxWidth }]}
    >
      {icon && <Icon name={icon} color={colors[color]} size={15} />}
      <Text variant="label" color={color} numberOfLines={1} style={styles.text}>
        {text}
      </Text>
      {hasMenu && <Icon name="chevron-down" color={colors[color]} size={14} />}
    </Touchable>
  );
}

/** One line of chips that scrolls to the edges of the screen. */
export function ChipRow({ children }: PropsWithChildren) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  text: { flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  rowContent: { paddingHorizontal: SPACING.lg, gap: SPACING.sm },
});
