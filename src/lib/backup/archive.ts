import { unzipSync, Zip, ZipDeflate } from 'fflate';

import { BYTES_PER_MEGABYTE } from '../bytes';
import { BackupError } from '../errors';
import type { ChunkSink } from '../files';

export const MAX_BACKUP_MEGABYTES = 200;
const MAX_ENTRY_MEGABYTES = 64;

// Higher levels take about twice as long, for a file that is little smaller.
const COMPRESSION_LEVEL = 1;

export function assertBackupSize(byteCount: number): void {
  if (byteCount > MAX_BACKUP_MEGABYTES * BYTES_PER_MEGABYTE) {
    throw new BackupError('tooLarge', { megabytes: MAX_BACKUP_MEGABYTES });
  }
}

export interface ArchiveWriter {
  addEntry(name: string, bytes: Uint8Array<ArrayBuffer>): void;
  close(): void;
}

export function createArchiveWriter(write: ChunkSink): ArchiveWriter {
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    write(chunk);
  });

  return {
    addEntry(name, bytes) {
      const entry = new ZipDeflate(name, { level: COMPRESSION_LEVEL });
      zip.add(entry);
      entry.push(bytes, true);
    },
    close: () => zip.end(),
  };
}

/**
 * Returns the entry's content, or undefined when the archive has no such entry. Directories are ignored,
 * because unpacking a backup and zipping it again puts its files in one.
 */
export function readArchiveEntry(archive: Uint8Array, name: string): Uint8Array | undefined {
  try {
    const entries = unzipSync(archive, {
      filter: (entry) => {
        if (entry.name !== name && !entry.name.endsWith(`/${name}`)) return false;
        const byteCount = Math.max(entry.size, entry.originalSize);
        if (byteCount <= MAX_ENTRY_MEGABYTES * BYTES_PER_MEGABYTE) return true;
        throw new RangeError(`Entry ${name} has ${byteCount} bytes, more than ${MAX_ENTRY_MEGABYTES} MB`);
      },
    });
    return Object.values(entries)[0];
  } catch (cause) {
    throw new BackupError('unreadableArchive', {}, { cause });
  }
}
