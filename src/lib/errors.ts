import type { Translations } from '@/locales';

import type { Id } from './model';

/** A key of the `validation` translations. Schemas use these as their issue messages. */
export type ValidationCode = keyof Translations['validation'];

/** Values for the placeholders of an error's translated message. */
export type ErrorDetails = Record<string, string | number>;

/** A failure that the app anticipates. `error-messages.ts` translates each subclass. */
export abstract class AppError extends Error {}

export class ValidationError extends AppError {
  constructor(
    readonly field: string,
    readonly code: ValidationCode,
  ) {
    super(`Field "${field}" is invalid: ${code}`);
  }
}

export interface StockShortage {
  productId: Id;
  productName: string;
  /** Null for on-hand stock. */
  shopName: string | null;
  /** The stock before the rejected change. */
  availableQuantity: number;
  /** How far below zero the rejected change would take the stock. */
  missingQuantity: number;
}

export class InsufficientStockError extends AppError {
  readonly productName: string;
  readonly shopName: string | null;
  readonly availableQuantity: number;

  /** `shortages` lists every negative stock, and the error's own fields describe the first. */
  constructor(
    readonly shortages: readonly [StockShortage, ...StockShortage[]],
    /** False when the change edits or deletes existing records. */
    readonly isInsertOnly: boolean,
  ) {
    const [{ productName, shopName, availableQuantity, missingQuantity }] = shortages;
    super(`Stock of "${productName}" at ${shopName ?? 'on-hand'} would be ${-missingQuantity}`);
    this.productName = productName;
    this.shopName = shopName;
    this.availableQuantity = availableQuantity;
  }
}

export class RefundExceedsSalesError extends AppError {
  constructor(
    readonly productId: Id,
    readonly productName: string,
    readonly shopName: string,
  ) {
    super(`Refunded units of "${productName}" at "${shopName}" would exceed the sold units`);
  }
}

export class DuplicateSkuError extends AppError {
  constructor(
    readonly sku: string,
    readonly productName: string,
  ) {
    super(`SKU "${sku}" already belongs to product "${productName}"`);
  }
}

export class RecordInUseError extends AppError {
  constructor(readonly recordName: string) {
    super(`Record "${recordName}" has history and cannot be deleted`);
  }
}

export class RecordNotFoundError extends AppError {
  constructor(table: string, id: Id) {
    super(`Table ${table} has no row with id ${id}`);
  }
}

export class FreeLimitError extends AppError {
  constructor(readonly table: 'shops' | 'products') {
    super(`The number of active ${table} would exceed the free limit`);
  }
}

export class NewerDatabaseError extends AppError {
  constructor(databaseVersion: number, supportedVersion: number) {
    super(`Database version ${databaseVersion} is newer than supported version ${supportedVersion}`);
  }
}

export class OperationCancelledError extends AppError {
  constructor() {
    super('The operation was cancelled');
  }
}

/** A feature's failure. Its `reason` is a key of the translation group that the subclass names. */
abstract class FeatureError<Reason extends string> extends AppError {
  constructor(
    readonly reason: Reason,
    readonly details: ErrorDetails = {},
    options?: ErrorOptions,
  ) {
    super(`${reason} ${JSON.stringify(details)}`, options);
  }
}

export class BackupError extends FeatureError<keyof Translations['backup']['errors']> {}
export class BillingError extends FeatureError<keyof Translations['premium']['errors']> {}
export class CurrencyError extends FeatureError<keyof Translations['currency']['errors']> {}
export class FileError extends FeatureError<keyof Translations['files']['errors']> {}
export class ImportError extends FeatureError<keyof Translations['import']['errors']> {}
export class VisitError extends FeatureError<keyof Translations['visits']['errors']> {}
