import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { PaymentForm } from '@/components/payments/payment-form';
import { QueryFallbackScreen } from '@/components/ui/query-fallback';
import { useNewPaymentQuery } from '@/hooks/use-payments';

export default function NewPaymentScreen() {
  const { t } = useTranslation();
  const { shopId = '', kind } = useLocalSearchParams<{ shopId?: string; kind?: string }>();
  const query = useNewPaymentQuery(shopId);
  if (!query.isSuccess)
    return <QueryFallbackScreen query={query} leading="close" title={t('payments.newTitle')} />;
  return <PaymentForm {...query.data} initialKind={kind === 'adjustment' ? 'adjustment' : 'payment'} />;
}
