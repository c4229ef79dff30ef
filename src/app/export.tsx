import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DataSetPicker } from '@/components/export/data-set-picker';
import { ProgressPanel } from '@/components/files/progress-panel';
import { PeriodPicker } from '@/components/forms/period-picker';
import { Button } from '@/components/ui/button';
import { DateField } from '@/components/ui/date-field';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { useIsPremium, useToday } from '@/context/settings-context';
import { useExport } from '@/hooks/use-export';
import { ALL_TIME, PERIOD_PRESETS } from '@/lib/dates';
import { RANGE_USAGE } from '@/lib/export/data-sets';
import { parseExportParameters } from '@/lib/export/route-parameters';
import type { DateRange } from '@/lib/model';
import { type PeriodKind, resolvePeriod } from '@/lib/period';

const PERIOD_KINDS: readonly PeriodKind[] = ['allTime', ...PERIOD_PRESETS, 'custom'];

export default function ExportScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const isPremium = useIsPremium();
  const initialSelection = parseExportParameters(useLocalSearchParams(), today);
  const [dataSet, setDataSet] = useState(initialSelection.dataSet);
  const [period, setPeriod] = useState(initialSelection.period);
  const [snapshotDate, setSnapshotDate] = useState(resolvePeriod(initialSelection.period, today).to);
  const { shareDataSet, isSharing, progress, cancelOperation } = useExport();
  const rangeUsage = RANGE_USAGE[dataSet];

  function getRange(): DateRange {
    if (rangeUsage === 'lastDay') return { from: ALL_TIME.from, to: snapshotDate };
    return period.kind === 'allTime' ? ALL_TIME : resolvePeriod(period, today);
  }

  // The dates are in the footer, so that a small phone shows them without scrolling.
  const footer = (
    <>
      {rangeUsage === 'range' && <PeriodPicker period={period} onChange={setPeriod} kinds={PERIOD_KINDS} />}
      {rangeUsage === 'lastDay' && (
        <DateField label={t('export.snapshotDate')} value={snapshotDate} onChange={setSnapshotDate} />
      )}
      {progress === null ? (
        <Button
          label={t('export.action')}
          icon="share-outline"
          isLoading={isSharing}
          onPress={() => shareDataSet(dataSet, getRange())}
        />
      ) : (
        <ProgressPanel label={t('export.writing')} progress={progress} onCancel={cancelOperation} />
      )}
    </>
  );

  return (
    <Screen title={t('export.title')} subtitle={t('export.subtitle')} leading="back" footer={footer}>
      <ScrollContent>
        {!isPremium && <Notice kind="info" message={t('export.needsPremium')} />}
        <DataSetPicker value={dataSet} onChange={setDataSet} />
      </ScrollContent>
    </Screen>
  );
}
