import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/row-group';
import { ValueRow } from '@/components/ui/value-row';
import { useFormatter } from '@/context/settings-context';
import { BALANCE_ROWS, type BalanceRow, type Statement } from '@/lib/statement';

const ROWS_HIDDEN_WHEN_ZERO: readonly BalanceRow[] = ['refunds', 'adjustments', 'rounding'];

export function StatementBalances({ statement: { balances, range } }: { statement: Statement }) {
  const { t } = useTranslation();
  const { formatMoney, formatPercent, formatDay } = useFormatter();

  function getLabel(row: BalanceRow): string {
    const isCredit = balances[row] < 0;
    if (row === 'openingBalance')
      return t(isCredit ? 'statements.creditBefore' : 'statements.owedBefore', {
        date: formatDay(range.from, 'long'),
      });
    if (row === 'closingBalance')
      return t(isCredit ? 'statements.creditOn' : 'statements.owedOn', { date: formatDay(range.to, 'long') });
    if (row === 'commission' && balances.commissionBasisPoints !== null) {
      return t('statements.commissionAtRate', { rate: formatPercent(balances.commissionBasisPoints) });
    }
    return t(`statements.rows.${row}`);
  }

  return (
    <RowGroup>
      {BALANCE_ROWS.filter((row) => balances[row] !== 0 || !ROWS_HIDDEN_WHEN_ZERO.includes(row)).map(
        (row) => (
          <ValueRow
            key={row}
            label={getLabel(row)}
            value={formatMoney(balances[row])}
            isTotal={row === 'closingBalance'}
            valueColor={row === 'closingBalance' ? 'accent' : 'text'}
          />
        ),
      )}
    </RowGroup>
  );
}
