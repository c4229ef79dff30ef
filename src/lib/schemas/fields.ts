import { z } from 'zod/v3';

import {
  BASIS_POINTS_PER_WHOLE,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_PRICE,
  MAX_QUANTITY,
  MAX_SHORT_TEXT_LENGTH,
} from '@/constants/limits';
import { translations } from '@/locales';

import { isValidDate } from '../dates';
import { type ValidationCode, ValidationError } from '../errors';
import { countCharacters, normalizeText } from '../text';

export type SchemaOf<Output> = z.ZodType<Output, z.ZodTypeDef, unknown>;

/** Type-checks a validation code where zod accepts any string. */
export function toIssueMessage(code: ValidationCode): string {
  return code;
}

function createTextField(maxLength: number, code: ValidationCode) {
  return z
    .string()
    .transform(normalizeText)
    .refine((text) => countCharacters(text) <= maxLength, code);
}

/** Empty text becomes null. */
function createOptionalTextField(maxLength: number, code: ValidationCode) {
  return createTextField(maxLength, code)
    .nullable()
    .transform((text) => text || null);
}

export function createIntegerField(minimum: number, maximum: number, code: ValidationCode) {
  return z.number({ message: code }).int(code).min(minimum, code).max(maximum, code);
}

export const idField = z.string().regex(/^\d+$/, toIssueMessage('invalidValue'));
export const nameField = createTextField(MAX_NAME_LENGTH, 'nameTooLong').refine(
  (name) => name !== '',
  toIssueMessage('nameRequired'),
);
export const shortTextField = createOptionalTextField(MAX_SHORT_TEXT_LENGTH, 'textTooLong');
export const noteField = createOptionalTextField(MAX_NOTE_LENGTH, 'noteTooLong');
export const priceField = createIntegerField(0, MAX_PRICE, 'priceOutOfRange');
export const commissionField = createIntegerField(0, BASIS_POINTS_PER_WHOLE, 'commissionOutOfRange');
export const stockLevelField = createIntegerField(0, MAX_QUANTITY, 'stockLevelOutOfRange');
export const quantityField = createIntegerField(1, MAX_QUANTITY, 'quantityOutOfRange');
export const dateField = z
  .string({ message: toIssueMessage('invalidDate') })
  .refine(isValidDate, toIssueMessage('invalidDate'));

/** Returns the normalized value, or throws a ValidationError for the first issue. */
export function parseRecord<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  // An issue that no field anticipates, such as a wrong type, has zod's own text instead of a code.
  const code =
    issue && issue.message in translations.en.validation ? (issue.message as ValidationCode) : 'invalidValue';
  throw new ValidationError(issue?.path.join('.') ?? '', code);
}
