/** Receives a file's content in order. A string is written as UTF-8. */
export type ChunkSink = (chunk: string | Uint8Array) => void;

/** Produces a file's content by calling `write` once per chunk. */
export type ContentWriter = (write: ChunkSink) => Promise<void>;

export const MIME_TYPES = { csv: 'text/csv', zip: 'application/zip' } as const;
export type FileExtension = keyof typeof MIME_TYPES;

// Keeps a name with one long part below the file systems' limit of 255 bytes.
const MAX_NAME_PART_LENGTH = 40;
const UNSAFE_NAME_CHARACTERS = /[\s\0-\x1F/\\:*?"<>|#%.[\]^]+/g;

export function encodeChunk(chunk: string | Uint8Array): Uint8Array {
  return typeof chunk === 'string' ? new TextEncoder().encode(chunk) : chunk;
}

function concatenateBytes(chunks: readonly Uint8Array[]): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(chunks.reduce((length, chunk) => length + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** Returns everything that `writeContent` writes. */
export async function collectBytes(writeContent: ContentWriter): Promise<Uint8Array<ArrayBuffer>> {
  const chunks: Uint8Array[] = [];
  await writeContent((chunk) => chunks.push(encodeChunk(chunk)));
  return concatenateBytes(chunks);
}

/** Joins `nameParts`, which may be the seller's text, into a name such as `Tallyshelf_Stock_2027-01-28.csv`. */
export function createFileName(nameParts: readonly string[], extension: FileExtension): string {
  const safeParts = nameParts.map((part) =>
    Array.from(part.replace(UNSAFE_NAME_CHARACTERS, '-')).slice(0, MAX_NAME_PART_LENGTH).join(''),
  );
  return `${['Tallyshelf', ...safeParts].join('_')}.${extension}`;
}
