import { StyleSheet } from 'react-native';

import { SPACING, type Tone } from '@/constants/theme';
import { useTheme } from '@/context/appearance-context';
import { joinParts } from '@/lib/text';

import { Field, type FieldProps, useControlStyle } from './field';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { TouchableRow } from './touchable';

interface PickerTriggerProps extends FieldProps {
  /** Undefined shows `placeholder`. */
  valueText: string | undefined;
  placeholder?: string;
  icon?: IconName;
  tone?: Tone;
  hasChevron?: boolean;
  onPress(): void;
}

/** A field that shows a value and opens a picker. */
export function PickerTrigger(props: PickerTriggerProps) {
  const { valueText, placeholder, icon, tone = 'neutral', hasChevron, onPress, ...field } = props;
  const { colors, tones } = useTheme();
  const controlStyle = useControlStyle({ isInvalid: Boolean(field.error) });
  return (
    <Field {...field}>
      <TouchableRow label={joinParts([field.label, valueText], ', ')} onPress={onPress} style={controlStyle}>
        {icon && <Icon name={icon} color={tones[tone].foreground} size={18} />}
        <Text
          color={valueText === undefined ? 'secondaryText' : 'text'}
          numberOfLines={2}
          style={styles.value}
        >
          {valueText ?? placeholder}
        </Text>
        {hasChevron && <Icon name="chevron-down" color={colors.secondaryText} size={18} />}
      </TouchableRow>
    </Field>
  );
}

const styles = StyleSheet.create({
  // With flexGrow, Yoga would stretch a trigger that is sized by its content to the whole line.
  value: { flexShrink: 1, marginRight: 'auto', marginVertical: SPACING.xs },
});
