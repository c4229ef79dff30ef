export type DecimalSeparator = '.' | ',';

export type DecimalParseResult =
  { ok: true; value: number } | { ok: false; reason: 'empty' | 'malformed' | 'tooManyDecimals' };

const WIDE_CHARACTERS_AND_SPACES = /[\uFF01-\uFFE6\u00A0\u2000-\u200A\u202F\u3000]/g;
const THAI_DIGIT = /[\u0E50-\u0E59]/g;
const THAI_ZERO_CODE = 0x0e50;
const LONE_SEPARATOR_BEFORE_THREE_DIGITS = /^[1-9]\d{0,2}[.,]\d{3}$/;

// The integer part is plain digits, groups of three, or Indian grouping (1,23,456).
const NUMBER_PATTERNS: Record<DecimalSeparator, RegExp> = {
  '.': /^(\d*|[1-9]\d{0,2}(?:[, ']\d{3})+|[1-9]\d?(?:,\d{2})+,\d{3})(?:\.(\d*))?$/,
  ',': /^(\d*|[1-9]\d{0,2}(?:[. ']\d{3})+)(?:,(\d*))?$/,
};

/**
 * Converts Thai digits and full-width characters to ASCII, and trims the result. Other numeric symbols
 * stay as they are: NFKC alone would turn `2²` into 22.
 */
export function normalizeDigits(text: string): string {
  return text
    .replace(WIDE_CHARACTERS_AND_SPACES, (character) => character.normalize('NFKC'))
    .replace(THAI_DIGIT, (digit) => String(digit.charCodeAt(0) - THAI_ZERO_CODE))
    .trim();
}

/**
 * Parses an unsigned ASCII number with a known `separator` into an integer scaled by 10^`decimals`.
 * Trailing zeros beyond `decimals` are accepted, since they lose nothing.
 */
export function parseScaledDecimal(
  text: string,
  decimals: number,
  separator: DecimalSeparator,
): DecimalParseResult {
  if (text === '') return { ok: false, reason: 'empty' };
  const match = NUMBER_PATTERNS[separator].exec(text);
  if (!match || !/\d/.test(text)) return { ok: false, reason: 'malformed' };

  const integerDigits = (match[1] ?? '').replace(/\D/g, '');
  const fractionDigits = match[2] ?? '';
  if (/[1-9]/.test(fractionDigits.slice(decimals))) return { ok: false, reason: 'tooManyDecimals' };
  const scaledDigits = integerDigits + fractionDigits.slice(0, decimals).padEnd(decimals, '0');
  return { ok: true, value: Number(scaledDigits) };
}

/**
 * Parses a number typed with either decimal separator. `regionSeparator` decides only the ambiguous
 * form `1,234` or `1.234`.
 */
export function parseTypedDecimal(
  typedText: string,
  decimals: number,
  regionSeparator: DecimalSeparator,
): DecimalParseResult {
  const text = normalizeDigits(typedText);
  if (LONE_SEPARATOR_BEFORE_THREE_DIGITS.test(text)) {
    return parseScaledDecimal(text, decimals, regionSeparator);
  }
  return parseScaledDecimal(text, decimals, NUMBER_PATTERNS['.'].test(text) ? '.' : ',');
}

/** Formats an integer scaled by 10^`decimals` with no grouping: -123456 at 2 decimals is `-1234.56`. */
export function formatScaledDecimal(
  value: number,
  decimals: number,
  separator: DecimalSeparator = '.',
): string {
  const sign = value < 0 ? '-' : '';
  const digits = String(Math.abs(value)).padStart(decimals + 1, '0');
  if (decimals === 0) return sign + digits;
  return sign + digits.slice(0, -decimals) + separator + digits.slice(-decimals);
}

/** Formats basis points as a percentage with no trailing zeros: 1250 is `12.5`. */
export function formatBasisPoints(basisPoints: number, separator: DecimalSeparator = '.'): string {
  return String(basisPoints / 100).replace('.', separator);
}
