import Papa from 'papaparse';

import { findMaxBy } from '../../collections';
import { ImportError } from '../../errors';
import { formatInteger } from '../../format-number';
import type { ProgressCallback } from '../../progress';
import { countKnownHeaders } from '../columns/header-aliases';
import { HEADER_SEARCH_ROWS, MAX_CSV_ROWS } from '../limits';
import { isFilledCell } from './sheet';

const DELIMITERS = [',', ';', '\t', '|'];
const PADDED_QUOTED_CELL = /^ +"((?:[^"]|"")*)"\s*$/;
const PREVIEW_CHARACTERS = 64 * 1024;
const CHUNK_CHARACTERS = 256 * 1024;
/** Bounds the memory of a file that is mostly line ends. */
const MAX_LINE_COUNT = 4 * MAX_CSV_ROWS;

interface Dialect {
  delimiter: string;
  newline: '\r' | '\n';
}

/** Splitting at LF reads CRLF and mixed line ends too, because cells are trimmed. */
function detectNewline(preview: string): Dialect['newline'] {
  return /\r(?![\r\n])|\n/.exec(preview)?.[0] === '\r' ? '\r' : '\n';
}

/**
 * Prefers the delimiter that reveals known headers, then the one that splits the most rows. Papa Parse's
 * own guess is misled by title rows and decimal commas.
 */
function detectDialect(text: string): Dialect {
  const preview = text.slice(0, PREVIEW_CHARACTERS);
  const newline = detectNewline(preview);
  const delimiter = findMaxBy(DELIMITERS, (candidate) => {
    const rows = Papa.parse<string[]>(preview, {
      delimiter: candidate,
      newline,
      preview: HEADER_SEARCH_ROWS,
    }).data;
    const headerCount = Math.max(0, ...rows.filter((row) => row.length > 1).map(countKnownHeaders));
    return headerCount * (HEADER_SEARCH_ROWS + 1) + rows.filter((row) => row.length > 1).length;
  });
  return { delimiter: delimiter ?? ',', newline };
}

interface ParsedRow {
  cells: string[];
  hasQuoteError: boolean;
  /** The offset in the chunk at which the next row starts. */
  endOffset: number;
}

/** Papa Parse keeps the quotes of a cell that has a space between the delimiter and its opening quote. */
function trimCell(cell: string): string {
  const quotedText = cell.startsWith(' ') ? PADDED_QUOTED_CELL.exec(cell)?.[1] : undefined;
  return (quotedText?.replaceAll('""', '"') ?? cell).trim();
}

function parseChunk(chunk: string, dialect: Dialect): ParsedRow[] {
  const rows: ParsedRow[] = [];
  Papa.parse<string[]>(chunk, {
    ...dialect,
    step({ data, errors, meta }) {
      rows.push({
        cells: data.map(trimCell),
        hasQuoteError: errors.length > 0,
        endOffset: meta.cursor,
      });
    },
  });
  return rows;
}

export async function readCsvRows(text: string, onProgress?: ProgressCallback): Promise<string[][]> {
  const dialect = detectDialect(text);
  const rows: string[][] = [];
  let filledRowCount = 0;
  let offset = 0;

  while (offset < text.length) {
    const isLastChunk = offset + CHUNK_CHARACTERS >= text.length;
    const parsedRows = parseChunk(text.slice(offset, offset + CHUNK_CHARACTERS), dialect);
    // A chunk's last row may be truncated, so the next chunk starts with that row.
    const wholeRows = isLastChunk ? parsedRows : parsedRows.slice(0, -1);
    for (const { cells, hasQuoteError } of wholeRows) {
      rows.push(cells);
      if (hasQuoteError) throw new ImportError('unbalancedQuote', { rowNumber: rows.length });
      if (cells.some(isFilledCell)) filledRowCount += 1;
    }
    if (filledRowCount > MAX_CSV_ROWS || rows.length > MAX_LINE_COUNT) {
      throw new ImportError('tooManyRows', { maxRows: formatInteger(MAX_CSV_ROWS) });
    }
    if (isLastChunk) break;

    const lastRow = wholeRows.at(-1);
    if (!lastRow) throw new ImportError('unbalancedQuote', { rowNumber: rows.length + 1 });
    offset += lastRow.endOffset;
    await onProgress?.(offset / text.length);
  }
  return rows;
}
