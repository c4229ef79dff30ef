import type { IsoDate, MinorUnits } from '../model';
import { calculateBalanceChange } from '../schemas/payment';
import {
  type BalanceRow,
  BALANCE_ROWS,
  QUANTITY_COLUMNS,
  type Statement,
  type StatementLine,
} from '../statement';
import { type CellFormatter, type CsvColumn, formatCsvBody, formatCsvHeader } from './csv-table';

/** Either a row of the balance or a product's line. */
interface StatementRow {
  label: string;
  date?: IsoDate;
  amount?: MinorUnits;
  note?: string | null;
  line?: StatementLine;
}

/** Payments and adjustments are listed individually, instead of their totals. */
function listBalanceRows(
  { balances, payments }: Statement,
  row: BalanceRow,
  { t }: CellFormatter,
): StatementRow[] {
  if (row !== 'payments' && row !== 'adjustments')
    return [{ label: t(`statements.rows.${row}`), amount: balances[row] }];
  return payments
    .filter(({ kind }) => (kind === 'payment') === (row === 'payments'))
    .reverse()
    .map(({ kind, date, amount, note }) => ({
      label: t(`payments.kinds.${kind}`),
      date,
      amount: calculateBalanceChange({ kind, amount }),
      note,
    }));
}

/** The balance and the products' sales have separate amount columns, so that each column can be summed. */
export function formatStatementCsv(statement: Statement, formatter: CellFormatter): string {
  const { t, formatAmount, formatDate } = formatter;
  const columns: CsvColumn<StatementRow>[] = [
    [t('columns.shop'), () => statement.shopName],
    [t('common.from'), () => formatDate(statement.range.from)],
    [t('common.to'), () => formatDate(statement.range.to)],
    [t('columns.type'), (row) => row.label],
    [t('columns.date'), (row) => (row.date ? formatDate(row.date) : null)],
    [t('columns.amount'), (row) => formatAmount(row.amount)],
    [t('columns.note'), (row) => row.note ?? null],
    [t('columns.product'), (row) => row.line?.productName ?? null],
    [t('columns.sku'), (row) => row.line?.sku ?? null],
    ...QUANTITY_COLUMNS.map((column): CsvColumn<StatementRow> => [
      t(`statements.columns.${column}`),
      (row) => row.line?.[column] ?? null,
    ]),
    [t('statements.salesAmount'), (row) => formatAmount(row.line?.salesAmount)],
  ];
  const rows = [
    ...BALANCE_ROWS.flatMap((row) => listBalanceRows(statement, row, formatter)),
    ...statement.lines.map((line) => ({ label: t('statements.stock'), line })),
  ];
  return formatCsvHeader(columns) + formatCsvBody(columns, rows);
}
