import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, type Tone } from '@/constants/theme';
import { useTheme } from '@/context/appearance-context';

import { Icon, type IconName } from './icon';
import { Text } from './text';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
}

/** Says why there is nothing to show. Its children are the buttons that lead on. */
export function EmptyState({ icon, tone = 'accent', title, message, children }: EmptyStateProps) {
  const { foreground, tint } = useTheme().tones[tone];
  return (
    <View style={styles.container}>
      <View style={[styles.disc, { backgroundColor: tint }]}>
        <Icon name={icon} color={foreground} size={38} />
      </View>
      <Text variant="heading" align="center" role="heading">
        {title}
      </Text>
      {message ? (
        <Text color="secondaryText" align="center">
          {message}
        </Text>
      ) : null}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    paddingVertical: SPACING.xl,
    gap: SPACING.sm,
  },
  disc: {
    width: 84,
    height: 84,
    marginBottom: SPACING.sm,
    borderRadius: RADIUS.pill,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  actions: { marginTop: SPACING.md, gap: SPACING.sm },
});
