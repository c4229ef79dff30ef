/** Wraps `driver` so that `failStatement(n)` makes the nth statement from then on throw, once. */
export function createFailingDriver(driver) {
  let remainingCount = Infinity;
  const wrapCall = (method) => async (sql, parameters) => {
    remainingCount -= 1;
    if (remainingCount === -1) throw new Error(`Injected failure in: ${sql}`);
    return driver[method](sql, parameters);
  };
  return {
    ...driver,
    execute: wrapCall('execute'),
    run: wrapCall('run'),
    getAll: wrapCall('getAll'),
    failStatement: (index) => (remainingCount = index),
    /** Disarms the driver, and returns whether the failure was thrown. */
    stopFailing() {
      const hasFailed = remainingCount < 0;
      remainingCount = Infinity;
      return hasFailed;
    },
  };
}
