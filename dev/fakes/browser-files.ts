import type { InputFile } from '@/services/files';

import { createMemoryFiles, type MemoryFiles, type SharedFile } from './memory-files';

function downloadFile({ name, mimeType, bytes }: SharedFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

function toInputFile(file: File): InputFile {
  return {
    name: file.name,
    size: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

function openFileChooser(): Promise<InputFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('change', () => resolve(input.files?.[0] ? toInputFile(input.files[0]) : null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

/** Downloads each shared file. The pre-restore backup lasts until the page reloads. */
export function createBrowserFiles(): MemoryFiles {
  return createMemoryFiles({ onShare: downloadFile, pickUnqueuedFile: openFileChooser });
}
