import type { TFunction } from 'i18next';

import { type Translations, translations } from '@/locales';

import { translateValidationCode } from '../error-messages';
import type { Currency } from '../settings';
import type { Field } from './columns/fields';
import type { RowProblem, RowProblemCode } from './plan';

const MAX_QUOTED_CHARACTERS = 40;

function isOwnColumn(field: Field): field is Field & keyof Translations['columns'] {
  return field in translations.en.columns;
}

function isRowProblemCode(code: RowProblem['code']): code is RowProblemCode {
  return code in translations.en.import.rowProblems;
}

export function translateField(field: Field, t: TFunction): string {
  return isOwnColumn(field) ? t(`columns.${field}`) : t(`import.fields.${field}`);
}

/** Names the cell at fault, if there is one, and says what is wrong with it. */
export function translateRowProblem(
  { code, header, value }: RowProblem,
  t: TFunction,
  currency: Currency,
): string {
  const message = isRowProblemCode(code)
    ? t(`import.rowProblems.${code}`)
    : translateValidationCode(code, t, currency);
  const characters = Array.from(value);
  const excerpt =
    characters.length > MAX_QUOTED_CHARACTERS
      ? `${characters.slice(0, MAX_QUOTED_CHARACTERS).join('')}…`
      : value;
  const cell = [header, excerpt && t('import.quoted', { text: excerpt })].filter(Boolean).join(' ');
  return cell === '' ? message : t('import.cellProblem', { cell, message });
}
