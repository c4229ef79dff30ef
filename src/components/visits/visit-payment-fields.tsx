import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormAmountField } from '@/components/forms/form-text-field';
import { OptionRow } from '@/components/ui/option-row';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { useFormatter } from '@/context/settings-context';
import {
  listPaymentChoices,
  type VisitPayment,
  type VisitPaymentFormValues,
  type VisitPaymentOffers,
} from '@/lib/schemas/visit-payment';

interface VisitPaymentFieldsProps {
  control: Control<VisitPaymentFormValues, unknown, VisitPayment>;
  offers: VisitPaymentOffers;
}

export function VisitPaymentFields({ control, offers }: VisitPaymentFieldsProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { field } = useController({ control, name: 'choice' });
  const earlierBalance = offers.full - offers.visit;
  const earlierBalanceText = t(
    earlierBalance > 0 ? 'visits.payment.withEarlierDebt' : 'visits.payment.withEarlierCredit',
    { amount: formatMoney(Math.abs(earlierBalance)) },
  );

  return (
    <Section title={t('payments.kinds.payment')}>
      <RowGroup>
        {listPaymentChoices(offers).map((choice) => (
          <OptionRow
            key={choice}
            option={{
              value: choice,
              label: t(`visits.payment.${choice}`, {
                amount: formatMoney(choice === 'visit' ? offers.visit : offers.full),
              }),
              description: choice === 'full' && earlierBalance !== 0 ? earlierBalanceText : undefined,
            }}
            isSelected={choice === field.value}
            onPress={() => field.onChange(choice)}
          />
        ))}
      </RowGroup>
      {field.value === 'other' && (
        <FormAmountField
          control={control}
          name="amount"
          label={t('payments.amountReceived')}
          autoFocus
          isLast
        />
      )}
    </Section>
  );
}
