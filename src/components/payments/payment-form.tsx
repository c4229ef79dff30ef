import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormFooter } from '@/components/forms/form-footer';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { useFormatter, useToday } from '@/context/settings-context';
import { useConfirm } from '@/hooks/use-confirm';
import { useFormActions } from '@/hooks/use-form-actions';
import { useNotifySaved } from '@/hooks/use-notify-saved';
import {
  useCreatePaymentMutation,
  useDeletePaymentMutation,
  useUpdatePaymentMutation,
} from '@/hooks/use-payments';
import type { MinorUnits, Shop } from '@/lib/model';
import {
  calculateBalanceChange,
  createPaymentFormSchema,
  type Payment,
  type PaymentInput,
  type PaymentKind,
} from '@/lib/schemas/payment';

import { BalancePreview } from './balance-preview';
import { PaymentFields } from './payment-fields';

interface PaymentFormProps {
  shop: Shop;
  receivableBalance: MinorUnits;
  /** The payment to edit. Without it the form adds one. */
  payment?: Payment;
  initialKind?: PaymentKind;
}

export function PaymentForm({ shop, receivableBalance, payment, initialKind = 'payment' }: PaymentFormProps) {
  const { t } = useTranslation();
  const { numberFormat, formatAmountInput } = useFormatter();
  const today = useToday();
  const confirm = useConfirm();
  const notifySaved = useNotifySaved();
  const createPayment = useCreatePaymentMutation();
  const updatePayment = useUpdatePaymentMutation();
  const deletePayment = useDeletePaymentMutation();

  /** A new payment defaults to the full amount owed. */
  function getDefaultAmount(kind: PaymentKind): string {
    if (payment) return formatAmountInput(Math.abs(payment.amount));
    return kind === 'payment' && receivableBalance > 0 ? formatAmountInput(receivableBalance) : '';
  }

  const { control, handleSubmit, resetField, subscribe } = useForm({
    resolver: standardSchemaResolver(createPaymentFormSchema(numberFormat)),
    defaultValues: {
      kind: payment?.kind ?? initialKind,
      direction: payment && calculateBalanceChange(payment) < 0 ? 'decrease' : 'increase',
      amount: getDefaultAmount(initialKind),
      date: payment?.date ?? today,
      note: payment?.note ?? '',
    },
  });
  const { isDirty, dirtyFields } = useFormState({ control });
  const { submitForm, leaveForm, reportInvalidFields, errorMessage, isSaving } = useFormActions({
    hasChanges: isDirty,
    subscribe,
  });

  function resetDefaultAmount(kind: PaymentKind): void {
    if (!dirtyFields.amount) resetField('amount', { defaultValue: getDefaultAmount(kind) });
  }

  async function savePayment(values: Omit<PaymentInput, 'shopId'>): Promise<void> {
    const input = { ...values, shopId: shop.id };
    const message = t(`payments.saved.${input.kind}`);
    if (payment) {
      await updatePayment.mutateAsync({ ...input, id: payment.id });
      notifySaved(message);
    } else {
      const id = await createPayment.mutateAsync(input);
      notifySaved(message, () => deletePayment.mutateAsync(id));
    }
    leaveForm();
  }

  async function confirmAndDelete({ id, kind }: Payment): Promise<void> {
    const isConfirmed = await confirm({
      title: t(`payments.deleteTitle.${kind}`),
      message: t('payments.deleteMessage', { shop: shop.name }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deletePayment.mutateAsync(id);
    notifySaved(t(`payments.deleted.${kind}`));
    leaveForm();
  }

  return (
    <Screen
      leading="close"
      title={t(payment ? `payments.editTitle.${payment.kind}` : 'payments.newTitle')}
      subtitle={shop.name}
      footer={
        <FormFooter
          label={t('common.save')}
          errorMessage={errorMessage}
          isSaving={isSaving}
          onSave={() => submitForm(handleSubmit(savePayment, reportInvalidFields))}
        />
      }
    >
      <ScrollContent>
        <PaymentFields control={control} onKindChange={resetDefaultAmount} />
        <BalancePreview
          control={control}
          previousBalance={receivableBalance - (payment ? calculateBalanceChange(payment) : 0)}
        />
        {payment && (
          <Button
            label={t(`payments.delete.${payment.kind}`)}
            icon="trash-outline"
            variant="dangerSecondary"
            onPress={() => submitForm(() => confirmAndDelete(payment))}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
