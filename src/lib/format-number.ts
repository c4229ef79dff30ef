import { formatScaledDecimal } from './decimal';
import type { MinorUnits } from './model';
import type { Currency } from './settings';

const MINUS_SIGN = '\u2212';
const NO_BREAK_SPACE = '\u00A0';

// English, Thai and Chinese all group with commas and use a decimal point.
function formatMagnitude(value: number, decimals: number): string {
  return formatScaledDecimal(Math.abs(value), decimals).replace(/^\d+/, (integerDigits) =>
    integerDigits.replace(/\B(?=(\d{3})+$)/g, ','),
  );
}

export function formatInteger(value: number): string {
  return (value < 0 ? MINUS_SIGN : '') + formatMagnitude(value, 0);
}

export function formatMoney(amount: MinorUnits, { currencySymbol, currencyDecimals }: Currency): string {
  const sign = amount < 0 ? MINUS_SIGN : '';
  const gap = /[A-Za-z]$/.test(currencySymbol) ? NO_BREAK_SPACE : '';
  return sign + currencySymbol + gap + formatMagnitude(amount, currencyDecimals);
}
