import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ProgressBar } from '@/components/ui/progress-bar';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { CONTROL_HEIGHT } from '@/constants/theme';

interface ProgressPanelProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
  onCancel(): void;
}

/** Replaces the button that started a long operation while it runs. */
export function ProgressPanel({ label, progress, onCancel }: ProgressPanelProps) {
  const { t } = useTranslation();
  return (
    <Row gap="lg" style={styles.panel}>
      <Column gap="sm" style={styles.status}>
        <Text variant="label" aria-hidden>
          {label}
        </Text>
        <ProgressBar fraction={progress} label={label} />
      </Column>
      <TextButton label={t('common.cancel')} onPress={onCancel} />
    </Row>
  );
}

const styles = StyleSheet.create({
  panel: { minHeight: CONTROL_HEIGHT },
  status: { flex: 1 },
});
