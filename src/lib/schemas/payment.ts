import { z } from 'zod/v3';

import { MAX_PAYMENT_AMOUNT } from '@/constants/limits';

import type { Id, IsoDate, MinorUnits } from '../model';
import { createIntegerField, dateField, idField, noteField, toIssueMessage, type SchemaOf } from './fields';
import { createTypedAmountField, type NumberFormat } from './typed-fields';

export const PAYMENT_KINDS = ['payment', 'adjustment'] as const;
export type PaymentKind = (typeof PAYMENT_KINDS)[number];

export const ADJUSTMENT_DIRECTIONS = ['increase', 'decrease'] as const;

export interface PaymentInput {
  shopId: Id;
  kind: PaymentKind;
  /** Positive for a payment. An adjustment is signed, and a positive one raises the balance. */
  amount: MinorUnits;
  date: IsoDate;
  /** Required for an adjustment. */
  note: string | null;
}

export interface Payment extends PaymentInput {
  id: Id;
}

export function calculateBalanceChange({ kind, amount }: Pick<PaymentInput, 'kind' | 'amount'>): MinorUnits {
  return kind === 'payment' ? -amount : amount;
}

/** The number pad has no minus key, so the form holds an adjustment's sign in `direction`. */
export function toSignedAmount(values: {
  kind: PaymentKind;
  direction: (typeof ADJUSTMENT_DIRECTIONS)[number];
  amount: MinorUnits;
}): MinorUnits {
  return values.kind === 'adjustment' && values.direction === 'decrease' ? -values.amount : values.amount;
}

const NOTE_REQUIRED = { path: ['note'], message: toIssueMessage('noteRequired') };

function hasRequiredNote({ kind, note }: Pick<PaymentInput, 'kind' | 'note'>): boolean {
  return kind === 'payment' || note !== null;
}

export const paymentSchema = z
  .object({
    shopId: idField,
    kind: z.enum(PAYMENT_KINDS),
    amount: createIntegerField(-MAX_PAYMENT_AMOUNT, MAX_PAYMENT_AMOUNT, 'amountOutOfRange'),
    date: dateField,
    note: noteField,
  })
  .refine(({ kind, amount }) => (kind === 'adjustment' ? amount !== 0 : amount > 0), {
    path: ['amount'],
    message: toIssueMessage('amountOutOfRange'),
  })
  .refine(hasRequiredNote, NOTE_REQUIRED) satisfies SchemaOf<PaymentInput>;

export function createTypedPaymentAmountField(numberFormat: NumberFormat) {
  return createTypedAmountField(numberFormat).pipe(
    createIntegerField(1, MAX_PAYMENT_AMOUNT, 'amountOutOfRange'),
  );
}

export function createPaymentFormSchema(numberFormat: NumberFormat) {
  return z
    .object({
      kind: z.enum(PAYMENT_KINDS),
      direction: z.enum(ADJUSTMENT_DIRECTIONS),
      amount: createTypedPaymentAmountField(numberFormat),
      date: dateField,
      note: noteField,
    })
    .refine(hasRequiredNote, NOTE_REQUIRED)
    .transform(({ direction, ...payment }) => ({
      ...payment,
      amount: toSignedAmount({ ...payment, direction }),
    }));
}

export type PaymentFormValues = z.input<ReturnType<typeof createPaymentFormSchema>>;
