import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { FooterSummary } from '@/components/ui/footer-summary';
import { useFormatter } from '@/context/settings-context';
import { hasChanges } from '@/lib/import/plan-summary';

import { usePreview } from './preview-context';

export function CommitAction({ isCommitting, onCommit }: { isCommitting: boolean; onCommit(): void }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { plan } = usePreview();
  const { kind, readyRowCount, questions, totals } = plan;

  function getLabel(): string {
    if (readyRowCount > 0) return t(`import.kinds.${kind}.commit`, { count: readyRowCount });
    if (questions.length > 0) return t('import.title');
    return t(hasChanges(plan) ? 'import.saveComparison' : 'import.nothingNew');
  }

  const button = {
    label: getLabel(),
    isDisabled: questions.length > 0 || !hasChanges(plan),
    isLoading: isCommitting,
    onPress: onCommit,
  };
  if (kind !== 'sales' || plan.isProvisional || readyRowCount === 0) return <Button {...button} />;
  return (
    <FooterSummary
      caption={t('common.units', { count: totals.unitsSold })}
      total={formatMoney(totals.revenue)}
      button={button}
    />
  );
}
