import { StyleSheet } from 'react-native';

import { type ColorName, MIN_TARGET_SIZE } from '@/constants/theme';

import { Text } from './text';
import { Touchable } from './touchable';

interface TextButtonProps {
  label: string;
  onPress(): void;
  color?: ColorName;
}

export function TextButton({ label, onPress, color = 'accent' }: TextButtonProps) {
  return (
    <Touchable label={label} onPress={() => onPress()} style={styles.button}>
      <Text variant="label" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
