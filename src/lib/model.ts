/** A row id. SQLite stores it as an integer. */
export type Id = string;
/** A local calendar date, `yyyy-mm-dd`. */
export type IsoDate = string;
/** A UTC instant in ISO 8601 format. */
export type IsoTimestamp = string;
/** An integer amount in the currency's smallest unit. */
export type MinorUnits = number;

/** Both bounds are inclusive. */
export interface DateRange {
  from: IsoDate;
  to: IsoDate;
}

export interface StoredRecord {
  id: Id;
  createdAt: IsoTimestamp;
  updatedAt: IsoTimestamp;
}

export const SALES_SOURCES = ['counts', 'reports'] as const;
/** Whether a visit derives a shop's sales from the stock count or leaves them to the shop's reports. */
export type SalesSource = (typeof SALES_SOURCES)[number];

export interface ShopInput {
  name: string;
  contactName: string | null;
  phone: string | null;
  email: string | null;
  addressLine1: string | null;
  addressLine2: string | null;
  city: string | null;
  commissionBasisPoints: number;
  salesSource: SalesSource;
  notes: string | null;
  archived: boolean;
}

export interface Shop extends ShopInput, StoredRecord {}

export interface ProductInput {
  name: string;
  sku: string | null;
  unit: string;
  costPrice: MinorUnits;
  sellPrice: MinorUnits;
  openingOnHand: number;
  lowStockThreshold: number;
  notes: string | null;
  archived: boolean;
}

export interface Product extends ProductInput, StoredRecord {}

/** The stored default unit. Screens translate it. */
export const DEFAULT_UNIT = 'pcs';

export const MOVEMENT_TYPES = ['restock', 'sale', 'return', 'adjust', 'loss', 'refund'] as const;
export type MovementType = (typeof MOVEMENT_TYPES)[number];

/** Values that a movement copies when it is written, so that later price changes do not alter it. */
export interface PriceSnapshot {
  /** Null unless `hasUnitPrice(type)`. */
  unitPrice: MinorUnits | null;
  unitCost: MinorUnits;
  /** Null unless `hasUnitPrice(type)`. */
  commissionBasisPoints: number | null;
}

/** An omitted or null snapshot value takes its default. */
export interface MovementInput {
  type: MovementType;
  /** Null for `adjust` only. */
  shopId: Id | null;
  productId: Id;
  /** Positive, except for `adjust`, which is signed and not zero. */
  quantity: number;
  date: IsoDate;
  note?: string | null;
  unitPrice?: MinorUnits | null;
  unitCost?: MinorUnits | null;
  commissionBasisPoints?: number | null;
}

export interface Movement extends Omit<MovementInput, keyof PriceSnapshot>, PriceSnapshot, StoredRecord {
  batchId: Id;
  note: string | null;
}

/** A product at a shop or, when `shopId` is null, on hand. */
export interface StockKey {
  shopId: Id | null;
  productId: Id;
}

export function hasUnitPrice(type: MovementType): boolean {
  return type === 'sale' || type === 'refund';
}

export function requiresShop(type: MovementType): boolean {
  return type !== 'adjust';
}

export function serializeStockKey({ shopId, productId }: StockKey): string {
  return `${shopId ?? ''}:${productId}`;
}

export function isLowStock(totalQuantity: number, lowStockThreshold: number): boolean {
  return totalQuantity <= lowStockThreshold;
}
