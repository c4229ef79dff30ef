import { formatMoney } from './format-number';
import type { Currency } from './settings';

const EXAMPLE_MAJOR_UNITS = 1250;

/** Shows what `currency` does to an amount. The value is the same at any number of decimals. */
export function formatExampleAmount(currency: Currency): string {
  return formatMoney(EXAMPLE_MAJOR_UNITS * 10 ** currency.currencyDecimals, currency);
}
