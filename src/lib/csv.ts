import Papa from 'papaparse';

export const BYTE_ORDER_MARK = '\uFEFF';
const LINE_END = '\r\n';

const FORMULA_START = /^[=+\-@\t\r\n＝＋－＠]/;
const NUMBER_OR_DATE = /^\d[\d.,:/eE%+-]*$/;
// A spreadsheet shows and saves these unchanged. From 12 digits it switches to scientific notation.
const SHORT_INTEGER = /^[1-9]\d{0,10}$/;

/** A number or date that a spreadsheet should read as one, already formatted. */
interface LiteralCell {
  literal: string;
}

/** A string is the seller's text, and is protected from being read as a formula or a number. */
export type CsvCell = string | number | LiteralCell | null;

/** Ignores leading apostrophes, so that escaping stays reversible for text that has its own. */
function needsTextPrefix(text: string): boolean {
  const content = text.replace(/^'+/, '');
  return FORMULA_START.test(content) || (NUMBER_OR_DATE.test(content) && !SHORT_INTEGER.test(content));
}

function escapeTextCell(text: string): string {
  return needsTextPrefix(text) ? `'${text}` : text;
}

/** Reverses the apostrophe that protects a text cell. Any other apostrophe stays. */
export function unescapeTextCell(cell: string): string {
  return cell.startsWith("'") && needsTextPrefix(cell) ? cell.slice(1) : cell;
}

function formatCell(cell: CsvCell): string | null {
  if (cell === null) return null;
  if (typeof cell === 'string') return escapeTextCell(cell);
  return typeof cell === 'number' ? String(cell) : cell.literal;
}

/** Ends every row with CRLF, so that the results of successive calls concatenate. */
export function formatCsvRows(rows: readonly (readonly CsvCell[])[]): string {
  if (rows.length === 0) return '';
  // A spreadsheet set to another separator would split unquoted text there and could expose a formula.
  const needsQuotes = (cell: string) => /^'|[;\t]/.test(cell);
  const cells = rows.map((row) => row.map(formatCell));
  return Papa.unparse(cells, { newline: LINE_END, quotes: needsQuotes }) + LINE_END;
}
