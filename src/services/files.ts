import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { isAvailableAsync, shareAsync } from 'expo-sharing';

import { FileError } from '@/lib/errors';
import { type ContentWriter, encodeChunk } from '@/lib/files';

/** A file whose name and size are known before its content is read. */
export interface InputFile {
  name: string;
  /** In bytes. */
  size: number;
  readBytes(): Promise<Uint8Array>;
}

export interface OutputFile {
  name: string;
  mimeType: string;
  writeContent: ContentWriter;
}

/** Its own failures are FileErrors. An error thrown by a ContentWriter passes through unchanged. */
export interface FileService {
  /** Writes the file and opens the share sheet. Also resolves when the seller dismisses the sheet. */
  shareFile(file: OutputFile): Promise<void>;
  /** Resolves to null when the seller cancels. */
  pickFile(): Promise<InputFile | null>;
  /** Writes the next pre-restore backup. The current one stays until `commitPreRestoreBackup`. */
  stagePreRestoreBackup(writeContent: ContentWriter): Promise<void>;
  commitPreRestoreBackup(): Promise<void>;
  getPreRestoreBackup(): Promise<InputFile | null>;
  /** Deletes shared and picked files. Call it at launch: a recipient may read after `shareFile` resolves. */
  deleteCachedFiles(): Promise<void>;
  /** Deletes the cached files, the pre-restore backup and any database that was set aside. */
  deleteAllFiles(): Promise<void>;
}

const EXPORT_DIRECTORY = 'exports';
/** Where expo-document-picker copies a picked file. */
const PICKER_DIRECTORY = 'DocumentPicker';
/** Holds the pre-restore backup and any database that was set aside. */
export const RECOVERY_DIRECTORY = 'recovery';

function rethrowAs(reason: FileError['reason']) {
  return (cause: unknown): never => {
    throw new FileError(reason, {}, { cause });
  };
}

function runWriteOperation(operation: () => void): void {
  try {
    operation();
  } catch (cause) {
    throw new FileError('writeFailed', {}, { cause });
  }
}

async function writeFile(file: File, writeContent: ContentWriter): Promise<void> {
  runWriteOperation(() => file.create({ intermediates: true, overwrite: true }));
  await writeContent((chunk) => runWriteOperation(() => file.write(encodeChunk(chunk), { append: true })));
}

function toInputFile(file: File, name: string): InputFile {
  return { name, size: file.size, readBytes: () => file.bytes().catch(rethrowAs('readFailed')) };
}

function deleteDirectory(directory: Directory): void {
  if (directory.exists) directory.delete();
}

export function createFileService(): FileService {
  const getStagedBackupFile = () => new File(Paths.document, RECOVERY_DIRECTORY, 'staged.zip');
  const getBackupFile = () => new File(Paths.document, RECOVERY_DIRECTORY, 'backup.zip');

  async function deleteCachedFiles() {
    deleteDirectory(new Directory(Paths.cache, EXPORT_DIRECTORY));
    deleteDirectory(new Directory(Paths.cache, PICKER_DIRECTORY));
  }

  return {
    async shareFile({ name, mimeType, writeContent }) {
      if (!(await isAvailableAsync())) throw new FileError('sharingUnavailable');
      const file = new File(Paths.cache, EXPORT_DIRECTORY, name);
      await writeFile(file, writeContent);
      await shareAsync(file.uri, { mimeType, dialogTitle: name }).catch(rethrowAs('sharingFailed'));
    },

    async pickFile() {
      // Android's providers label CSV files inconsistently, so a type filter would disable valid files.
      const { assets } = await getDocumentAsync({ type: '*/*' }).catch(rethrowAs('readFailed'));
      const asset = assets?.[0];
      return asset ? toInputFile(new File(asset.uri), asset.name) : null;
    },

    stagePreRestoreBackup: (writeContent) => writeFile(getStagedBackupFile(), writeContent),

    commitPreRestoreBackup: () =>
      getStagedBackupFile().move(getBackupFile(), { overwrite: true }).catch(rethrowAs('writeFailed')),

    async getPreRestoreBackup() {
      const file = getBackupFile();
      return file.exists ? toInputFile(file, file.name) : null;
    },

    deleteCachedFiles,

    async deleteAllFiles() {
      await deleteCachedFiles();
      deleteDirectory(new Directory(Paths.document, RECOVERY_DIRECTORY));
    },
  };
}
