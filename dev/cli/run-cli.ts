import { resolve } from 'node:path';

import { openDatabase } from '@/db/open-database';
import { getSettings } from '@/db/repos/settings';
import { toLocalDate } from '@/lib/dates';
import { translateError } from '@/lib/error-messages';
import { AppError } from '@/lib/errors';
import type { ChunkSink } from '@/lib/files';
import { createI18n } from '@/lib/i18n';
import { type Currency, DEFAULT_PREFERENCES } from '@/lib/settings';

import { openNodeDriver } from '../node/sqlite-driver';
import { CliError, parseArguments, parseChoice, requireArgument, USAGE } from './arguments';
import { backupCommand, exportCommand, restoreCommand, summaryCommand } from './data-commands';
import { importCommand } from './import-command';

const COMMANDS = {
  import: importCommand,
  export: exportCommand,
  summary: summaryCommand,
  backup: backupCommand,
  restore: restoreCommand,
};
const COMMAND_NAMES = Object.keys(COMMANDS) as (keyof typeof COMMANDS)[];

const INITIAL_CURRENCY: Currency = { currencySymbol: '$', currencyDecimals: 2 };

export interface CliEnvironment {
  workingDirectory: string;
  now: Date;
  writeOutput: ChunkSink;
  writeError(text: string): void;
}

function describeError(error: unknown, currency: Currency): string {
  if (error instanceof AppError) return translateError(error, createI18n('en').t, currency);
  return (error as Error).message;
}

/** Runs one command and returns the exit code. */
export async function runCli(argumentList: readonly string[], environment: CliEnvironment): Promise<number> {
  const { workingDirectory, now, writeOutput, writeError } = environment;
  const resolvePath = (path: string) => resolve(workingDirectory, path);
  let currency = INITIAL_CURRENCY;
  try {
    const { values: options, positionals } = parseArguments(argumentList);
    if (options.help) {
      writeOutput(`${USAGE}\n`);
      return 0;
    }
    const [name, ...operands] = positionals;
    const command = COMMANDS[requireArgument('COMMAND', parseChoice('COMMAND', name, COMMAND_NAMES))];
    const extraOperand = operands[command.operandCount];
    if (extraOperand !== undefined) throw new CliError(`Unexpected argument "${extraOperand}".`);

    const driver = openNodeDriver(resolvePath(requireArgument('--database', options.database)));
    const database = await openDatabase(driver, {
      ...DEFAULT_PREFERENCES,
      language: 'en',
      ...INITIAL_CURRENCY,
    });
    try {
      const settings = await getSettings(database);
      currency = settings;
      const { t } = createI18n(settings.language === 'system' ? 'en' : settings.language);
      const writeContext = { timestamp: now.toISOString(), today: toLocalDate(now), isPremium: true };
      await command.run({ database, writeContext, operands, options, t, resolvePath, writeOutput });
    } finally {
      await database.close();
    }
    return 0;
  } catch (error) {
    writeError(`${describeError(error, currency)}\n`);
    return 1;
  }
}
