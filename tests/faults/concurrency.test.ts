import { InsufficientStockError } from '@/lib/errors';

import { openNodeDriver } from '../../dev/node/sqlite-driver';
import { addMovements, addStockedShelf, getShelfQuantity, openTestDatabase } from '../support/test-database';

/** A native call returns on a later turn of the event loop, which lets other callers run in between. */
function withNativeLatency(driver) {
  const delayCall = (method) => async (sql, parameters) => {
    await new Promise(setImmediate);
    return driver[method](sql, parameters);
  };
  return { ...driver, execute: delayCall('execute'), run: delayCall('run'), getAll: delayCall('getAll') };
}

test('50 concurrent sales against a stock of 12 sell exactly 12', async () => {
  const database = await openTestDatabase(withNativeLatency(openNodeDriver(':memory:')));
  const shelf = await addStockedShelf(database, { quantity: 12 });

  const results = await Promise.allSettled(
    Array.from({ length: 50 }, () => addMovements(database, { type: 'sale', ...shelf, quantity: 1 })),
  );

  expect(results.filter(({ reason }) => reason instanceof InsufficientStockError)).toHaveLength(38);
  expect(await getShelfQuantity(database, shelf)).toBe(0);
});
