import type { DateRange } from '../model';
import type { Report, ReportTotals } from '../report';
import type { CellFormatter, CsvColumn } from './csv-table';

/** A figure that a section does not have is absent: commission, for one, is rounded per shop only. */
interface ReportExportRow extends DateRange, Partial<ReportTotals> {
  section: 'total' | 'shop' | 'product' | 'day';
  name?: string;
  sku?: string | null;
}

/** Each section's revenue adds up to the total row's. */
export function toReportExportRows(report: Report, range: DateRange): ReportExportRow[] {
  return [
    { section: 'total', ...range, ...report.totals },
    ...report.shops.map((shop) => ({ section: 'shop' as const, ...range, ...shop })),
    ...report.products.map((product) => ({ section: 'product' as const, ...range, ...product })),
    ...report.days.map(({ date, revenue }) => ({ section: 'day' as const, from: date, to: date, revenue })),
  ];
}

export function getReportColumns({
  t,
  formatAmount,
  formatDate,
}: CellFormatter): CsvColumn<ReportExportRow>[] {
  return [
    [t('export.columns.section'), (row) => t(`export.sections.${row.section}`)],
    [t('export.columns.from'), (row) => formatDate(row.from)],
    [t('export.columns.to'), (row) => formatDate(row.to)],
    [t('columns.name'), (row) => row.name ?? null],
    [t('columns.sku'), (row) => row.sku ?? null],
    [t('reports.unitsSold'), (row) => row.unitsSold ?? null],
    [t('reports.revenue'), (row) => formatAmount(row.revenue)],
    [t('reports.costOfGoodsSold'), (row) => formatAmount(row.costOfGoodsSold)],
    [t('reports.commission'), (row) => formatAmount(row.commission)],
    [t('reports.profit'), (row) => formatAmount(row.profit)],
    [t('reports.lostStockCost'), (row) => formatAmount(row.lostStockCost)],
    [t('reports.profitAfterLosses'), (row) => formatAmount(row.profitAfterLosses)],
    [t('export.columns.unitsRestocked'), (row) => row.unitsRestocked ?? null],
    [t('export.columns.sellThroughPercent'), (row) => row.sellThroughPercent ?? null],
  ];
}
