import { useTranslation } from 'react-i18next';

import { GroupedList } from '@/components/ui/grouped-list';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { OptionRow } from '@/components/ui/option-row';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { formatInteger } from '@/lib/format-number';
import type { SalesComparison } from '@/lib/import/plan';

import { usePreview } from './preview-context';

const MAX_LISTED_PRODUCTS = 4;

function ComparisonRow({ productName, reportedUnits, recordedUnits, addedUnits }: SalesComparison) {
  const { t } = useTranslation();
  return (
    <ListRow
      title={productName}
      subtitle={t('import.comparison.units', {
        reported: formatInteger(reportedUnits),
        recorded: formatInteger(recordedUnits),
      })}
      value={addedUnits > 0 ? `+${formatInteger(addedUnits)}` : formatInteger(addedUnits)}
      valueColor={addedUnits > 0 ? 'success' : 'secondaryText'}
      detail={t('import.comparison.added')}
    />
  );
}

/** Appears when some of a report's units are in the books already. */
export function ComparisonSection() {
  const { t } = useTranslation();
  const { plan, answers, applyAnswers, openPage } = usePreview();
  const overlaps = plan.comparison.filter((product) => product.recordedUnits !== 0);
  const ignoresRecordedSales = answers.ignoreRecordedSales === true;
  if (overlaps.length === 0 && !ignoresRecordedSales) return null;

  const seeAllAction = { label: t('common.seeAll'), onPress: () => openPage({ name: 'comparison' }) };
  return (
    <Section title={t('import.pages.comparison')} action={overlaps.length > 0 ? seeAllAction : undefined}>
      <RowGroup>
        {overlaps.slice(0, MAX_LISTED_PRODUCTS).map((product) => (
          <ComparisonRow key={product.productId} {...product} />
        ))}
        <OptionRow
          role="checkbox"
          option={{
            value: true,
            label: t('import.comparison.importAll'),
            description: t('import.comparison.importAllHint'),
          }}
          isSelected={ignoresRecordedSales}
          onPress={() => applyAnswers({ ignoreRecordedSales: !ignoresRecordedSales })}
        />
      </RowGroup>
    </Section>
  );
}

export function ComparisonList() {
  const { t } = useTranslation();
  return (
    <GroupedList
      items={usePreview().plan.comparison}
      getKey={(product) => product.productId}
      renderRow={(product) => <ComparisonRow {...product} />}
      header={<Notice kind="info" message={t('import.comparison.explanation')} />}
    />
  );
}
