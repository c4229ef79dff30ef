import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/hooks/use-accessibility';
import { type UpdateOutcome, useUpdateCheck } from '@/hooks/use-update-check';
import { getReleaseConfig } from '@/services/release-config';

import { SettingsRow } from './settings-row';

function UpdateRow() {
  const { t } = useTranslation();
  const { checkForUpdate, offerRestart } = useUpdateCheck();
  const [state, setState] = useState<UpdateOutcome | 'checking' | null>(null);
  const message = state === null ? undefined : t(`updates.${state}`);
  useAnnouncement(message);

  async function checkAndReport(): Promise<void> {
    if (state === 'checking') return;
    setState('checking');
    const outcome = await checkForUpdate();
    setState(outcome);
    if (outcome === 'ready') await offerRestart();
  }

  return (
    <SettingsRow
      icon={state === 'failed' ? 'cloud-offline-outline' : 'cloud-download-outline'}
      tone={state === 'failed' ? 'red' : 'neutral'}
      title={t('updates.check')}
      subtitle={message}
      isBusy={state === 'checking'}
      onPress={checkAndReport}
    />
  );
}

export function AboutSection() {
  const { t } = useTranslation();
  return (
    <Section title={t('settings.sections.about')}>
      <RowGroup>
        <UpdateRow />
        <SettingsRow
          icon="shield-checkmark-outline"
          tone="neutral"
          title={t('privacy.title')}
          hasChevron
          onPress={() => router.navigate('/settings/privacy')}
        />
      </RowGroup>
      <Text variant="caption" color="secondaryText" align="center">
        {t('settings.version', { version: getReleaseConfig().version })}
      </Text>
    </Section>
  );
}
