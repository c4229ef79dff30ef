import { z } from 'zod/v3';

import { DEFAULT_UNIT, type ProductInput } from '../model';
import { nameField, noteField, priceField, shortTextField, stockLevelField, type SchemaOf } from './fields';
import { createTypedAmountField, createTypedQuantityField, type NumberFormat } from './typed-fields';

export const productSchema = z.object({
  name: nameField,
  sku: shortTextField,
  unit: shortTextField.transform((unit) => unit ?? DEFAULT_UNIT),
  costPrice: priceField,
  sellPrice: priceField,
  openingOnHand: stockLevelField,
  lowStockThreshold: stockLevelField,
  notes: noteField,
  archived: z.boolean(),
}) satisfies SchemaOf<ProductInput>;

export function createProductFormSchema(numberFormat: NumberFormat) {
  const typedStockLevel = createTypedQuantityField(numberFormat, 0).pipe(stockLevelField);
  return productSchema.extend({
    costPrice: createTypedAmountField(numberFormat, 0).pipe(priceField),
    sellPrice: createTypedAmountField(numberFormat).pipe(priceField),
    openingOnHand: typedStockLevel,
    lowStockThreshold: typedStockLevel,
  });
}

export type ProductFormValues = z.input<ReturnType<typeof createProductFormSchema>>;
