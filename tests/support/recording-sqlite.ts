/** Returns `driver` with each statement appended to `statements` as `{ sql, parameters }`. */
export function recordStatements(driver, statements) {
  const recordCall = (method) => (sql, parameters) => {
    statements.push({ sql, parameters });
    return driver[method](sql, parameters);
  };
  return { ...driver, execute: recordCall('execute'), run: recordCall('run'), getAll: recordCall('getAll') };
}

/** A SQLite service over one driver, which stays open so that an in-memory database survives a restart. */
export function createRecordingSqlite(driver) {
  const statements = [];
  return {
    statements,
    openDriver: async () => ({ ...recordStatements(driver, statements), close: async () => undefined }),
  };
}
