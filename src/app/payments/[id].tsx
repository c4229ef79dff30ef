import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { PaymentForm } from '@/components/payments/payment-form';
import { QueryFallbackScreen } from '@/components/ui/query-fallback';
import { useEditedPaymentQuery } from '@/hooks/use-payments';

export default function EditPaymentScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useEditedPaymentQuery(id);
  if (!query.isSuccess)
    return <QueryFallbackScreen query={query} leading="close" title={t('payments.editTitle.payment')} />;
  return <PaymentForm {...query.data} />;
}
