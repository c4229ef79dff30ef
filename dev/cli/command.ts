import type { TFunction } from 'i18next';

import type { Database } from '@/db/connection';
import type { WriteContext } from '@/db/write';
import type { ChunkSink } from '@/lib/files';

import type { CliOptions } from './arguments';

export interface CommandContext {
  database: Database;
  writeContext: WriteContext;
  /** The arguments after the command's name. */
  operands: readonly string[];
  options: CliOptions;
  t: TFunction;
  resolvePath(path: string): string;
  writeOutput: ChunkSink;
}

export interface Command {
  operandCount: number;
  run(context: CommandContext): Promise<void>;
}

export function writeJson({ writeOutput }: CommandContext, value: object): void {
  writeOutput(`${JSON.stringify(value, null, 2)}\n`);
}
