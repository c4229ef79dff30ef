import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/context/appearance-context';
import { useErrorMessages } from '@/hooks/use-error-messages';
import type { Offer } from '@/lib/billing';

interface OfferCardProps {
  offer: Offer;
  isSelected: boolean;
  onPress(): void;
}

function OfferCard({ offer, isSelected, onPress }: OfferCardProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const name = t(`premium.plans.${offer.period}.name`);
  const billingPeriod = t(`premium.plans.${offer.period}.billing`);
  return (
    <Touchable
      label={`${name}, ${offer.price}, ${billingPeriod}`}
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[
        styles.offer,
        { backgroundColor: colors.card, borderColor: isSelected ? colors.accent : colors.border },
      ]}
    >
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        color={isSelected ? colors.accent : colors.secondaryText}
        size={24}
      />
      <View style={styles.description}>
        <Text variant="strong">{name}</Text>
        <Text variant="caption" color="secondaryText">
          {billingPeriod}
        </Text>
      </View>
      <Text variant="heading" isTabular style={styles.price}>
        {offer.price}
      </Text>
    </Touchable>
  );
}

interface OfferListProps {
  query: UseQueryResult<Offer[]>;
  selectedOffer: Offer | undefined;
  onSelect(offer: Offer): void;
}

/** The store's plans, or their loading or error state. */
export function OfferList({ query, selectedOffer, onSelect }: OfferListProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { getErrorMessage } = useErrorMessages();

  if (query.isPending) {
    return (
      <Card style={styles.loading}>
        <ActivityIndicator color={colors.accent} aria-hidden />
        <Text color="secondaryText">{t('premium.loadingOffers')}</Text>
      </Card>
    );
  }
  if (query.isError) {
    return (
      <Card>
        <Text variant="strong">{t('premium.offersErrorTitle')}</Text>
        <Notice kind="error" message={getErrorMessage(query.error)} />
        <Button
          label={t('common.retry')}
          icon="refresh"
          variant="secondary"
          onPress={() => query.refetch()}
        />
      </Card>
    );
  }
  return (
    <View role="radiogroup" aria-label={t('premium.title')} style={styles.list}>
      {query.data.map((offer) => (
        <OfferCard
          key={offer.id}
          offer={offer}
          isSelected={offer === selectedOffer}
          onPress={() => onSelect(offer)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  loading: { minHeight: 140, alignItems: 'center', justifyContent: 'center' },
  offer: {
    padding: SPACING.md,
    borderWidth: 2,
    borderRadius: RADIUS.card,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
  },
  description: { flexGrow: 1, gap: 2 },
  price: { marginLeft: 'auto' },
});
