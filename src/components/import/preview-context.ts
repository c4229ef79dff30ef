import { createRequiredContext } from '@/context/required-context';
import type { Catalog } from '@/db/screens/movement-form';
import type { ImportAnswers } from '@/lib/import/answers';
import type { ImportFile } from '@/lib/import/files/sheet';
import type { ImportPlan, SkipReason, UnmatchedItem } from '@/lib/import/plan';

/** A full-screen page in front of the preview's overview. */
export type PreviewPage =
  | { name: 'columns' | 'items' | 'comparison' | 'missingStock' | 'additions' }
  | { name: 'skippedRows'; reason: SkipReason };

export type AnswerSheetRequest =
  { name: 'dateOrder' | 'decimalSeparator' | 'amountType' } | { name: 'match'; item: UnmatchedItem };

interface PreviewState {
  plan: ImportPlan;
  file: ImportFile;
  answers: ImportAnswers;
  catalog: Catalog;
  applyAnswers(changes: ImportAnswers): void;
  openPage(page: PreviewPage): void;
  openSheet(request: AnswerSheetRequest): void;
}

export const [PreviewContext, usePreview] = createRequiredContext<PreviewState>('import preview');
