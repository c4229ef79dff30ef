import {
  type DecimalParseResult,
  type DecimalSeparator,
  normalizeDigits,
  parseScaledDecimal,
} from '../../decimal';
import type { Cell } from '../files/sheet';

/** Each kind of number may be written with its own units. */
export type NumberKind = 'amount' | 'quantity' | 'percent';

const CURRENCY =
  '[a-z]{0,2}[$€£¥฿₩₹₫₱₭៛]|บาท|บ\\.|元|円|baht|rm|rp\\.?|rs\\.?|kr\\.?|zł|kč|' +
  'usd|eur|gbp|thb|cny|rmb|jpy|krw|aud|cad|nzd|sgd|hkd|twd|myr|idr|inr|php|vnd|chf|sek|nok|dkk|pln|zar|mxn|brl';
const UNITS: Record<NumberKind, RegExp> = {
  amount: new RegExp(`^(?:${CURRENCY})|(?:${CURRENCY}|[.,]-)$`, 'i'),
  quantity: /^[x×]|(?:[x×]|pcs?\.?|pieces?|units?|ea|ชิ้น|อัน|件|个)$/i,
  percent: /%$/,
};
const NEGATIVE_FORMS = /^\((.*)\)$|^-(.+)$|^(.*\d) ?-$/;
/** These currencies' prices are written with a decimal point, so a comma in one groups thousands. */
const DECIMAL_POINT_CURRENCY = /[$£¥￥฿₩₹₱元円]|บาท|baht|thb|usd|gbp|cny|rmb|jpy/i;
const LONE_SEPARATOR = /^[1-9]\d{0,2}([.,])\d{3}$/;
/** Enough for any cell, so that only its form decides whether it parses. */
const UNLIMITED_DECIMALS = 20;

function splitSign(text: string): { isNegative: boolean; rest: string } {
  const match = NEGATIVE_FORMS.exec(text);
  const rest = match?.[1] ?? match?.[2] ?? match?.[3] ?? text.replace(/^\+/, '');
  return { isNegative: match !== null, rest: rest.trim() };
}

/** Separates the digits from a sign and a unit, which may come in either order: `-$7` and `$-7`. */
function splitNumber(cell: string, kind: NumberKind): { isNegative: boolean; digits: string } {
  const text = normalizeDigits(cell).replace(/^'/, '').replace(/[−–—]/g, '-').replaceAll('’', "'");
  const outer = splitSign(text);
  const unitless = outer.rest.replace(UNITS[kind], '').trim();
  // A lone dash is the accounting format's zero.
  if (unitless === '-') return { isNegative: false, digits: '0' };
  const inner = outer.isNegative ? { isNegative: true, rest: unitless } : splitSign(unitless);
  return { isNegative: inner.isNegative, digits: inner.rest };
}

/** Parses a signed number into an integer scaled by 10^`decimals`. */
export function parseNumberCell(
  cell: Cell,
  kind: NumberKind,
  decimals: number,
  separator: DecimalSeparator,
): DecimalParseResult {
  const { isNegative, digits } = splitNumber(String(cell), kind);
  const result = parseScaledDecimal(digits, decimals, typeof cell === 'number' ? '.' : separator);
  return result.ok && isNegative && result.value !== 0 ? { ok: true, value: -result.value } : result;
}

export interface SeparatorEvidence {
  /** The separators that some cell requires. */
  separators: Set<DecimalSeparator>;
  /** A cell that shows why the separator has to be asked for, if it has to. */
  example: string | null;
}

interface EvidenceOptions {
  kind: NumberKind;
  /** The number of decimals that a value may have. */
  decimals: number;
  /** Whether `1.000` is known to be one. */
  hasThreeDecimals: boolean;
}

function canParseWith(digits: string, separator: DecimalSeparator): boolean {
  return parseScaledDecimal(digits, UNLIMITED_DECIMALS, separator).ok;
}

function classifyCell(cell: string, options: EvidenceOptions): DecimalSeparator | 'either' | null {
  const { digits } = splitNumber(cell, options.kind);
  const loneSeparator = LONE_SEPARATOR.exec(digits)?.[1] as DecimalSeparator | undefined;
  if (loneSeparator === undefined) {
    if (canParseWith(digits, '.') === canParseWith(digits, ',')) return null;
    return canParseWith(digits, '.') ? '.' : ',';
  }
  if (options.hasThreeDecimals || options.kind === 'percent') return loneSeparator;
  // With fewer decimals, `4.995` may still be an unrounded price, which is a thousand times smaller.
  if (loneSeparator === '.') return options.decimals === 3 ? '.' : 'either';
  const isGrouped =
    DECIMAL_POINT_CURRENCY.test(cell) || !parseScaledDecimal(digits, options.decimals, ',').ok;
  return isGrouped ? '.' : 'either';
}

/** Finds what a whole column says about its decimal separator. */
export function collectSeparatorEvidence(cells: Iterable<Cell>, options: EvidenceOptions): SeparatorEvidence {
  const separators = new Set<DecimalSeparator>();
  let example: string | null = null;
  for (const cell of cells) {
    if (typeof cell === 'number' || !/[.,．，]/.test(cell)) continue;
    const separator = classifyCell(cell, options);
    if (separator === null) continue;
    if (separator === 'either') example ??= cell;
    else separators.add(separator);
    if (separators.size > 1) return { separators, example: cell };
  }
  return { separators, example: separators.size === 0 ? example : null };
}

export function isNumberCell(cell: Cell): boolean {
  const { digits } = splitNumber(String(cell), 'amount');
  return canParseWith(digits, '.') || canParseWith(digits, ',');
}

/** Whether a cell can only be money: it has a currency or minor units. Some programs write a count as `8.0`. */
export function isMoneyCell(cell: Cell): boolean {
  const text = String(cell);
  const hasMinorUnits = /[.,](\d\d|[1-9])$/.test(splitNumber(text, 'amount').digits);
  return isNumberCell(cell) && (hasMinorUnits || UNITS.amount.test(text));
}
