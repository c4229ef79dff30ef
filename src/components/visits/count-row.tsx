import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { MIN_TARGET_SIZE, SPACING } from '@/constants/theme';
import { useFormatter } from '@/context/settings-context';
import { useVisitRow } from '@/hooks/use-visit-store';
import { calculateVisitLine, findEntryProblem } from '@/lib/visits/lines';
import type { VisitProduct } from '@/lib/visits/model';
import { type VisitCell, withCellText } from '@/lib/visits/rows';
import type { VisitStore } from '@/lib/visits/store';

import type { CellFocus } from './cell-focus';
import { LineBadges } from './line-badges';
import { QuantityCell, useCellWidth } from './quantity-cell';
import { RowProblem } from './row-problem';

const CELLS: readonly VisitCell[] = ['count', 'refill'];
/** Below this width the name keeps the line, and the cells move under it. */
const MIN_NAME_WIDTH = 96;

interface CountRowProps {
  store: VisitStore;
  product: VisitProduct;
  cellFocus: CellFocus;
  onSubmitCell(cell: VisitCell): void;
  onOpenOptions(): void;
}

export function CountRow({ store, product, cellFocus, onSubmitCell, onOpenOptions }: CountRowProps) {
  const { t } = useTranslation();
  const { numberFormat, formatMoney } = useFormatter();
  const { fontScale } = useWindowDimensions();
  const row = useVisitRow(store, product);
  const { shop } = store.sheet;
  const line = calculateVisitLine(shop, product, row.entry);
  const problem = findEntryProblem(shop, product, row.entry);
  const invalidCell = problem && (problem === 'refillExceedsOnHand' ? 'refill' : 'count');
  const expectedText = t('visits.expected', { quantity: product.expectedQuantity });

  function setCellText(cell: VisitCell, text: string): void {
    store.updateRow(product, (currentRow) => withCellText(currentRow, cell, text, numberFormat));
  }

  return (
    <View style={styles.row}>
      <View style={styles.line}>
        <View style={[styles.description, { flexBasis: MIN_NAME_WIDTH * fontScale }]}>
          <Text variant="strong" numberOfLines={3}>
            {product.name}
          </Text>
          <View style={styles.details}>
            <Text variant="caption" color="secondaryText">
              {expectedText}
            </Text>
            <LineBadges line={line} salesSource={shop.salesSource} isRefillHidden />
            {row.entry.unitPrice !== null && (
              <Badge
                label={t('visits.atPrice', { price: formatMoney(row.entry.unitPrice) })}
                tone="neutral"
              />
            )}
          </View>
        </View>
        <View style={styles.controls}>
          {CELLS.map((cell) => (
            <QuantityCell
              // A recycled row gets new inputs, so that the focus never passes to another product.
              key={`${product.productId}:${cell}`}
              ref={(input) => cellFocus.registerInput(product.productId, cell, input)}
              label={t(`visits.cellLabels.${cell}`, { product: product.name })}
              accessibilityHint={expectedText}
              value={row[cell].text}
              isInvalid={row[cell].errorCode !== null || cell === invalidCell}
              onChangeText={(text) => setCellText(cell, text)}
              onSubmitEditing={() => onSubmitCell(cell)}
            />
          ))}
          <IconButton
            label={t('visits.options.open', { product: product.name })}
            icon="ellipsis-vertical"
            variant="muted"
            onPress={onOpenOptions}
          />
        </View>
      </View>
      <RowProblem
        row={row}
        line={line}
        problem={problem}
        onExplainSurplus={onOpenOptions}
        onConfirmCount={() => setCellText('count', row.count.text)}
      />
    </View>
  );
}

/** The column headings, aligned with CountRow. */
export function CountHeadings() {
  const { t } = useTranslation();
  const width = useCellWidth();
  return (
    <View style={styles.headings} aria-hidden>
      <Text isCompact variant="label" color="secondaryText" style={styles.description}>
        {t('columns.product')}
      </Text>
      <View style={styles.controls}>
        {CELLS.map((cell) => (
          <Text key={cell} isCompact variant="label" color="secondaryText" align="center" style={{ width }}>
            {t(`visits.headings.${cell}`)}
          </Text>
        ))}
        <View style={styles.menuSpace} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 10, paddingLeft: SPACING.md, gap: SPACING.sm },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.xs },
  description: { flexGrow: 1, flexShrink: 1, gap: 2 },
  details: { minHeight: 20, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.xs },
  controls: { marginLeft: 'auto', flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  headings: {
    marginBottom: -SPACING.sm,
    paddingTop: SPACING.xs,
    paddingLeft: SPACING.md,
    paddingRight: 1,
    flexDirection: 'row',
  },
  menuSpace: { width: MIN_TARGET_SIZE },
});
