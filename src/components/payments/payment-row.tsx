import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { useFormatter } from '@/context/settings-context';
import type { Payment } from '@/lib/schemas/payment';
import { joinParts } from '@/lib/text';

export function PaymentRow({ payment }: { payment: Payment }) {
  const { t } = useTranslation();
  const { formatMoney, formatRelativeDay } = useFormatter();
  const { id, kind, amount, date, note } = payment;
  const isAdjustment = kind === 'adjustment';
  return (
    <ListRow
      leading={
        isAdjustment ? (
          <IconTile icon="create-outline" tone="amber" />
        ) : (
          <IconTile icon="cash-outline" tone="green" />
        )
      }
      title={note ?? t(`payments.kinds.${kind}`)}
      subtitle={joinParts([note !== null && t(`payments.kinds.${kind}`), formatRelativeDay(date)])}
      value={(isAdjustment && amount > 0 ? '+' : '') + formatMoney(amount)}
      onPress={() => router.navigate(`/payments/${id}`)}
    />
  );
}
