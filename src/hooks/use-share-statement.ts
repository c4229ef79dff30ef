import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/context/settings-context';
import { createCellFormatter } from '@/lib/export/csv-table';
import { formatStatementCsv } from '@/lib/export/statement-csv';
import type { Statement } from '@/lib/statement';

import { useShareFile } from './use-share-file';

export function useShareStatement(): (statement: Statement) => Promise<void> {
  const { t } = useTranslation();
  const { numberFormat } = useFormatter();
  const { shareFile } = useShareFile();
  return (statement) =>
    shareFile({
      nameParts: [t('statements.title'), statement.shopName, statement.range.from, statement.range.to],
      extension: 'csv',
      premiumReason: 'export',
      writeContent: (write) =>
        write(formatStatementCsv(statement, createCellFormatter(t, numberFormat.currencyDecimals))),
    });
}
