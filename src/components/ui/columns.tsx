import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '@/constants/theme';

const MIN_COLUMN_WIDTH = 110;
const MIN_WIDTH_PER_CHARACTER = 10;

/** Returns a `minColumnWidth` at which columns stack before one of `figures` shrinks too far to read. */
export function calculateFigureColumnWidth(figures: readonly string[]): number {
  return Math.max(MIN_COLUMN_WIDTH, ...figures.map((figure) => figure.length * MIN_WIDTH_PER_CHARACTER));
}

/** Children in equal columns, which stack when large text makes one narrower than `minColumnWidth`. */
export function Columns({
  minColumnWidth = MIN_COLUMN_WIDTH,
  children,
}: PropsWithChildren<{ minColumnWidth?: number }>) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (child) =>
          child && <View style={[styles.column, { flexBasis: minColumnWidth * fontScale }]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  column: { flexGrow: 1, flexShrink: 1 },
});
