export default {
  title: 'Currency',
  example: 'Amounts will look like this',
  symbol: 'Symbol',
  symbolHint: 'Changing the symbol does not convert any amount.',
  decimals: 'Decimal places',
  decimalsHint:
    'Your prices and payments keep their value. What a shop owes stays the same, to the nearest amount that can be shown.',
  saved: 'Currency saved',
  roundingNote: 'Rounding after changing currency decimals',
  errors: {
    losesDigits:
      '“{{record}}” has an amount of {{amount}}, which would lose digits. Edit it first, or keep more decimal places.',
    tooLarge:
      '“{{record}}” has an amount of {{amount}}, which is too large for that many decimal places. Edit it first, or use fewer.',
  },
};
