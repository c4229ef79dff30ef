import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { CONTROL_HEIGHT, RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/context/appearance-context';

import { FieldError } from './field-error';
import { Text } from './text';

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers only, where the context makes the field clear. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string | null;
}

/** The label above a control, and its error or hint below. */
export function Field({ label, isLabelHidden, hint, error, children }: PropsWithChildren<FieldProps>) {
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text variant="label" color="secondaryText" aria-hidden>
          {label}
        </Text>
      )}
      {children}
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="caption" color="secondaryText">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

/** Returns the outlined box that inputs and pickers share. */
export function useControlStyle({ isFocused = false, isInvalid = false }) {
  const { colors } = useTheme();
  const validBorderColor = isFocused ? colors.accent : colors.border;
  return [
    styles.control,
    { backgroundColor: colors.card, borderColor: isInvalid ? colors.danger : validBorderColor },
  ];
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  control: {
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
});
