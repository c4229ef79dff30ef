import { unzipSync } from 'fflate';
import { type CellValue, readXlsx, type Sheet as Worksheet } from 'hucre/xlsx';

import { BYTES_PER_MEGABYTE } from '../../bytes';
import { ImportError } from '../../errors';
import { formatInteger } from '../../format-number';
import { MAX_UNPACKED_XLSX_MEGABYTES, MAX_XLSX_ROWS } from '../limits';
import { type Cell, isFilledCell, type Sheet } from './sheet';

/** Reading this far past the limit tells data that continues from rows that are only formatted. */
const LOOKAHEAD_ROWS = 1000;
/** Removes the floating-point error of a formula's result, such as 0.30000000000000004. */
const SIGNIFICANT_DIGITS = 14;
/** The format of a code or a phone number, such as `0000` or `000-000-0000`. */
const ZERO_PADDED_FORMAT = /^0[0\\ -]*0$/;

function roundToSignificantDigits(value: number): number {
  return Number.isInteger(value) ? value : Number(value.toPrecision(SIGNIFICANT_DIGITS));
}

/** A format with fewer than two decimals may hide real cents, so it rounds nothing. */
function roundAsDisplayed(value: number, numberFormat: string): number {
  const decimals = /0\.(0{2,15})(?![0#?E])/.exec(numberFormat)?.[1]?.length;
  if (decimals === undefined) return roundToSignificantDigits(value);
  const scale = 10 ** decimals;
  return (Math.sign(value) * Math.round(roundToSignificantDigits(Math.abs(value) * scale))) / scale;
}

/** Applies the formats that change a number's meaning: 0.3 as `30%`, 17 as `0017`, and 100/3 as 33.33. */
function toCell(value: CellValue, numberFormat = ''): Cell {
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? String(value);
  if (typeof value !== 'number') return String(value ?? '').trim();
  if (/^[0#.]+ ?%/.test(numberFormat)) return `${roundAsDisplayed(value * 100, numberFormat)}%`;
  if (ZERO_PADDED_FORMAT.test(numberFormat) && Number.isInteger(value) && value >= 0) {
    return String(value).padStart(numberFormat.replace(/[^0]/g, '').length, '0');
  }
  return roundAsDisplayed(value, numberFormat);
}

function toSheet({ name, rows, cells }: Worksheet): Sheet {
  const cellRows = rows.map((row, rowIndex) =>
    row.map((value, columnIndex) => toCell(value, cells?.get(`${rowIndex},${columnIndex}`)?.style?.numFmt)),
  );
  if (cellRows.findLastIndex((row) => row.some(isFilledCell)) >= MAX_XLSX_ROWS) {
    throw new ImportError('tooManyWorkbookRows', { maxRows: formatInteger(MAX_XLSX_ROWS) });
  }
  return { name, rows: cellRows };
}

/** Reads only the archive's directory. The workbook reader stops at each entry's declared size. */
function getUnpackedSize(bytes: Uint8Array): number {
  let unpackedSize = 0;
  unzipSync(bytes, {
    filter({ originalSize }) {
      unpackedSize += originalSize;
      return false;
    },
  });
  return unpackedSize;
}

/** Returns the visible sheets. */
export async function readXlsxSheets(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    if (getUnpackedSize(bytes) > MAX_UNPACKED_XLSX_MEGABYTES * BYTES_PER_MEGABYTE) {
      throw new ImportError('workbookTooLarge', { maxMegabytes: MAX_UNPACKED_XLSX_MEGABYTES });
    }
    const workbook = await readXlsx(bytes, {
      sheets: (sheet) => !sheet.hidden && !sheet.veryHidden,
      readStyles: true,
      maxRows: MAX_XLSX_ROWS + LOOKAHEAD_ROWS,
    });
    return workbook.sheets.map(toSheet);
  } catch (error) {
    throw error instanceof ImportError ? error : new ImportError('unreadableWorkbook', {}, { cause: error });
  }
}
