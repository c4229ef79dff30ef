import type { TFunction } from 'i18next';

import type { Language } from '@/locales';

import { addDays } from './dates';
import { type DecimalSeparator, formatBasisPoints, formatScaledDecimal } from './decimal';
import { type DateStyle, formatDate, formatDateRange, getDateLocale, isSameYear } from './format-date';
import { formatInteger, formatMoney } from './format-number';
import { type DateRange, DEFAULT_UNIT, type IsoDate, type MinorUnits } from './model';
import type { Currency } from './settings';

export interface FormatterOptions extends Currency {
  t: TFunction;
  language: Language;
  regionCode: string | null;
  regionSeparator: DecimalSeparator;
  today: IsoDate;
}

export type Formatter = ReturnType<typeof createFormatter>;

/** Binds every display format to the seller's language, region and currency. */
export function createFormatter(options: FormatterOptions) {
  const { t, today, currencySymbol, currencyDecimals, regionSeparator } = options;
  const dateLocale = getDateLocale(options.language, options.regionCode);
  const yesterday = addDays(today, -1);

  /** The style's year is added when `date` is not in the current year. */
  function formatDay(date: IsoDate, style: 'short' | 'long' | 'weekday' = 'short'): string {
    if (isSameYear(date, today)) return formatDate(date, style, dateLocale);
    return formatDate(date, style === 'short' ? 'shortWithYear' : 'longWithYear', dateLocale);
  }

  function formatRelativeDay(date: IsoDate, style: 'short' | 'long' | 'weekday' = 'short'): string {
    if (date === today) return t('common.today');
    if (date === yesterday) return t('common.yesterday');
    return formatDay(date, style);
  }

  function formatQuantity(quantity: number, unit: string): string {
    const unitName = unit === DEFAULT_UNIT ? t('common.defaultUnit', { count: Math.abs(quantity) }) : unit;
    return `${formatInteger(quantity)} ${unitName}`;
  }

  return {
    currencySymbol,
    /** What `lib/schemas/typed-fields` needs to parse typed numbers. */
    numberFormat: { currencyDecimals, regionSeparator },
    formatInteger,
    formatQuantity,
    formatMoney: (amount: MinorUnits) => formatMoney(amount, options),
    formatPercent: (basisPoints: number) => `${formatBasisPoints(basisPoints)}%`,
    /** Text for an input, which parses back to the same amount in the device's region. */
    formatAmountInput: (amount: MinorUnits) => formatScaledDecimal(amount, currencyDecimals, regionSeparator),
    formatPercentInput: (basisPoints: number) => formatBasisPoints(basisPoints, regionSeparator),
    formatDay,
    formatRelativeDay,
    formatDate: (date: IsoDate, style: DateStyle) => formatDate(date, style, dateLocale),
    formatDateRange: (range: DateRange) => formatDateRange(range, dateLocale),
  };
}
