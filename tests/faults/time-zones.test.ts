import { execFileSync } from 'node:child_process';

// Each instant with the local date that it falls on. A process cannot change its time zone under Jest.
const ZONES = {
  'Asia/Bangkok': {
    '2027-01-27T23:00:00Z': '2027-01-28',
    '2027-01-31T16:59:59Z': '2027-01-31',
    '2027-01-31T17:00:00Z': '2027-02-01',
  },
  'America/Los_Angeles': {
    '2027-01-01T08:00:00Z': '2027-01-01',
    '2027-02-01T07:59:59Z': '2027-01-31',
    '2027-03-14T10:00:00Z': '2027-03-14',
    '2027-03-15T06:59:59Z': '2027-03-14',
    '2027-03-15T07:00:00Z': '2027-03-15',
    '2027-11-08T07:59:59Z': '2027-11-07',
  },
  'Pacific/Kiritimati': {
    '2027-12-31T09:59:59Z': '2027-12-31',
    '2027-12-31T10:00:00Z': '2028-01-01',
  },
};

describe.each(Object.entries(ZONES))('in %s', (timeZone, localDates) => {
  let result;

  beforeAll(() => {
    const args = ['--import', 'tsx', require.resolve('./time-zone-process.ts'), ...Object.keys(localDates)];
    result = JSON.parse(
      execFileSync(process.execPath, args, { env: { ...process.env, TZ: timeZone }, encoding: 'utf8' }),
    );
  });

  test.each(Object.entries(localDates))('at %s this month runs from the 1st to %s', (instant, today) => {
    expect(result.monthRanges[instant]).toEqual({ from: `${today.slice(0, 8)}01`, to: today });
  });

  test('every date of a year survives display, the picker and day arithmetic', () => {
    expect(result).toMatchObject({ lastDate: '2027-12-31', inconsistentDates: [] });
  });
});
