// Saves batches to the database file in argv until it is killed, and prints each acknowledged batch id.
import { writeSync } from 'node:fs';

import { openNodeDriver } from '../../dev/node/sqlite-driver';
import { addMovements, openTestDatabase } from '../support/test-database';

async function writeUntilKilled([path, lineCount]) {
  const database = await openTestDatabase(openNodeDriver(path));
  const lines = Array(Number(lineCount)).fill({ type: 'adjust', productId: '1', quantity: 1 });
  for (;;) writeSync(process.stdout.fd, `${(await addMovements(database, ...lines)).batchId}\n`);
}

writeUntilKilled(process.argv.slice(2));
