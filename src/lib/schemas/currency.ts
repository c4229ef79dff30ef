import { z } from 'zod/v3';

import { MAX_CURRENCY_DECIMALS } from '@/constants/limits';

import { countCharacters, normalizeText } from '../text';
import { createIntegerField, toIssueMessage } from './fields';

const MAX_SYMBOL_LENGTH = 5;

/** An empty symbol shows amounts as bare numbers. A digit in it would read as part of the amount. */
export const currencySchema = z.object({
  currencySymbol: z
    .string()
    .transform(normalizeText)
    .refine((symbol) => countCharacters(symbol) <= MAX_SYMBOL_LENGTH, toIssueMessage('symbolTooLong'))
    .refine((symbol) => !/\d/.test(symbol), toIssueMessage('symbolHasDigits')),
  currencyDecimals: createIntegerField(0, MAX_CURRENCY_DECIMALS, 'invalidValue'),
});
