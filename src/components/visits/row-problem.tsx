import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { FieldError } from '@/components/ui/field-error';
import { SPACING } from '@/constants/theme';
import { useErrorMessages } from '@/hooks/use-error-messages';
import { calculateRefillLimit, calculateSurplus, type EntryProblem } from '@/lib/visits/lines';
import type { VisitLine } from '@/lib/visits/model';
import type { VisitRow } from '@/lib/visits/rows';

const SURPLUS_PROBLEMS: readonly (EntryProblem | null)[] = [
  'unexplainedSurplus',
  'correctionExceedsSale',
  'refundExceedsSales',
  'deliveryExceedsOnHand',
];

interface RowProblemProps {
  row: VisitRow;
  line: VisitLine;
  problem: EntryProblem | null;
  onExplainSurplus(): void;
  onConfirmCount(): void;
}

/** Why a row cannot be saved, with the button that resolves it where typing cannot. */
export function RowProblem({ row, line, problem, onExplainSurplus, onConfirmCount }: RowProblemProps) {
  const { t } = useTranslation();
  const { getFieldMessage } = useErrorMessages();
  const { product, entry } = row;
  const errorCode = row.count.errorCode ?? row.refill.errorCode;
  if (errorCode) return <FieldError message={getFieldMessage({ message: errorCode })} />;
  if (!problem) return null;

  const message = t(`visits.problems.${problem}`, {
    previous: entry.expectedQuantity,
    expected: product.expectedQuantity,
    surplus: calculateSurplus(product, entry),
    sold: product.countedSale?.quantity ?? 0,
    onHand: product.onHandQuantity,
    refillLimit: calculateRefillLimit(product, line),
  });
  return (
    <View style={styles.problem}>
      <FieldError message={message} />
      {problem === 'staleCount' && (
        <Button label={t('visits.confirmCount')} variant="secondary" onPress={onConfirmCount} />
      )}
      {SURPLUS_PROBLEMS.includes(problem) && (
        <Button label={t('visits.explainSurplus')} variant="secondary" onPress={onExplainSurplus} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  problem: { gap: SPACING.sm, paddingRight: SPACING.md },
});
