import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlDriver } from '@/db/connection';

import { RECOVERY_DIRECTORY } from './files';

/** Where expo-sqlite keeps its databases, under the document directory. */
const DATABASE_DIRECTORY = 'SQLite';
const DATABASE_NAME = 'tallyshelf.db';
const REPLACEMENT_NAME = 'replacement.db';
// The main file is last, so that an interrupted move never leaves a journal for another database to replay.
const FILE_SUFFIXES = ['-journal', '-wal', '-shm', ''];

export interface SqliteService {
  openDriver(): Promise<SqlDriver>;
  /**
   * Builds a new database with `populate`, which must close its driver. Only when that succeeds, sets the
   * current database's files aside and installs the new one. The current database must be closed.
   */
  replaceDatabase(populate: (driver: SqlDriver) => Promise<void>): Promise<void>;
}

async function openNamedDriver(name: string): Promise<SqlDriver> {
  // Without its own connection, Android shares a native handle that garbage collection can close.
  const connection = await openDatabaseAsync(name, { useNewConnection: true });
  return {
    execute: (sql) => connection.execAsync(sql),
    run: (sql, parameters) => connection.runAsync(sql, [...parameters]),
    getAll: (sql, parameters) => connection.getAllAsync(sql, [...parameters]),
    close: () => connection.closeAsync(),
  };
}

function getDatabaseFile(name: string): File {
  return new File(Paths.document, DATABASE_DIRECTORY, name);
}

function listDatabaseFiles(name: string): File[] {
  return FILE_SUFFIXES.map((suffix) => getDatabaseFile(name + suffix)).filter((file) => file.exists);
}

export function createSqliteService(): SqliteService {
  return {
    openDriver: () => openNamedDriver(DATABASE_NAME),

    async replaceDatabase(populate) {
      for (const file of listDatabaseFiles(REPLACEMENT_NAME)) file.delete();
      await populate(await openNamedDriver(REPLACEMENT_NAME));

      const destination = new Directory(Paths.document, RECOVERY_DIRECTORY, `database-${Date.now()}`);
      destination.create({ intermediates: true });
      for (const file of listDatabaseFiles(DATABASE_NAME)) file.moveSync(destination);
      getDatabaseFile(REPLACEMENT_NAME).moveSync(getDatabaseFile(DATABASE_NAME));
    },
  };
}
