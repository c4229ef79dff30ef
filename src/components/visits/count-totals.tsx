import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/context/settings-context';
import { useListedRows } from '@/hooks/use-visit-store';
import { joinParts } from '@/lib/text';
import { calculateVisitLine } from '@/lib/visits/lines';
import type { VisitStore } from '@/lib/visits/store';
import { calculateVisitTotals } from '@/lib/visits/totals';

/** The running totals in the footer. */
export function CountTotals({ store }: { store: VisitStore }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { shop, previousRevenues } = store.sheet;
  const lines = useListedRows(store).map(({ product, entry }) => calculateVisitLine(shop, product, entry));
  const totals = calculateVisitTotals(lines, previousRevenues);
  const writesSales = shop.salesSource === 'counts';
  const hasAmounts = writesSales || totals.revenue !== 0;

  return (
    <View style={styles.totals} accessible>
      <View style={styles.units}>
        <Text isCompact variant="strong">
          {joinParts([
            t(`visits.quantities.${writesSales ? 'soldQuantity' : 'unreportedQuantity'}`, {
              quantity: totals.soldQuantity,
            }),
            t('visits.quantities.refillQuantity', { quantity: totals.refillQuantity }),
          ])}
        </Text>
        <Text isCompact variant="caption" color="secondaryText">
          {hasAmounts
            ? t('visits.salesLessCommission', {
                sales: formatMoney(totals.revenue),
                commission: formatMoney(totals.commission),
              })
            : t('visits.salesFromReports')}
        </Text>
      </View>
      {hasAmounts && (
        <View style={styles.share}>
          <Text isCompact variant="heading" isTabular>
            {formatMoney(totals.sellerShare)}
          </Text>
          <Text isCompact variant="caption" color="secondaryText">
            {t('visits.totals.sellerShare')}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  totals: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', columnGap: SPACING.sm },
  units: { flexGrow: 1, flexShrink: 1, flexBasis: 150, gap: 2 },
  share: { marginLeft: 'auto', alignItems: 'flex-end' },
});
