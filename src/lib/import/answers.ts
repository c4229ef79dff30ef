import type { DecimalSeparator } from '../decimal';
import type { DateRange, Id, IsoDate } from '../model';
import type { ColumnMapping } from './columns/fields';

export const IMPORT_KINDS = ['shops', 'products', 'opening-stock', 'movements', 'sales'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

export const AMOUNT_TYPES = ['line-total', 'unit-price', 'payout'] as const;
/** What a report's amount column holds. A payout is a line total after the shop's commission. */
export type AmountType = (typeof AMOUNT_TYPES)[number];

export const DATE_ORDERS = ['dmy', 'mdy', 'ymd'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** Record ids by the `key` of an unmatched item. Null skips the item's rows. */
export type ManualMatches = Readonly<Record<string, Id | null>>;

/** The seller's decisions about one file. Whatever is omitted is inferred, remembered or asked. */
export interface ImportAnswers {
  sheetIndex?: number;
  /** -1 when the sheet has no header row. */
  headerRowIndex?: number;
  /** Overrides the recognized columns. An empty list leaves a field unmapped. */
  columns?: ColumnMapping;
  dateOrder?: DateOrder;
  decimalSeparator?: DecimalSeparator;
  /** `from-header` accepts what the column's name implies. */
  amountType?: AmountType | 'from-header';
  /** The period of a sales report that has no date column. */
  period?: DateRange;
  /** The date of opening stock. The default is today. */
  openingDate?: IsoDate;
  productMatches?: ManualMatches;
  shopMatches?: ManualMatches;
  skipUnmatched?: boolean;
  skipInvalid?: boolean;
  /** Skips the shops or products that exceed the free plan's limit. */
  skipOverLimit?: boolean;
  /** Consent to overwrite existing shops or products with the file's values. */
  updateExisting?: boolean;
  /** Consent to add the deliveries and on-hand stock that the file's rows need. */
  addMissingStock?: boolean;
  /** Imports every reported unit instead of the excess over the recorded sales. */
  ignoreRecordedSales?: boolean;
}

/** How a shop's last sales report was read. */
export interface ImportProfile {
  /** Header keys by field, since a shop may reorder its columns. `ignored` lists the unmapped columns. */
  headerKeys: Record<string, string[]>;
  amountType: AmountType;
  dateOrder: DateOrder | null;
  decimalSeparator: DecimalSeparator | null;
  encoding: string | null;
}
