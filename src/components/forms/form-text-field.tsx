import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';

import { TextField, type TextFieldProps } from '@/components/ui/text-field';
import { useFormatter } from '@/context/settings-context';
import { useErrorMessages } from '@/hooks/use-error-messages';

interface FormTextFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** The text shown while the value is null. */
  nullText?: string;
}

/** A TextField bound to react-hook-form, with its validation message. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  nullText = '',
  ...props
}: FormTextFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  const { getFieldMessage } = useErrorMessages();
  return (
    <TextField
      {...props}
      ref={ref}
      value={value ?? nullText}
      onChangeText={onChange}
      onBlur={onBlur}
      error={getFieldMessage(fieldState.error)}
    />
  );
}

export function FormAmountField<Values extends FieldValues, Output>(
  props: FormTextFieldProps<Values, Output>,
) {
  const { currencySymbol } = useFormatter();
  return <FormTextField kind="decimal" prefix={currencySymbol} {...props} />;
}
