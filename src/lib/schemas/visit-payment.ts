import { z } from 'zod/v3';

import type { MinorUnits } from '../model';
import { createTypedPaymentAmountField } from './payment';
import type { NumberFormat } from './typed-fields';

const PAYMENT_CHOICES = ['none', 'full', 'visit', 'other'] as const;
type PaymentChoice = (typeof PAYMENT_CHOICES)[number];

export interface VisitPayment {
  /** Null when the shop pays nothing. */
  paymentAmount: MinorUnits | null;
}

/** The amounts that one tap can record. */
export interface VisitPaymentOffers {
  /** The whole balance after the visit. */
  full: MinorUnits;
  /** The seller's share of this visit. */
  visit: MinorUnits;
}

export function listPaymentChoices({ full, visit }: VisitPaymentOffers): PaymentChoice[] {
  const isAvailable = { none: true, full: full > 0, visit: visit > 0 && visit < full, other: true };
  return PAYMENT_CHOICES.filter((choice) => isAvailable[choice]);
}

export function createVisitPaymentFormSchema(numberFormat: NumberFormat, offers: VisitPaymentOffers) {
  return z
    .discriminatedUnion('choice', [
      z.object({ choice: z.enum(['none', 'full', 'visit']), amount: z.string() }),
      z.object({ choice: z.literal('other'), amount: createTypedPaymentAmountField(numberFormat) }),
    ])
    .transform((values): VisitPayment => {
      if (values.choice === 'other') return { paymentAmount: values.amount };
      return { paymentAmount: values.choice === 'none' ? null : offers[values.choice] };
    });
}

export type VisitPaymentFormValues = z.input<ReturnType<typeof createVisitPaymentFormSchema>>;
