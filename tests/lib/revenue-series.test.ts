import { buildRevenueSeries, calculateRevenueAxis } from '@/lib/revenue-series';

describe('buildRevenueSeries', () => {
  test('fills the days that have no sales with zeros', () => {
    const { points } = buildRevenueSeries([{ date: '2027-01-02', revenue: 500 }], {
      from: '2027-01-01',
      to: '2027-01-03',
    });

    expect(points.map((point) => point.revenue)).toEqual([0, 500, 0]);
  });

  test.each([
    ['one day', '2027-01-01', '2027-01-01', 'day', 1],
    ['a leap year', '2024-01-01', '2024-12-31', 'day', 366],
    ['five years', '2022-01-01', '2026-12-31', 'month', 60],
    ['the longest range', '1900-01-01', '2027-01-28', 'year', 128],
  ])('plots %s', (_, from, to, expectedInterval, expectedPointCount) => {
    const { interval, points } = buildRevenueSeries([], { from, to });

    expect([interval, points.length]).toEqual([expectedInterval, expectedPointCount]);
  });

  test('sums the days of a month, and cuts the first and last month to the range', () => {
    const days = [
      { date: '2025-03-20', revenue: 500 },
      { date: '2025-03-31', revenue: -200 },
      { date: '2027-01-28', revenue: 700 },
    ];

    const { points } = buildRevenueSeries(days, { from: '2025-03-15', to: '2027-01-28' });

    expect([points[0], points.at(-1)]).toEqual([
      { from: '2025-03-15', to: '2025-03-31', revenue: 300 },
      { from: '2027-01-01', to: '2027-01-28', revenue: 700 },
    ]);
  });
});

describe('calculateRevenueAxis', () => {
  test.each([
    ['no revenue', [0, 0], [100, 0]],
    ['a maximum between two steps', [4000, 28700], [30000, 20000, 10000, 0]],
    ['a day of refunds', [-2400, 9000], [10000, 5000, 0, -5000]],
  ])('uses round steps for %s', (_, revenues, expectedTicks) => {
    const points = revenues.map((revenue) => ({ revenue }));

    expect(calculateRevenueAxis(points, 100).ticks).toEqual(expectedTicks);
  });
});
