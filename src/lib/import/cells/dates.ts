import { addDays, isValidDate } from '../../dates';
import { normalizeDigits } from '../../decimal';
import type { IsoDate } from '../../model';
import type { DateOrder } from '../answers';
import { toHeaderKey } from '../columns/header-key';
import type { Cell } from '../files/sheet';
import { MONTHS_BY_NAME } from './month-names';

const BUDDHIST_ERA_OFFSET = 543;
const FIRST_BUDDHIST_YEAR = 2400;
/** A two-digit year from here on is Buddhist: `69` is 2569, which is 2026. */
const FIRST_SHORT_BUDDHIST_YEAR = 50;
/** Day zero of a spreadsheet's serial dates. */
const SERIAL_EPOCH = '1899-12-30';

const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? +|^วัน[^\d\s]+ ?| ?(星期|周)[一二三四五六日天]/;
const TIME_OF_DAY = /(?:,? +(?:at |เวลา ?)?|(\d)t|日)(?:[上下]午 ?)?\d{1,2}(?::\d{2}.*|\.\d{2} ?น\.?)$/;
const ERA = /พ\.ศ\. ?|ค\.ศ\. ?/;
const SERIAL_DATE = /^([3-6]\d{4})(?:[.,]\d+)?$/;
const YEAR_FIRST = /^(\d{4}) ?[-/.年] ?(\d{1,2}) ?[-/.月] ?(\d{1,2}) ?[日号.]?$|^(\d{4})(\d{2})(\d{2})$/;
const ALL_NUMERIC = /^(\d{1,2}) ?[-/. ] ?(\d{1,2}) ?[-/. ] ?(\d{4}|\d{2})$/;
const DAY_THEN_MONTH_NAME = /^(\d{1,2})(?:st|nd|rd|th)?[-/. ]*([^\d,]+?)[-/, ]*(\d{4}|\d{2})$/;
const MONTH_NAME_THEN_DAY = /^([^\d,]+?)[-/ ]*(\d{1,2})(?:st|nd|rd|th)?[-/, ]+(\d{4}|\d{2})$/;

function toCommonEraYear(yearText: string): number {
  const year = Number(yearText);
  if (yearText.length <= 2)
    return year + (year < FIRST_SHORT_BUDDHIST_YEAR ? 2000 : 2500 - BUDDHIST_ERA_OFFSET);
  return year >= FIRST_BUDDHIST_YEAR ? year - BUDDHIST_ERA_OFFSET : year;
}

/** The year is converted first, since 29 February 2567 exists and 2567 is not a leap year. */
function buildDate(year = '', month: string | number = '', day = ''): IsoDate | null {
  const date = `${toCommonEraYear(year)}-${String(month).padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isValidDate(date) ? date : null;
}

function buildNamedMonthDate(year?: string, monthName = '', day?: string): IsoDate | null {
  return buildDate(year, MONTHS_BY_NAME.get(toHeaderKey(monthName)), day);
}

/** Removes the weekday, the time of day and the era. */
export function toDateText(cell: Cell): string {
  const text = normalizeDigits(String(cell)).toLowerCase();
  return text.replace(/^'/, '').replace(WEEKDAY, '').replace(TIME_OF_DAY, '$1').replace(ERA, '');
}

/** `order` applies only to all-numeric dates that do not start with a four-digit year. */
export function parseDateCell(cell: Cell, order: DateOrder): IsoDate | null {
  const text = toDateText(cell);
  const yearFirst = YEAR_FIRST.exec(text);
  if (yearFirst) return buildDate(...yearFirst.slice(1).filter(Boolean));

  const [, first, second, third] = ALL_NUMERIC.exec(text) ?? [];
  if (first !== undefined) {
    if (order === 'ymd') return buildDate(first, second, third);
    return order === 'dmy' ? buildDate(third, second, first) : buildDate(third, first, second);
  }

  const serial = SERIAL_DATE.exec(text);
  if (serial) return addDays(SERIAL_EPOCH, Number(serial[1]));
  const dayFirst = DAY_THEN_MONTH_NAME.exec(text);
  if (dayFirst) return buildNamedMonthDate(dayFirst[3], dayFirst[2], dayFirst[1]);
  const monthFirst = MONTH_NAME_THEN_DAY.exec(text);
  return monthFirst && buildNamedMonthDate(monthFirst[3], monthFirst[1], monthFirst[2]);
}

export interface DateOrderEvidence {
  /** The orders that may be meant. It is empty when the order makes no difference. */
  orders: DateOrder[];
  /** A cell that those orders read differently. */
  example: string;
}

/** `26/01/05` may start with its year, unless the column's first parts vary more than its last parts. */
function canStartWithYear(dateTexts: readonly string[]): boolean {
  const parts = dateTexts.map((text) => ALL_NUMERIC.exec(text) ?? []);
  const countValues = (index: number) => new Set(parts.map((part) => part[index])).size;
  return parts.every((part) => part[1]?.length === 2) && countValues(1) <= countValues(3);
}

/** Finds what a whole column says about the order of day, month and year. */
export function collectDateOrderEvidence(cells: Iterable<Cell>): DateOrderEvidence {
  const numericTexts = [...new Set(Array.from(cells, toDateText))].filter((text) => ALL_NUMERIC.test(text));
  const candidates: DateOrder[] = canStartWithYear(numericTexts) ? ['dmy', 'mdy', 'ymd'] : ['dmy', 'mdy'];
  const texts = numericTexts.filter((text) => candidates.some((order) => parseDateCell(text, order)));
  const fittingOrders = candidates.filter((order) => texts.every((text) => parseDateCell(text, order)));
  if (fittingOrders.length === 1) return { orders: fittingOrders, example: '' };

  // When no order fits every cell, the seller chooses one, and the other cells are invalid.
  const orders: DateOrder[] = fittingOrders.length === 0 ? ['dmy', 'mdy'] : fittingOrders;
  const example = texts.find((text) => new Set(orders.map((order) => parseDateCell(text, order))).size > 1);
  return example === undefined ? { orders: [], example: '' } : { orders, example };
}
