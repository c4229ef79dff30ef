import { FileError } from '@/lib/errors';
import { collectBytes, encodeChunk } from '@/lib/files';
import type { FileService, InputFile } from '@/services/files';

export const FAKE_SHARING_MODES = ['available', 'unavailable', 'failing'] as const;
export type FakeSharingMode = (typeof FAKE_SHARING_MODES)[number];

export interface SharedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export interface MemoryFiles extends FileService {
  /** The files that reached the share sheet and are still in the cache, oldest first. */
  readonly sharedFiles: SharedFile[];
  /** Sets the result of the next `pickFile`. With none queued, the seller cancels. */
  queuePickedFile(name: string, content: string | Uint8Array): void;
  setMode(mode: FakeSharingMode): void;
  getMode(): FakeSharingMode;
}

interface MemoryFilesOptions {
  onShare?: (file: SharedFile) => void;
  /** Answers `pickFile` when no file is queued. */
  pickUnqueuedFile?: FileService['pickFile'];
}

function createInputFile(name: string, bytes: Uint8Array): InputFile {
  return { name, size: bytes.length, readBytes: async () => bytes };
}

export function createMemoryFiles({ onShare, pickUnqueuedFile }: MemoryFilesOptions = {}): MemoryFiles {
  const sharedFiles: SharedFile[] = [];
  const queuedFiles: InputFile[] = [];
  let mode: FakeSharingMode = 'available';
  let stagedBackup: InputFile | null = null;
  let preRestoreBackup: InputFile | null = null;

  async function deleteCachedFiles() {
    sharedFiles.length = 0;
  }

  return {
    sharedFiles,
    queuePickedFile: (name, content) => void queuedFiles.push(createInputFile(name, encodeChunk(content))),
    getMode: () => mode,
    setMode(nextMode) {
      mode = nextMode;
    },

    async shareFile({ name, mimeType, writeContent }) {
      if (mode === 'unavailable') throw new FileError('sharingUnavailable');
      const file = { name, mimeType, bytes: await collectBytes(writeContent) };
      if (mode === 'failing') throw new FileError('sharingFailed');
      sharedFiles.push(file);
      onShare?.(file);
    },
    pickFile: async () => queuedFiles.shift() ?? pickUnqueuedFile?.() ?? null,
    async stagePreRestoreBackup(writeContent) {
      stagedBackup = createInputFile('backup.zip', await collectBytes(writeContent));
    },
    async commitPreRestoreBackup() {
      preRestoreBackup = stagedBackup;
      stagedBackup = null;
    },
    getPreRestoreBackup: async () => preRestoreBackup,
    deleteCachedFiles,
    async deleteAllFiles() {
      await deleteCachedFiles();
      stagedBackup = null;
      preRestoreBackup = null;
    },
  };
}
