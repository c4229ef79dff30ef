import { strFromU8 } from 'fflate';

import { assertBackupSize, readArchiveEntry } from '@/lib/backup/archive';
import {
  type BackupManifest,
  getTableFileName,
  MANIFEST_FILE_NAME,
  parseManifest,
  updateChecksum,
} from '@/lib/backup/manifest';
import { hasSignature, ZIP_SIGNATURE } from '@/lib/bytes';
import { sumBy } from '@/lib/collections';
import { BackupError } from '@/lib/errors';
import type { ProgressCallback } from '@/lib/progress';

import { SCHEMA_VERSION } from '../migrations';
import { RECORD_TABLES, type RecordTable } from '../tables';
import type { RowCounts } from './table-info';

/** A backup whose files are all present and match their checksums. */
export interface VerifiedBackup extends BackupManifest<RecordTable> {
  archive: Uint8Array;
}

interface TableFile {
  name: string;
  bytes: Uint8Array;
}

/** Unpacks one file at a time. */
export function* readTableFiles(backup: VerifiedBackup, table: RecordTable): Generator<TableFile> {
  for (let fileIndex = 0; fileIndex < backup.tables[table].fileCount; fileIndex++) {
    const name = getTableFileName(table, fileIndex);
    const bytes = readArchiveEntry(backup.archive, name);
    if (!bytes) throw new BackupError('missingFile', { file: name });
    yield { name, bytes };
  }
}

/** Returns a function to await after each file of `backup`. */
export function trackFileProgress(
  backup: VerifiedBackup,
  onProgress?: ProgressCallback,
): () => Promise<void> {
  const fileCount = sumBy(RECORD_TABLES, (table) => backup.tables[table].fileCount);
  let completedCount = 0;
  return async () => {
    completedCount += 1;
    await onProgress?.(completedCount / fileCount);
  };
}

export function getBackupRowCounts(backup: VerifiedBackup): RowCounts {
  return Object.fromEntries(
    RECORD_TABLES.map((table) => [table, backup.tables[table].rowCount]),
  ) as RowCounts;
}

/** Checks the whole file without a database, and throws a BackupError that names the first fault. */
export async function readBackup(
  archive: Uint8Array,
  onProgress?: ProgressCallback,
): Promise<VerifiedBackup> {
  assertBackupSize(archive.length);
  const manifestBytes = hasSignature(archive, ZIP_SIGNATURE)
    ? readArchiveEntry(archive, MANIFEST_FILE_NAME)
    : undefined;
  if (!manifestBytes) throw new BackupError('notABackup');
  const backup = { ...parseManifest(strFromU8(manifestBytes), SCHEMA_VERSION, RECORD_TABLES), archive };

  const reportFileDone = trackFileProgress(backup, onProgress);
  for (const table of RECORD_TABLES) {
    // fflate does not verify the ZIP format's own checksums.
    let checksum = 0;
    for (const { bytes } of readTableFiles(backup, table)) {
      checksum = updateChecksum(checksum, bytes);
      await reportFileDone();
    }
    if (checksum !== backup.tables[table].crc32) {
      throw new BackupError('damagedFile', { file: getTableFileName(table, 0) });
    }
  }
  return backup;
}
