import { z } from 'zod/v3';

import { SALES_SOURCES, type ShopInput } from '../model';
import {
  commissionField,
  nameField,
  noteField,
  shortTextField,
  toIssueMessage,
  type SchemaOf,
} from './fields';
import { createTypedPercentField, type NumberFormat } from './typed-fields';

// Unlike an ASCII-only pattern, this accepts Thai and Chinese addresses.
const EMAIL_PATTERN = /^[^\s@,;]+@[^\s@,;.]+(\.[^\s@,;.]+)+$/;

export const shopSchema = z.object({
  name: nameField,
  contactName: shortTextField,
  phone: shortTextField,
  email: shortTextField.refine(
    (email) => email === null || EMAIL_PATTERN.test(email),
    toIssueMessage('invalidEmail'),
  ),
  addressLine1: shortTextField,
  addressLine2: shortTextField,
  city: shortTextField,
  commissionBasisPoints: commissionField,
  salesSource: z.enum(SALES_SOURCES),
  notes: noteField,
  archived: z.boolean(),
}) satisfies SchemaOf<ShopInput>;

export function createShopFormSchema(numberFormat: NumberFormat) {
  return shopSchema.extend({
    commissionBasisPoints: createTypedPercentField(numberFormat, 0).pipe(commissionField),
  });
}

export type ShopFormValues = z.input<ReturnType<typeof createShopFormSchema>>;
