import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { calculateFigureColumnWidth, Columns } from '@/components/ui/columns';
import { FittedText } from '@/components/ui/fitted-text';
import { HeroCard } from '@/components/ui/hero-card';
import { NO_FIGURE } from '@/components/ui/no-figure';
import { Text } from '@/components/ui/text';
import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/context/appearance-context';
import { useFormatter } from '@/context/settings-context';
import { useUnpaidAge } from '@/hooks/use-unpaid-age';
import type { IsoDate, MinorUnits } from '@/lib/model';
import { calculatePercentage, type SalesTotals } from '@/lib/money';

interface HeroFigureProps {
  label: string;
  value: string;
  detail?: string;
  isPrimary?: boolean;
}

function HeroFigure({ label, value, detail, isPrimary }: HeroFigureProps) {
  const { colors } = useTheme();

  return (
    <View
      accessible
      aria-label={`${label}: ${value}`}
      accessibilityHint={detail}
      style={!isPrimary && [styles.inset, { backgroundColor: colors.heroInset }]}
    >
      <Text variant="caption" color="onHero">
        {label}
      </Text>
      <FittedText variant={isPrimary ? 'display' : 'subheading'} color="onHero">
        {value}
      </FittedText>
      {detail !== undefined && (
        <Text variant="caption" color="onHero">
          {detail}
        </Text>
      )}
    </View>
  );
}

/** Each value is undefined until it has loaded. */
interface MonthHeroProps {
  monthTotals?: SalesTotals;
  totalReceivable?: MinorUnits;
  oldestUnpaidDate?: IsoDate | null;
}

export function MonthHero({ monthTotals, totalReceivable, oldestUnpaidDate = null }: MonthHeroProps) {
  const { t } = useTranslation();
  const { formatMoney, formatInteger } = useFormatter();
  const unpaidAge = useUnpaidAge(oldestUnpaidDate);
  const formatAmount = (amount?: MinorUnits) => (amount === undefined ? NO_FIGURE : formatMoney(amount));
  const profitText = formatAmount(monthTotals?.profit);
  const receivableText = formatAmount(totalReceivable);
  const marginPercent =
    monthTotals && monthTotals.revenue > 0
      ? calculatePercentage(monthTotals.profit, monthTotals.revenue)
      : null;
  const marginText =
    marginPercent === null ? undefined : t('home.margin', { percent: formatInteger(marginPercent) });

  return (
    <HeroCard>
      <HeroFigure label={t('home.salesThisMonth')} value={formatAmount(monthTotals?.revenue)} isPrimary />
      <Columns minColumnWidth={calculateFigureColumnWidth([profitText, receivableText])}>
        <HeroFigure label={t('home.profit')} value={profitText} detail={marginText} />
        <HeroFigure label={t('home.shopsOweYou')} value={receivableText} detail={unpaidAge?.shortLabel} />
      </Columns>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  inset: {
    flexGrow: 1,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    borderRadius: RADIUS.control,
    gap: 2,
  },
});
