import { unzipSync } from 'fflate';
import { type CellValue, readXlsx, type Sheet as Worksheet } from 'hucre/xlsx';

import { ImportError } from '../../errors';
import { formatInteger } from '../../format-number';
import { BYTES_PER_MEGABYTE, MAX_UNPACKED_XLSX_MEGABYTES, MAX_XLSX_ROWS } from '../limits';
import { type Cell, isFilledCell, type Sheet } from './sheet';

/** Reading this far past the limit tells data that continues from rows that are only formatted. */
const LOOKAHEAD_ROWS = 1000;
/** Drops the binary noise of a formula's result, such as 0.30000000000000004. */
const SIGNIFICANT_DIGITS = 14;

function roundNoise(value: number): number {
  return Number.isInteger(value) ? value : Number(value.toPrecision(SIGNIFICANT_DIGITS));
}

/** A number format matters where it changes the meaning: 0.3 shown as `30%`, and 17 shown as `0017`. */
function toCell(value: CellValue, numberFormat = ''): Cell {
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? String(value);
  if (typeof value !== 'number') return String(value ?? '').trim();
  if (/^[0#.]+ ?%/.test(numberFormat)) return `${roundNoise(value * 100)}%`;
  if (/^0{2,}$/.test(numberFormat) && value >= 0) return String(value).padStart(numberFormat.length, '0');
  return roundNoise(value);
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
