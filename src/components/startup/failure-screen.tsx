import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/ui/empty-state';
import { SPACING } from '@/constants/theme';
import { useTheme } from '@/context/appearance-context';
import { useAnnouncement } from '@/hooks/use-accessibility';

/** A failure that leaves no other screen usable. Its children are the ways to recover. */
export function FailureScreen({
  title,
  message,
  children,
}: PropsWithChildren<{ title: string; message: string }>) {
  const { colors } = useTheme();
  useAnnouncement(`${title}. ${message}`);
  return (
    <SafeAreaView style={[styles.screen, { backgroundColor: colors.background }]}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState icon="alert-circle-outline" tone="red" title={title} message={message}>
          {children}
        </EmptyState>
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, padding: SPACING.xl, justifyContent: 'center' },
});
