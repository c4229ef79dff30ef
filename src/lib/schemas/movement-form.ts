import { z } from 'zod/v3';

import { hasUnitPrice, MOVEMENT_TYPES, type MovementInput, type MovementType, requiresShop } from '../model';
import {
  commissionField,
  dateField,
  idField,
  noteField,
  priceField,
  quantityField,
  toIssueMessage,
} from './fields';
import {
  createTypedAmountField,
  createTypedPercentField,
  createTypedQuantityField,
  type NumberFormat,
} from './typed-fields';

/** A field that the movement type hides keeps its text, but is neither checked nor saved. */
const hiddenField = z
  .string()
  .nullable()
  .transform(() => null);

/** A null price, cost or commission is one that the seller has not typed, so the default applies. */
export function createMovementFormSchema(type: MovementType, numberFormat: NumberFormat) {
  const typedPrice = createTypedAmountField(numberFormat).pipe(priceField).nullable();
  const typedCommission = createTypedPercentField(numberFormat).pipe(commissionField).nullable();
  const line = z.object({
    productId: idField,
    quantity: createTypedQuantityField(numberFormat).pipe(quantityField),
    unitPrice: hasUnitPrice(type) ? typedPrice : hiddenField,
  });
  return z.object({
    type: z.enum(MOVEMENT_TYPES),
    shopId: requiresShop(type)
      ? idField.nullable().refine((id) => Boolean(id), toIssueMessage('shopRequired'))
      : hiddenField,
    direction: z.enum(['add', 'remove']),
    date: dateField,
    note: noteField,
    lines: z.array(line).min(1, toIssueMessage('productsRequired')),
    unitCost: typedPrice,
    commissionBasisPoints: hasUnitPrice(type) ? typedCommission : hiddenField,
  });
}

type MovementFormSchema = ReturnType<typeof createMovementFormSchema>;
export type MovementFormValues = z.input<MovementFormSchema>;
export type MovementFormOutput = z.output<MovementFormSchema>;

/** Returns one movement for each line. */
export function toMovementInputs({ lines, direction, ...sharedValues }: MovementFormOutput): MovementInput[] {
  const sign = sharedValues.type === 'adjust' && direction === 'remove' ? -1 : 1;
  return lines.map((line) => ({ ...sharedValues, ...line, quantity: sign * line.quantity }));
}
