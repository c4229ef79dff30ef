import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '@/constants/theme';

/** Children in equal columns, which stack when large text makes one narrower than `minColumnWidth`. */
export function Columns({ minColumnWidth = 110, children }: PropsWithChildren<{ minColumnWidth?: number }>) {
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
