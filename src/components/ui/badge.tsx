import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, type Tone } from '@/constants/theme';
import { useTheme } from '@/context/appearance-context';

import { Text } from './text';

export interface BadgeProps {
  label: string;
  tone: Tone;
}

export function Badge({ label, tone }: BadgeProps) {
  const { foreground, tint } = useTheme().tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: tint }]}>
      <Text variant="label" style={{ color: foreground }}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flexShrink: 1, paddingHorizontal: SPACING.sm, paddingVertical: 2, borderRadius: RADIUS.control },
});
