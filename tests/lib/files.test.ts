import { createFileName } from '@/lib/files';

test('replaces the characters that a path or a URI would interpret', () => {
  expect(createFileName(['../A&B #1: 50%?', '2027-01-28'], 'csv')).toBe(
    'Tallyshelf_-A&B-1-50-_2027-01-28.csv',
  );
});

test('keeps a name with an 80-character part within 255 bytes', () => {
  const name = createFileName(['ใบสรุปยอดฝากขาย', '🕯'.repeat(80), '2027-01-01', '2027-01-28'], 'csv');

  expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
});
