import { parseArgs } from 'node:util';

import { ALL_TIME, isValidDate } from '@/lib/dates';
import type { DateRange } from '@/lib/model';

export const USAGE = `Usage: npm run --silent cli -- --database FILE COMMAND

  import shops|products|opening-stock|movements FILE [ANSWERS]
  import sales FILE --shop NAME [--from DATE --to DATE] [ANSWERS]
  export shops|products|movements|stock|report|payments [--from DATE --to DATE]
  summary [--from DATE --to DATE]
  backup FILE
  restore FILE

ANSWERS:
  --date-order dmy|mdy|ymd   --decimal-separator .|,   --encoding LABEL
  --amount-type unit-price|line-total|payout           --current-prices
  --skip-invalid`;

/** A failure whose message is ready to print. */
export class CliError extends Error {}

export function parseArguments(argumentList: readonly string[]) {
  return parseArgs({
    args: [...argumentList],
    allowPositionals: true,
    options: {
      database: { type: 'string' },
      shop: { type: 'string' },
      from: { type: 'string' },
      to: { type: 'string' },
      'date-order': { type: 'string' },
      'decimal-separator': { type: 'string' },
      encoding: { type: 'string' },
      'amount-type': { type: 'string' },
      'current-prices': { type: 'boolean' },
      'skip-invalid': { type: 'boolean' },
      help: { type: 'boolean' },
    },
  });
}

export type CliOptions = ReturnType<typeof parseArguments>['values'];

export function requireArgument<Value>(name: string, value: Value | undefined): Value {
  if (value === undefined || value === '') throw new CliError(`${name} is required.\n\n${USAGE}`);
  return value;
}

export function parseChoice<Choice extends string>(
  name: string,
  value: string | undefined,
  choices: readonly Choice[],
): Choice | undefined {
  const choice = choices.find((candidate) => candidate === value);
  if (value !== undefined && choice === undefined) {
    throw new CliError(`${name} must be one of ${choices.join(' ')}, but is "${value}".`);
  }
  return choice;
}

/** An omitted bound leaves that end of the range open. */
export function parseDateRange({ from = ALL_TIME.from, to = ALL_TIME.to }: CliOptions): DateRange {
  for (const [name, date] of Object.entries({ from, to })) {
    if (!isValidDate(date)) throw new CliError(`--${name} must be a date as YYYY-MM-DD, but is "${date}".`);
  }
  if (from > to) throw new CliError(`--from ${from} is after --to ${to}.`);
  return { from, to };
}
