import { CurrencyError } from '@/lib/errors';
import { formatMoney } from '@/lib/format-number';
import type { Id, IsoDate, MinorUnits } from '@/lib/model';
import { divideAndRound } from '@/lib/money';
import { currencySchema } from '@/lib/schemas/currency';
import { parseRecord } from '@/lib/schemas/fields';
import type { Currency } from '@/lib/settings';
import { type Language, LANGUAGES, translations } from '@/locales';

import { AMOUNT_TABLES, type AmountTable, ROUNDABLE_AMOUNT_COLUMNS } from '../amount-columns';
import type { Transaction } from '../connection';
import type { WriteContext } from '../write';
import { createPayments } from './payments';
import { getReceivableBalances } from './receivable-balances';
import { getSettings, updateSettings } from './settings';

export interface CurrencyChange {
  currency: Currency;
  /** The language of the note on a rounding adjustment. */
  language: Language;
  /** Formats the date of the record that a CurrencyError names. */
  formatDay(date: IsoDate): string;
}

/** A stored amount becomes amount × multiplier ÷ divisor. One of the two is 1. */
interface Scale {
  multiplier: number;
  divisor: number;
}

interface UnscalableAmount {
  name: string;
  date: IsoDate | null;
  amount: MinorUnits;
}

function getScale(fromDecimals: number, toDecimals: number): Scale {
  return {
    multiplier: 10 ** Math.max(toDecimals - fromDecimals, 0),
    divisor: 10 ** Math.max(fromDecimals - toDecimals, 0),
  };
}

/** Returns an amount that would lose digits or exceed its maximum, or null when there is none. */
async function findUnscalableAmount(
  transaction: Transaction,
  { multiplier, divisor }: Scale,
): Promise<UnscalableAmount | null> {
  for (const { table, columns, maximum, nameSql, dateSql } of AMOUNT_TABLES) {
    for (const column of columns) {
      const row = await transaction.getFirst<UnscalableAmount>(
        `SELECT ${nameSql} AS name, ${dateSql} AS date, ${column} AS amount FROM ${table}
         WHERE ${column} % ${divisor} <> 0 OR abs(${column}) > ${maximum} / ${multiplier} LIMIT 1`,
      );
      if (row) return row;
    }
  }
  return null;
}

function buildRescaleStatement({ table, columns }: AmountTable, { multiplier, divisor }: Scale): string {
  const assignments = columns.map((column) => `${column} = ${column} * ${multiplier} / ${divisor}`);
  return `UPDATE ${table} SET ${assignments.join(', ')}`;
}

async function rescaleAmounts(transaction: Transaction, scale: Scale): Promise<void> {
  for (const amountTable of AMOUNT_TABLES) await transaction.run(buildRescaleStatement(amountTable, scale));
  for (const { table, column } of ROUNDABLE_AMOUNT_COLUMNS) {
    await transaction.run(
      `UPDATE ${table} SET ${column} = (${column} * ${scale.multiplier} + ${scale.divisor} / 2) / ${scale.divisor}`,
    );
  }
}

/** An earlier change's adjustments must not block the way back. `restoreBalances` replaces them. */
async function deleteUnscalableRoundingAdjustments(transaction: Transaction, scale: Scale): Promise<void> {
  const notes = LANGUAGES.map((language) => translations[language].currency.roundingNote);
  await transaction.run(
    `DELETE FROM payments
     WHERE kind = 'adjustment' AND note IN (SELECT value FROM json_each(?)) AND amount % ${scale.divisor} <> 0`,
    [JSON.stringify(notes)],
  );
}

/** Commission is rounded to the minor unit, so a new minor unit can move a balance. This moves it back. */
async function restoreBalances(
  transaction: Transaction,
  expectedBalances: readonly (readonly [Id, MinorUnits])[],
  language: Language,
  context: WriteContext,
): Promise<void> {
  const balances = await getReceivableBalances(transaction);
  const adjustments = expectedBalances
    .map(([shopId, expectedBalance]) => ({
      shopId,
      kind: 'adjustment' as const,
      amount: expectedBalance - (balances.get(shopId) ?? 0),
      date: context.today,
      note: translations[language].currency.roundingNote,
    }))
    .filter(({ amount }) => amount !== 0);
  await createPayments(transaction, adjustments, context);
}

/**
 * Stores the currency. When its decimals change, every amount keeps its value, and so does each shop's
 * balance, to the nearest new minor unit. Throws CurrencyError for an amount that cannot.
 */
export async function changeCurrency(
  transaction: Transaction,
  change: CurrencyChange,
  context: WriteContext,
): Promise<void> {
  const currency = parseRecord(currencySchema, change.currency);
  const previous = await getSettings(transaction);
  await updateSettings(transaction, currency);
  if (currency.currencyDecimals === previous.currencyDecimals) return;

  const scale = getScale(previous.currencyDecimals, currency.currencyDecimals);
  const expectedBalances = [...(await getReceivableBalances(transaction))].map(
    ([shopId, balance]) =>
      [shopId, divideAndRound(BigInt(balance) * BigInt(scale.multiplier), BigInt(scale.divisor))] as const,
  );
  await deleteUnscalableRoundingAdjustments(transaction, scale);

  const unscalable = await findUnscalableAmount(transaction, scale);
  if (unscalable) {
    const { name, date, amount } = unscalable;
    throw new CurrencyError(scale.divisor > 1 ? 'losesDigits' : 'tooLarge', {
      record: date === null ? name : `${name} · ${change.formatDay(date)}`,
      amount: formatMoney(amount, previous),
    });
  }
  await rescaleAmounts(transaction, scale);
  await restoreBalances(transaction, expectedBalances, change.language, context);
}
