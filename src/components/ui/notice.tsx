import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/context/appearance-context';
import { useAnnouncement } from '@/hooks/use-accessibility';

import { Icon } from './icon';
import { Text } from './text';

const NOTICE_KINDS = {
  info: { tone: 'accent', icon: 'information-circle' },
  success: { tone: 'green', icon: 'checkmark-circle' },
  warning: { tone: 'amber', icon: 'warning' },
  error: { tone: 'red', icon: 'alert-circle' },
} as const;

/** A tinted message. Every kind except `info` is announced. */
export function Notice({ kind, message }: { kind: keyof typeof NOTICE_KINDS; message: string }) {
  const { tone, icon } = NOTICE_KINDS[kind];
  const { foreground, tint } = useTheme().tones[tone];
  useAnnouncement(kind === 'info' ? null : message);
  return (
    <View style={[styles.notice, { backgroundColor: tint }]}>
      <Icon name={icon} color={foreground} size={18} />
      <Text variant="caption" style={[styles.message, { color: foreground }]}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    padding: SPACING.md,
    borderRadius: RADIUS.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  message: { flex: 1 },
});
