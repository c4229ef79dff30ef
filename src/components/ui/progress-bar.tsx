import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/context/appearance-context';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** Null for a bar that only illustrates the figure beside it. */
  label: string | null;
}

export function ProgressBar({ fraction, label }: ProgressBarProps) {
  const { colors } = useTheme();
  const percent = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
  const accessibilityProps =
    label === null
      ? { 'aria-hidden': true }
      : {
          accessible: true,
          role: 'progressbar' as const,
          'aria-label': label,
          'aria-valuetext': `${percent}%`,
        };
  return (
    <View {...accessibilityProps} style={[styles.track, { backgroundColor: colors.border }]}>
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors.accent }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: RADIUS.pill, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: RADIUS.pill },
});
