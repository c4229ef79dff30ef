import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';

import { openNodeDriver } from '../../dev/node/sqlite-driver';
import { createRandom } from '../../dev/random';
import { createTemporaryPath } from '../support/temporary-files';
import { addProduct, openTestDatabase } from '../support/test-database';
import { IS_STRESS_RUN, SEED, TIMEOUT_MS } from './run-size';

const KILL_COUNT = IS_STRESS_RUN ? 200 : 4;
const KILLS_PER_DATABASE = 10;
// More than one insert statement holds, so that a kill can fall between two statements of a batch.
const LINES_PER_BATCH = 520;

/** Returns the batch ids that the writer acknowledged before it was killed. */
async function killWriterAfter(path, delayMs) {
  const script = require.resolve('./writer-process.ts');
  const writer = spawn(process.execPath, ['--import', 'tsx', script, path, String(LINES_PER_BATCH)], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const closed = once(writer, 'close');
  let output = '';
  writer.stdout.on('data', (chunk) => (output += chunk));
  await Promise.race([once(writer.stdout, 'data'), closed]);
  await delay(delayMs);
  writer.kill('SIGKILL');
  expect((await closed)[1]).toBe('SIGKILL');
  return output.trim().split('\n').map(Number);
}

async function createDatabaseFile() {
  const path = createTemporaryPath();
  const database = await openTestDatabase(openNodeDriver(path));
  await addProduct(database);
  await database.close();
  return path;
}

test(
  `a killed writer leaves every acknowledged batch whole and no partial one (seed ${SEED})`,
  async () => {
    const random = createRandom(SEED);
    let path;
    for (let index = 0; index < KILL_COUNT; index += 1) {
      if (index % KILLS_PER_DATABASE === 0) path = await createDatabaseFile();

      const acknowledgedIds = await killWriterAfter(path, random.nextInteger(0, 150));

      const database = await openTestDatabase(openNodeDriver(path));
      const batches = await database.getAll(
        'SELECT id, (SELECT count(*) FROM movements WHERE batch_id = batches.id) AS lineCount FROM batches',
      );
      expect(batches.map(({ id }) => id)).toEqual(expect.arrayContaining(acknowledgedIds));
      expect(batches.filter(({ lineCount }) => lineCount !== LINES_PER_BATCH)).toEqual([]);
      expect(await database.getAll('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
      await database.close();
    }
  },
  TIMEOUT_MS,
);
