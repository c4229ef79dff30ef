import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/context/settings-context';
import { QUANTITY_COLUMNS, type StatementLine } from '@/lib/statement';

const MIN_COLUMN_WIDTH = 40;
const EN_DASH = '\u2013';

/** Each figure has its own label, so that a long list reads the same after its top has scrolled away. */
export function StatementLineRow({ line }: { line: StatementLine }) {
  const { t } = useTranslation();
  const { formatMoney, formatInteger } = useFormatter();
  const { fontScale } = useWindowDimensions();
  const columnStyle = { minWidth: MIN_COLUMN_WIDTH * fontScale };
  return (
    <View style={styles.row} accessible>
      <View style={styles.line}>
        <Text variant="strong" style={styles.name}>
          {line.productName}
        </Text>
        <Text variant="strong" isTabular style={styles.amount}>
          {formatMoney(line.salesAmount)}
        </Text>
      </View>
      <View style={styles.line}>
        {QUANTITY_COLUMNS.map((column) => {
          const isStockLevel = column === 'openingQuantity' || column === 'closingQuantity';
          const isBlank = line[column] === 0 && !isStockLevel;
          return (
            <View
              key={column}
              style={[
                styles.column,
                columnStyle,
                column === 'openingQuantity' && styles.first,
                column === 'closingQuantity' && styles.last,
              ]}
            >
              <Text variant="caption" color="secondaryText">
                {t(`statements.shortColumns.${column}`)}
              </Text>
              <Text
                variant={column === 'closingQuantity' ? 'strong' : 'body'}
                color={isBlank ? 'secondaryText' : 'text'}
                isTabular
              >
                {isBlank ? EN_DASH : formatInteger(line[column])}
              </Text>
            </View>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { padding: SPACING.md, gap: 6 },
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: SPACING.xs },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
  amount: { marginLeft: 'auto', paddingLeft: SPACING.xs },
  column: { alignItems: 'center' },
  first: { alignItems: 'flex-start' },
  last: { alignItems: 'flex-end' },
});
