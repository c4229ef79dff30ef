import { z } from 'zod/v3';

import { MAX_QUANTITY } from '@/constants/limits';

import { MOVEMENT_TYPES, type MovementInput, requiresShop } from '../model';
import {
  commissionField,
  createIntegerField,
  dateField,
  idField,
  noteField,
  priceField,
  toIssueMessage,
  type SchemaOf,
} from './fields';

export const movementSchema = z
  .object({
    type: z.enum(MOVEMENT_TYPES),
    shopId: idField.nullable(),
    productId: idField,
    quantity: createIntegerField(-MAX_QUANTITY, MAX_QUANTITY, 'quantityOutOfRange'),
    date: dateField,
    note: noteField.optional(),
    unitPrice: priceField.nullish(),
    unitCost: priceField.nullish(),
    commissionBasisPoints: commissionField.nullish(),
  })
  .refine(({ type, quantity }) => (type === 'adjust' ? quantity !== 0 : quantity > 0), {
    path: ['quantity'],
    message: toIssueMessage('quantityOutOfRange'),
  })
  .refine(({ type, shopId }) => requiresShop(type) === (shopId !== null), {
    path: ['shopId'],
    message: toIssueMessage('shopRequired'),
  }) satisfies SchemaOf<MovementInput>;
