import fc from 'fast-check';

import { formatScaledDecimal, parseTypedDecimal } from '@/lib/decimal';

describe('parseTypedDecimal', () => {
  test.each([
    ['56,34', 5634],
    ['12,50', 1250],
    ['1.234,56', 123456],
    ['1,234.56', 123456],
    ['1 234,56', 123456],
    ['1,23,456', 12345600],
    ['๑๒.๕๐', 1250],
    ['１２．５０', 1250],
    ['19.99', 1999],
    ['.5', 50],
    ['7.', 700],
    [' 12 ', 1200],
    ['1.234.567', 123456700],
  ])('reads %s as %i minor units in every region', (text, value) => {
    expect(parseTypedDecimal(text, 2, '.')).toEqual({ ok: true, value });
    expect(parseTypedDecimal(text, 2, ',')).toEqual({ ok: true, value });
  });

  test.each([
    ['1,250', '.', 1_250_000],
    ['1,250', ',', 1250],
    ['1.250', '.', 1250],
    ['1.250', ',', 1_250_000],
  ])('reads %s in a region with "%s" as %i at 3 decimals', (text, regionSeparator, value) => {
    expect(parseTypedDecimal(text, 3, regionSeparator)).toEqual({ ok: true, value });
  });

  test.each([
    ['', 'empty'],
    ['abc', 'malformed'],
    ['-3', 'malformed'],
    ['.', 'malformed'],
    ['1e3', 'malformed'],
    ['1,2,3', 'malformed'],
    ['12 5', 'malformed'],
    ['2²', 'malformed'],
    ['1.2345', 'tooManyDecimals'],
  ])('rejects "%s" as %s', (text, reason) => {
    expect(parseTypedDecimal(text, 2, '.')).toEqual({ ok: false, reason });
  });

  test('reads back every amount that it formats for an input', () => {
    const separators = fc.constantFrom('.', ',');
    fc.assert(
      fc.property(fc.nat(99_999_999), fc.nat(3), separators, (value, decimals, separator) => {
        const text = formatScaledDecimal(value, decimals, separator);
        expect(parseTypedDecimal(text, decimals, separator)).toEqual({ ok: true, value });
      }),
    );
  });
});
