import type { Id, IsoDate, MinorUnits, Shop } from '../model';
import type { RevenueAtRate } from '../money';

export const SURPLUS_REASONS = ['miscount', 'delivery', 'refund'] as const;
/** Why a count exceeds the expected quantity. */
export type SurplusReason = (typeof SURPLUS_REASONS)[number];

/** What the seller entered for one product. */
export interface VisitEntry {
  productId: Id;
  /** The expected quantity that the seller saw when counting. A later stock change makes the count stale. */
  expectedQuantity: number;
  /** Null means not counted. It includes the returned units and excludes the lost ones. */
  countedQuantity: number | null;
  refillQuantity: number;
  returnedQuantity: number;
  lostQuantity: number;
  /** Null takes the default price. */
  unitPrice: MinorUnits | null;
  surplusReason: SurplusReason | null;
}

export interface SalePrice {
  unitPrice: MinorUnits;
  commissionBasisPoints: number;
}

/** The sale that a product's latest stock count wrote. */
export interface CountedSale extends SalePrice {
  movementId: Id;
  batchId: Id;
  quantity: number;
  unitCost: MinorUnits;
  date: IsoDate;
}

/** A product's stored state at the visited shop. */
export interface VisitProduct {
  productId: Id;
  name: string;
  /** The search keys of the name and the SKU. */
  searchKey: string;
  archived: boolean;
  sellPrice: MinorUnits;
  /** The shop's stock according to the movements. */
  bookQuantity: number;
  /** The book stock, or the shelf estimate if that is lower. */
  expectedQuantity: number;
  onHandQuantity: number;
  /** Lifetime units sold at the shop, net of refunds. */
  unitsSold: number;
  /** The date of the latest movement at the shop, if that movement is a sale. */
  finalSaleDate: IsoDate | null;
  /** Null when nothing can be refunded. */
  refundPrice: SalePrice | null;
  countedSale: CountedSale | null;
}

export type VisitShop = Pick<Shop, 'id' | 'salesSource' | 'commissionBasisPoints'>;

/** Everything that the visit screen loads. */
export interface VisitSheet {
  shop: Shop;
  /** By name. */
  products: VisitProduct[];
  /** The products that the sheet starts with. */
  listedProductIds: Id[];
  draftEntries: VisitEntry[];
  lastVisitDate: IsoDate | null;
  previousRevenues: RevenueAtRate[];
  receivableBalance: MinorUnits;
}

/** What a visit does, or did, to one product. It has no cost, since the shop may see it. */
export interface VisitLine {
  productId: Id;
  productName: string;
  countedQuantity: number | null;
  /** Written as a sale, unless the shop's sales come from its reports. */
  soldQuantity: number;
  refillQuantity: number;
  returnedQuantity: number;
  lostQuantity: number;
  /** A delivery that had not been recorded. */
  deliveredQuantity: number;
  refundedQuantity: number;
  /** Units removed from the previous visit's sale. */
  correctedQuantity: number;
  /** Negative for a refund or a correction. */
  revenues: RevenueAtRate[];
}

export function createEmptyEntry({ productId, expectedQuantity }: VisitProduct): VisitEntry {
  return {
    productId,
    expectedQuantity,
    countedQuantity: null,
    refillQuantity: 0,
    returnedQuantity: 0,
    lostQuantity: 0,
    unitPrice: null,
    surplusReason: null,
  };
}

export function isEmptyEntry(entry: VisitEntry): boolean {
  return (
    entry.countedQuantity === null && entry.refillQuantity + entry.returnedQuantity + entry.lostQuantity === 0
  );
}
