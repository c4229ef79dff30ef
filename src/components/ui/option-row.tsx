import { StyleSheet, View } from 'react-native';

import { SPACING, type Tone } from '@/constants/theme';
import { useTheme } from '@/context/appearance-context';
import { joinParts } from '@/lib/text';

import { Badge, type BadgeProps } from './badge';
import { Icon, type IconName } from './icon';
import { IconTile } from './icon-tile';
import { Text } from './text';
import { TouchableRow } from './touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  tone?: Tone;
  badge?: BadgeProps;
  /** What a search compares, from `toSearchKey`. Defaults to the label's. */
  searchKey?: string;
}

interface OptionRowProps {
  option: Option<unknown>;
  isSelected: boolean;
  role?: 'radio' | 'checkbox';
  /** Aligns the row with a sheet's title instead of with a card's other rows. */
  isInSheet?: boolean;
  onPress(): void;
}

const SELECTION_ICONS = {
  radio: { selected: 'checkmark-circle', unselected: 'ellipse-outline' },
  checkbox: { selected: 'checkbox', unselected: 'square-outline' },
} as const;

/** One choice, in a picker or a RowGroup. */
export function OptionRow({ option, isSelected, role = 'radio', isInSheet, onPress }: OptionRowProps) {
  const { colors } = useTheme();
  const { label, description, icon, tone, badge } = option;
  return (
    <TouchableRow
      label={joinParts([label, description, badge?.label], ', ')}
      role={role}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.row, isInSheet && styles.inSheet]}
    >
      {icon && <IconTile icon={icon} tone={tone} />}
      <View style={styles.text}>
        <Text variant="strong">{label}</Text>
        {description ? (
          <Text variant="caption" color="secondaryText">
            {description}
          </Text>
        ) : null}
      </View>
      {badge && <Badge {...badge} />}
      <Icon
        name={SELECTION_ICONS[role][isSelected ? 'selected' : 'unselected']}
        color={isSelected ? colors.accent : colors.secondaryText}
        size={24}
      />
    </TouchableRow>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  inSheet: { paddingHorizontal: SPACING.lg },
  text: { flex: 1, gap: 2 },
});
