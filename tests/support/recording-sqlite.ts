import { openNodeDriver } from '../../dev/node/sqlite-driver';

/** Returns `driver` with each statement appended to `statements` as `{ sql, parameters }`. */
function recordStatements(driver, statements) {
  const recordCall = (method) => (sql, parameters) => {
    statements.push({ sql, parameters });
    return driver[method](sql, parameters);
  };
  return { ...driver, execute: recordCall('execute'), run: recordCall('run'), getAll: recordCall('getAll') };
}

/** A SQLite service over one driver, which stays open so that an in-memory database survives a restart. */
export function createRecordingSqlite(initialDriver) {
  const statements = [];
  let currentDriver = initialDriver;
  const wrapDriver = (driver) => ({ ...recordStatements(driver, statements), close: async () => undefined });
  return {
    statements,
    openDriver: async () => wrapDriver(currentDriver),
    /** Leaves the previous driver untouched, as the phone leaves the files that it sets aside. */
    async replaceDatabase(populate) {
      const driver = openNodeDriver(':memory:');
      await populate(wrapDriver(driver));
      currentDriver = driver;
    },
  };
}
