import type { PropsWithChildren } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { SPACING } from '@/constants/theme';

interface StackProps extends PropsWithChildren {
  gap?: keyof typeof SPACING;
  style?: StyleProp<ViewStyle>;
}

export function Column({ gap = 'md', style, children }: StackProps) {
  return <View style={[{ gap: SPACING[gap] }, style]}>{children}</View>;
}

export function Row({ gap = 'sm', style, children }: StackProps) {
  return <View style={[styles.row, { gap: SPACING[gap] }, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
});
