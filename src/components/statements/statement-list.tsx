import { useTranslation } from 'react-i18next';

import { PaymentRow } from '@/components/payments/payment-row';
import { GroupedList } from '@/components/ui/grouped-list';
import { Notice } from '@/components/ui/notice';
import type { Statement } from '@/lib/statement';

import { StatementBalances } from './statement-balances';
import { StatementLineRow } from './statement-line-row';

export function StatementList({ statement }: { statement: Statement }) {
  const { t } = useTranslation();
  return (
    <GroupedList
      items={[...statement.payments, ...statement.lines]}
      getKey={(item) => ('kind' in item ? `payment:${item.id}` : `product:${item.productId}`)}
      getGroupTitle={(item) => t('kind' in item ? 'payments.title' : 'statements.stock')}
      renderRow={(item) =>
        'kind' in item ? <PaymentRow payment={item} /> : <StatementLineRow line={item} />
      }
      header={<StatementBalances statement={statement} />}
      empty={<Notice kind="info" message={t('statements.empty')} />}
    />
  );
}
