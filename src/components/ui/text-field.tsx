import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { SPACING } from '@/constants/theme';

import { Field, type FieldProps, useControlStyle } from './field';
import { Input, type InputProps } from './input';
import { Text } from './text';

const MOVES_TO_NEXT_FIELD: Partial<InputProps> = {
  returnKeyType: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
};
const CLOSES_KEYBOARD: Partial<InputProps> = { returnKeyType: 'done' };

const NUMERIC: Partial<InputProps> = { selectTextOnFocus: true, autoCorrect: false };
const VERBATIM: Partial<InputProps> = { autoCapitalize: 'none', autoCorrect: false };

const KEYBOARDS = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  code: VERBATIM,
  email: { ...VERBATIM, keyboardType: 'email-address' },
  phone: { ...VERBATIM, keyboardType: 'phone-pad' },
  integer: { ...NUMERIC, keyboardType: 'number-pad' },
  decimal: { ...NUMERIC, keyboardType: 'decimal-pad' },
  multiline: { multiline: true, textAlignVertical: 'top' },
} satisfies Record<string, Partial<InputProps>>;

export interface TextFieldProps extends FieldProps, InputProps {
  /** Chooses the keyboard. */
  kind?: keyof typeof KEYBOARDS;
  /** The return key closes the keyboard instead of moving to the next field. */
  isLast?: boolean;
  prefix?: string;
  suffix?: string;
  /** Marks the box when the message is shown elsewhere. */
  isInvalid?: boolean;
}

export function TextField({
  kind = 'text',
  isLast,
  label,
  isLabelHidden,
  hint,
  error,
  prefix,
  suffix,
  isInvalid = Boolean(error),
  ...props
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const controlStyle = useControlStyle({ isFocused, isInvalid });
  const isMultiline = kind === 'multiline';
  const returnKeyProps = isLast ? CLOSES_KEYBOARD : MOVES_TO_NEXT_FIELD;
  return (
    <Field label={label} isLabelHidden={isLabelHidden} hint={hint} error={error}>
      <View style={[controlStyle, styles.box]}>
        {prefix ? <Text color="secondaryText">{prefix}</Text> : null}
        <Input
          {...KEYBOARDS[kind]}
          {...(!isMultiline && returnKeyProps)}
          {...props}
          label={label}
          accessibilityHint={error ?? hint}
          onFocus={(event) => {
            setIsFocused(true);
            props.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            props.onBlur?.(event);
          }}
          style={isMultiline && styles.multiline}
        />
        {suffix ? <Text color="secondaryText">{suffix}</Text> : null}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { gap: SPACING.xs },
  multiline: { minHeight: 84, paddingVertical: SPACING.md },
});
