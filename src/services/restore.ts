import { readBackup, type VerifiedBackup } from '@/db/backup/read-backup';
import { restoreBackup } from '@/db/backup/restore-backup';
import { countRows, hasRecords } from '@/db/backup/table-info';
import { writePreRestoreBackup } from '@/db/backup/write-backup';
import type { Database } from '@/db/connection';
import { openDatabase } from '@/db/open-database';
import { assertBackupSize } from '@/lib/backup/archive';
import type { IsoTimestamp } from '@/lib/model';
import { type ProgressCallback, scaleProgress } from '@/lib/progress';

import type { FileService, InputFile } from './files';
import type { SqliteService } from './sqlite';

/** The share of the whole operation's time that the pre-restore backup takes. */
const BACKUP_PROGRESS_SHARE = 0.3;

/** Refuses a file that is too large before reading it. */
export async function readBackupFile(file: InputFile, onProgress: ProgressCallback): Promise<VerifiedBackup> {
  assertBackupSize(file.size);
  return readBackup(await file.readBytes(), onProgress);
}

interface RestoreOptions {
  database: Database;
  files: FileService;
  timestamp: IsoTimestamp;
  onProgress: ProgressCallback;
}

/** Keeps the current records as the pre-restore backup. A failed restore also keeps the previous one. */
export async function restoreWithPreRestoreBackup(
  backup: VerifiedBackup,
  { database, files, timestamp, onProgress }: RestoreOptions,
): Promise<void> {
  if (!hasRecords(await countRows(database))) return restoreBackup(database, backup, onProgress);

  const onBackupProgress = scaleProgress(onProgress, 0, BACKUP_PROGRESS_SHARE);
  await files.stagePreRestoreBackup((write) =>
    writePreRestoreBackup(database, { timestamp, write, onProgress: onBackupProgress }),
  );
  await restoreBackup(database, backup, scaleProgress(onProgress, BACKUP_PROGRESS_SHARE, 1));
  await files.commitPreRestoreBackup();
}

/** For a database that cannot be opened. It is set aside only after the whole backup has been restored. */
export function restoreIntoNewDatabase(
  backup: VerifiedBackup,
  sqlite: SqliteService,
  onProgress: ProgressCallback,
): Promise<void> {
  return sqlite.replaceDatabase(async (driver) => {
    const database = await openDatabase(driver, backup.settings);
    await restoreBackup(database, backup, onProgress).finally(() => database.close());
  });
}
