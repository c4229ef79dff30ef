import BetterSqlite3 from 'better-sqlite3';

import type { SqlDriver, SqlValue } from '@/db/connection';

/** Android binds whole numbers as INTEGER, and iOS binds every number as REAL. */
export type NumberBinding = 'integer' | 'real';

/** Rethrows in this realm: under Jest, the native module's errors are not instances of its `Error`. */
async function callNative<Result>(call: () => Result): Promise<Result> {
  try {
    return call();
  } catch (error) {
    throw new Error((error as Error).message, { cause: error });
  }
}

/** Opens a SQLite file, or `:memory:`, in Node with the defaults of a phone. */
export function openNodeDriver(path: string, numberBinding: NumberBinding = 'integer'): SqlDriver {
  const connection = new BetterSqlite3(path);
  connection.pragma('foreign_keys = OFF');
  connection.pragma('temp_store = MEMORY');

  // better-sqlite3 binds a number as REAL and a bigint as INTEGER.
  function bindParameters(parameters: readonly SqlValue[]) {
    if (numberBinding === 'real') return parameters;
    return parameters.map((value) =>
      typeof value === 'number' && Number.isInteger(value) ? BigInt(value) : value,
    );
  }

  return {
    execute: (sql) => callNative(() => void connection.exec(sql)),
    run: (sql, parameters) =>
      callNative(() => {
        const { lastInsertRowid, changes } = connection.prepare(sql).run(bindParameters(parameters));
        return { lastInsertRowId: Number(lastInsertRowid), changes };
      }),
    getAll: <Row>(sql: string, parameters: readonly SqlValue[]) =>
      callNative(() => Array.from(connection.prepare(sql).all(bindParameters(parameters)) as Row[])),
    close: () => callNative(() => void connection.close()),
  };
}
