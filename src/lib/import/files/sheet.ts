/** A workbook's number stays a number, since it has no separators to interpret. Text is trimmed. */
export type Cell = string | number;

export interface Sheet {
  /** Null for a CSV file. */
  name: string | null;
  /** Empty rows are kept, so that an index plus one is the row number that a spreadsheet shows. */
  rows: Cell[][];
}

export interface ImportFile {
  /** At least one, and none is empty. */
  sheets: Sheet[];
  /** The encoding that was chosen for the text, if any. */
  encoding: string | null;
}

export function isFilledCell(cell: Cell | undefined): cell is Cell {
  return cell !== '' && cell !== undefined;
}
