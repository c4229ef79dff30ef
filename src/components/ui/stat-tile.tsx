import { StyleSheet, View } from 'react-native';

import { type ColorName, SPACING, type Tone } from '@/constants/theme';

import { Card } from './card';
import { FittedText } from './fitted-text';
import type { IconName } from './icon';
import { IconTile } from './icon-tile';
import { Text } from './text';

interface StatTileProps {
  label: string;
  value: string;
  valueColor?: ColorName;
  icon?: IconName;
  tone?: Tone;
}

/** One figure with its label. Put tiles side by side in Columns. */
export function StatTile({ label, value, valueColor, icon, tone }: StatTileProps) {
  return (
    <Card style={styles.tile}>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View style={[styles.text, icon && styles.valueFirst]} accessible aria-label={`${label}: ${value}`}>
        <Text variant="caption" color="secondaryText">
          {label}
        </Text>
        <FittedText color={valueColor}>{value}</FittedText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, padding: SPACING.md, flexDirection: 'row', alignItems: 'flex-start' },
  text: { flex: 1, gap: 2 },
  valueFirst: { flexDirection: 'column-reverse' },
});
