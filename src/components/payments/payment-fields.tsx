import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormAmountField, FormTextField } from '@/components/forms/form-text-field';
import { DateField } from '@/components/ui/date-field';
import { Field } from '@/components/ui/field';
import { SegmentedControl } from '@/components/ui/segmented-control';
import {
  ADJUSTMENT_DIRECTIONS,
  PAYMENT_KINDS,
  type PaymentFormValues,
  type PaymentInput,
} from '@/lib/schemas/payment';

export type PaymentFormControl = Control<PaymentFormValues, unknown, Omit<PaymentInput, 'shopId'>>;

interface PaymentFieldsProps {
  control: PaymentFormControl;
  onKindChange(kind: PaymentInput['kind']): void;
}

export function PaymentFields({ control, onKindChange }: PaymentFieldsProps) {
  const { t } = useTranslation();
  const { field: kind } = useController({ control, name: 'kind' });
  const { field: direction } = useController({ control, name: 'direction' });
  const { field: date } = useController({ control, name: 'date' });
  const isAdjustment = kind.value === 'adjustment';

  return (
    <>
      <SegmentedControl
        label={t('columns.type')}
        options={PAYMENT_KINDS.map((value) => ({ value, label: t(`payments.kinds.${value}`) }))}
        value={kind.value}
        onChange={(value) => {
          kind.onChange(value);
          onKindChange(value);
        }}
      />
      {isAdjustment && (
        <Field label={t('payments.direction.label')}>
          <SegmentedControl
            label={t('payments.direction.label')}
            options={ADJUSTMENT_DIRECTIONS.map((value) => ({
              value,
              label: t(`payments.direction.${value}`),
            }))}
            value={direction.value}
            onChange={direction.onChange}
          />
        </Field>
      )}

      <FormAmountField
        control={control}
        name="amount"
        label={t(isAdjustment ? 'columns.amount' : 'payments.amountReceived')}
      />
      <DateField label={t('common.date')} value={date.value} onChange={date.onChange} />

      <FormTextField
        control={control}
        name="note"
        label={t(isAdjustment ? 'payments.reason' : 'common.note')}
        hint={t(`payments.noteHints.${kind.value}`)}
        isLast
      />
    </>
  );
}
