import { StyleSheet, View } from 'react-native';

import { type ColorName, SPACING } from '@/constants/theme';

import { Text } from './text';

interface ValueRowProps {
  label: string;
  value: string;
  valueColor?: ColorName;
  /** Emphasizes the last line of a calculation. */
  isTotal?: boolean;
}

/** A label and its figure on one line of a RowGroup. */
export function ValueRow({ label, value, valueColor, isTotal }: ValueRowProps) {
  return (
    <View style={styles.row} accessible>
      <Text variant={isTotal ? 'strong' : 'body'} style={styles.label}>
        {label}
      </Text>
      <Text
        variant={isTotal ? 'heading' : 'strong'}
        color={valueColor}
        align="right"
        isCompact={isTotal}
        isTabular
        style={styles.value}
      >
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    padding: SPACING.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
  },
  label: { flexGrow: 1, flexShrink: 1 },
  value: { marginLeft: 'auto', flexShrink: 1 },
});
