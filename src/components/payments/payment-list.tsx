import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { GroupedList } from '@/components/ui/grouped-list';
import { QueryFallback } from '@/components/ui/query-fallback';
import { usePaymentListQuery } from '@/hooks/use-payments';
import type { Id } from '@/lib/model';

import { PaymentRow } from './payment-row';

export function PaymentList({ shopId, header }: { shopId: Id; header: ReactNode }) {
  const { t } = useTranslation();
  const query = usePaymentListQuery(shopId);
  return (
    <GroupedList
      items={query.isSuccess ? query.data : []}
      getKey={(payment) => payment.id}
      renderRow={(payment) => <PaymentRow payment={payment} />}
      header={header}
      empty={
        query.isSuccess ? (
          <EmptyState
            icon="cash-outline"
            title={t('payments.emptyTitle')}
            message={t('payments.emptyMessage')}
          />
        ) : (
          <QueryFallback query={query} />
        )
      }
    />
  );
}
