import { z } from 'zod/v3';

import { PERCENT_DECIMALS } from '@/constants/limits';

import { type DecimalSeparator, parseTypedDecimal } from '../decimal';
import type { ValidationCode } from '../errors';

export interface NumberFormat {
  currencyDecimals: number;
  regionSeparator: DecimalSeparator;
}

interface TypedNumberOptions {
  decimals: number;
  regionSeparator: DecimalSeparator;
  codes: Record<'empty' | 'malformed' | 'tooManyDecimals', ValidationCode>;
  emptyValue: number | undefined;
}

function createTypedNumberField({ decimals, regionSeparator, codes, emptyValue }: TypedNumberOptions) {
  return z.string().transform((text, context) => {
    const result = parseTypedDecimal(text, decimals, regionSeparator);
    if (result.ok) return result.value;
    if (result.reason === 'empty' && emptyValue !== undefined) return emptyValue;
    context.addIssue({ code: 'custom', message: codes[result.reason] });
    return z.NEVER;
  });
}

// Each field below parses typed text, to be piped into the entity's own field for the range check.
// Empty text is an error unless `emptyValue` is given.

export function createTypedAmountField(
  { currencyDecimals, regionSeparator }: NumberFormat,
  emptyValue?: number,
) {
  const tooManyDecimals = currencyDecimals === 0 ? 'amountNotWhole' : 'tooManyDecimals';
  return createTypedNumberField({
    decimals: currencyDecimals,
    regionSeparator,
    codes: { empty: 'amountRequired', malformed: 'invalidAmount', tooManyDecimals },
    emptyValue,
  });
}

export function createTypedQuantityField({ regionSeparator }: NumberFormat, emptyValue?: number) {
  return createTypedNumberField({
    decimals: 0,
    regionSeparator,
    codes: { empty: 'quantityRequired', malformed: 'invalidQuantity', tooManyDecimals: 'invalidQuantity' },
    emptyValue,
  });
}

export function createTypedPercentField({ regionSeparator }: NumberFormat, emptyValue?: number) {
  const code = 'commissionOutOfRange';
  return createTypedNumberField({
    decimals: PERCENT_DECIMALS,
    regionSeparator,
    codes: { empty: code, malformed: code, tooManyDecimals: code },
    emptyValue,
  });
}
