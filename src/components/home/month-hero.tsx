import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Columns } from '@/components/ui/columns';
import { FittedText } from '@/components/ui/fitted-text';
import { HeroCard } from '@/components/ui/hero-card';
import { NO_FIGURE } from '@/components/ui/no-figure';
import { Text } from '@/components/ui/text';
import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/context/appearance-context';
import { useFormatter } from '@/context/settings-context';
import { useUnpaidAge } from '@/hooks/use-unpaid-age';
import type { IsoDate, MinorUnits } from '@/lib/model';
import type { SalesTotals } from '@/lib/money';

interface HeroFigureProps {
  label: string;
  amount: MinorUnits | undefined;
  detail?: string;
  isPrimary?: boolean;
}

function HeroFigure({ label, amount, detail, isPrimary }: HeroFigureProps) {
  const { colors } = useTheme();
  const { formatMoney } = useFormatter();
  const value = amount === undefined ? NO_FIGURE : formatMoney(amount);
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
  const unpaidAge = useUnpaidAge(oldestUnpaidDate);
  return (
    <HeroCard>
      <HeroFigure label={t('home.salesThisMonth')} amount={monthTotals?.revenue} isPrimary />
      <Columns>
        <HeroFigure label={t('home.profit')} amount={monthTotals?.profit} />
        <HeroFigure label={t('home.shopsOweYou')} amount={totalReceivable} detail={unpaidAge?.shortLabel} />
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
