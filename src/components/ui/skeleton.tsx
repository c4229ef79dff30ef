import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/context/appearance-context';

import { RowGroup } from './row-group';

const TITLE_WIDTHS = ['55%', '40%', '62%', '48%', '35%'] as const;

/** The outline of a list while it loads, under the outline of the screen's `header` if it has one. */
export function Skeleton({ header }: { header?: ReactNode }) {
  const { t } = useTranslation();
  const fill = { backgroundColor: useTheme().colors.inset };
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} aria-busy style={styles.stack}>
      {header && (
        <View aria-hidden style={styles.stack}>
          {header}
        </View>
      )}
      <RowGroup>
        {TITLE_WIDTHS.map((width) => (
          <View key={width} style={styles.row}>
            <View style={[styles.tile, fill]} />
            <View style={styles.lines}>
              <View style={[styles.line, fill, { width }]} />
              <View style={[styles.line, styles.subtitle, fill]} />
            </View>
          </View>
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.md },
  row: { padding: SPACING.md, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  tile: { width: 40, height: 40, borderRadius: RADIUS.control },
  lines: { flex: 1, gap: SPACING.sm },
  line: { height: 12, borderRadius: RADIUS.pill },
  subtitle: { width: '28%', height: 10 },
});
