import { z } from 'zod/v3';

import { priceField } from './fields';
import { createTypedAmountField, type NumberFormat } from './typed-fields';

export function createShopPriceFormSchema(numberFormat: NumberFormat) {
  return z.object({ sellPrice: createTypedAmountField(numberFormat).pipe(priceField) });
}
