import { getPeriodRange, isValidDate } from '@/lib/dates';
import { getRegionCurrency, resolveLanguage } from '@/lib/device-locale';
import { formatDate, formatDateRange, getDateLocale } from '@/lib/format-date';

test.each([
  ['2024-02-29', true],
  ['2027-02-29', false],
  ['2027-13-01', false],
  ['2027-01-00', false],
  ['2027-1-1', false],
  ['0027-01-01', false],
])('isValidDate(%s) is %s', (text, isValid) => {
  expect(isValidDate(text)).toBe(isValid);
});

test.each([
  ['thisMonth', '2027-01-28', { from: '2027-01-01', to: '2027-01-28' }],
  ['lastMonth', '2027-01-28', { from: '2026-12-01', to: '2026-12-31' }],
  ['lastMonth', '2028-03-31', { from: '2028-02-01', to: '2028-02-29' }],
  ['thisYear', '2027-03-02', { from: '2027-01-01', to: '2027-03-02' }],
])('%s on %s is %j', (preset, today, range) => {
  expect(getPeriodRange(preset, today)).toEqual(range);
});

test.each([
  ['en', 'GB', '28 January 2027'],
  ['en', 'US', 'January 28, 2027'],
  ['th', 'TH', '28 มกราคม 2570'],
  ['zh', 'CN', '2027年1月28日'],
])('a date in %s-%s reads %s', (language, regionCode, text) => {
  expect(formatDate('2027-01-28', 'longWithYear', getDateLocale(language, regionCode))).toBe(text);
});

test.each([
  ['en', '1 Jan – 28 Jan 2027'],
  ['zh', '2027年1月1日 – 1月28日'],
])('a range in %s states its year once', (language, text) => {
  expect(formatDateRange({ from: '2027-01-01', to: '2027-01-28' }, getDateLocale(language, null))).toBe(text);
});

describe('device locale', () => {
  test.each([
    [['th'], 'th'],
    [['fr', 'zh'], 'zh'],
    [['fr'], 'en'],
  ])('the languages %j resolve to %s', (languageCodes, language) => {
    expect(resolveLanguage('system', { languageCodes })).toBe(language);
  });

  test.each([
    ['THB', '฿', 2],
    ['JPY', '¥', 0],
    ['KWD', 'KD', 3],
  ])(
    'a first run in a %s region uses %s with %i decimals',
    (currencyCode, currencySymbol, currencyDecimals) => {
      expect(getRegionCurrency({ currencyCode, currencySymbol })).toEqual({
        currencySymbol,
        currencyDecimals,
      });
    },
  );
});
