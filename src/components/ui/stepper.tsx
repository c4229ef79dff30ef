import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MAX_QUANTITY } from '@/constants/limits';
import { MIN_TARGET_SIZE, RADIUS, TEXT_VARIANTS } from '@/constants/theme';
import { useTheme } from '@/context/appearance-context';
import { useFormatter } from '@/context/settings-context';
import { parseTypedDecimal } from '@/lib/decimal';

import { IconButton } from './icon-button';
import { Input } from './input';
import { Row } from './stack';

const DIGIT_WIDTH = 11;

interface StepperProps {
  label: string;
  /** The text as typed, which may be invalid. */
  value: string;
  onChangeText(text: string): void;
  minimum?: number;
  isInvalid?: boolean;
}

/** A quantity that is stepped or typed. */
export function Stepper({ label, value, onChangeText, minimum = 1, isInvalid }: StepperProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { numberFormat } = useFormatter();
  const { fontScale } = useWindowDimensions();
  const digitCount = Math.min(value.length, String(MAX_QUANTITY).length);
  const inputWidth = Math.max(MIN_TARGET_SIZE, digitCount * DIGIT_WIDTH * fontScale);

  function stepBy(step: number): void {
    const parsed = parseTypedDecimal(value, 0, numberFormat.regionSeparator);
    const nextQuantity = (parsed.ok ? parsed.value : 0) + step;
    onChangeText(String(Math.min(Math.max(nextQuantity, minimum), MAX_QUANTITY)));
  }

  return (
    <View
      style={[
        styles.stepper,
        { backgroundColor: colors.inset, borderColor: isInvalid ? colors.danger : colors.inset },
      ]}
    >
      <IconButton
        label={t('common.decrease', { name: label })}
        icon="remove"
        variant="accent"
        onPress={() => stepBy(-1)}
      />
      <Row style={{ width: inputWidth }}>
        <Input
          label={label}
          value={value}
          onChangeText={onChangeText}
          keyboardType="number-pad"
          returnKeyType="done"
          selectTextOnFocus
          style={styles.input}
        />
      </Row>
      <IconButton
        label={t('common.increase', { name: label })}
        icon="add"
        variant="accent"
        onPress={() => stepBy(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    padding: 1,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    flexDirection: 'row',
    alignItems: 'center',
  },
  input: { ...TEXT_VARIANTS.subheading, textAlign: 'center' },
});
