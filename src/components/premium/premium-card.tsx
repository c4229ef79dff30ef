import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { HeroButton } from '@/components/ui/hero-button';
import { HeroCard } from '@/components/ui/hero-card';
import { Icon } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useTheme } from '@/context/appearance-context';
import { useServices } from '@/context/services-context';
import { useFormatter, useIsPremium, useSettings } from '@/context/settings-context';
import { useActionRunner } from '@/hooks/use-action-runner';
import { useBilling } from '@/hooks/use-billing';
import { useErrorMessages } from '@/hooks/use-error-messages';
import { useNotifySaved } from '@/hooks/use-notify-saved';
import { toLocalDate } from '@/lib/dates';
import { getEntitlement, getGracePeriodEnd } from '@/lib/entitlement';

import { LIMIT_VALUES } from './limit-values';

function useStatusText(): { title: string; message: string } {
  const { t } = useTranslation();
  const { billing, clock } = useServices();
  const { formatDate } = useFormatter();
  const settings = useSettings();
  const isPremium = useIsPremium();
  const { premiumExpiresAt, premiumPlan } = settings;
  const formatInstant = (instant: Date) => formatDate(toLocalDate(instant), 'longWithYear');

  if (premiumExpiresAt === null) {
    return { title: t('premium.status.freeTitle'), message: t('premium.status.free', LIMIT_VALUES) };
  }
  if (!isPremium) return { title: t('premium.status.lapsedTitle'), message: t('premium.status.lapsed') };

  const title = premiumPlan ? t(`premium.plans.${premiumPlan}.active`) : t('premium.title');
  if (getEntitlement(settings, clock.now()) === 'grace') {
    const date = formatInstant(getGracePeriodEnd(premiumExpiresAt));
    return { title, message: t('premium.status.grace', { date }) };
  }
  if (!billing.reportsExpiry) return { title, message: t('premium.status.activeUndated') };
  return {
    title,
    message: t('premium.status.activeUntil', { date: formatInstant(new Date(premiumExpiresAt)) }),
  };
}

export function PremiumCard() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatRelativeDay } = useFormatter();
  const { premiumCheckedAt } = useSettings();
  const isPremium = useIsPremium();
  const { title, message } = useStatusText();
  const { refreshStatus } = useBilling();
  const { getErrorMessage } = useErrorMessages();
  const notifySaved = useNotifySaved();
  const [error, setError] = useState<unknown>(null);
  const { runAction, isRunning } = useActionRunner(setError);

  async function refreshAndNotify(): Promise<void> {
    setError(null);
    await refreshStatus();
    notifySaved(t('premium.refreshed'));
  }

  return (
    <>
      <HeroCard>
        <Column gap="xs">
          <Row>
            <Icon name={isPremium ? 'sparkles' : 'sparkles-outline'} color={colors.onHero} size={22} />
            <Text variant="heading" color="onHero" role="heading" style={styles.title}>
              {title}
            </Text>
          </Row>
          <Text color="onHero">{message}</Text>
          {isPremium && premiumCheckedAt !== null && (
            <Text variant="caption" color="onHero">
              {t('premium.status.checked', {
                date: formatRelativeDay(toLocalDate(new Date(premiumCheckedAt))),
              })}
            </Text>
          )}
        </Column>
        <Row style={styles.buttons}>
          {!isPremium && (
            <HeroButton
              label={t('premium.upgrade')}
              isPrimary
              onPress={() => router.navigate('/paywall?reason=upgrade')}
            />
          )}
          <HeroButton
            label={t('premium.refresh')}
            icon="refresh"
            isLoading={isRunning}
            onPress={() => runAction(refreshAndNotify)}
          />
        </Row>
      </HeroCard>
      {error !== null && <Notice kind="error" message={getErrorMessage(error)} />}
    </>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  buttons: { flexWrap: 'wrap' },
});
