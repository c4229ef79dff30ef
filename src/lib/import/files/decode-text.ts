import { getBOMEncoding, normalizeEncoding, TextDecoder } from '@exodus/bytes/encoding.js';

import { ImportError } from '../../errors';

export const ENCODINGS = ['windows-874', 'gb18030', 'big5', 'windows-1252', 'utf-16le'] as const;

export interface EncodingChoice {
  encoding: (typeof ENCODINGS)[number];
  /** The file's first lines that are not ASCII, as this encoding reads them. */
  sample: string;
}

const SAMPLE_LINE_COUNT = 2;
const SAMPLE_LINE_LENGTH = 60;
const SAMPLE_BYTES = 4096;
const LINE_FEED = 0x0a;
const BINARY_CONTENT = /[\0-\x08\uFFFD]/;

/** Returns null when `bytes` are not text in `encoding`. A byte order mark overrides `encoding`. */
export function decodeText(bytes: Uint8Array, encoding: string): string | null {
  const label = normalizeEncoding(encoding);
  if (label === null) throw new ImportError('unknownEncoding', { encoding });
  try {
    const text = new TextDecoder(getBOMEncoding(bytes) ?? label, { fatal: true }).decode(bytes);
    return text.includes('\0') ? null : text;
  } catch {
    return null;
  }
}

/** Lists the encodings in which the file's first bytes outside ASCII are text. */
export function listEncodingChoices(bytes: Uint8Array): EncodingChoice[] {
  const hasNul = bytes.subarray(0, SAMPLE_BYTES).includes(0);
  const firstIndex = hasNul ? -1 : bytes.findIndex((byte) => byte > 0x7f);
  const start = firstIndex < 0 ? 0 : bytes.lastIndexOf(LINE_FEED, firstIndex) + 1;

  return ENCODINGS.filter((encoding) => hasNul === (encoding === 'utf-16le')).flatMap((encoding) => {
    // Streaming omits a multi-byte character that the end of the sample truncates.
    const text = new TextDecoder(encoding).decode(bytes.subarray(start, start + SAMPLE_BYTES), {
      stream: true,
    });
    if (BINARY_CONTENT.test(text) || (hasNul && !/[\r\n]/.test(text))) return [];
    const lines = text.split(/[\r\n]+/).filter((line) => hasNul || /[^\0-\x7f]/.test(line));
    const sampleLines = lines.slice(0, SAMPLE_LINE_COUNT).map((line) => {
      const sampleStart = Math.max(0, line.search(/[^\0-\x7f]/) - SAMPLE_LINE_LENGTH / 2);
      return line.slice(sampleStart, sampleStart + SAMPLE_LINE_LENGTH);
    });
    return [{ encoding, sample: sampleLines.join('\n') }];
  });
}
