import type {
  DateRange,
  Id,
  IsoDate,
  MinorUnits,
  MovementInput,
  MovementType,
  PriceSnapshot,
  Product,
  Shop,
  StockKey,
} from '../model';
import type { ProgressCallback } from '../progress';
import type { ImportProfile } from './answers';

export interface StoredMovement extends StockKey {
  type: MovementType;
  date: IsoDate;
  quantity: number;
  unitPrice: MinorUnits | null;
}

export interface StoredStockLevel extends StockKey {
  quantity: number;
  unitsSold: number;
}

/** Recorded units of one movement that a sales report may list too. */
export interface RecordedUnits {
  movementId: Id;
  type: 'sale' | 'refund';
  productId: Id;
  /** The units that no more precisely dated report has listed. */
  availableUnits: number;
}

/** Units that an earlier report listed. */
export interface ReportedUnits extends RecordedUnits, DateRange {
  id: Id;
  rowQuantity: number | null;
  rowAmount: MinorUnits | null;
  unitCount: number;
}

export interface RecordedSales {
  /** Entered by hand in the period, or booked by a visit up to the first one after it. */
  unreported: RecordedUnits[];
  /** Listed by reports that overlap the period. */
  reported: ReportedUnits[];
}

export type PriceKey = Pick<MovementInput, 'type' | 'shopId' | 'productId'>;

/** What planning needs to know about the seller's records. */
export interface StoredRecords {
  revision: string;
  today: IsoDate;
  isPremium: boolean;
  currencyDecimals: number;
  shops: readonly Shop[];
  products: readonly Product[];
  /** Set for a sales report only, like `productMatches`. */
  profile: ImportProfile | null;
  /** Product ids by item key. */
  productMatches: ReadonlyMap<string, Id>;
  listMovements(range: DateRange): Promise<StoredMovement[]>;
  getRecordedSales(shopId: Id, period: DateRange, onProgress: ProgressCallback): Promise<RecordedSales>;
  /** Returns each key's shop stock, if it has any movement, and each product's on-hand stock. */
  listStockLevels(keys: readonly StockKey[]): Promise<StoredStockLevel[]>;
  listDefaultPrices(keys: readonly PriceKey[]): Promise<(PriceKey & PriceSnapshot)[]>;
}
