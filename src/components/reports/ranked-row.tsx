import { StyleSheet } from 'react-native';

import { Badge, type BadgeProps } from '@/components/ui/badge';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { TouchableRow } from '@/components/ui/touchable';
import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/context/settings-context';
import type { MinorUnits } from '@/lib/model';
import { joinParts } from '@/lib/text';

interface RankedRowProps {
  rank: number;
  name: string;
  badge?: BadgeProps;
  revenue: MinorUnits;
  /** The first row's revenue, which fills the bar. */
  topRevenue: MinorUnits;
  caption: string;
  trailingCaption?: string;
  onPress(): void;
}

export function RankedRow({
  rank,
  name,
  badge,
  revenue,
  topRevenue,
  caption,
  trailingCaption,
  onPress,
}: RankedRowProps) {
  const revenueText = useFormatter().formatMoney(revenue);
  const label = joinParts([`${rank}. ${name}`, badge?.label, revenueText, caption, trailingCaption], ', ');
  return (
    <TouchableRow label={label} onPress={() => onPress()} style={styles.row}>
      <Text variant="label" color="secondaryText" align="center" isTabular style={styles.rank}>
        {rank}
      </Text>
      <Column gap="xs" style={styles.body}>
        <Row style={styles.line}>
          <Text variant="strong" numberOfLines={2} style={styles.name}>
            {name}
          </Text>
          <Text variant="strong" isTabular style={styles.trailing}>
            {revenueText}
          </Text>
        </Row>
        <ProgressBar fraction={topRevenue > 0 ? revenue / topRevenue : 0} label={null} />
        <Row style={styles.line}>
          {badge && <Badge {...badge} />}
          <Text variant="caption" color="secondaryText" style={styles.caption}>
            {caption}
          </Text>
          {trailingCaption && (
            <Text variant="caption" color="secondaryText" style={styles.trailing}>
              {trailingCaption}
            </Text>
          )}
        </Row>
      </Column>
    </TouchableRow>
  );
}

const styles = StyleSheet.create({
  row: { padding: SPACING.md, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  rank: { minWidth: 20 },
  body: { flex: 1 },
  line: { flexWrap: 'wrap', rowGap: 0 },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
  caption: { flexShrink: 1 },
  trailing: { marginLeft: 'auto', flexShrink: 1 },
});
