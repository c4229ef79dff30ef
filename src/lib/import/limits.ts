export const MAX_IMPORT_FILE_MEGABYTES = 40;
export const MAX_CSV_ROWS = 250_000;
export const MAX_XLSX_ROWS = 25_000;
export const MAX_UNPACKED_XLSX_MEGABYTES = 60;

/** The header row must be among this many rows at the top of a sheet. */
export const HEADER_SEARCH_ROWS = 30;
