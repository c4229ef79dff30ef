import type { ImportPlan, ImportQuestion, SkippedRow, SkipReason } from './plan';

/** A report that only matches recorded sales still has those matches to save. */
export function hasChanges({ readyRowCount, reportedSales }: ImportPlan): boolean {
  return readyRowCount + reportedSales.length > 0;
}

/** Omits the rows that are skipped only until an open question is answered. */
export function listSettledSkippedRows({ skippedRows, questions, isProvisional }: ImportPlan): SkippedRow[] {
  const hasQuestion = (type: ImportQuestion['type']) => questions.some((question) => question.type === type);
  const unmatchedRowNumbers = new Set(
    questions.flatMap((question) => (question.type === 'unmatched' ? question.item.rowNumbers : [])),
  );
  const pendingReasons: Partial<Record<SkipReason, boolean>> = {
    invalid: isProvisional || hasQuestion('invalidRows'),
    duplicate: isProvisional,
    alreadyRecorded: isProvisional,
    overLimit: hasQuestion('freeLimit'),
  };
  return skippedRows.filter(
    ({ reason, rowNumber }) => !pendingReasons[reason] && !unmatchedRowNumbers.has(rowNumber),
  );
}
