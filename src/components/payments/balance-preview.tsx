import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/row-group';
import { ValueRow } from '@/components/ui/value-row';
import { useFormatter } from '@/context/settings-context';
import type { MinorUnits } from '@/lib/model';
import { calculateBalanceChange, createTypedPaymentAmountField, toSignedAmount } from '@/lib/schemas/payment';

import type { PaymentFormControl } from './payment-fields';

interface BalancePreviewProps {
  control: PaymentFormControl;
  /** The balance without the payment in the form. */
  previousBalance: MinorUnits;
}

export function BalancePreview({ control, previousBalance }: BalancePreviewProps) {
  const { t } = useTranslation();
  const { formatMoney, numberFormat } = useFormatter();
  const [kind, direction, amountText] = useWatch({ control, name: ['kind', 'direction', 'amount'] });
  const amount = createTypedPaymentAmountField(numberFormat).safeParse(amountText).data ?? 0;
  const balance =
    previousBalance + calculateBalanceChange({ kind, amount: toSignedAmount({ kind, direction, amount }) });
  return (
    <RowGroup>
      <ValueRow
        label={t(previousBalance < 0 ? 'payments.creditBefore' : 'payments.owedBefore')}
        value={formatMoney(Math.abs(previousBalance))}
      />
      <ValueRow
        label={t(balance < 0 ? 'payments.creditAfter' : 'payments.owedAfter')}
        value={formatMoney(Math.abs(balance))}
        valueColor="accent"
        isTotal
      />
    </RowGroup>
  );
}
