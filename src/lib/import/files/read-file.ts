import { getBOMEncoding } from '@exodus/bytes/encoding.js';

import { BYTES_PER_MEGABYTE, hasSignature, ZIP_SIGNATURE } from '../../bytes';
import { ImportError } from '../../errors';
import type { ProgressCallback } from '../../progress';
import { MAX_IMPORT_FILE_MEGABYTES } from '../limits';
import { decodeText, type EncodingChoice, listEncodingChoices } from './decode-text';
import { readCsvRows } from './read-csv';
import { readXlsxSheets } from './read-xlsx';
import { type ImportFile, isFilledCell, type Sheet } from './sheet';

/** The container of .xls files and of password-protected workbooks. */
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];
const PDF_SIGNATURE = [0x25, 0x50, 0x44, 0x46];

export type ReadFileResult =
  { status: 'read'; file: ImportFile } | { status: 'needsEncoding'; choices: EncodingChoice[] };

interface ReadFileOptions {
  /** The default is UTF-8. */
  encoding?: string;
  onProgress?: ProgressCallback;
}

function toResult(allSheets: Sheet[], encoding: string | null): ReadFileResult {
  const sheets = allSheets.filter((sheet) => sheet.rows.some((row) => row.some(isFilledCell)));
  if (sheets.length === 0) throw new ImportError('emptyFile');
  return { status: 'read', file: { sheets, encoding } };
}

/** Call it before reading a file's content, so that a huge file is never loaded. */
export function assertImportFileSize(byteCount: number): void {
  if (byteCount > MAX_IMPORT_FILE_MEGABYTES * BYTES_PER_MEGABYTE) {
    throw new ImportError('fileTooLarge', { maxMegabytes: MAX_IMPORT_FILE_MEGABYTES });
  }
}

/** Reads a CSV, TSV or XLSX file. The content decides which, since phones label files unreliably. */
export async function readImportFile(
  bytes: Uint8Array,
  { encoding, onProgress }: ReadFileOptions = {},
): Promise<ReadFileResult> {
  assertImportFileSize(bytes.length);
  if (hasSignature(bytes, ZIP_SIGNATURE)) return toResult(await readXlsxSheets(bytes), null);
  if (hasSignature(bytes, COMPOUND_FILE_SIGNATURE)) throw new ImportError('legacyWorkbook');
  if (hasSignature(bytes, PDF_SIGNATURE)) throw new ImportError('unsupportedFile');

  const text = decodeText(bytes, encoding ?? 'utf-8');
  if (text === '') throw new ImportError('emptyFile');
  if (text !== null) {
    return toResult([{ name: null, rows: await readCsvRows(text, onProgress) }], encoding ?? null);
  }
  if (getBOMEncoding(bytes) !== null) throw new ImportError('damagedText');
  const choices = listEncodingChoices(bytes).filter((choice) => choice.encoding !== encoding);
  if (choices.length === 0) throw new ImportError('unsupportedFile');
  return { status: 'needsEncoding', choices };
}
