import { useTranslation } from 'react-i18next';

import { useDatabase } from '@/context/database-context';
import { useToday } from '@/context/settings-context';
import { exportDataSet } from '@/db/export/export-data-set';
import { type ExportDataSet, getExportNameParts } from '@/lib/export/data-sets';
import type { DateRange } from '@/lib/model';

import { useShareFile } from './use-share-file';

export function useExport() {
  const { t } = useTranslation();
  const database = useDatabase();
  const today = useToday();
  const { shareFile, ...status } = useShareFile();

  function shareDataSet(dataSet: ExportDataSet, range: DateRange): Promise<void> {
    return shareFile({
      nameParts: getExportNameParts(dataSet, range, today, t),
      extension: 'csv',
      premiumReason: 'export',
      writeContent: (write, onProgress) => exportDataSet(database, { dataSet, range, t, write, onProgress }),
    });
  }

  return { shareDataSet, ...status };
}
