import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { writeBackup } from '@/db/backup/write-backup';
import { SCHEMA_VERSION } from '@/db/migrations';
import { collectBytes } from '@/lib/files';

import { openFixtureDatabase } from '../bench/fixture';
import { loadSampleData } from '../sample-data';

const CONTEXT = { timestamp: '2027-01-28T12:00:00.000Z', today: '2027-01-28', isPremium: true };

/** Stores the sample data as a database and a backup of the current format version, for `tests/formats`. */
async function main(): Promise<void> {
  const directory = path.join(__dirname, '..', '..', 'tests', 'fixtures', `format-${SCHEMA_VERSION}`);
  if (existsSync(directory))
    throw new Error(`${directory} exists. The fixtures of a released version never change.`);
  mkdirSync(directory);

  const database = await openFixtureDatabase(path.join(directory, 'tallyshelf.db'));
  await loadSampleData(database, CONTEXT);
  const backup = await collectBytes((write) =>
    writeBackup(database, { timestamp: CONTEXT.timestamp, write }),
  );
  writeFileSync(path.join(directory, 'backup.zip'), backup);
  await database.close();
}

void main();
