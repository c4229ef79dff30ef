import { Children, isValidElement, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/context/appearance-context';

interface GroupSliceProps extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
}

/** One row's part of a card. Slices let a virtualized list look like a single card. */
export function GroupSlice({ isFirst, isLast, children }: GroupSliceProps) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.slice,
        { backgroundColor: colors.card, borderColor: colors.border },
        isFirst && styles.first,
        isLast && styles.last,
      ]}
    >
      {children}
      {!isLast && <View style={[styles.divider, { backgroundColor: colors.border }]} />}
    </View>
  );
}

/** A card of a few rows, one for each child. Use GroupedList when the number of rows is unbounded. */
export function RowGroup({ children }: PropsWithChildren) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <GroupSlice key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </GroupSlice>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  slice: { borderLeftWidth: 1, borderRightWidth: 1, overflow: 'hidden' },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomWidth: 1, borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  divider: { height: 1, marginHorizontal: SPACING.md },
});
