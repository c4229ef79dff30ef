import type { SqlDriver } from '@/db/connection';
import type { SqliteService } from '@/services/sqlite';

export const FAKE_SQLITE_MODES = ['normal', 'failOpen', 'stallReads', 'failReads', 'failWrites'] as const;
export type FakeSqliteMode = (typeof FAKE_SQLITE_MODES)[number];

export interface FaultySqlite extends SqliteService {
  getMode(): FakeSqliteMode;
  setMode(mode: FakeSqliteMode): void;
}

/** Wraps a real SQLite service, so that loading and failure states can be reached on demand. */
export function createFaultySqlite(sqlite: SqliteService): FaultySqlite {
  let mode: FakeSqliteMode = 'normal';
  const stalledReads: (() => void)[] = [];

  function wrapDriver(driver: SqlDriver): SqlDriver {
    return {
      ...driver,
      async run(sql, parameters) {
        if (mode === 'failWrites') throw new Error('database or disk is full');
        return driver.run(sql, parameters);
      },
      async getAll(sql, parameters) {
        if (mode === 'stallReads') await new Promise<void>((resume) => stalledReads.push(resume));
        if (mode === 'failReads') throw new Error('disk I/O error');
        return driver.getAll(sql, parameters);
      },
    };
  }

  return {
    async openDriver() {
      if (mode === 'failOpen') throw new Error('database disk image is malformed');
      return wrapDriver(await sqlite.openDriver());
    },
    async replaceDatabase(populate) {
      await sqlite.replaceDatabase((driver) => populate(wrapDriver(driver)));
      mode = 'normal';
    },
    getMode: () => mode,
    setMode(nextMode) {
      mode = nextMode;
      stalledReads.splice(0).forEach((resume) => resume());
    },
  };
}
