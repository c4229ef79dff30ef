import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProgressPanel } from '@/components/files/progress-panel';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Section } from '@/components/ui/section';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useFormatter, useIsPremium, useSettings } from '@/context/settings-context';
import { useBackup } from '@/hooks/use-backup';
import { toLocalDate } from '@/lib/dates';
import type { Settings } from '@/lib/settings';

const STATUS_ICONS = {
  empty: { icon: 'shield-outline', tone: 'neutral' },
  current: { icon: 'shield-checkmark', tone: 'green' },
  changed: { icon: 'shield-half', tone: 'amber' },
  never: { icon: 'alert-circle', tone: 'amber' },
} as const;

function getBackupStatus(settings: Settings, hasRecords: boolean): keyof typeof STATUS_ICONS {
  if (!hasRecords) return 'empty';
  if (settings.lastBackupAt === null) return 'never';
  return settings.firstChangeSinceBackupAt === null ? 'current' : 'changed';
}

export function BackupSection({ hasRecords }: { hasRecords: boolean }) {
  const { t } = useTranslation();
  const settings = useSettings();
  const isPremium = useIsPremium();
  const { formatRelativeDay } = useFormatter();
  const { shareBackup, isSharing, progress, cancelOperation } = useBackup();
  const status = getBackupStatus(settings, hasRecords);
  const lastBackupDay =
    settings.lastBackupAt && formatRelativeDay(toLocalDate(new Date(settings.lastBackupAt)));

  return (
    <Section title={t('backup.create.title')}>
      <Card>
        <Row gap="md">
          <IconTile {...STATUS_ICONS[status]} />
          <View style={styles.status} accessible>
            <Row style={styles.title}>
              <Text variant="strong">
                {lastBackupDay
                  ? t('backup.create.lastBackup', { date: lastBackupDay })
                  : t('backup.create.noBackup')}
              </Text>
              {!isPremium && <Badge label={t('premium.title')} tone="accent" />}
            </Row>
            <Text variant="caption" color="secondaryText">
              {t(`backup.create.status.${status}`)}
            </Text>
          </View>
        </Row>
        <Text color="secondaryText">{t('backup.create.description')}</Text>
        {progress === null ? (
          <Button
            label={t('backup.create.action')}
            icon="cloud-upload-outline"
            isDisabled={!hasRecords}
            isLoading={isSharing}
            onPress={shareBackup}
          />
        ) : (
          <ProgressPanel label={t('backup.create.writing')} progress={progress} onCancel={cancelOperation} />
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  status: { flex: 1, gap: 2 },
  title: { flexWrap: 'wrap', rowGap: 2 },
});
