import { getReport } from '@/db/repos/reports';
import type { DateRange } from '@/lib/model';

import { useDatabaseQuery } from './use-database-query';

/** The result carries its range, because it stays on screen while the next range loads. */
export function useReportQuery(range: DateRange) {
  return useDatabaseQuery({
    key: ['report', range],
    tables: ['movements', 'shops', 'products'],
    keepsPreviousResult: true,
    read: async (executor) => ({ range, report: await getReport(executor, range) }),
  });
}
