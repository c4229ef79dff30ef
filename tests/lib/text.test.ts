import { createEmailUrl, createMapUrl, createPhoneUrl } from '@/lib/contact-links';
import { filterBySearch, getInitials, normalizeText, toSearchKey, toSortKey } from '@/lib/text';

const searchNames = (names, query) => filterBySearch(names, query, toSearchKey);

test('stores text as trimmed NFC', () => {
  expect(normalizeText('  Cafe\u0301 ')).toBe('Café');
});

test('finds Thai text typed with either spelling of sara am', () => {
  expect(searchNames(['น้ํามันหอม', 'สบู่'], 'น้ำ')).toEqual(['น้ํามันหอม']);
});

test.each(['%', '_'])('a search for %s matches only that character', (character) => {
  expect(searchNames([`100${character} soy`, 'Oat soap'], character)).toEqual([`100${character} soy`]);
});

test('matches the words of a search in any order', () => {
  expect(searchNames(['Fig candle', 'Fig soap'], 'CANDLE fig')).toEqual(['Fig candle']);
});

test.each([
  ['an accented name', 'Éclair', 'Fig'],
  ['a Thai name with a leading vowel', 'เทียน', 'สบู่'],
])('sorts %s in dictionary order', (_description, earlier, later) => {
  expect(toSortKey(earlier) < toSortKey(later)).toBe(true);
});

test.each([
  ['Juniper & Co', 'JC'],
  ['เทียนหอม', 'ท'],
  ['ร้านป้าแดง', 'ป'],
  ['香薰 蜡烛', '香'],
  ['🕯️', '🕯'],
])('the initials of %s are %s', (name, initials) => {
  expect(getInitials(name)).toBe(initials);
});

describe('contact links', () => {
  test.each([
    ['+66 81 234 5678', 'tel:+66812345678'],
    ['(503) 555-0100 ext. 12', 'tel:5035550100'],
    ['081-234-5678 / 02-123-4567', 'tel:0812345678'],
    ['ask at the counter', null],
  ])('the phone "%s" dials %s', (phone, url) => {
    expect(createPhoneUrl(phone)).toBe(url);
  });

  test('an email address cannot add fields to the message', () => {
    expect(createEmailUrl('a?bcc=b@example.com')).toBe('mailto:a%3Fbcc%3Db@example.com');
  });

  test.each([
    ['android', 'geo:0,0?q=1%20A%26B%20St'],
    ['ios', 'https://maps.apple.com/?q=1%20A%26B%20St'],
  ])('an address stays one query value on %s', (platform, url) => {
    expect(createMapUrl('1 A&B St', platform)).toBe(url);
  });
});
