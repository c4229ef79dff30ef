import { type PropsWithChildren, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DateRangeFields } from '@/components/forms/date-range-fields';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Card } from '@/components/ui/card';
import type { IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { FREE_RECORD_LIMITS } from '@/constants/limits';
import { SPACING, type Tone } from '@/constants/theme';
import { useToday } from '@/context/settings-context';
import { usePremium } from '@/hooks/use-premium';
import { getPeriodRange } from '@/lib/dates';

import { usePreview } from './preview-context';

interface QuestionCardProps extends PropsWithChildren {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
}

/** A question that is answered in place, by the controls that are its children. */
export function QuestionCard({ icon, tone = 'amber', title, message, children }: QuestionCardProps) {
  return (
    <Card style={styles.card}>
      <Row gap="md">
        <IconTile icon={icon} tone={tone} />
        <Column style={styles.text}>
          <Text variant="strong">{title}</Text>
          <Text variant="caption" color="secondaryText">
            {message}
          </Text>
        </Column>
      </Row>
      {children}
    </Card>
  );
}

export function PeriodCard() {
  const { t } = useTranslation();
  const { applyAnswers } = usePreview();
  // Most reports are for last month, so accepting that takes one tap.
  const [period, setPeriod] = useState(getPeriodRange('lastMonth', useToday()));
  return (
    <QuestionCard
      icon="calendar-outline"
      title={t('import.questions.period')}
      message={t('import.questions.periodHint')}
    >
      <DateRangeFields range={period} onChange={setPeriod} />
      <Button
        label={t('import.actions.usePeriod')}
        variant="secondary"
        onPress={() => applyAnswers({ period })}
      />
    </QuestionCard>
  );
}

export function FreeLimitCard({ table, excessCount }: { table: 'shops' | 'products'; excessCount: number }) {
  const { t } = useTranslation();
  const { applyAnswers } = usePreview();
  const { requirePremium } = usePremium();
  return (
    <QuestionCard
      icon="sparkles"
      title={t(`errors.freeLimit.${table}`, { limit: FREE_RECORD_LIMITS[table] })}
      message={t('import.questions.overLimit', { count: excessCount })}
    >
      <ButtonRow
        buttons={[
          { label: t('import.actions.seePremium'), onPress: () => requirePremium(table) },
          {
            label: t('import.actions.skipOverLimit'),
            variant: 'plain',
            onPress: () => applyAnswers({ skipOverLimit: true }),
          },
        ]}
      />
    </QuestionCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md },
  text: { flex: 1, gap: 2 },
});
