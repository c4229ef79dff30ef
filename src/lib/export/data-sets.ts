import type { TFunction } from 'i18next';

import { ALL_TIME } from '../dates';
import type { DateRange, IsoDate } from '../model';

export const EXPORT_DATA_SETS = ['shops', 'products', 'movements', 'stock', 'report', 'payments'] as const;
export type ExportDataSet = (typeof EXPORT_DATA_SETS)[number];

/** The part of a date range that each data set depends on. */
export const RANGE_USAGE: Record<ExportDataSet, 'none' | 'lastDay' | 'range'> = {
  shops: 'none',
  products: 'none',
  movements: 'range',
  stock: 'lastDay',
  report: 'range',
  payments: 'range',
};

function describeRange(dataSet: ExportDataSet, range: DateRange, today: IsoDate): IsoDate[] {
  const rangeUsage = RANGE_USAGE[dataSet];
  if (rangeUsage === 'none' || range.to === ALL_TIME.to) return [today];
  return rangeUsage === 'lastDay' ? [range.to] : [range.from, range.to];
}

/** Returns what the file holds and for which dates, or on which day it was made. */
export function getExportNameParts(
  dataSet: ExportDataSet,
  range: DateRange,
  today: IsoDate,
  t: TFunction,
): string[] {
  return [t(`export.dataSets.${dataSet}.title`), ...describeRange(dataSet, range, today)];
}
