import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, RADIUS, SHADOWS, SPACING } from '@/constants/theme';
import { useTheme } from '@/context/appearance-context';

import { Text } from './text';
import { Touchable } from './touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export function SegmentedControl<Value extends string | number>(props: SegmentedControlProps<Value>) {
  const { label, options, value, onChange } = props;
  const { colors, scheme } = useTheme();
  const selectedSurface = {
    backgroundColor: scheme === 'dark' ? colors.accentTint : colors.card,
    boxShadow: SHADOWS.card,
  };
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, { backgroundColor: colors.inset }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            label={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && selectedSurface]}
          >
            <Text isCompact variant="label" color={isSelected ? 'accent' : 'secondaryText'} align="center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { padding: 2, borderRadius: RADIUS.control, flexDirection: 'row' },
  segment: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.control - 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
