import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { type ColorName, SPACING } from '@/constants/theme';
import { useTheme } from '@/context/appearance-context';
import { joinParts } from '@/lib/text';

import { Badge, type BadgeProps } from './badge';
import { Icon } from './icon';
import { Text } from './text';
import { type TouchableProps, TouchableRow } from './touchable';

/** Below this width the title keeps the line, and the value moves under it. */
const MIN_TITLE_WIDTH = 96;

/** At the default text size. Larger text gets more lines. */
const TITLE_LINE_COUNT = 2;

interface ListRowProps extends Pick<TouchableProps, 'accessibilityActions' | 'onAccessibilityAction'> {
  title: string;
  titleColor?: ColorName;
  titleBadge?: BadgeProps;
  subtitle?: string;
  /** Cuts a subtitle that holds free text. One that holds an amount must never be cut. */
  subtitleLineCount?: number;
  value?: string;
  valueColor?: ColorName;
  /** The line under `value`. */
  detail?: string | BadgeProps;
  leading?: ReactNode;
  trailing?: ReactNode;
  hasChevron?: boolean;
  onPress?(): void;
}

function RowValue({ value, valueColor, detail }: Pick<ListRowProps, 'value' | 'valueColor' | 'detail'>) {
  if (value === undefined && detail === undefined) return null;
  return (
    <View style={styles.value}>
      {value !== undefined && (
        <Text variant="strong" color={valueColor} align="right" isTabular>
          {value}
        </Text>
      )}
      {typeof detail === 'object' && <Badge {...detail} />}
      {typeof detail === 'string' && (
        <Text variant="caption" color="secondaryText" align="right" isTabular>
          {detail}
        </Text>
      )}
    </View>
  );
}

export function ListRow(props: ListRowProps) {
  const { title, titleColor, titleBadge, subtitle, value, valueColor, detail, onPress } = props;
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const content = (
    <>
      {props.leading}
      <View style={styles.body}>
        <View style={[styles.description, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}>
          <View style={styles.titleLine}>
            <Text
              variant="strong"
              color={titleColor}
              numberOfLines={Math.round(TITLE_LINE_COUNT * Math.max(fontScale, 1))}
              style={styles.title}
            >
              {title}
            </Text>
            {titleBadge && <Badge {...titleBadge} />}
          </View>
          {subtitle ? (
            <Text variant="caption" color="secondaryText" numberOfLines={props.subtitleLineCount}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        <RowValue value={value} valueColor={valueColor} detail={detail} />
      </View>
      {props.trailing}
      {props.hasChevron && <Icon name="chevron-forward" color={colors.secondaryText} size={18} />}
    </>
  );
  if (!onPress)
    return (
      <View style={styles.row} accessible>
        {content}
      </View>
    );

  const detailText = typeof detail === 'object' ? detail.label : detail;
  return (
    <TouchableRow
      label={joinParts([title, titleBadge?.label, subtitle, value, detailText], ', ')}
      onPress={() => onPress()}
      accessibilityActions={props.accessibilityActions}
      onAccessibilityAction={props.onAccessibilityAction}
      style={styles.row}
    >
      {content}
    </TouchableRow>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, padding: SPACING.md, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: 2,
  },
  description: { flexGrow: 1, flexShrink: 1, gap: 2 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: 2,
  },
  title: { flexShrink: 1 },
  value: { marginLeft: 'auto', flexShrink: 1, alignItems: 'flex-end', gap: 2 },
});
