import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useListedRows } from '@/hooks/use-visit-store';
import type { VisitStore } from '@/lib/visits/store';

export function CountProgress({ store }: { store: VisitStore }) {
  const { t } = useTranslation();
  const rows = useListedRows(store);
  const countedRowCount = rows.filter((row) => row.entry.countedQuantity !== null).length;
  return (
    <Row gap="lg">
      <Column gap="sm" style={styles.progress}>
        <Text isCompact variant="caption" color="secondaryText">
          {t('visits.progress', { counted: countedRowCount, total: rows.length })}
        </Text>
        <ProgressBar fraction={countedRowCount / Math.max(rows.length, 1)} label={null} />
      </Column>
      <Chip label={t('visits.refillSold')} icon="arrow-up" onPress={store.refillSoldUnits} />
    </Row>
  );
}

const styles = StyleSheet.create({
  progress: { flex: 1 },
});
