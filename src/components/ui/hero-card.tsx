import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/context/appearance-context';

/** The gradient card at the top of a screen. Text on it uses the `onHero` color. */
export function HeroCard({ children }: PropsWithChildren) {
  const { heroGradient, colors } = useTheme();
  return (
    <LinearGradient colors={heroGradient} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} style={styles.card}>
      <View style={[styles.highlight, { backgroundColor: colors.heroHighlight }]} />
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { padding: 20, gap: SPACING.md, borderRadius: RADIUS.sheet, overflow: 'hidden' },
  highlight: {
    position: 'absolute',
    top: -130,
    right: -110,
    width: 240,
    height: 240,
    borderRadius: RADIUS.pill,
  },
});
