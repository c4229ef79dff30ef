import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { MIN_TARGET_SIZE, TEXT_VARIANTS } from '@/constants/theme';
import { useTheme } from '@/context/appearance-context';

export interface InputProps extends TextInputProps {
  label: string;
  ref?: Ref<TextInput>;
}

/** A themed text input with no box. Never set `maxLength` or rewrite `value`: both break Pinyin composition. */
export function Input({ label, style, ...props }: InputProps) {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.secondaryText}
      cursorColor={colors.accent}
      keyboardAppearance={scheme}
      // iOS number pads have no return key. React Native adds a button for it, in English by default.
      inputAccessoryViewButtonLabel={t(props.returnKeyType === 'next' ? 'common.next' : 'common.done')}
      {...props}
      style={[styles.input, { color: colors.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    ...TEXT_VARIANTS.body,
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    padding: 0,
    // The surrounding box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
