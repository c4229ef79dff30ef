import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useControlStyle } from '@/components/ui/field';
import { Input, type InputProps } from '@/components/ui/input';
import { MIN_TARGET_SIZE, TEXT_VARIANTS } from '@/constants/theme';
import { useTheme } from '@/context/appearance-context';

const CELL_WIDTH = 56;
const MAX_LARGE_DIGIT_COUNT = 4;

/** The width of a cell and of its column heading. */
export function useCellWidth(): number {
  return CELL_WIDTH * useWindowDimensions().fontScale;
}

interface QuantityCellProps extends InputProps {
  value: string;
  isInvalid: boolean;
}

export function QuantityCell({ isInvalid, ...props }: QuantityCellProps) {
  const [isFocused, setIsFocused] = useState(false);
  const { colors } = useTheme();
  const isBlank = props.value === '' && !isFocused;
  const variant = props.value.length > MAX_LARGE_DIGIT_COUNT ? 'label' : 'subheading';
  return (
    <View
      style={[
        useControlStyle({ isFocused, isInvalid }),
        styles.cell,
        { width: useCellWidth() },
        isBlank && { backgroundColor: colors.inset },
      ]}
    >
      <Input
        {...props}
        keyboardType="number-pad"
        returnKeyType="next"
        submitBehavior="submit"
        selectTextOnFocus
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[TEXT_VARIANTS[variant], styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: 0 },
  input: { textAlign: 'center' },
});
