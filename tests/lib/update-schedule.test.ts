import { isUpdateCheckDue } from '@/lib/update-schedule';

const NOW = new Date('2027-01-10T12:00:00.000Z');

test.each([
  ['never made', null, true],
  ['1 ms less than a day old', '2027-01-09T12:00:00.001Z', false],
  ['exactly a day old', '2027-01-09T12:00:00.000Z', true],
  ['dated in the future', '2030-01-01T00:00:00.000Z', true],
])('schedules an update check after one that was %s', (_, lastCheckAt, expected) => {
  expect(isUpdateCheckDue(lastCheckAt, NOW)).toBe(expected);
});
