export type SqlValue = string | number | null;

export interface RunResult {
  lastInsertRowId: number;
  changes: number;
}

/** The calls that a SQLite binding must provide. */
export interface SqlDriver {
  /** Runs one or more statements that have no parameters. */
  execute(sql: string): Promise<void>;
  run(sql: string, parameters: readonly SqlValue[]): Promise<RunResult>;
  getAll<Row>(sql: string, parameters: readonly SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

export interface SqlExecutor {
  execute(sql: string): Promise<void>;
  run(sql: string, parameters?: readonly SqlValue[]): Promise<RunResult>;
  getAll<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
  /** Resolves to null when there is no row. */
  getFirst<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row | null>;
  /** For a query that always has a row, such as an aggregate. */
  getOne<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row>;
}

/** The marker lets a function require that its caller has opened a transaction. */
export interface Transaction extends SqlExecutor {
  readonly isTransaction: true;
}

/**
 * One connection behind one queue, so that no statement joins another caller's transaction. A task
 * must use the executor that it is given: calling the database from inside a task deadlocks.
 */
export interface Database extends SqlExecutor {
  /** Runs `task` with no write in between its statements. */
  read<Result>(task: (executor: SqlExecutor) => Promise<Result>): Promise<Result>;
  /** Commits when `task` resolves, and rolls back when it or the commit rejects. */
  transaction<Result>(task: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

function createExecutor(driver: Omit<SqlDriver, 'close'>): SqlExecutor {
  async function getFirst<Row>(sql: string, parameters: readonly SqlValue[] = []): Promise<Row | null> {
    const [row] = await driver.getAll<Row>(sql, parameters);
    return row ?? null;
  }

  return {
    execute: (sql) => driver.execute(sql),
    run: (sql, parameters = []) => driver.run(sql, parameters),
    getAll: (sql, parameters = []) => driver.getAll(sql, parameters),
    getFirst,
    async getOne<Row>(sql: string, parameters: readonly SqlValue[] = []) {
      const row = await getFirst<Row>(sql, parameters);
      if (row === null) throw new Error(`Expected a row from query: ${sql}`);
      return row;
    },
  };
}

export function createDatabase(driver: SqlDriver): Database {
  const executor = createExecutor(driver);
  let queueTail: Promise<unknown> = Promise.resolve();

  function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = queueTail.then(task);
    // The caller receives the rejection through `result`; the queue only needs to continue.
    queueTail = result.catch(() => undefined);
    return result;
  }

  async function runTransaction<Result>(task: (transaction: Transaction) => Promise<Result>) {
    await driver.execute('BEGIN IMMEDIATE');
    try {
      const result = await task({ ...executor, isTransaction: true });
      await driver.execute('COMMIT');
      return result;
    } catch (error) {
      // After some errors (a full disk, for one) SQLite has already rolled back, and ROLLBACK fails.
      await driver.execute('ROLLBACK').catch(() => undefined);
      throw error;
    }
  }

  return {
    ...createExecutor({
      execute: (sql) => enqueueTask(() => driver.execute(sql)),
      run: (sql, parameters) => enqueueTask(() => driver.run(sql, parameters)),
      getAll: (sql, parameters) => enqueueTask(() => driver.getAll(sql, parameters)),
    }),
    read: (task) => enqueueTask(() => task(executor)),
    transaction: (task) => enqueueTask(() => runTransaction(task)),
    close: () => enqueueTask(() => driver.close()),
  };
}
