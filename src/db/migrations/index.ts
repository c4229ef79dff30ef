import { NewerDatabaseError } from '@/lib/errors';

import type { Database, SqlExecutor } from '../connection';
import { INITIAL_SCHEMA } from './001-initial-schema';

/** The script at index N upgrades `user_version` N to N + 1. A released script never changes. */
const MIGRATIONS: readonly string[] = [INITIAL_SCHEMA];

export const SCHEMA_VERSION = MIGRATIONS.length;

/** Returns the database's schema version, or throws if this app is older than it. */
export async function getSupportedSchemaVersion(executor: SqlExecutor): Promise<number> {
  const { user_version: version } = await executor.getOne<{ user_version: number }>('PRAGMA user_version');
  if (version > SCHEMA_VERSION) throw new NewerDatabaseError(version, SCHEMA_VERSION);
  return version;
}

/** Each script commits together with its version. */
export async function applyMigrations(database: Database, currentVersion: number): Promise<void> {
  for (const [index, script] of MIGRATIONS.entries()) {
    if (index < currentVersion) continue;
    await database.transaction(async (transaction) => {
      await transaction.execute(script);
      await transaction.execute(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
