import type { TFunction } from 'i18next';

import type { EncodingChoice } from '@/lib/import/files/decode-text';
import { translateField, translateRowProblem } from '@/lib/import/messages';
import type { ImportPlan, ImportQuestion } from '@/lib/import/plan';
import type { Currency } from '@/lib/settings';

const MAX_LINES = 30;
const MAX_ROW_NUMBERS = 10;
const PRICE_HINT = 'Rename the column that holds it, or pass --current-prices if none does.';
const SKIP_HINT =
  'Nothing was imported. Correct the rows below, or pass --skip-invalid to import the others.';

export function describeEncodingChoices(encoding = 'UTF-8', choices: readonly EncodingChoice[]): string {
  const lines = choices.map(
    (choice) => `  --encoding ${choice.encoding}: ${choice.sample.replaceAll('\n', ' / ')}`,
  );
  return [`The file is not valid ${encoding}. Pass the encoding that reads it correctly:`, ...lines].join(
    '\n',
  );
}

function describeQuestion(
  question: ImportQuestion,
  plan: ImportPlan,
  t: TFunction,
  currency: Currency,
): string[] {
  switch (question.type) {
    case 'column': {
      const { headers, headerRowIndex, ambiguousFields } = plan.layout;
      const subject = ambiguousFields.includes(question.field) ? 'Several columns are' : 'No column is';
      const headerRow = `Row ${headerRowIndex + 1} has the headers: ${headers.join(', ')}`;
      const isPriceField = question.field === 'amount' || question.field === 'unitPrice';
      return [
        `${subject} recognized as "${translateField(question.field, t)}". ${headerRow}`,
        ...(isPriceField ? [PRICE_HINT] : []),
      ];
    }
    case 'dateOrder':
      return [
        `The date order of "${question.example}" is ambiguous. Pass --date-order ${question.orders.join('|')}.`,
      ];
    case 'decimalSeparator':
      return [`The decimal separator of "${question.example}" is ambiguous. Pass --decimal-separator . or ,`];
    case 'period':
      return ['The file has no date column. Pass its period with --from and --to.'];
    case 'unmatched': {
      const { recordType, label, rowNumbers, isAmbiguous } = question.item;
      const rows =
        rowNumbers.slice(0, MAX_ROW_NUMBERS).join(', ') + (rowNumbers.length > MAX_ROW_NUMBERS ? ', …' : '');
      return [`Row ${rows}: "${label}" matches ${isAmbiguous ? 'more than one' : 'no'} ${recordType}.`];
    }
    case 'invalidRows':
      return question.rows.flatMap(({ rowNumber, problem }) =>
        problem ? [`Row ${rowNumber}: ${translateRowProblem(problem, t, currency)}`] : [],
      );
    case 'missingStock':
      return question.missingStock.map(
        ({ productName, shopName, quantity }) =>
          `Not enough stock: "${productName}" would be ${quantity} short ${shopName === null ? 'on hand' : `at "${shopName}"`}.`,
      );
    default:
      throw new Error(`Question "${question.type}" is answered by default on the command line`);
  }
}

/** Says what each open question is about, and which option answers it. */
export function describeQuestions(plan: ImportPlan, t: TFunction, currency: Currency): string {
  const lines = plan.questions.flatMap((question) => describeQuestion(question, plan, t, currency));
  const hasSkippableRows = plan.questions.some(({ type }) => type === 'unmatched' || type === 'invalidRows');
  return [
    ...(hasSkippableRows ? [SKIP_HINT] : []),
    ...lines.slice(0, MAX_LINES),
    ...(lines.length > MAX_LINES ? [`… and ${lines.length - MAX_LINES} more.`] : []),
  ].join('\n');
}
