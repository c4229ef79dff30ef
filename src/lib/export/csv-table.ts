import type { TFunction } from 'i18next';

import { BYTE_ORDER_MARK, type CsvCell, formatCsvRows } from '../csv';
import { ALL_TIME } from '../dates';
import { formatBasisPoints, formatScaledDecimal } from '../decimal';
import type { IsoDate, MinorUnits } from '../model';

export type CsvColumn<Row> = readonly [header: string, getCell: (row: Row) => CsvCell];

export type CellFormatter = ReturnType<typeof createCellFormatter>;

/** Formats values so that a spreadsheet reads them as numbers and dates. A missing value is an empty cell. */
export function createCellFormatter(t: TFunction, currencyDecimals: number) {
  return {
    t,
    formatAmount: (amount: MinorUnits | null = null): CsvCell =>
      amount === null ? null : { literal: formatScaledDecimal(amount, currencyDecimals) },
    formatPercent: (basisPoints: number | null): CsvCell =>
      basisPoints === null ? null : { literal: formatBasisPoints(basisPoints) },
    /** The bounds of ALL_TIME are not real dates, so they are empty too. */
    formatDate: (date: IsoDate): CsvCell =>
      date === ALL_TIME.from || date === ALL_TIME.to ? null : { literal: date },
    formatBoolean: (value: boolean): CsvCell => t(value ? 'columns.yes' : 'columns.no'),
  };
}

/** Returns the start of a file: the byte order mark and the header row. */
export function formatCsvHeader<Row>(columns: readonly CsvColumn<Row>[]): string {
  return BYTE_ORDER_MARK + formatCsvRows([columns.map(([header]) => header)]);
}

export function formatCsvBody<Row>(columns: readonly CsvColumn<Row>[], rows: readonly Row[]): string {
  return formatCsvRows(rows.map((row) => columns.map(([, getCell]) => getCell(row))));
}
