import { ImportError } from '@/lib/errors';

import {
  buildDatedReport,
  buildSummaryReport,
  DECEMBER,
  listSkipReasons,
  openReportDatabase,
} from '../../support/imports';

let previewReport;
beforeEach(async () => {
  ({ previewReport } = await openReportDatabase());
});

const previewDates = (dates, answers) =>
  previewReport(buildDatedReport(...dates.map((date) => [date, 1, 5])), answers);

it('converts Buddhist years before validating', async () => {
  const plan = await previewDates(['10/10/2561', '29/02/2567']);
  expect(plan.movements.map(({ date }) => date)).toEqual(['2018-10-10', '2024-02-29']);
});

it('decides the order from the whole column', async () => {
  const plan = await previewDates(['03/01/2026', '25/01/2026']);
  expect(plan.questions).toEqual([]);
  expect(plan.movements.map(({ date }) => date)).toEqual(['2026-01-03', '2026-01-25']);
});

it('asks when both orders fit', async () => {
  const plan = await previewDates(['03/01/2026']);
  expect(plan.questions).toEqual([{ type: 'dateOrder', example: '03/01/2026', orders: ['dmy', 'mdy'] }]);
});

it('applies the answer', async () => {
  const plan = await previewDates(['03/01/2026'], { dateOrder: 'mdy' });
  expect(plan.movements[0].date).toBe('2026-03-01');
});

it('rejects the cells of a mixed column that do not fit the answer', async () => {
  const plan = await previewDates(['25/01/2026', '01/26/2026'], { dateOrder: 'dmy' });
  expect(listSkipReasons(plan)).toEqual([[3, 'invalidDate']]);
});

it('rejects a Buddhist short year that a spreadsheet turned into 1969', async () => {
  expect(listSkipReasons(await previewDates(['1969-01-03']))).toEqual([[2, 'implausibleYear']]);
});

it('rejects a future date', async () => {
  expect(listSkipReasons(await previewDates(['2027-01-29']))).toEqual([[2, 'futureDate']]);
});

it('dates an undated report on the last day of its period', async () => {
  const plan = await previewReport(buildSummaryReport(1, 5), { period: DECEMBER });
  expect(plan.movements[0].date).toBe('2026-12-31');
});

it('dates an undated report today when its period has not ended', async () => {
  const period = { from: '2027-01-01', to: '2027-01-31' };
  const plan = await previewReport(buildSummaryReport(1, 5), { period });
  expect(plan.movements[0].date).toBe('2027-01-28');
});

it('refuses a period that starts in the future', async () => {
  const period = { from: '2027-02-01', to: '2027-02-28' };
  await expect(previewReport(buildSummaryReport(1, 5), { period })).rejects.toThrow(ImportError);
});
