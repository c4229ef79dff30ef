import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlDriver } from '@/db/connection';

const DATABASE_NAME = 'tallyshelf.db';

export interface SqliteService {
  openDriver(): Promise<SqlDriver>;
}

export function createSqliteService(): SqliteService {
  return {
    async openDriver() {
      // Without its own connection, Android shares a native handle that garbage collection can close.
      const connection = await openDatabaseAsync(DATABASE_NAME, { useNewConnection: true });
      return {
        execute: (sql) => connection.execAsync(sql),
        run: (sql, parameters) => connection.runAsync(sql, [...parameters]),
        getAll: (sql, parameters) => connection.getAllAsync(sql, [...parameters]),
        close: () => connection.closeAsync(),
      };
    },
  };
}
