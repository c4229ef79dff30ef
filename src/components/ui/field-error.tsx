import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useTheme } from '@/context/appearance-context';
import { useAnnouncement } from '@/hooks/use-accessibility';

import { Icon } from './icon';
import { Text } from './text';

export function FieldError({ message }: { message: string | null | undefined }) {
  const { colors } = useTheme();
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View style={styles.row}>
      <Icon name="alert-circle" color={colors.danger} size={16} />
      <Text variant="caption" color="danger" role="alert" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.xs },
  message: { flex: 1 },
});
