import type { TFunction } from 'i18next';

import { createCellFormatter, type CsvColumn, formatCsvBody, formatCsvHeader } from '@/lib/export/csv-table';
import type { ExportDataSet } from '@/lib/export/data-sets';
import {
  getMovementColumns,
  getPaymentColumns,
  getProductColumns,
  getShopColumns,
  getStockColumns,
} from '@/lib/export/record-columns';
import { getReportColumns, toReportExportRows } from '@/lib/export/report-columns';
import type { ChunkSink } from '@/lib/files';
import type { DateRange } from '@/lib/model';
import type { ProgressCallback } from '@/lib/progress';

import type { Database } from '../connection';
import { listProducts } from '../repos/products';
import { getReport, NO_LIMIT } from '../repos/reports';
import { getSettings } from '../repos/settings';
import { listShops } from '../repos/shops';
import {
  type PageCallback,
  readListPages,
  readMovementPages,
  readPaymentPages,
  readStockPages,
} from './export-pages';

export interface ExportOptions {
  dataSet: ExportDataSet;
  /** `RANGE_USAGE` says which part of it applies to `dataSet`. */
  range: DateRange;
  /** Translates the headers and the type names. */
  t: TFunction;
  write: ChunkSink;
  onProgress?: ProgressCallback;
}

/** Writes one data set as a CSV file, a page at a time, from one consistent state of the database. */
export function exportDataSet(database: Database, options: ExportOptions): Promise<void> {
  const { dataSet, range, t, write, onProgress } = options;

  /** Writes the header, and returns the callback that writes the rows. */
  function startTable<Row>(columns: readonly CsvColumn<Row>[]): PageCallback<Row> {
    write(formatCsvHeader(columns));
    return async (rows, completedFraction) => {
      write(formatCsvBody(columns, rows));
      await onProgress?.(completedFraction);
    };
  }

  return database.read(async (executor) => {
    const formatter = createCellFormatter(t, (await getSettings(executor)).currencyDecimals);
    switch (dataSet) {
      case 'shops':
        return readListPages(await listShops(executor), startTable(getShopColumns(formatter)));
      case 'products':
        return readListPages(await listProducts(executor), startTable(getProductColumns(formatter)));
      case 'movements':
        return readMovementPages(executor, range, startTable(getMovementColumns(formatter)));
      case 'payments':
        return readPaymentPages(executor, range, startTable(getPaymentColumns(formatter)));
      case 'stock':
        return readStockPages(executor, range.to, startTable(getStockColumns(formatter, range.to)));
      case 'report': {
        const rows = toReportExportRows(await getReport(executor, range, NO_LIMIT), range);
        return readListPages(rows, startTable(getReportColumns(formatter)));
      }
    }
  });
}
