import type { Currency, Preferences } from '@/lib/settings';

import { createDatabase, type Database, type SqlDriver } from './connection';
import { applyMigrations, getSupportedSchemaVersion } from './migrations';
import { insertInitialSettings } from './repos/settings';

/** Holds the largest index at 200,000 movements. SQLite's default is 2,000 KiB. */
const PAGE_CACHE_KIB = 16_000;

/** A sum over all history reads a quarter as many pages as at the default of 4,096. */
const PAGE_SIZE_BYTES = 16_384;

// The page size applies to a new file only, and must be set before WAL.
const CONNECTION_PRAGMAS = `
  PRAGMA page_size = ${PAGE_SIZE_BYTES};
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA foreign_keys = ON;
  PRAGMA cache_size = -${PAGE_CACHE_KIB};`;

/** Migrates the database and, on first run, stores `initialSettings`. Closes `driver` on failure. */
export async function openDatabase(
  driver: SqlDriver,
  initialSettings: Preferences & Currency,
): Promise<Database> {
  const database = createDatabase(driver);
  try {
    // Switching to WAL writes to the file, so a newer database is refused first.
    const schemaVersion = await getSupportedSchemaVersion(database);
    await database.execute(CONNECTION_PRAGMAS);
    await applyMigrations(database, schemaVersion);
    await insertInitialSettings(database, initialSettings);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}
