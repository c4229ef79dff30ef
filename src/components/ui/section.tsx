import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { Text } from './text';
import { TextButton } from './text-button';

interface SectionHeaderProps {
  title: string;
  action?: { label: string; onPress(): void };
}

export function SectionHeader({ title, action }: SectionHeaderProps) {
  return (
    <View style={styles.header}>
      <Text variant="label" color="secondaryText" role="heading" style={styles.title}>
        {title}
      </Text>
      {action && <TextButton {...action} />}
    </View>
  );
}

export function Section({ title, action, children }: PropsWithChildren<SectionHeaderProps>) {
  return (
    // The action's touch target is taller than the title, so the section moves up to keep the spacing even.
    <View style={action && styles.sectionWithAction}>
      <SectionHeader title={title} action={action} />
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: 2, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1, paddingVertical: SPACING.sm },
  sectionWithAction: { marginTop: -6 },
  content: { gap: SPACING.md },
});
