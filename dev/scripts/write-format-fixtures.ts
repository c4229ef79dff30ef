import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { writeBackup } from '@/db/backup/write-backup';
import { SCHEMA_VERSION } from '@/db/migrations';
import { collectBytes } from '@/lib/files';

import { FIXTURE_CONTEXT, openFixtureDatabase } from '../bench/fixture';
import { loadSampleData } from '../sample-data';

/** Stores the sample data as a database and a backup of the current format version, for `tests/formats`. */
async function main(): Promise<void> {
  const directory = path.join(__dirname, '..', '..', 'tests', 'fixtures', `format-${SCHEMA_VERSION}`);
  if (existsSync(directory))
    throw new Error(`${directory} exists. The fixtures of a released version never change.`);
  mkdirSync(directory);

  const database = await openFixtureDatabase(path.join(directory, 'tallyshelf.db'));
  await loadSampleData(database, FIXTURE_CONTEXT);
  const backup = await collectBytes((write) =>
    writeBackup(database, { timestamp: FIXTURE_CONTEXT.timestamp, write }),
  );
  writeFileSync(path.join(directory, 'backup.zip'), backup);
  await database.close();
}

void main();
