import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { OptionRow } from '@/components/ui/option-row';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { hasChanges } from '@/lib/import/plan-summary';
import { joinParts } from '@/lib/text';

import { PlanSummary } from './plan-summary';
import { usePreview } from './preview-context';
import { useRowNumberFormatter } from './skipped-rows';

export function AdditionsSection() {
  const { t } = useTranslation();
  const formatRowNumbers = useRowNumberFormatter();
  const { plan, answers, applyAnswers, openPage } = usePreview();
  const isEmpty = !hasChanges(plan) && plan.questions.length === 0 && plan.changedRecordCount === 0;
  return (
    <>
      {isEmpty && (
        <Notice
          kind="info"
          message={t(plan.skippedRows.length === 0 ? 'import.noRows' : 'import.allSkipped')}
        />
      )}
      {plan.changedRecordCount > 0 && (
        <RowGroup>
          <OptionRow
            role="checkbox"
            option={{
              value: true,
              label: t('import.update.title', { count: plan.changedRecordCount }),
              description: t('import.update.description'),
            }}
            isSelected={answers.updateExisting === true}
            onPress={() => applyAnswers({ updateExisting: !answers.updateExisting })}
          />
        </RowGroup>
      )}
      {plan.readyRowCount > 0 && (
        <Section
          title={t('import.pages.additions')}
          action={{ label: t('import.actions.seeRows'), onPress: () => openPage({ name: 'additions' }) }}
        >
          <PlanSummary plan={plan} />
          {[...plan.notices].map(([type, rowNumbers]) => (
            <Notice
              key={type}
              kind="info"
              message={joinParts([t(`import.notices.${type}`), formatRowNumbers(rowNumbers)])}
            />
          ))}
        </Section>
      )}
    </>
  );
}
