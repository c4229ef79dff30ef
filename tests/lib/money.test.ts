import fc from 'fast-check';

import { formatMoney } from '@/lib/format-number';
import { calculateCommission, calculateSalesTotals, calculateSellerShare } from '@/lib/money';

describe('commission', () => {
  test('splits 6.45 at 30% into 1.94 and 4.51', () => {
    const revenues = [{ revenue: 645, commissionBasisPoints: 3000 }];

    expect([calculateCommission(revenues), calculateSellerShare(revenues)]).toEqual([194, 451]);
  });

  test('rounds once for 100 lines of 35 at 15%', () => {
    expect(calculateCommission(Array(100).fill({ revenue: 35, commissionBasisPoints: 1500 }))).toBe(525);
  });

  test('rounds a refund away from zero', () => {
    expect(calculateCommission([{ revenue: -645, commissionBasisPoints: 3000 }])).toBe(-194);
  });

  test('is exact for the largest line', () => {
    const revenue = 999_999 * 99_999_999;

    expect(calculateCommission([{ revenue, commissionBasisPoints: 3333 }])).toBe(33_329_966_336_700);
  });

  test('of all shops is the sum of each shop on its own', () => {
    const subtotal = fc.record({
      shopId: fc.constantFrom('1', '2', '3'),
      revenue: fc.integer(),
      commissionBasisPoints: fc.nat(10_000),
      unitsSold: fc.nat(),
      costOfGoodsSold: fc.nat(),
    });
    fc.assert(
      fc.property(fc.array(subtotal), (subtotals) => {
        const commissions = ['1', '2', '3'].map((id) =>
          calculateCommission(subtotals.filter((row) => row.shopId === id)),
        );
        expect(calculateSalesTotals(subtotals).commission).toBe(
          commissions[0] + commissions[1] + commissions[2],
        );
      }),
    );
  });
});

test.each([
  [123456789, '$', 2, '$1,234,567.89'],
  [-5, '$', 2, '−$0.05'],
  [1500, '¥', 0, '¥1,500'],
  [1234567, 'KD', 3, 'KD\u00A01,234.567'],
])(
  'formatMoney writes %i with symbol %s and %i decimals as %s',
  (amount, currencySymbol, currencyDecimals, text) => {
    expect(formatMoney(amount, { currencySymbol, currencyDecimals })).toBe(text);
  },
);
