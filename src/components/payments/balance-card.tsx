import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { ButtonRow } from '@/components/ui/button-row';
import { Card } from '@/components/ui/card';
import { FittedText } from '@/components/ui/fitted-text';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/context/settings-context';
import { useUnpaidAge } from '@/hooks/use-unpaid-age';
import type { Id, IsoDate, MinorUnits } from '@/lib/model';

interface BalanceCardProps {
  shopId: Id;
  receivableBalance: MinorUnits;
  oldestUnpaidDate: IsoDate | null;
}

export function BalanceCard({ shopId, receivableBalance, oldestUnpaidDate }: BalanceCardProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const unpaidAge = useUnpaidAge(oldestUnpaidDate);
  return (
    <Card>
      <View accessible>
        <View style={styles.heading}>
          <Text variant="caption" color="secondaryText">
            {t(receivableBalance < 0 ? 'payments.credit' : 'payments.owesYou')}
          </Text>
          {unpaidAge && <Badge label={unpaidAge.label} tone={unpaidAge.isOverdue ? 'red' : 'amber'} />}
          {receivableBalance === 0 && <Badge label={t('payments.paidUp')} tone="green" />}
          {receivableBalance < 0 && <Badge label={t('payments.overpaid')} tone="blue" />}
        </View>
        <FittedText variant="display">{formatMoney(Math.abs(receivableBalance))}</FittedText>
      </View>
      <ButtonRow
        buttons={[
          {
            label: t('payments.add'),
            icon: 'cash-outline',
            variant: 'secondary',
            onPress: () => router.navigate({ pathname: '/payments/new', params: { shopId } }),
          },
          {
            label: t('statements.title'),
            icon: 'document-text-outline',
            variant: 'secondary',
            onPress: () => router.navigate(`/shops/${shopId}/statement`),
          },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
