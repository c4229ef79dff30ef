import { PERCENT_DECIMALS } from '@/constants/limits';

import type { DecimalSeparator } from '../../decimal';
import type { ImportAnswers } from '../answers';
import { type Field, isMapped, NUMBER_FIELDS, QUANTITY_FIELDS } from '../columns/fields';
import { inferAmountType } from '../columns/header-meanings';
import type { TableLayout } from '../columns/layout';
import { getMappedHeaderKey } from '../columns/recognize-columns';
import type { CellFormat, ImportQuestion } from '../plan';
import { collectDateOrderEvidence } from './dates';
import type { FieldValues } from './field-values';
import { collectSeparatorEvidence, type NumberKind } from './numbers';

interface FormatSource {
  fieldValues: FieldValues;
  layout: TableLayout;
  answers: ImportAnswers;
  currencyDecimals: number;
}

export interface ResolvedCellFormat {
  cellFormat: CellFormat;
  /** The separators that a column's own cells determine. They override `cellFormat.decimalSeparator`. */
  columnSeparators: Map<Field, DecimalSeparator>;
  questions: ImportQuestion[];
}

export function getNumberFormat(
  field: Field,
  currencyDecimals: number,
): { kind: NumberKind; decimals: number } {
  if (field === 'commission') return { kind: 'percent', decimals: PERCENT_DECIMALS };
  if (QUANTITY_FIELDS.includes(field)) return { kind: 'quantity', decimals: 0 };
  return { kind: 'amount', decimals: currencyDecimals };
}

function resolveDateOrder({ fieldValues, layout, answers }: FormatSource) {
  const { orders, example } = collectDateOrderEvidence(fieldValues.get('date') ?? []);
  if (orders.length === 0) return { dateOrder: null, question: null };
  const rememberedOrder = orders.find((order) => order === layout.profile?.dateOrder);
  const dateOrder = answers.dateOrder ?? (orders.length === 1 ? orders[0] : rememberedOrder) ?? null;
  return { dateOrder, question: dateOrder ? null : ({ type: 'dateOrder', example, orders } as const) };
}

/** A column's cells determine its separator. If they are ambiguous, the other columns do, then the profile. */
function resolveSeparators({ fieldValues, layout, answers, currencyDecimals }: FormatSource) {
  const columnSeparators = new Map<Field, DecimalSeparator>();
  if (answers.decimalSeparator) {
    return { decimalSeparator: answers.decimalSeparator, columnSeparators, question: null };
  }

  let conflictExample: string | null = null;
  let ambiguousExample: string | null = null;
  for (const field of NUMBER_FIELDS) {
    const numberFormat = getNumberFormat(field, currencyDecimals);
    const hasThreeDecimals = numberFormat.kind === 'quantity' && layout.format?.hasDecimalQuantities === true;
    const values = fieldValues.get(field) ?? [];
    const { separators, example } = collectSeparatorEvidence(values, { ...numberFormat, hasThreeDecimals });
    const [separator] = separators;
    if (separators.size > 1) conflictExample ??= example;
    else if (separator) columnSeparators.set(field, separator);
    else ambiguousExample ??= example;
  }

  const [firstSeparator, otherSeparator] = new Set(columnSeparators.values());
  const decimalSeparator = otherSeparator
    ? null
    : (firstSeparator ?? layout.profile?.decimalSeparator ?? null);
  const example = conflictExample ?? (decimalSeparator ? null : ambiguousExample);
  const question = example === null ? null : ({ type: 'decimalSeparator', example } as const);
  return { decimalSeparator, columnSeparators, question };
}

/** The seller confirms a shop's amount column once, and again when that column's header changes. */
export function getRememberedAmountType({ headerKeys, mapping, profile }: TableLayout) {
  const amountKey = isMapped(mapping, 'amount')
    ? getMappedHeaderKey(headerKeys, mapping, 'amount')
    : undefined;
  return profile && profile.headerKeys.amount?.[0] === amountKey ? profile.amountType : null;
}

function resolveAmountType({ layout, answers }: FormatSource) {
  const headerAmountType = inferAmountType(getMappedHeaderKey(layout.headerKeys, layout.mapping, 'amount'));
  if (answers.amountType === 'from-header') return headerAmountType;
  return answers.amountType ?? getRememberedAmountType(layout) ?? headerAmountType;
}

/** Decides how dates and numbers are read, from whole columns. It never guesses between two readings. */
export function resolveCellFormat(source: FormatSource): ResolvedCellFormat {
  const { dateOrder, question: dateQuestion } = resolveDateOrder(source);
  const { decimalSeparator, columnSeparators, question: separatorQuestion } = resolveSeparators(source);
  return {
    cellFormat: { dateOrder, decimalSeparator, amountType: resolveAmountType(source) },
    columnSeparators,
    questions: [dateQuestion, separatorQuestion].filter((question) => question !== null),
  };
}
