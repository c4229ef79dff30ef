import { z } from 'zod/v3';

import { SURPLUS_REASONS, type VisitEntry } from '../visits/model';
import { idField, priceField, stockLevelField, type SchemaOf } from './fields';
import { createTypedAmountField, createTypedQuantityField, type NumberFormat } from './typed-fields';

export const visitEntrySchema = z.object({
  productId: idField,
  expectedQuantity: z.number().int().nonnegative(),
  countedQuantity: stockLevelField.nullable(),
  refillQuantity: stockLevelField,
  returnedQuantity: stockLevelField,
  lostQuantity: stockLevelField,
  unitPrice: priceField.nullable(),
  surplusReason: z.enum(SURPLUS_REASONS).nullable(),
}) satisfies SchemaOf<VisitEntry>;

/** Parses a typed quantity. Empty text is 0. */
export function createVisitQuantityField(numberFormat: NumberFormat) {
  return createTypedQuantityField(numberFormat, 0).pipe(stockLevelField);
}

/** The fields of a row's menu. */
export function createEntryOptionsFormSchema(numberFormat: NumberFormat) {
  return z.object({
    returnedQuantity: createVisitQuantityField(numberFormat),
    lostQuantity: createVisitQuantityField(numberFormat),
    unitPrice: createTypedAmountField(numberFormat).pipe(priceField),
  });
}
