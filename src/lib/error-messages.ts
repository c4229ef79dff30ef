import type { TFunction } from 'i18next';

import {
  FREE_RECORD_LIMITS,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_PRICE,
  MAX_QUANTITY,
  MAX_SHORT_TEXT_LENGTH,
} from '@/constants/limits';

import {
  BackupError,
  BillingError,
  CurrencyError,
  DuplicateSkuError,
  FileError,
  FreeLimitError,
  ImportError,
  InsufficientStockError,
  NewerDatabaseError,
  OperationCancelledError,
  RecordInUseError,
  RecordNotFoundError,
  RefundExceedsSalesError,
  type StockShortage,
  type ValidationCode,
  ValidationError,
  VisitError,
} from './errors';
import { formatInteger, formatMoney } from './format-number';
import type { Currency } from './settings';

export function translateValidationCode(code: ValidationCode, t: TFunction, currency: Currency): string {
  return t(`validation.${code}`, {
    maxNameLength: MAX_NAME_LENGTH,
    maxTextLength: MAX_SHORT_TEXT_LENGTH,
    maxNoteLength: formatInteger(MAX_NOTE_LENGTH),
    maxPrice: formatMoney(MAX_PRICE, currency),
    maxQuantity: formatInteger(MAX_QUANTITY),
    decimals: currency.currencyDecimals,
  });
}

export function translateShortage(shortage: StockShortage, isInsertOnly: boolean, t: TFunction): string {
  const values = {
    product: shortage.productName,
    shop: shortage.shopName,
    available: formatInteger(shortage.availableQuantity),
    missing: formatInteger(shortage.missingQuantity),
  };
  const location = shortage.shopName === null ? 'onHand' : 'atShop';
  if (!isInsertOnly) return t(`errors.stockWouldBeNegative.${location}`, values);
  return t(`errors.${shortage.availableQuantity === 0 ? 'noStock' : 'notEnoughStock'}.${location}`, values);
}

// SQLite's errors have no portable code, so their text is matched.
export function isDamagedDatabaseError(error: unknown): boolean {
  return /malformed|not a database/.test(String(error));
}

function translateUnexpectedError(error: unknown, t: TFunction): string {
  if (String(error).includes('database or disk is full')) return t('errors.storageFull');
  if (isDamagedDatabaseError(error)) return t('errors.databaseDamaged');
  return t('errors.unexpected');
}

/** Returns the message that the seller reads for any thrown value. */
export function translateError(error: unknown, t: TFunction, currency: Currency): string {
  if (error instanceof ValidationError) return translateValidationCode(error.code, t, currency);
  if (error instanceof InsufficientStockError) {
    return translateShortage(error.shortages[0], error.isInsertOnly, t);
  }
  if (error instanceof RefundExceedsSalesError) {
    return t('errors.refundExceedsSales', { product: error.productName, shop: error.shopName });
  }
  if (error instanceof DuplicateSkuError) {
    return t('errors.duplicateSku', { sku: error.sku, product: error.productName });
  }
  if (error instanceof RecordInUseError) return t('errors.recordInUse', { name: error.recordName });
  if (error instanceof RecordNotFoundError) return t('errors.recordNotFound');
  if (error instanceof FreeLimitError) {
    return t(`errors.freeLimit.${error.table}`, { limit: FREE_RECORD_LIMITS[error.table] });
  }
  if (error instanceof NewerDatabaseError) return t('errors.newerDatabase');
  if (error instanceof OperationCancelledError) return t('errors.cancelled');
  if (error instanceof BackupError) return t(`backup.errors.${error.reason}`, { replace: error.details });
  if (error instanceof BillingError) return t(`premium.errors.${error.reason}`, { replace: error.details });
  if (error instanceof CurrencyError) return t(`currency.errors.${error.reason}`, { replace: error.details });
  if (error instanceof FileError) return t(`files.errors.${error.reason}`, { replace: error.details });
  if (error instanceof ImportError) return t(`import.errors.${error.reason}`, { replace: error.details });
  if (error instanceof VisitError) return t(`visits.errors.${error.reason}`, { replace: error.details });
  return translateUnexpectedError(error, t);
}
