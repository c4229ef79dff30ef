import type { Translations } from '@/locales';

import type { DecimalSeparator } from '../decimal';
import type { ValidationCode } from '../errors';
import type {
  DateRange,
  Id,
  MinorUnits,
  MovementInput,
  MovementType,
  PriceSnapshot,
  ProductInput,
  ShopInput,
  StockKey,
} from '../model';
import type { SalesTotals } from '../money';
import type { AmountType, DateOrder, ImportAnswers, ImportKind, ImportProfile } from './answers';
import type { Field } from './columns/fields';
import type { TableLayout } from './columns/layout';
import type { ImportFile } from './files/sheet';

export interface ImportRequest {
  kind: ImportKind;
  file: ImportFile;
  /** The shop of a sales report, and of stock or movements whose file has no shop column. */
  shopId?: Id;
  answers: ImportAnswers;
}

export type RowProblemCode = keyof Translations['import']['rowProblems'];

export interface RowProblem {
  code: RowProblemCode | ValidationCode;
  /** The header and the content of the cell at fault. Either may be empty. */
  header: string;
  value: string;
}

export type SkipReason = keyof Translations['import']['skipReasons'];

export interface SkippedRow {
  rowNumber: number;
  reason: SkipReason;
  /** Set when `reason` is `invalid`. */
  problem?: RowProblem;
}

/** A product or shop that the file names, and that has no single exact match. */
export interface UnmatchedItem {
  recordType: 'product' | 'shop';
  /** Its key in `ImportAnswers.productMatches` or `shopMatches`. */
  key: string;
  label: string;
  rowNumbers: number[];
  /** Several records have its name. */
  isAmbiguous: boolean;
  /** The record that the seller chose, now or for an earlier report. */
  recordId: Id | null;
  isSkipped: boolean;
}

/** Units by which the file's rows would make a stock negative. */
export interface MissingStock extends StockKey {
  productName: string;
  /** Null for on-hand stock. */
  shopName: string | null;
  quantity: number;
}

/** Each question blocks the import until an answer removes it. */
export type ImportQuestion =
  | { type: 'column'; field: Field }
  | { type: 'dateOrder'; example: string; orders: DateOrder[] }
  | { type: 'decimalSeparator'; example: string }
  | { type: 'period' }
  | { type: 'amountType' }
  | { type: 'unmatched'; item: UnmatchedItem }
  | { type: 'invalidRows'; rows: SkippedRow[] }
  | { type: 'missingStock'; missingStock: MissingStock[] }
  | { type: 'freeLimit'; table: 'shops' | 'products'; excessCount: number };

/** A value that is imported differently from how the file has it. */
export type NoticeType = keyof Translations['import']['notices'];

export interface RecordUpdate<Input> {
  id: Id;
  changes: Partial<Input>;
}

export interface CatalogChanges<Input> {
  additions: Input[];
  updates: RecordUpdate<Input>[];
}

export type PlannedMovement = MovementInput & PriceSnapshot;

/** A row of the `reported_sales` table. */
export interface ReportedSale {
  /** A stored movement, or an index into the plan's `movements`. */
  movement: { id: Id } | { index: number };
  parentId: Id | null;
  type: 'sale' | 'refund';
  productId: Id;
  period: DateRange;
  rowQuantity: number | null;
  rowAmount: MinorUnits | null;
  unitCount: number;
}

/** One product's units in a sales report, net of refunds. Duplicate rows are not counted. */
export interface SalesComparison {
  productId: Id;
  productName: string;
  reportedUnits: number;
  recordedUnits: number;
  addedUnits: number;
}

/** What each kind of import adds to a plan. */
export interface PlannedChanges {
  /** The file's rows that add or update something. */
  readyRowCount: number;
  shops: CatalogChanges<ShopInput>;
  products: CatalogChanges<ProductInput>;
  /** Existing records that the file has other values for, whether or not they are updated. */
  changedRecordCount: number;
  movements: PlannedMovement[];
  reportedSales: ReportedSale[];
  comparison: SalesComparison[];
  missingStock: MissingStock[];
}

/** How the file's cells are read. A null order or separator makes no difference in this file. */
export interface CellFormat {
  dateOrder: DateOrder | null;
  decimalSeparator: DecimalSeparator | null;
  amountType: AmountType;
}

interface MovementTypeTotal {
  type: MovementType;
  unitCount: number;
}

export interface PlanTotals extends SalesTotals {
  sellerShare: MinorUnits;
  /** The types that the plan writes. */
  types: MovementTypeTotal[];
  /** Null when the plan has no movement. */
  dateRange: DateRange | null;
}

/** The preview of an import, and exactly what committing it writes. */
export interface ImportPlan extends PlannedChanges {
  kind: ImportKind;
  shopId: Id | null;
  layout: TableLayout;
  cellFormat: CellFormat;
  totals: PlanTotals;
  questions: ImportQuestion[];
  /** An open question decides how cells are read, so the plan's dates and amounts may still change. */
  isProvisional: boolean;
  /** By row number. */
  skippedRows: SkippedRow[];
  unmatchedItems: UnmatchedItem[];
  /** Row numbers by notice. */
  notices: Map<NoticeType, number[]>;
  /** What to remember for the shop's next report. */
  profile: ImportProfile | null;
  /** Identifies the state of the records that the plan was made from. */
  revision: string;
}
