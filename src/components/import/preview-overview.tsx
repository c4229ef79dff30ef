import { useTranslation } from 'react-i18next';

import { Columns } from '@/components/ui/columns';
import { ScrollContent } from '@/components/ui/scroll-content';
import { StatTile } from '@/components/ui/stat-tile';
import { formatInteger } from '@/lib/format-number';
import { listSettledSkippedRows } from '@/lib/import/plan-summary';

import { AdditionsSection } from './additions-section';
import { ComparisonSection } from './comparison';
import { usePreview } from './preview-context';
import { QuestionSection } from './question-section';
import { ColumnsSection, ReadingSection } from './reading-sections';
import { SkippedSection } from './skipped-rows';

const MIN_TILE_WIDTH = 80;

export function PreviewOverview() {
  const { t } = useTranslation();
  const { plan } = usePreview();
  const skippedRows = listSettledSkippedRows(plan);
  const questionCount = plan.questions.length;
  return (
    <ScrollContent>
      <Columns minColumnWidth={MIN_TILE_WIDTH}>
        <StatTile
          label={t('import.ready')}
          value={formatInteger(plan.readyRowCount)}
          valueColor={plan.readyRowCount > 0 ? 'success' : undefined}
        />
        <StatTile
          label={t('import.toFix')}
          value={formatInteger(questionCount)}
          valueColor={questionCount > 0 ? 'warning' : undefined}
        />
        <StatTile label={t('import.skipped')} value={formatInteger(skippedRows.length)} />
      </Columns>
      <QuestionSection />
      {!plan.isProvisional && <ComparisonSection />}
      {!plan.isProvisional && <AdditionsSection />}
      <ColumnsSection />
      <ReadingSection />
      <SkippedSection rows={skippedRows} />
    </ScrollContent>
  );
}
