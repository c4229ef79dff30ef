import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GroupedList } from '@/components/ui/grouped-list';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/context/settings-context';
import { sumBy } from '@/lib/collections';
import type { SalesSource } from '@/lib/model';
import type { VisitLine } from '@/lib/visits/model';

import { LineBadges } from './line-badges';

function VisitLineRow({ line, salesSource }: { line: VisitLine; salesSource: SalesSource }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  return (
    <View style={styles.row} accessible>
      <View style={styles.line}>
        <Text variant="strong" style={styles.name}>
          {line.productName}
        </Text>
        {line.revenues.length > 0 && (
          <Text variant="strong" isTabular style={styles.amount}>
            {formatMoney(sumBy(line.revenues, ({ revenue }) => revenue))}
          </Text>
        )}
      </View>
      <View style={styles.line}>
        <Text variant="caption" color="secondaryText">
          {line.countedQuantity === null
            ? t('visits.notCounted')
            : t('visits.counted', { quantity: line.countedQuantity })}
        </Text>
        <LineBadges line={line} salesSource={salesSource} />
      </View>
    </View>
  );
}

interface VisitLineListProps {
  lines: readonly VisitLine[];
  salesSource: SalesSource;
  header: ReactNode;
  footer?: ReactNode;
  hasInputs?: boolean;
}

/** The body of the review and of the saved summary. */
export function VisitLineList({ lines, salesSource, ...listProps }: VisitLineListProps) {
  const { t } = useTranslation();
  return (
    <GroupedList
      {...listProps}
      items={lines}
      getKey={(line) => line.productId}
      getGroupTitle={() => t('common.tabs.products')}
      renderRow={(line) => <VisitLineRow line={line} salesSource={salesSource} />}
    />
  );
}

const styles = StyleSheet.create({
  row: { padding: SPACING.md, gap: SPACING.xs },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6, rowGap: SPACING.xs },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
  amount: { marginLeft: 'auto' },
});
